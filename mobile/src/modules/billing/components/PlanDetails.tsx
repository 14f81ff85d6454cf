import { useTranslation } from 'react-i18next';

import { ActionRow, Notice, Row, RowGroup, SectionLabel, Text } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { LegalLinkRow } from '../../account/components/LegalLinkRow';
import { useRestorePurchases } from '../hooks/usePurchase';
import { PLAN_FEATURES } from '../services/planFeatures';

function RestoreRow() {
  const { t } = useTranslation('billing', { keyPrefix: 'restore' });
  const restorePurchases = useRestorePurchases();
  return (
    <ActionRow
      icon="refresh-outline"
      title={t('action')}
      subtitle={t('hint')}
      pendingSubtitle={t('pending')}
      isPending={restorePurchases.isPending}
      onPress={() => restorePurchases.mutate()}
    />
  );
}

export function PlanDetails() {
  const { t } = useTranslation('billing');
  const { billing } = useServices();

  return (
    <>
      <Notice tone="info" message={t('checksSeparate')} />

      <SectionLabel>{t('featuresTitle')}</SectionLabel>
      <RowGroup>
        {PLAN_FEATURES.map(({ key, icon }) => (
          <Row key={key} icon={icon} title={t(`features.${key}.name`)} subtitle={t(`features.${key}.hint`)} />
        ))}
      </RowGroup>

      <RowGroup>
        <RestoreRow />
        <LegalLinkRow page="terms" />
        <LegalLinkRow page="privacy" />
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('renewalTerms', { store: t(`stores.${billing.store}`) })}
      </Text>
    </>
  );
}
