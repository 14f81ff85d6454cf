import { useNavigation } from '@react-navigation/native';
import type { EmergencyContact } from '@tickover/contracts/emergencyContacts';
import { useTranslation } from 'react-i18next';

import { HStack, IconButton, Row } from '../../../components/ui';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useLinks } from '../../../hooks/useLinks';
import { describeContact } from '../services/describeContact';

export function ContactRow({ contact }: { contact: EmergencyContact }) {
  const { t } = useTranslation('emergencyContacts', { keyPrefix: 'list' });
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const { callNumber } = useLinks();

  return (
    <Row
      icon={isCompact ? undefined : 'person-outline'}
      title={contact.name}
      subtitle={describeContact(contact)}
      trailing={
        <HStack>
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('edit', { name: contact.name })}
            onPress={() => navigation.navigate('EditEmergencyContact', { contactId: contact.id })}
          />
          <IconButton
            icon="call"
            variant="tinted"
            accessibilityLabel={t('call', { name: contact.name })}
            onPress={() => callNumber(contact.phone)}
          />
        </HStack>
      }
    />
  );
}
