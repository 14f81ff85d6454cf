import { MAX_NOTES_LENGTH } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Notice, Text, Touchable } from '../../../../components/ui';
import { useColors } from '../../../../hooks/useColors';
import { useEmergencyCall } from '../../hooks/useEmergencyCall';
import { editIncident } from '../../services/incidentUploads';
import { IncidentTextField, type StepProps } from './IncidentTextField';

export function InjuriesStep({ incident }: StepProps) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident.injuries' });
  const colors = useColors();
  const emergencyCall = useEmergencyCall();

  function renderOption(label: string, hasInjuries: boolean) {
    const isSelected = incident.hasInjuries === hasInjuries;
    return (
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => editIncident(incident, { hasInjuries })}
      >
        <Card
          style={[styles.option, isSelected && { borderColor: colors.primary, backgroundColor: colors.tint }]}
        >
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isSelected ? 'primary' : 'inputBorder'}
          />
          <Text variant="cardTitle">{label}</Text>
        </Card>
      </Touchable>
    );
  }

  return (
    <>
      {renderOption(t('no'), false)}
      {renderOption(t('yes'), true)}
      {incident.hasInjuries && (
        <>
          <Notice tone="error" title={t('callTitle')} message={t('callMessage')} action={emergencyCall} />
          <Card>
            <IncidentTextField
              incident={incident}
              name="injuryDetails"
              maxLength={MAX_NOTES_LENGTH}
              multiline
            />
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', minHeight: 76 },
});
