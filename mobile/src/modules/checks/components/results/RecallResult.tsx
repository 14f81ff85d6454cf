import type { CheckResult } from '@tickover/contracts/checks';
import { formatDate } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';

import { BulletList, Card, CardHeader, HStack, Pill, Text } from '../../../../components/ui';
import { FactList } from './FactCard';

type Recall = NonNullable<CheckResult<'recall'>['recalls']>[number];

function RecallCard({ recall }: { recall: Recall }) {
  const { t } = useTranslation('checks', { keyPrefix: 'recall' });
  return (
    <Card>
      <HStack gap="md" align="flex-start" justify="space-between">
        <Text role="heading" variant="cardTitle">
          {recall.title}
        </Text>
        {recall.isFixed ? (
          <Pill tone="success" label={t('fixed')} />
        ) : (
          <Pill tone="error" label={t('outstanding')} />
        )}
      </HStack>
      {recall.defect !== null && <Text color="textSecondary">{recall.defect}</Text>}
      <FactList
        facts={[
          { label: t('reference'), value: recall.reference },
          { label: t('issued'), value: recall.date && formatDate(recall.date) },
          { label: t('remedy'), value: recall.remedy },
        ]}
      />
    </Card>
  );
}

function NextSteps({ stepsKey }: { stepsKey: 'outstandingSteps' | 'unknownSteps' | 'clearSteps' }) {
  const { t } = useTranslation('checks', { keyPrefix: 'recall' });
  return (
    <Card>
      <CardHeader icon="navigate-outline" title={t('stepsTitle')} />
      <BulletList
        items={t(stepsKey, { returnObjects: true })}
        icon="arrow-forward-circle"
        iconColor="primary"
      />
    </Card>
  );
}

export function RecallResult({ result: { recalls } }: { result: CheckResult<'recall'> }) {
  if (recalls === null) return <NextSteps stepsKey="unknownSteps" />;

  const outstandingRecalls = recalls.filter(({ isFixed }) => !isFixed);
  const fixedRecalls = recalls.filter(({ isFixed }) => isFixed);
  return (
    <>
      {outstandingRecalls.map((recall, index) => (
        <RecallCard key={index} recall={recall} />
      ))}
      <NextSteps stepsKey={outstandingRecalls.length > 0 ? 'outstandingSteps' : 'clearSteps'} />
      {fixedRecalls.map((recall, index) => (
        <RecallCard key={index} recall={recall} />
      ))}
    </>
  );
}
