import { registrationSchema } from '@tickover/contracts/vehicles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** The state of a PlateInput. */
export function useRegistrationInput() {
  const { t } = useTranslation('vehicles');
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(newText: string) {
    setText(newText);
    setIsInvalid(false);
  }

  /** Returns the normalized registration, or sets `errorMessage` and returns null. */
  function parseRegistration(): string | null {
    const result = registrationSchema.safeParse(text);
    setIsInvalid(!result.success);
    return result.data ?? null;
  }

  return {
    text,
    changeText,
    parseRegistration,
    errorMessage: isInvalid ? t('add.invalidRegistration') : undefined,
  };
}
