import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HStack, Notice, RowGroup, Text, VStack } from '../../../components/ui';
import { radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

export function SafetySteps({ topic }: { topic: 'motorway' | 'otherRoad' | 'accident' }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'safety' });
  const colors = useColors();
  const steps = t(`${topic}.steps`, { returnObjects: true });

  return (
    <>
      <Notice tone="error" title={t(`${topic}.warningTitle`)} message={t(`${topic}.warning`)} />
      <RowGroup>
        {steps.map(({ title, detail }, index) => (
          <HStack key={title} accessible gap="md" align="flex-start" style={styles.step}>
            <View style={[styles.number, { backgroundColor: colors.accent }]}>
              <Text variant="value" color="onGradient" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <VStack flex={1}>
              <Text variant="cardTitle">{title}</Text>
              <Text color="textSecondary">{detail}</Text>
            </VStack>
          </HStack>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: spacing.md },
  number: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
