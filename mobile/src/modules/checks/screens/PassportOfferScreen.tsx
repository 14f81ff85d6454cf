import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import {
  CHECK_NAMES,
  findOwnedCheck,
  findOwnedPassport,
  listApplicableChecks,
  type OwnedCheck,
} from '@tickover/contracts/checks';
import { formatDate } from '@tickover/contracts/common';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BulletList,
  Card,
  CardHeader,
  Header,
  Pill,
  QueryState,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionLabel,
} from '../../../components/ui';
import { PurchaseBar } from '../../billing/components/PurchaseBar';
import { usePrices } from '../../billing/hooks/usePrices';
import { MissingVehicleScreen } from '../../vehicles/components/MissingVehicleScreen';
import { useVehicle } from '../../vehicles/hooks/useVehicles';
import { OfferCard } from '../components/OfferCard';
import { RegisterDisclaimer } from '../components/RegisterDisclaimer';
import { useCheckPurchase } from '../hooks/useCheckPurchase';
import { useStoreChecks } from '../hooks/useVehicleChecks';
import { CHECK_ICONS } from '../services/checkIcons';

function PassportContents({ vehicle, checks }: { vehicle: Vehicle; checks: OwnedCheck[] }) {
  const { t } = useTranslation('checks');
  const codes = listApplicableChecks(vehicle);

  return (
    <>
      <OfferCard vehicle={vehicle} code="passport" title={t('passport.offerTitle')} />
      <SectionLabel>{t('passport.checksTitle', { count: codes.length })}</SectionLabel>
      <RowGroup>
        {/* Owned checks come first, so that they are seen before paying. */}
        {checks.map(({ code, fetchedAt }) => (
          <Row
            key={code}
            icon={CHECK_ICONS[code]}
            title={CHECK_NAMES[code]}
            subtitle={t('passport.ownedHint', { date: formatDate(fetchedAt) })}
            trailing={<Pill tone="success" label={t('owned')} />}
          />
        ))}
        {codes
          .filter((code) => !findOwnedCheck(checks, code))
          .map((code) => (
            <Row
              key={code}
              icon={CHECK_ICONS[code]}
              title={CHECK_NAMES[code]}
              subtitle={t(`products.${code}.hint`)}
            />
          ))}
      </RowGroup>
      <Card>
        <CardHeader icon={CHECK_ICONS.passport} title={t('passport.extrasTitle')} />
        <BulletList items={t('passport.extras', { returnObjects: true })} />
      </Card>
      <RegisterDisclaimer />
    </>
  );
}

function PassportOffer({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('checks');
  const navigation = useNavigation();
  const { checksQuery, vehicleChecks } = useStoreChecks(vehicle.id);
  const purchase = useCheckPurchase(vehicle, { code: 'passport', isRefresh: false });
  const price = usePrices().getPrice('passport');
  const isOwned = findOwnedPassport(vehicleChecks?.purchases ?? []) !== undefined;

  useEffect(() => {
    if (isOwned) navigation.dispatch(StackActions.replace('Passport', { vehicleId: vehicle.id }));
  }, [isOwned, navigation, vehicle.id]);

  return (
    <Screen>
      <Header title={CHECK_NAMES.passport} />
      <ScrollContent>
        {vehicleChecks ? (
          <PassportContents vehicle={vehicle} checks={vehicleChecks.checks} />
        ) : (
          <QueryState query={checksQuery} />
        )}
      </ScrollContent>
      {vehicleChecks && <PurchaseBar purchase={purchase} label={t('buy', { price })} terms={t('buyTerms')} />}
    </Screen>
  );
}

export function PassportOfferScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const vehicle = useVehicle(route.params.vehicleId);
  return vehicle ? <PassportOffer vehicle={vehicle} /> : <MissingVehicleScreen />;
}
