import { useNavigation } from '@react-navigation/native';
import { listFuelCategories } from '@tickover/contracts/fuel';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Tile } from '../../../components/ui';
import { useFuelEconomy } from '../hooks/useFuelEconomy';
import { formatEconomy } from '../services/formatFuel';

export function EconomyTile({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('fuel');
  const navigation = useNavigation();
  const [category] = listFuelCategories(vehicle);
  const summary = useFuelEconomy(vehicle.id).data?.[category];

  return (
    <Tile
      icon="speedometer-outline"
      label={t('economy.title')}
      value={summary?.average ? formatEconomy(category, summary.average) : t('economy.pending')}
      caption={summary && t(`${category}.entryCount`, { count: summary.entryCount })}
      onPress={() => navigation.navigate('FuelEconomy', { vehicleId: vehicle.id })}
    />
  );
}
