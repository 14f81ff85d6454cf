import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { toE164 } from '@tickover/contracts/emergencyContacts';
import type { Incident } from '@tickover/contracts/helpNow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  Notice,
  RowGroup,
  Screen,
  ScrollContent,
  SectionLabel,
  SwitchRow,
  Text,
} from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import type { SmsResult } from '../../../services/device/smsComposer';
import { useServices } from '../../../services/ServicesContext';
import { useEmergencyContacts } from '../../emergencyContacts/hooks/useEmergencyContacts';
import { describeContact } from '../../emergencyContacts/services/describeContact';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { MissingIncidentScreen } from '../components/MissingIncidentScreen';
import { useIncident } from '../hooks/useIncidents';
import { buildContactMessage, describeMessageLocation } from '../services/describeIncident';
import { editIncident } from '../services/incidentUploads';

function NotifyContactsForm({ incident }: { incident: Incident }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'notify' });
  const navigation = useNavigation();
  const { smsComposer, clock } = useServices();
  const { showSuccess, showError } = useFeedback();
  const { data: contacts = [] } = useEmergencyContacts();
  const [isSelectedById, setIsSelectedById] = useState<Record<string, boolean>>({});
  const recipients = contacts.filter(({ id }) => isSelectedById[id] ?? true);
  const message = buildContactMessage(incident);

  function recordResult(result: SmsResult) {
    if (result === 'cancelled' || result === 'unavailable') return;

    const now = clock.getNow().toISOString();
    editIncident(incident, result === 'sent' ? { notifiedAt: now } : { composerOpenedAt: now });
    if (result === 'sent') showSuccess(t('done'));
    navigation.goBack();
  }

  const composeMessage = useMutation({
    mutationFn: () => {
      const phoneNumbers = recipients.map(({ phone }) => toE164(phone));
      return smsComposer.composeMessage(phoneNumbers, message);
    },
    onSuccess: recordResult,
    onError: showError,
  });

  return (
    <Screen>
      <HelpNowHeader title={t('title')} />
      <ScrollContent>
        <SectionLabel>{t('recipients')}</SectionLabel>
        {contacts.length === 0 ? (
          <Notice tone="info" icon="people-outline" message={t('noContacts')} />
        ) : (
          <RowGroup>
            {contacts.map((contact) => (
              <SwitchRow
                key={contact.id}
                icon="person-outline"
                title={contact.name}
                subtitle={describeContact(contact)}
                value={recipients.includes(contact)}
                onChange={(isSelected) => setIsSelectedById({ ...isSelectedById, [contact.id]: isSelected })}
              />
            ))}
          </RowGroup>
        )}

        <SectionLabel>{t('preview')}</SectionLabel>
        <Card>
          <Text selectable>{message}</Text>
          <Text variant="caption" color="textMuted">
            {t('previewHint')}
          </Text>
        </Card>
        {describeMessageLocation(incident) === '' && (
          <Notice
            tone="warning"
            message={t('noLocation')}
            action={{
              label: t('addLocation'),
              onPress: () =>
                navigation.navigate('AmendIncident', { incidentId: incident.id, step: 'location' }),
            }}
          />
        )}
      </ScrollContent>
      <ActionBar>
        {composeMessage.data === 'cancelled' && <Notice tone="neutral" message={t('cancelled')} />}
        {composeMessage.data === 'unavailable' && (
          <Notice
            tone="error"
            message={t('unavailable')}
            action={{ label: t('seeContacts'), onPress: () => navigation.navigate('EmergencyContacts') }}
          />
        )}
        <Button
          label={t('open')}
          icon="chatbubble"
          isLoading={composeMessage.isPending}
          onPress={() => composeMessage.mutate()}
        />
      </ActionBar>
    </Screen>
  );
}

export function NotifyContactsScreen({ route }: StaticScreenProps<{ incidentId: string }>) {
  const incident = useIncident(route.params.incidentId);
  return incident ? <NotifyContactsForm incident={incident} /> : <MissingIncidentScreen />;
}
