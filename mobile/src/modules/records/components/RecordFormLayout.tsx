import { useNavigation } from '@react-navigation/native';
import { MAX_RECEIPTS_PER_RECORD, type RecordCategory } from '@tickover/contracts/records';
import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  Field,
  FormTextField,
  Header,
  Screen,
  ScrollContent,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { AttachmentRow } from '../../files/components/AttachmentRow';
import { useRecordDraft } from '../hooks/useRecordDraft';
import { getPayeeLabel } from '../services/describeRecord';
import type { CommonFormValues } from '../services/recordForm';
import type { RecordBody } from '../services/recordUploads';

interface RecordFormLayoutProps {
  title: string;
  vehicleId: string;
  /** Undefined for a new record. */
  recordId: string | undefined;
  category: RecordCategory;
  children: ReactNode;
}

/** The frame, last card and saving of the record form and the fuel entry form. Place it in a FormProvider. */
export function RecordFormLayout({ title, vehicleId, recordId, category, children }: RecordFormLayoutProps) {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { showSuccess } = useFeedback();
  const { control, handleSubmit } = useFormContext<CommonFormValues, unknown, RecordBody>();
  const { isDirty } = useFormState({ control });
  const { receipts, saveRecord } = useRecordDraft(vehicleId, recordId);
  const { releaseGuard } = useDiscardGuard(
    isDirty || receipts.addedFiles.length > 0 || receipts.removedFiles.length > 0,
  );

  const submitForm = handleSubmit((body) => {
    // A second press can arrive while the screen is closing.
    if (!navigation.isFocused()) return;

    saveRecord(body);
    showSuccess(isOnline ? t('form.saved') : t('form.savedOffline'));
    releaseGuard();
    navigation.goBack();
  });

  return (
    <Screen>
      <Header title={title} />
      <ScrollContent>
        {children}
        <Card>
          <FormTextField
            control={control}
            name="garage"
            label={getPayeeLabel(category)}
            autoCapitalize="words"
          />
          <Field label={t('fields.receipts')}>
            <AttachmentRow
              files={receipts.files}
              editing={{
                maxCount: MAX_RECEIPTS_PER_RECORD,
                allowsPdf: true,
                onAdd: receipts.addFiles,
                onRemove: receipts.removeFile,
              }}
            />
          </Field>
          <FormTextField control={control} name="notes" label={t('fields.notes')} multiline />
        </Card>
      </ScrollContent>
      <ActionBar>
        <Button label={t('common:actions.save')} onPress={() => void submitForm()} />
      </ActionBar>
    </Screen>
  );
}
