import { StackActions, useNavigation } from '@react-navigation/native';
import type { ImportOptions } from '@tickover/contracts/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  MessageState,
  OfflineNotice,
  QueryState,
  ScrollContent,
} from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { ApiError } from '../../../services/http/ApiError';
import { useImportPreview, useImportRecords } from '../hooks/useImport';
import { getCountOptions } from '../services/getCountOptions';
import type { ImportRequest } from '../services/importService';
import { ColumnMapping } from './ColumnMapping';
import { ImportSummary } from './ImportSummary';
import { ProblemList } from './ProblemList';
import { QuestionList } from './QuestionList';
import { SampleRecords } from './SampleRecords';

/** The statuses with which the server refuses the file itself, so that a retry cannot help. */
const FILE_ERROR_STATUSES: unknown[] = [413, 415, 422];

interface ImportReviewProps extends Omit<ImportRequest, 'options'> {
  onChooseFile: () => void;
}

export function ImportReview({ vehicleId, document, onChooseFile }: ImportReviewProps) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const [options, setOptions] = useState<ImportOptions>({});
  const previewQuery = useImportPreview({ vehicleId, document, options });
  const importRecords = useImportRecords({ vehicleId, document, options });
  const { data: preview, error } = previewQuery;
  const chooseFileAction = { label: t('chooseAnotherFile'), onPress: onChooseFile };

  function returnToRecords() {
    navigation.dispatch(StackActions.popTo('VehicleDetail', { vehicleId }, { merge: true }));
  }

  if (importRecords.isSuccess) {
    return (
      <ScrollContent>
        <MessageState
          icon="checkmark-circle-outline"
          tone="success"
          title={t('done.title', getCountOptions(importRecords.data.importedCount))}
          message={t('done.message')}
          action={{ label: t('done.action'), onPress: returnToRecords }}
        />
      </ScrollContent>
    );
  }

  if (!preview) {
    return (
      <ScrollContent>
        {error instanceof ApiError && FILE_ERROR_STATUSES.includes(error.status) ? (
          <MessageState
            icon="document-outline"
            tone="error"
            title={t('fileErrorTitle')}
            message={error.code === 'file_too_large' ? t('tooLarge') : getErrorMessage(error)}
            action={chooseFileAction}
          />
        ) : (
          <QueryState query={previewQuery} />
        )}
      </ScrollContent>
    );
  }

  const unansweredCount = preview.questions.filter(({ needsAnswer }) => needsAnswer).length;
  const hasNothingToImport = preview.newCount === 0 && unansweredCount === 0;
  return (
    <>
      <ScrollContent>
        <OfflineNotice message={t('offline')} />
        <ImportSummary fileName={document.name} preview={preview} />
        <QuestionList
          title={t('questions.ambiguousSection')}
          questions={preview.questions.filter(({ isAmbiguous }) => isAmbiguous)}
          options={options}
          onChange={setOptions}
        />
        <ProblemList problems={preview.problems} />
        <SampleRecords records={preview.sampleRecords} />
        <QuestionList
          title={t('questions.detectedSection')}
          questions={preview.questions.filter(({ isAmbiguous }) => !isAmbiguous)}
          options={options}
          onChange={setOptions}
        />
        <ColumnMapping columns={preview.columns} options={options} onChange={setOptions} />
        {!hasNothingToImport && <Button {...chooseFileAction} variant="text" />}
      </ScrollContent>
      <ActionBar>
        {hasNothingToImport ? (
          <Button {...chooseFileAction} />
        ) : (
          <Button
            label={
              unansweredCount > 0
                ? t('unanswered', { count: unansweredCount })
                : t('confirm', getCountOptions(preview.newCount))
            }
            isDisabled={unansweredCount > 0}
            isLoading={previewQuery.isPlaceholderData || importRecords.isPending}
            onPress={() => importRecords.mutate(undefined, { onError: showError })}
          />
        )}
      </ActionBar>
    </>
  );
}
