import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, type ColorName } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import type { MapPin } from '../../services/device/mapView';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';

interface PinMarkerProps {
  pin: MapPin;
  isSelected: boolean;
}

interface PinAppearance {
  foreground: ColorName;
  fill: ColorName;
  border: ColorName;
  zIndex: number;
}

export function getPinAppearance({ pin, isSelected }: PinMarkerProps): PinAppearance {
  if (isSelected) return { foreground: 'onGradient', fill: 'accent', border: 'onGradient', zIndex: 3 };
  if (pin.isHighlighted) return { foreground: 'card', fill: 'success', border: 'success', zIndex: 2 };
  return { foreground: 'text', fill: 'card', border: 'inputBorder', zIndex: 1 };
}

export function PinMarker({ pin, isSelected }: PinMarkerProps) {
  const colors = useColors();
  const { foreground, fill, border } = getPinAppearance({ pin, isSelected });
  return (
    <HStack gap="xs" style={[styles.pin, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      {pin.icon && <Icon name={pin.icon} size={15} color={foreground} />}
      {pin.label ? (
        <Text variant="captionStrong" color={foreground} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {pin.label}
        </Text>
      ) : null}
    </HStack>
  );
}

export function PositionMarker() {
  const colors = useColors();
  return (
    <View style={styles.position}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colors.accent }]} />
      <View style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.onGradient }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderWidth: 0.5,
    borderRadius: radii.round,
    boxShadow: shadows.card,
  },
  position: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radii.round, opacity: 0.2 },
  dot: { width: 18, height: 18, borderWidth: 3, borderRadius: radii.round },
});
