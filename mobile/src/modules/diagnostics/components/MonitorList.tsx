import { useTranslation } from 'react-i18next';

import { DividedList, Pill, Row, Text } from '../../../components/ui';
import type { ReadinessMonitor } from '../obd/monitorStatus';

export function MonitorList({ monitors }: { monitors: ReadinessMonitor[] }) {
  const { t } = useTranslation('diagnostics', { keyPrefix: 'monitors' });
  return (
    <>
      <Text color="textSecondary">{t('explanation')}</Text>
      <DividedList>
        {monitors.map(({ name, isComplete }) => (
          <Row
            key={name}
            title={t(`names.${name}`)}
            trailing={
              isComplete ? (
                <Pill tone="success" label={t('complete')} />
              ) : (
                <Pill tone="neutral" label={t('incomplete')} />
              )
            }
          />
        ))}
      </DividedList>
    </>
  );
}
