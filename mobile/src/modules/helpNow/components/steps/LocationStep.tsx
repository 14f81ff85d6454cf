import { formatNumericDate, parseUkDate, toIsoDate } from '@tickover/contracts/common';
import { formatTime, parseTime } from '@tickover/contracts/helpNow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, DateField, FieldRow, Notice, TextField } from '../../../../components/ui';
import { useServices } from '../../../../services/ServicesContext';
import { editIncident } from '../../services/incidentUploads';
import { getUnconfirmedDetails } from '../../services/unconfirmedDetails';
import { LocationPanel } from '../LocationPanel';
import { IncidentTextField, type StepProps } from './IncidentTextField';

interface OccurredAtErrors {
  date?: string;
  time?: string;
}

interface OccurredAtFieldsProps extends StepProps {
  errors: OccurredAtErrors;
  onChangeErrors: (errors: OccurredAtErrors) => void;
}

/** Saves the date and time whenever both are valid. */
function OccurredAtFields({ incident, errors, onChangeErrors }: OccurredAtFieldsProps) {
  const { t } = useTranslation(['helpNow', 'common']);
  const { clock } = useServices();
  const [initialTime] = useState(formatTime(incident.occurredAt));
  const [texts, setTexts] = useState({
    date: formatNumericDate(toIsoDate(new Date(incident.occurredAt))),
    time: initialTime,
  });
  const [incidentBeforeEdit, setIncidentBeforeEdit] = useState(incident);
  const finishEdit = () => setIncidentBeforeEdit(incident);

  /** Also reverts the edit, because a prefix of invalid text can be valid: typing `1465` passes 01:46. */
  function rejectTexts(newErrors: OccurredAtErrors) {
    const { occurredAt, isTimeConfirmed } = incidentBeforeEdit;
    onChangeErrors(newErrors);
    editIncident(incident, { occurredAt, isTimeConfirmed });
  }

  function saveTexts(newTexts: typeof texts) {
    setTexts(newTexts);
    const date = parseUkDate(newTexts.date);
    const time = parseTime(newTexts.time);
    if (date === null) return rejectTexts({ date: t('common:validation.formats.date') });
    if (time === null) return rejectTexts({ time: t('accident.time.invalidTime') });

    const occurredAt = new Date(`${date}T${time}:00`);
    if (occurredAt > clock.getNow()) return rejectTexts({ time: t('accident.time.future') });
    onChangeErrors({});
    // After a change to the date alone, the time is still the phone's.
    const isTimeConfirmed = incident.isTimeConfirmed || newTexts.time !== initialTime;
    editIncident(incident, { occurredAt: occurredAt.toISOString(), isTimeConfirmed });
  }

  return (
    <FieldRow>
      <DateField
        label={t('accident.time.date')}
        value={texts.date}
        error={errors.date}
        onChangeText={(date) => saveTexts({ ...texts, date })}
        onBlur={finishEdit}
      />
      <TextField
        label={t('accident.time.time')}
        icon="time-outline"
        keyboardType="number-pad"
        selectTextOnFocus
        value={texts.time}
        error={errors.time}
        onChangeText={(time) => saveTexts({ ...texts, time })}
        onBlur={finishEdit}
      />
    </FieldRow>
  );
}

export function LocationStep({ incident }: StepProps) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident.unconfirmed' });
  const unconfirmedDetails = getUnconfirmedDetails(incident);
  const [errors, setErrors] = useState<OccurredAtErrors>({});

  return (
    <>
      {unconfirmedDetails && <Notice tone="warning" message={t(`${unconfirmedDetails}.message`)} />}
      <Card>
        <OccurredAtFields incident={incident} errors={errors} onChangeErrors={setErrors} />
        <IncidentTextField incident={incident} name="locationNote" />
      </Card>
      <LocationPanel incident={incident} purpose="recorded" />
      {unconfirmedDetails && (
        <Button
          label={t(`${unconfirmedDetails}.confirm`)}
          icon="checkmark"
          isDisabled={Boolean(errors.date ?? errors.time)}
          onPress={() => editIncident(incident, { isTimeConfirmed: true, isLocationConfirmed: true })}
        />
      )}
    </>
  );
}
