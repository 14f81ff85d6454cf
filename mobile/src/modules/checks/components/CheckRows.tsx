import { useNavigation } from '@react-navigation/native';
import type { CheckCode } from '@tickover/contracts/billing';
import {
  CHECK_NAMES,
  findOwnedCheck,
  getCheckVerdict,
  listApplicableChecks,
  type VehicleChecks,
} from '@tickover/contracts/checks';
import { formatDate } from '@tickover/contracts/common';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill, Row, RowGroup, Text } from '../../../components/ui';
import { radii, spacing, type Tone } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { usePrices } from '../../billing/hooks/usePrices';
import { CHECK_ICONS } from '../services/checkIcons';
import { canBuyCheck, getCheckProgress, isBeingFetched } from '../services/checkProgress';

interface CheckRowsProps {
  vehicle: Vehicle;
  vehicleChecks: VehicleChecks;
  /** For a Passport, in which every check is owned. */
  hidesOwnedBadge?: boolean;
}

interface RowContent {
  subtitle: string;
  iconTone?: Tone;
  /** Drawn in place of the price. */
  badge?: { label: string; tone: Tone };
}

function PriceTag({ price }: { price: string }) {
  const colors = useColors();
  return (
    <View style={[styles.priceTag, { backgroundColor: colors.tint }]}>
      <Text variant="label" color="primary">
        {price}
      </Text>
    </View>
  );
}

function CheckRow({ vehicle, vehicleChecks, hidesOwnedBadge, code }: CheckRowsProps & { code: CheckCode }) {
  const { t } = useTranslation('checks');
  const navigation = useNavigation();
  const price = usePrices().getPrice(code);
  const check = findOwnedCheck(vehicleChecks.checks, code);
  const progress = getCheckProgress(vehicleChecks.purchases, code);

  function getContent(): RowContent {
    if (isBeingFetched(progress))
      return { subtitle: t('fetching.hint'), badge: { label: t('fetching.badge'), tone: 'info' } };
    if (check) {
      const { headline, tone } = getCheckVerdict(check);
      return {
        subtitle: `${headline}\n${t('fetchedOn', { date: formatDate(check.fetchedAt) })}`,
        iconTone: tone,
        // A green badge beside a warning or a gap would read as "clear".
        badge: { label: t('owned'), tone: tone === 'success' || tone === 'info' ? 'success' : 'neutral' },
      };
    }
    if (canBuyCheck(progress))
      return { subtitle: t(progress === 'refunded' ? 'refunded.hint' : `products.${code}.hint`) };
    return {
      subtitle: t(progress === 'refunding' ? 'failed.refundHint' : 'failed.retryHint'),
      badge: { label: t('failed.badge'), tone: 'warning' },
    };
  }

  const { subtitle, iconTone, badge } = getContent();
  const trailing = badge ? <Pill {...badge} /> : <PriceTag price={price} />;
  const showsChevron = hidesOwnedBadge && check && !isBeingFetched(progress);
  return (
    <Row
      icon={iconTone === 'error' || iconTone === 'warning' ? 'warning-outline' : CHECK_ICONS[code]}
      tone={iconTone}
      title={CHECK_NAMES[code]}
      subtitle={subtitle}
      trailing={showsChevron ? undefined : trailing}
      accessibilityLabel={[CHECK_NAMES[code], ...subtitle.split('\n'), badge?.label ?? price].join(', ')}
      onPress={() => navigation.navigate('Check', { vehicleId: vehicle.id, code })}
    />
  );
}

/** Every check that applies to the vehicle, with its verdict, its progress or its price. */
export function CheckRows(props: CheckRowsProps) {
  return (
    <RowGroup>
      {listApplicableChecks(props.vehicle).map((code) => (
        <CheckRow key={code} {...props} code={code} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  priceTag: {
    minWidth: 66,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
