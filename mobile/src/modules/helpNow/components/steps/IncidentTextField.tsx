import { MAX_INCIDENT_LINE_LENGTH, type Incident } from '@tickover/contracts/helpNow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../../../components/ui';
import type { accidentStrings } from '../../accidentStrings';
import { editIncident } from '../../services/incidentUploads';

export interface StepProps {
  incident: Incident;
}

interface IncidentTextFieldProps extends StepProps, Omit<TextFieldProps, 'label'> {
  name: keyof typeof accidentStrings.fields;
}

/** Saves each keystroke. It holds its own text, because the server's trimmed copy would drop a trailing space. */
export function IncidentTextField({ incident, name, ...fieldProps }: IncidentTextFieldProps) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident.fields' });
  const [text, setText] = useState(incident[name]);

  function saveText(newText: string) {
    setText(newText);
    editIncident(incident, { [name]: newText.trim() });
  }

  return (
    <TextField
      label={t(name)}
      value={text}
      onChangeText={saveText}
      maxLength={MAX_INCIDENT_LINE_LENGTH}
      autoComplete="off"
      autoCorrect={fieldProps.multiline ?? false}
      {...fieldProps}
    />
  );
}
