import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import {
  CardSeparator,
  IconButton,
  ListHeader,
  MessageState,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
  TabHeader,
  VehicleDrawing,
  VirtualList,
} from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useToday } from '../../../hooks/useNow';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { RejectedUploadsNotice } from '../../uploads/components/RejectedUploadsNotice';
import { AlertCard } from '../components/AlertCard';
import { VehicleCard } from '../components/VehicleCard';
import { useVehicles } from '../hooks/useVehicles';
import { listAlerts } from '../services/vehicleAlerts';

export function GarageScreen() {
  const { t } = useTranslation('vehicles', { keyPrefix: 'garage' });
  const navigation = useNavigation();
  const today = useToday();
  const vehiclesQuery = useVehicles();
  const refreshProps = usePullToRefresh(vehiclesQuery.refetch);
  const listRef = useRef<FlashListRef<Vehicle>>(null);
  useScrollToTop(listRef);

  const vehicles = vehiclesQuery.data ?? [];
  const alerts = listAlerts(vehicles, today);
  const vehiclesWithAlerts = new Set(alerts.map((alert) => alert.vehicle));
  const vehiclesByUrgency = [...new Set([...vehiclesWithAlerts, ...vehicles])];
  const openAddVehicle = () => navigation.navigate('AddVehicle');

  const subtitleParts = [
    vehicles.length > 0 && t('vehicleCount', { count: vehicles.length }),
    alerts.length > 0 && t('attentionCount', { count: vehiclesWithAlerts.size }),
  ];

  return (
    <Screen>
      <TabHeader
        title={t('title')}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        trailing={
          <IconButton
            icon="add"
            variant="headerMain"
            accessibilityLabel={t('add')}
            onPress={openAddVehicle}
          />
        }
      />
      {vehicles.length > 0 ? (
        <VirtualList
          ref={listRef}
          data={vehiclesByUrgency}
          keyExtractor={(vehicle) => vehicle.id}
          renderItem={({ item }) => <VehicleCard vehicle={item} />}
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponent={
            <ListHeader>
              <OfflineNotice error={vehiclesQuery.error} />
              <RejectedUploadsNotice />
              {alerts[0] && <AlertCard alert={alerts[0]} />}
            </ListHeader>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollContent onRefresh={vehiclesQuery.refetch}>
          {vehiclesQuery.data ? (
            <MessageState
              picture={<VehicleDrawing vehicle={{ bodyStyle: 'hatchback', colour: 'blue' }} width={280} />}
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('emptyAction'), onPress: openAddVehicle }}
            />
          ) : (
            <QueryState query={vehiclesQuery} layout="cards" />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
});
