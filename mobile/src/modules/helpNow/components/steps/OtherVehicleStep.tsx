import { normalizeRegistration } from '@tickover/contracts/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Notice, PlateInput } from '../../../../components/ui';
import { useOtherVehicle } from '../../hooks/useOtherVehicle';
import { describeVehicle } from '../../services/describeIncident';
import { editIncident } from '../../services/incidentUploads';
import type { StepProps } from './IncidentTextField';

export function OtherVehicleStep({ incident }: StepProps) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident.otherVehicle' });
  const [text, setText] = useState(incident.otherRegistration ?? '');
  const [isLookupRequested, setIsLookupRequested] = useState(true);
  const { status, vehicle } = useOtherVehicle(incident, isLookupRequested);

  function saveRegistration(newText: string) {
    setText(newText);
    setIsLookupRequested(false);
    editIncident(incident, { otherRegistration: normalizeRegistration(newText) || null });
  }

  function requestLookup() {
    Keyboard.dismiss();
    setIsLookupRequested(true);
  }

  return (
    <>
      <PlateInput
        accessibilityLabel={t('label')}
        placeholder={t('placeholder')}
        value={text}
        onChangeText={saveRegistration}
        onSubmitEditing={requestLookup}
      />
      {(status === 'idle' || status === 'loading') && (
        <Button
          label={t('lookUp')}
          icon="search"
          variant="secondary"
          isDisabled={incident.otherRegistration === null}
          isLoading={status === 'loading'}
          onPress={requestLookup}
        />
      )}
      {status === 'found' && (
        <Notice tone="success" title={describeVehicle(vehicle)} message={t('checkMatch')} />
      )}
      {status === 'notFound' && <Notice tone="warning" title={t('notFoundTitle')} message={t('notFound')} />}
      {status === 'deferred' && (
        <Notice tone="info" icon="cloud-offline-outline" title={t('deferredTitle')} message={t('deferred')} />
      )}
    </>
  );
}
