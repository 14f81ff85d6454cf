import { comparePlans, type Plan } from '@tickover/contracts/billing';
import { formatWholePounds } from '@tickover/contracts/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, HStack, Icon, Pill, Text, Touchable, VStack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { usePrices } from '../hooks/usePrices';
import { PLAN_FEATURES } from '../services/planFeatures';

interface PlanCardProps {
  plan: Plan;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({ plan, isCurrent, isSelected, onPress }: PlanCardProps) {
  const { t } = useTranslation('billing');
  const colors = useColors();
  const { getPrice } = usePrices();

  const name = t(`plans.${plan}.name`);
  const price = plan === 'free' ? formatWholePounds(0) : getPrice(plan);
  const features = PLAN_FEATURES.map(({ key, minimumPlan }) => ({
    label: t(`features.${key}.name`),
    isIncluded: comparePlans(plan, minimumPlan) >= 0,
  }));
  const includedLabels = features.filter(({ isIncluded }) => isIncluded).map(({ label }) => label);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(isCurrent ? 'currentPlanLabel' : 'planLabel', {
        plan: name,
        price,
        features: includedLabels.join(', '),
      })}
      onPress={onPress}
    >
      <Card style={[styles.card, { borderColor: isSelected ? colors.primary : colors.divider }]}>
        <HStack gap="md">
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={22}
            color={isSelected ? 'primary' : 'inputBorder'}
          />
          <VStack flex={1}>
            <HStack gap="sm" canWrap>
              <Text variant="cardTitle">{name}</Text>
              {isCurrent && <Pill tone="success" label={t('currentPlan')} />}
            </HStack>
            <Text variant="caption" color="textMuted">
              {t(`plans.${plan}.tagline`)}
            </Text>
          </VStack>
          <VStack align="flex-end">
            <Text variant="cardTitle" color="heading">
              {price}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('perMonth')}
            </Text>
          </VStack>
        </HStack>
        <HStack gap="xs" canWrap style={[styles.features, { borderColor: colors.divider }]}>
          {features.map(({ label, isIncluded }) => (
            <HStack key={label} gap="xs" style={styles.feature}>
              <Icon
                name={isIncluded ? 'checkmark-circle' : 'close'}
                size={16}
                color={isIncluded ? 'success' : 'textMuted'}
              />
              <Text
                variant={isIncluded ? 'captionStrong' : 'caption'}
                color={isIncluded ? 'text' : 'textMuted'}
              >
                {label}
              </Text>
            </HStack>
          ))}
        </HStack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md, borderWidth: 2 },
  features: { paddingTop: spacing.sm, borderTopWidth: 1 },
  feature: { flexGrow: 1, flexBasis: '45%' },
});
