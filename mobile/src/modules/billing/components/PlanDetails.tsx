import { useTranslation } from 'react-i18next';

import { ActionRow, Notice, Row, RowGroup, SectionLabel, Text } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { useServices } from '../../../services/ServicesContext';
import { useRestorePurchases } from '../hooks/usePurchase';
import { PLAN_FEATURES } from '../planFeatures';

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
  const { billing, config } = useServices();
  const { openUrl } = useLinks();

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
        <Row
          icon="document-text-outline"
          title={t('terms')}
          isExternalLink
          onPress={() => openUrl(config.termsUrl)}
        />
        <Row
          icon="lock-closed-outline"
          title={t('privacy')}
          isExternalLink
          onPress={() => openUrl(config.privacyUrl)}
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        {t('renewalTerms', { store: t(`stores.${billing.store}`) })}
      </Text>
    </>
  );
}
