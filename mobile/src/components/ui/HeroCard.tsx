import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gradients, radii, spacing } from '../../constants/theme';

/** A navy card for the one thing that a screen leads with. Use the `onGradient` colours inside it. */
export function HeroCard({ children }: { children: ReactNode }) {
  return (
    <LinearGradient {...gradients.hero} style={styles.card}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 20, borderRadius: radii.vehicleCard },
});
