import { MAX_NOTES_LENGTH } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';

import { Card, HeroCard, Notice } from '../../../../components/ui';
import { IncidentVehiclePicker } from '../IncidentVehiclePicker';
import { IncidentTextField, type StepProps } from './IncidentTextField';

export function OtherDriverStep({ incident }: StepProps) {
  return (
    <Card>
      <IncidentTextField incident={incident} name="otherDriverName" autoCapitalize="words" />
      <IncidentTextField incident={incident} name="otherDriverPhone" keyboardType="phone-pad" />
      <IncidentTextField incident={incident} name="otherDriverAddress" autoCapitalize="words" />
      <IncidentTextField incident={incident} name="otherInsurerName" autoCapitalize="words" />
      <IncidentTextField incident={incident} name="otherPolicyNo" autoCapitalize="characters" />
    </Card>
  );
}

export function OwnDetailsStep({ incident }: StepProps) {
  return (
    <>
      {incident.vehicle && (
        <HeroCard>
          <IncidentVehiclePicker incident={incident} />
        </HeroCard>
      )}
      {/* The key reloads the insurer's fields after a change of vehicle. */}
      <Card key={incident.vehicleId}>
        <IncidentTextField incident={incident} name="driverName" autoCapitalize="words" autoComplete="name" />
        <IncidentTextField
          incident={incident}
          name="driverPhone"
          keyboardType="phone-pad"
          autoComplete="tel"
        />
        <IncidentTextField incident={incident} name="insurerName" autoCapitalize="words" />
        <IncidentTextField incident={incident} name="policyNo" autoCapitalize="characters" />
      </Card>
    </>
  );
}

export function PoliceStep({ incident }: StepProps) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident.police' });
  return (
    <>
      <Card>
        <IncidentTextField incident={incident} name="policeReference" autoCapitalize="characters" />
      </Card>
      <Notice tone="warning" title={t('dutyTitle')} message={t('duty')} />
    </>
  );
}

export function NotesStep({ incident }: StepProps) {
  return (
    <Card>
      <IncidentTextField incident={incident} name="notes" maxLength={MAX_NOTES_LENGTH} multiline />
    </Card>
  );
}
