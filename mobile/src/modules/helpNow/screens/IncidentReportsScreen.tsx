import { useNavigation } from '@react-navigation/native';
import type { Incident } from '@tickover/contracts/helpNow';
import { getVehicleName } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import {
  Card,
  HStack,
  Icon,
  IconTile,
  MessageState,
  NumberPlate,
  QueryState,
  Screen,
  ScrollContent,
  Text,
  Touchable,
  useContentPadding,
  VirtualList,
  VStack,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { UploadPill } from '../../uploads/components/UploadPill';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { useIncidents, useIncidentsQuery } from '../hooks/useIncidents';
import { describeOccurredAt, KIND_ICONS } from '../services/describeIncident';

function IncidentCard({ incident }: { incident: Incident }) {
  const { t } = useTranslation('helpNow');
  const navigation = useNavigation();
  const { id, kind, vehicle, photos } = incident;
  const title = t(`kinds.${kind}`);
  const time = describeOccurredAt(incident);
  const facts = [
    vehicle && getVehicleName(vehicle),
    photos.length > 0 && t('accident.photos.count', { count: photos.length }),
  ].filter(Boolean);

  return (
    <Touchable
      role="button"
      aria-label={[title, time, ...facts].join(', ')}
      onPress={() => navigation.navigate('IncidentReport', { incidentId: id })}
      style={styles.item}
    >
      <Card>
        <HStack gap="md">
          <IconTile name={KIND_ICONS[kind]} />
          <VStack flex={1}>
            <HStack gap="sm" canWrap>
              <Text variant="cardTitle">{title}</Text>
              <UploadPill entityId={id} />
            </HStack>
            <Text color="textSecondary">{time}</Text>
          </VStack>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </HStack>
        {facts.length > 0 && (
          <HStack gap="sm" canWrap>
            {vehicle && <NumberPlate registration={vehicle.registration} />}
            <Text variant="caption" color="textSecondary">
              {facts.join(' · ')}
            </Text>
          </HStack>
        )}
      </Card>
    </Touchable>
  );
}

export function IncidentReportsScreen() {
  const { t } = useTranslation('helpNow', { keyPrefix: 'report.list' });
  const navigation = useNavigation();
  const incidents = useIncidents();
  const incidentsQuery = useIncidentsQuery();
  const refreshProps = usePullToRefresh(incidentsQuery.refetch);
  const contentPadding = useContentPadding();

  return (
    <Screen>
      <HelpNowHeader title={t('title')} />
      {incidents.length > 0 ? (
        <VirtualList
          data={incidents}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <IncidentCard incident={item} />}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={contentPadding}
        />
      ) : (
        <ScrollContent onRefresh={incidentsQuery.refetch}>
          {incidentsQuery.data ? (
            <MessageState
              icon="document-text-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('emptyAction'), onPress: () => navigation.goBack() }}
            />
          ) : (
            <QueryState query={incidentsQuery} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.md },
});
