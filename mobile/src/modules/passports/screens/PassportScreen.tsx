import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Passport } from '@tickover/contracts/passports';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Header,
  MessageState,
  Notice,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
  SectionLabel,
} from '../../../components/ui';
import { CheckRows } from '../../checks/components/CheckRows';
import { FailedPurchaseNotices } from '../../checks/components/FailedPurchaseNotices';
import { useVehicleChecks } from '../../checks/hooks/useVehicleChecks';
import { MileageCard } from '../../vehicles/components/MileageCard';
import { MissingVehicleScreen } from '../../vehicles/components/MissingVehicleScreen';
import { MotSummaryCard } from '../../vehicles/components/MotSummaryCard';
import { useVehicle, useVehicleDetail } from '../../vehicles/hooks/useVehicles';
import { getVehicleKey } from '../../vehicles/services/vehicleCache';
import { OwnerRecordsCard } from '../components/OwnerRecordsCard';
import { PassportCover } from '../components/PassportCover';
import { ShareButton } from '../components/ShareButton';
import { SharingRows } from '../components/SharingRows';
import { SummaryCard } from '../components/SummaryCard';
import { usePassport } from '../hooks/usePassport';

function NotOwnedState({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('passports', { keyPrefix: 'notOwned' });
  const navigation = useNavigation();
  return (
    <MessageState
      icon="ribbon-outline"
      title={t('title')}
      message={t('message')}
      action={{
        label: t('action'),
        onPress: () => navigation.navigate('VehicleDetail', { vehicleId, tab: 'checks' }, { pop: true }),
      }}
    />
  );
}

function PassportContent({ passport, vehicle }: { passport: Passport; vehicle: Vehicle }) {
  const { t } = useTranslation('passports');
  const { data: vehicleDetail } = useVehicleDetail(vehicle.id);
  const { data: vehicleChecks } = useVehicleChecks(vehicle.id);
  const purchases = vehicleChecks?.purchases ?? [];
  const isBeingFetched = purchases.some(({ id, state }) => id === passport.id && state === 'paid');

  return (
    <>
      <PassportCover vehicle={vehicle} isShared={passport.shared} />
      <FailedPurchaseNotices purchases={purchases} />
      {isBeingFetched ? (
        <Notice
          tone="info"
          icon="time-outline"
          title={t('checks.fetchingTitle')}
          message={t('checks.fetchingMessage')}
        />
      ) : (
        <SummaryCard summary={passport.summary} />
      )}
      <SectionLabel>{t('share.title')}</SectionLabel>
      <SharingRows passport={passport} />
      {vehicleChecks && (
        <>
          <SectionLabel>{t('checks.title')}</SectionLabel>
          <CheckRows vehicle={vehicle} vehicleChecks={vehicleChecks} hidesOwnedBadge />
        </>
      )}
      {vehicleDetail && <MileageCard motTests={vehicleDetail.motTests} />}
      {vehicleDetail && <MotSummaryCard vehicle={vehicleDetail} />}
      <OwnerRecordsCard passport={passport} />
      <Notice
        tone="info"
        icon="lock-closed-outline"
        title={t('privacy.title')}
        message={t('privacy.message')}
      />
    </>
  );
}

export function PassportScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { vehicleId } = route.params;
  const { t } = useTranslation('passports');
  const queryClient = useQueryClient();
  const vehicle = useVehicle(vehicleId);
  const passportQuery = usePassport(vehicleId);
  const passport = passportQuery.data;
  // A null cached before the purchase must not read "No Passport yet" while it is fetched again.
  const isNotOwned = passport === null && !passportQuery.isFetching;

  if (!vehicle) return <MissingVehicleScreen />;

  return (
    <Screen>
      <Header title={t('title')} />
      <ScrollContent onRefresh={() => queryClient.invalidateQueries({ queryKey: getVehicleKey(vehicleId) })}>
        {isNotOwned && <NotOwnedState vehicleId={vehicleId} />}
        {!passport && !isNotOwned && <QueryState query={passportQuery} layout="cards" />}
        {passport && <OfflineNotice error={passportQuery.error} />}
        {passport && <PassportContent passport={passport} vehicle={vehicle} />}
      </ScrollContent>
      {passport && (
        <ActionBar>
          <ShareButton passport={passport} registration={vehicle.registration} />
        </ActionBar>
      )}
    </Screen>
  );
}
