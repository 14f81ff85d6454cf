import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  MessageState,
  OfflineNotice,
  QueryState,
  RowGroup,
  Screen,
  ScrollContent,
  Text,
} from '../../../components/ui';
import { HelpNowHeader } from '../../helpNow/components/HelpNowHeader';
import { ContactRow } from '../components/ContactRow';
import { useEmergencyContacts } from '../hooks/useEmergencyContacts';

export function EmergencyContactsScreen() {
  const { t } = useTranslation('emergencyContacts');
  const navigation = useNavigation();
  const contactsQuery = useEmergencyContacts();
  const contacts = contactsQuery.data;

  return (
    <Screen>
      <HelpNowHeader title={t('title')} />
      <ScrollContent onRefresh={contactsQuery.refetch}>
        {!contacts && <QueryState query={contactsQuery} />}
        {contacts?.length === 0 && (
          <MessageState icon="people-outline" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
        )}
        {contacts && contacts.length > 0 && (
          <>
            <OfflineNotice error={contactsQuery.error} />
            <Text color="textSecondary">{t('list.intro')}</Text>
            <RowGroup>
              {contacts.map((contact) => (
                <ContactRow key={contact.id} contact={contact} />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
      {contacts && (
        <ActionBar>
          <Button
            label={t('add')}
            icon="add"
            onPress={() => navigation.navigate('EditEmergencyContact', {})}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
