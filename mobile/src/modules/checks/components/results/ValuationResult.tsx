import { listMarketFacts, listPriceFacts, type CheckResult } from '@tickover/contracts/checks';
import { useTranslation } from 'react-i18next';

import { FactCard } from './FactCard';
import { PriceRangeCard } from './PriceRangeCard';

interface ValuationProps {
  result: CheckResult<'valuation'>;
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
  return <FactCard icon="pricetag-outline" title={t('rangeTitle')} facts={listPriceFacts(result)} />;
}

export function ValuationResult({ result }: ValuationProps) {
  const { t } = useTranslation('checks', { keyPrefix: 'valuation' });
  return (
    <>
      <Prices result={result} />
      <FactCard icon="stats-chart-outline" title={t('marketTitle')} facts={listMarketFacts(result)} />
    </>
  );
}
