import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gradients, radii, spacing } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

/** A navy card for the one thing that a screen leads with. Use the `onGradient` colours inside it. */
export function HeroCard({ children }: { children: ReactNode }) {
  return (
    <LinearGradient {...gradients.hero} style={styles.card}>
      {children}
    </LinearGradient>
  );
}

interface IntroductionCardProps {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** A HeroCard that introduces a feature before its first use. */
export function IntroductionCard({ icon, title, message, children }: IntroductionCardProps) {
  return (
    <HeroCard>
      <VStack gap="sm">
        <HStack gap="md" align="flex-start" justify="space-between">
          <Text role="heading" variant="title" color="onGradient">
            {title}
          </Text>
          <Icon name={icon} size={32} color="onGradientAccent" />
        </HStack>
        {message ? <Text color="onGradientSecondary">{message}</Text> : null}
      </VStack>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 20, borderRadius: radii.vehicleCard },
});
