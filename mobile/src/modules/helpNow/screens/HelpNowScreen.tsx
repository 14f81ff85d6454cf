import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Button,
  HStack,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionLabel,
  Text,
  TileGrid,
} from '../../../components/ui';
import { EmergencyContactsRow } from '../../emergencyContacts/components/EmergencyContactsRow';
import { VehiclePicker } from '../../vehicles/components/VehiclePicker';
import { useSelectedVehicle } from '../../vehicles/hooks/useVehicles';
import { selectVehicle } from '../../vehicles/selectedVehicleStore';
import { BreakdownCoverRow } from '../components/BreakdownCoverRow';
import { EmergencyBanner } from '../components/EmergencyBanner';
import { FlowTile } from '../components/FlowTile';
import { InsurerRow } from '../components/InsurerRow';
import { TrialNotice } from '../components/TrialNotice';
import { useBreakdownCover } from '../hooks/useBreakdownCover';
import { useIncidents, useIncidentsQuery } from '../hooks/useIncidents';

export function HelpNowScreen() {
  const { t } = useTranslation('helpNow');
  const navigation = useNavigation();
  const vehicle = useSelectedVehicle();
  const { data: cover } = useBreakdownCover();
  const reportCount = useIncidents().length;
  const isReportCountKnown = useIncidentsQuery().data !== undefined;

  return (
    <Screen>
      <EmergencyBanner />
      <ScrollContent>
        <HStack gap="xs" justify="space-between" canWrap>
          <Text role="heading" variant="cardTitle">
            {t('home.title')}
          </Text>
          {vehicle && <VehiclePicker vehicle={vehicle} onChange={selectVehicle} />}
        </HStack>
        <TileGrid>
          <FlowTile kind="breakdown" />
          <FlowTile kind="accident" />
        </TileGrid>
        <TrialNotice />

        <SectionLabel>{t('home.offlineSection')}</SectionLabel>
        <RowGroup>
          {vehicle && <InsurerRow vehicle={vehicle} />}
          <BreakdownCoverRow />
          <Row
            icon="trail-sign-outline"
            title={t('home.motorway')}
            subtitle={t('home.motorwayHint')}
            onPress={() => navigation.navigate('SafetyAdvice', { kind: 'breakdown' })}
          />
          <Row
            icon="hand-left-outline"
            title={t('safety.titles.accident')}
            subtitle={t('home.afterAccidentHint')}
            onPress={() => navigation.navigate('SafetyAdvice', { kind: 'accident' })}
          />
          <EmergencyContactsRow />
          <Row
            icon="document-text-outline"
            title={t('report.list.title')}
            subtitle={isReportCountKnown ? t('report.list.count', { count: reportCount }) : undefined}
            onPress={() => navigation.navigate('IncidentReports')}
          />
        </RowGroup>
        {cover && (
          <Button
            label={t('cover.edit')}
            variant="text"
            size="small"
            onPress={() => navigation.navigate('BreakdownCover')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
