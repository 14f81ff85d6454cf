import { listSpecGroups, type CheckResult, type SpecGroup } from '@tickover/contracts/checks';
import { useTranslation } from 'react-i18next';

import { BulletList, Card, CardHeader, Text, type IconName } from '../../../../components/ui';
import { FactCard } from './FactCard';

const TOPIC_ICONS: Record<SpecGroup['topic'], IconName> = {
  engine: 'cog-outline',
  performance: 'speedometer-outline',
  size: 'resize-outline',
};

function EquipmentList({ items }: { items: string[] | null }) {
  const { t } = useTranslation(['checks', 'common']);
  if (items === null) return <Text color="textMuted">{t('common:notRecorded')}</Text>;
  if (items.length === 0) return <Text>{t('spec.none')}</Text>;
  return <BulletList items={[...new Set(items)]} />;
}

export function SpecResult({ result }: { result: CheckResult<'spec'> }) {
  const { t } = useTranslation('checks', { keyPrefix: 'spec' });
  return (
    <>
      {listSpecGroups(result).map(({ topic, title, facts }) => (
        <FactCard key={topic} icon={TOPIC_ICONS[topic]} title={title} facts={facts} />
      ))}
      <Card>
        <CardHeader icon="sparkles-outline" title={t('factoryOptions')} />
        <EquipmentList items={result.factoryOptions} />
      </Card>
      <Card>
        <CardHeader icon="list-outline" title={t('standardEquipment')} />
        <EquipmentList items={result.standardEquipment} />
      </Card>
      <FactCard
        icon="finger-print-outline"
        title={t('identityTitle')}
        facts={[
          { label: t('trim'), value: result.trim },
          { label: t('vin'), value: result.vin },
        ]}
      />
    </>
  );
}
