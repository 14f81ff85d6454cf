import {
  listFinanceFacts,
  listHistoryFindings,
  type CheckResult,
  type HistoryFinding,
} from '@tickover/contracts/checks';
import { useTranslation } from 'react-i18next';

import { Card, HStack, IconTile, Pill, Text, type IconName } from '../../../../components/ui';
import { FactList } from './FactCard';

const TOPIC_ICONS: Record<HistoryFinding['topic'], IconName> = {
  writeOffs: 'car-outline',
  thefts: 'lock-closed-outline',
  financeAgreements: 'card-outline',
  imports: 'boat-outline',
};

export function HistoryResult({ result }: { result: CheckResult<'history'> }) {
  const { t } = useTranslation('checks');
  // The findings are shared with the public Passport, so they omit `agreementNumber`.
  const financeFacts = (result.financeAgreements ?? []).flatMap((agreement) => [
    ...listFinanceFacts(agreement),
    { label: t('history.agreementNumber'), value: agreement.agreementNumber },
  ]);

  return listHistoryFindings(result).map(({ topic, label, tone, summary, explanation, facts }) => (
    <Card key={topic}>
      <HStack gap="md">
        <IconTile name={TOPIC_ICONS[topic]} tone={tone} />
        <HStack flex={1} gap="xs" justify="space-between" canWrap>
          <Text role="heading" variant="cardTitle">
            {label}
          </Text>
          <Pill tone={tone} label={summary} />
        </HStack>
      </HStack>
      <Text color="textSecondary">{explanation}</Text>
      {facts.length > 0 && <FactList facts={topic === 'financeAgreements' ? financeFacts : facts} />}
    </Card>
  ));
}
