import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Header, OfflineNotice, Screen, ScrollContent } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { PickedDocument } from '../../../services/device/documentPicker';
import { useServices } from '../../../services/ServicesContext';
import { ImportIntroduction } from '../components/ImportIntroduction';
import { ImportReview } from '../components/ImportReview';

export function ImportRecordsScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { t } = useTranslation('imports');
  const { documentPicker } = useServices();
  const { showError } = useFeedback();
  const isOnline = useIsOnline();
  const [document, setDocument] = useState<PickedDocument | null>(null);

  function chooseFile() {
    documentPicker.pickDocument('csv').then((picked) => setDocument(picked ?? document), showError);
  }

  return (
    <Screen>
      <Header title={t('title')} />
      {document ? (
        <ImportReview
          key={document.uri}
          vehicleId={route.params.vehicleId}
          document={document}
          onChooseFile={chooseFile}
        />
      ) : (
        <>
          <ScrollContent>
            <OfflineNotice message={t('offline')} />
            <ImportIntroduction />
          </ScrollContent>
          <ActionBar>
            <Button
              icon="folder-open-outline"
              label={t('chooseFile')}
              isDisabled={!isOnline}
              onPress={chooseFile}
            />
          </ActionBar>
        </>
      )}
    </Screen>
  );
}
