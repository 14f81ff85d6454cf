import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Header, IntroductionCard, Row, RowGroup, Screen, ScrollContent } from '../../../components/ui';
import { ExportRecordsRow } from '../../exports/components/ExportRecordsRow';
import { MissingVehicleScreen } from '../../vehicles/components/MissingVehicleScreen';
import { useVehicle } from '../../vehicles/hooks/useVehicles';

export function RecordTransferScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation('records', { keyPrefix: 'transfer' });
  const navigation = useNavigation();
  const vehicle = useVehicle(vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        <IntroductionCard icon="swap-vertical" title={t('heading')} message={t('message')} />
        <RowGroup>
          <Row
            icon="download-outline"
            title={t('import')}
            subtitle={t('importHint')}
            onPress={() => navigation.navigate('ImportRecords', { vehicleId })}
          />
          <ExportRecordsRow vehicle={vehicle} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
