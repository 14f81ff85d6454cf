import { findRecurringAdvisories, type MotTest } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui';

export function RecurringAdvisories({ motTests }: { motTests: MotTest[] }) {
  const { t } = useTranslation('vehicles');
  return findRecurringAdvisories(motTests).map(({ text, motCount }) => (
    <Notice
      key={text}
      tone="warning"
      icon="repeat"
      title={t('mot.recurring', { count: motCount })}
      message={text}
    />
  ));
}
