import { findOwnedCheck } from '@tickover/contracts/checks';
import { formatDate, formatWholePounds, toIsoDate } from '@tickover/contracts/common';
import { LISTING_MODES } from '@tickover/contracts/market';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormChoiceField, FormTextField, Notice } from '../../../components/ui';
import { useVehicleChecks } from '../../checks/hooks/useVehicleChecks';
import type { ListingFormControl } from '../services/listingForm';

interface PriceFormCardProps {
  vehicleId: string;
  control: ListingFormControl;
  onSelectPrice: (priceGbpPence: number) => void;
}

export function PriceFormCard({ vehicleId, control, onSelectPrice }: PriceFormCardProps) {
  const { t } = useTranslation('market');
  const mode = useWatch({ control, name: 'mode' });
  const { data: vehicleChecks } = useVehicleChecks(vehicleId);
  const valuation = findOwnedCheck(vehicleChecks?.checks ?? [], 'valuation');
  const guideGbpPence = mode === 'sale' ? valuation?.result.privateGbpPence : valuation?.result.tradeGbpPence;

  return (
    <Card>
      <FormChoiceField
        control={control}
        name="mode"
        label={t('form.mode')}
        hint={mode === 'partExchange' ? t('form.partExchangeHint') : undefined}
        options={LISTING_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="priceGbpPence"
        label={t('form.price')}
        hint={valuation ? undefined : t('form.noValuation')}
        prefix="£"
        keyboardType="decimal-pad"
      />
      {valuation && guideGbpPence ? (
        <Notice
          tone="info"
          icon="cash-outline"
          title={t('form.valuation', { price: formatWholePounds(guideGbpPence) })}
          message={t(`form.valuationHints.${mode}`, {
            date: formatDate(toIsoDate(new Date(valuation.fetchedAt))),
          })}
          action={{ label: t('form.useValuation'), onPress: () => onSelectPrice(guideGbpPence) }}
        />
      ) : null}
    </Card>
  );
}
