import type { EmergencyContact } from '@tickover/contracts/emergencyContacts';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { confirmAction } from '../../../store/dialogStore';
import { useDeleteContact } from '../hooks/useEmergencyContacts';

interface DeleteContactButtonProps {
  contact: EmergencyContact;
  onDeleted: () => void;
}

export function DeleteContactButton({ contact, onDeleted }: DeleteContactButtonProps) {
  const { t } = useTranslation(['emergencyContacts', 'common']);
  const { showError } = useFeedback();
  const deleteContact = useDeleteContact(contact.id);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('delete.title', { name: contact.name }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteContact.mutate(undefined, { onSuccess: onDeleted, onError: showError });
  }

  return (
    <Button
      label={t('delete.action')}
      variant="destructiveText"
      isLoading={deleteContact.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
