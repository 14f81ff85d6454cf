import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { getVehicleName, type Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Header,
  Notice,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionLabel,
  Text,
} from '../../../components/ui';
import { LINKS } from '../../../constants/links';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLinks } from '../../../hooks/useLinks';
import { confirmAction } from '../../../store/dialogStore';
import { ExportRecordsRow } from '../../exports/components/ExportRecordsRow';
import { PassportPdfRow } from '../../passports/components/PassportPdfRow';
import { usePassport } from '../../passports/hooks/usePassport';
import { MissingVehicleScreen } from '../../vehicles/components/MissingVehicleScreen';
import { useRemoveVehicle } from '../../vehicles/hooks/useVehicleMutations';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { SaleVehicleCard } from '../components/SaleVehicleCard';

function Checklist({ vehicle: { insurerPhone } }: { vehicle: Vehicle }) {
  const { t } = useTranslation('market', { keyPrefix: 'sold' });
  const { openUrl, callNumber } = useLinks();
  return (
    <RowGroup>
      <Row
        icon="document-text-outline"
        title={t('dvla')}
        subtitle={t('dvlaHint')}
        isExternalLink
        onPress={() => openUrl(LINKS.soldVehicle)}
      />
      <Row icon="receipt-outline" title={t('tax')} subtitle={t('taxHint')} />
      <Row
        icon="shield-outline"
        title={t('insurance')}
        subtitle={insurerPhone ? t('callInsurer', { phone: insurerPhone }) : t('insuranceHint')}
        onPress={insurerPhone ? () => callNumber(insurerPhone) : undefined}
      />
    </RowGroup>
  );
}

function Handover({ vehicle }: { vehicle: Vehicle }) {
  const vehicleId = vehicle.id;
  const { t } = useTranslation('market', { keyPrefix: 'sold' });
  const navigation = useNavigation();
  const { data: passport } = usePassport(vehicleId);
  return (
    <RowGroup>
      {passport && <PassportPdfRow vehicleId={vehicleId} />}
      {passport === null && (
        <Row
          icon="ribbon-outline"
          title={t('noPassport')}
          subtitle={t('noPassportHint')}
          onPress={() => navigation.navigate('VehicleDetail', { vehicleId, tab: 'checks' }, { pop: true })}
        />
      )}
      <ExportRecordsRow vehicle={vehicle} />
    </RowGroup>
  );
}

export function SoldVehicleScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation('market', { keyPrefix: 'sold' });
  const navigation = useNavigation();
  const { showSuccess, showError } = useFeedback();
  const vehicle = useVehicle(vehicleId);
  const removeVehicle = useRemoveVehicle(vehicleId);
  if (!vehicle) return <MissingVehicleScreen />;

  function handleRemoved() {
    navigation.navigate('MainTabs', { screen: 'Garage' }, { pop: true });
    showSuccess(t('done'));
  }

  async function confirmSale(name: string) {
    const isConfirmed = await confirmAction({
      icon: 'checkmark-done-outline',
      title: t('confirmTitle', { name }),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeVehicle.mutate(undefined, { onSuccess: handleRemoved, onError: showError });
  }

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent>
        <SaleVehicleCard vehicle={vehicle} />
        <SectionLabel>{t('checklist')}</SectionLabel>
        <Checklist vehicle={vehicle} />
        <SectionLabel>{t('handover')}</SectionLabel>
        <Handover vehicle={vehicle} />
        <Text variant="caption" color="textSecondary">
          {t('handoverHint')}
        </Text>
        <Notice tone="neutral" message={t('consequences')} />
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('remove')}
          isLoading={removeVehicle.isPending}
          onPress={() => void confirmSale(getVehicleName(vehicle))}
        />
      </ActionBar>
    </Screen>
  );
}
