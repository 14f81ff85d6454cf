import type { CheckResult } from '@tickover/contracts/checks';
import { formatInteger, formatWholePounds } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';

import { FactCard } from './FactCard';
import { PriceRangeCard } from './PriceRangeCard';

interface ValuationProps {
  result: CheckResult<'valuation'>;
}

function formatPrice(priceGbpPence: number | null): string | null {
  return priceGbpPence === null ? null : formatWholePounds(priceGbpPence);
}

function Prices({ result }: ValuationProps) {
  const { t } = useTranslation('checks', { keyPrefix: 'valuation' });
  const { tradeGbpPence, privateGbpPence, dealerGbpPence } = result;

  if (tradeGbpPence !== null && privateGbpPence !== null && dealerGbpPence !== null) {
    return (
      <PriceRangeCard
        tradeGbpPence={tradeGbpPence}
        privateGbpPence={privateGbpPence}
        dealerGbpPence={dealerGbpPence}
      />
    );
  }
  const facts = [
    { label: t('trade'), value: formatPrice(tradeGbpPence) },
    { label: t('private'), value: formatPrice(privateGbpPence) },
    { label: t('dealer'), value: formatPrice(dealerGbpPence) },
  ];
  return <FactCard icon="pricetag-outline" title={t('rangeTitle')} facts={facts} />;
}

function MarketInsight({ result }: ValuationProps) {
  const { t } = useTranslation(['checks', 'common']);
  const { similarListingCount, averageDaysToSell, annualChangePercent } = result;

  function formatChange(percent: number): string {
    if (percent === 0) return t('valuation.changeNone');
    return t(percent > 0 ? 'valuation.changeUp' : 'valuation.changeDown', {
      percent: Math.abs(percent).toFixed(1),
    });
  }

  const facts = [
    {
      label: t('valuation.change'),
      value: annualChangePercent === null ? null : formatChange(annualChangePercent),
    },
    {
      label: t('valuation.listings'),
      value: similarListingCount === null ? null : formatInteger(similarListingCount),
    },
    {
      label: t('valuation.daysToSell'),
      value: averageDaysToSell === null ? null : t('common:duration.days', { count: averageDaysToSell }),
    },
  ];
  return <FactCard icon="stats-chart-outline" title={t('valuation.marketTitle')} facts={facts} />;
}

export function ValuationResult({ result }: ValuationProps) {
  return (
    <>
      <Prices result={result} />
      <MarketInsight result={result} />
    </>
  );
}
