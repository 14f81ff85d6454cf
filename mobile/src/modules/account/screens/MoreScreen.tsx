import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  HStack,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionLabel,
  TabHeader,
  Text,
  VStack,
} from '../../../components/ui';
import { useLocalAccountStore } from '../../../store/sessionStore';
import { SubscriptionRow } from '../../billing/components/SubscriptionRow';
import { BookingsRow } from '../../bookings/components/BookingsRow';
import { EmergencyContactsRow } from '../../emergencyContacts/components/EmergencyContactsRow';
import { ShopRow } from '../../shop/components/ShopRow';
import { UploadsNotice } from '../../uploads/components/UploadsNotice';

const ZERO_WIDTH_SPACE = '\u200B';

export function MoreScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'more' });
  const navigation = useNavigation();
  const email = useLocalAccountStore((state) => state.user?.email);

  return (
    <Screen>
      <TabHeader title={t('title')} />
      <ScrollContent>
        <Card>
          <HStack gap="md">
            <IconTile name="person-outline" size={44} isRound />
            <VStack flex={1}>
              <Text variant="caption" color="textMuted">
                {t('signedInAs')}
              </Text>
              {/* A long address wraps before the @, and not inside a word. */}
              <Text variant="row">{email?.replace('@', `${ZERO_WIDTH_SPACE}@`)}</Text>
            </VStack>
          </HStack>
        </Card>

        <UploadsNotice />

        <SectionLabel>{t('motoringSection')}</SectionLabel>
        <RowGroup>
          <BookingsRow />
          <EmergencyContactsRow />
          <SubscriptionRow />
          <ShopRow />
        </RowGroup>

        <SectionLabel>{t('appSection')}</SectionLabel>
        <RowGroup>
          <Row
            icon="settings-outline"
            title={t('settings')}
            subtitle={t('settingsHint')}
            onPress={() => navigation.navigate('Settings')}
          />
          <Row
            icon="information-circle-outline"
            title={t('about')}
            subtitle={t('aboutHint')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
