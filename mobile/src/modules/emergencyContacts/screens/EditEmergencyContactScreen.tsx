import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { emergencyContactFieldsSchema } from '@tickover/contracts/emergencyContacts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  FormTextField,
  OfflineNotice,
  Screen,
  ScrollContent,
} from '../../../components/ui';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useZodForm } from '../../../hooks/useZodForm';
import { HelpNowHeader } from '../../helpNow/components/HelpNowHeader';
import { DeleteContactButton } from '../components/DeleteContactButton';
import { useEmergencyContacts, useSaveContact } from '../hooks/useEmergencyContacts';

/** Adds a contact when `contactId` is undefined. */
export function EditEmergencyContactScreen({ route }: StaticScreenProps<{ contactId?: string }>) {
  const { t } = useTranslation('emergencyContacts');
  const navigation = useNavigation();
  const { showSuccess, showError } = useFeedback();
  const { data: contacts } = useEmergencyContacts();
  // Held in state, because a deletion removes the contact from the cache before the screen closes.
  const [contact] = useState(contacts?.find(({ id }) => id === route.params.contactId));
  const saveContact = useSaveContact(contact?.id);
  const { control, formState, handleSubmit, setFocus } = useZodForm(emergencyContactFieldsSchema, {
    name: contact?.name ?? '',
    phone: contact?.phone ?? '',
    relation: contact?.relation ?? '',
  });
  const { releaseGuard } = useDiscardGuard(formState.isDirty);

  function closeWithMessage(message: string) {
    showSuccess(message);
    releaseGuard();
    navigation.goBack();
  }

  const submitForm = handleSubmit((fields) =>
    saveContact.mutate(fields, { onSuccess: () => closeWithMessage(t('form.saved')), onError: showError }),
  );

  return (
    <Screen>
      <HelpNowHeader title={t(contact ? 'form.editTitle' : 'add')} />
      <ScrollContent>
        <OfflineNotice message={t('form.offline')} />
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t('form.name')}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('phone')}
          />
          <FormTextField
            control={control}
            name="phone"
            label={t('form.phone')}
            hint={t('form.phoneHint')}
            keyboardType="phone-pad"
          />
          <FormTextField
            control={control}
            name="relation"
            label={t('form.relation')}
            placeholder={t('form.relationPlaceholder')}
          />
        </Card>
        {contact && (
          <DeleteContactButton contact={contact} onDeleted={() => closeWithMessage(t('delete.done'))} />
        )}
      </ScrollContent>
      <ActionBar>
        <Button label={t('form.save')} isLoading={saveContact.isPending} onPress={() => void submitForm()} />
      </ActionBar>
    </Screen>
  );
}
