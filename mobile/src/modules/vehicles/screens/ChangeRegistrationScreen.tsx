import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  FieldError,
  Header,
  Notice,
  PlateInput,
  Screen,
  ScrollContent,
} from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { RegistrationQuestion } from '../components/RegistrationQuestion';
import { useRegistrationInput } from '../hooks/useRegistrationInput';
import { useChangeRegistration } from '../hooks/useVehicleMutations';

export function ChangeRegistrationScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'changeRegistration' });
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const input = useRegistrationInput();
  const changeRegistration = useChangeRegistration(route.params.vehicleId);

  function changeText(text: string) {
    input.changeText(text);
    changeRegistration.reset();
  }

  function saveRegistration() {
    const registration = input.parseRegistration();
    if (registration === null) return;

    changeRegistration.mutate(registration, {
      onSuccess: () => {
        showSuccess(t('saved'));
        navigation.goBack();
      },
    });
  }

  return (
    <Screen>
      <Header title={t('action')} />
      <ScrollContent>
        <RegistrationQuestion question={t('question')} explanation={t('explanation')} />
        <PlateInput
          accessibilityLabel={t('label')}
          value={input.text}
          onChangeText={changeText}
          onSubmitEditing={saveRegistration}
          editable={!changeRegistration.isPending}
          autoFocus
        />
        <FieldError message={input.errorMessage} />
        {changeRegistration.isError && (
          <Notice tone="error" message={getErrorMessage(changeRegistration.error)} />
        )}
      </ScrollContent>
      <ActionBar>
        <Button label={t('save')} isLoading={changeRegistration.isPending} onPress={saveRegistration} />
      </ActionBar>
    </Screen>
  );
}
