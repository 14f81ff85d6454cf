import { getCheckVerdict, type OwnedCheck } from '@tickover/contracts/checks';
import { formatDate } from '@tickover/contracts/common';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { HeroCard, HStack, IconTile, NumberPlate, Text } from '../../../../components/ui';
import { CHECK_ICONS, TONE_ICONS } from '../../services/checkIcons';
import { RegisterDisclaimer } from '../RegisterDisclaimer';
import { EvRangeResult } from './EvRangeResult';
import { HistoryResult } from './HistoryResult';
import { RecallResult } from './RecallResult';
import { RunningCostResult } from './RunningCostResult';
import { ServiceResult } from './ServiceResult';
import { SpecResult } from './SpecResult';
import { ValuationResult } from './ValuationResult';

interface CheckResultProps {
  vehicle: Vehicle;
  check: OwnedCheck;
}

function VerdictCard({ vehicle, check }: CheckResultProps) {
  const { t } = useTranslation('checks');
  const { tone, headline, detail } = getCheckVerdict(check);
  return (
    <HeroCard>
      <HStack gap="md">
        <IconTile name={TONE_ICONS[tone] ?? CHECK_ICONS[check.code]} tone={tone} size={48} isRound />
        <Text role="heading" variant="title" color="onGradient">
          {headline}
        </Text>
      </HStack>
      <Text color="onGradientSecondary">{detail}</Text>
      <HStack gap="sm" justify="space-between" canWrap>
        <NumberPlate registration={vehicle.registration} />
        <Text variant="captionStrong" color="onGradientAccent">
          {t('fetchedOn', { date: formatDate(check.fetchedAt) })}
        </Text>
      </HStack>
    </HeroCard>
  );
}

function ResultSections({ vehicle, check }: CheckResultProps) {
  switch (check.code) {
    case 'history':
      return <HistoryResult result={check.result} />;
    case 'service':
      return <ServiceResult result={check.result} vehicleId={vehicle.id} />;
    case 'valuation':
      return <ValuationResult result={check.result} />;
    case 'runningCost':
      return <RunningCostResult result={check.result} />;
    case 'evRange':
      return <EvRangeResult result={check.result} />;
    case 'recall':
      return <RecallResult result={check.result} />;
    case 'spec':
      return <SpecResult result={check.result} />;
  }
}

export function CheckResultView(props: CheckResultProps) {
  return (
    <>
      <VerdictCard {...props} />
      <ResultSections {...props} />
      <RegisterDisclaimer />
    </>
  );
}
