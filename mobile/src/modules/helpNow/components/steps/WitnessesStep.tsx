import { MAX_INCIDENT_LINE_LENGTH, MAX_WITNESSES, type Witness } from '@tickover/contracts/helpNow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, TextField } from '../../../../components/ui';
import { editIncident } from '../../services/incidentUploads';
import type { StepProps } from './IncidentTextField';

const BLANK_WITNESS: Witness = { name: '', phone: '' };

/** Clearing both fields of a witness removes them from the report. */
export function WitnessesStep({ incident }: StepProps) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident.witnesses' });
  const [witnesses, setWitnesses] = useState(
    incident.witnesses.length > 0 ? incident.witnesses : [BLANK_WITNESS],
  );

  function saveWitness(editedIndex: number, changes: Partial<Witness>) {
    const editedWitnesses = witnesses.map((witness, index) =>
      index === editedIndex ? { ...witness, ...changes } : witness,
    );
    setWitnesses(editedWitnesses);
    editIncident(incident, {
      witnesses: editedWitnesses.filter(({ name, phone }) => name.trim() || phone.trim()),
    });
  }

  return (
    <>
      {witnesses.map((witness, index) => (
        <Card key={index}>
          <TextField
            label={t('name', { position: index + 1 })}
            value={witness.name}
            onChangeText={(name) => saveWitness(index, { name })}
            maxLength={MAX_INCIDENT_LINE_LENGTH}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
          <TextField
            label={t('phone', { position: index + 1 })}
            value={witness.phone}
            onChangeText={(phone) => saveWitness(index, { phone })}
            maxLength={MAX_INCIDENT_LINE_LENGTH}
            autoComplete="off"
            keyboardType="phone-pad"
          />
        </Card>
      ))}
      {witnesses.length < MAX_WITNESSES && (
        <Button
          label={t('add')}
          icon="add"
          variant="text"
          onPress={() => setWitnesses([...witnesses, BLANK_WITNESS])}
        />
      )}
    </>
  );
}
