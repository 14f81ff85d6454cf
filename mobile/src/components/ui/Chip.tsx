import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for any of several, `button` for a chip that opens something. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip(props: ChipProps) {
  const { label, onPress, role = 'button', isSelected = false, icon, trailingIcon } = props;
  const colors = useColors();
  const foreground = isSelected ? 'onGradient' : 'textSecondary';
  const surface = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.input, borderColor: colors.divider };

  return (
    <Touchable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, surface]}>
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text variant="label" color={foreground} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

/** One line of chips that scrolls sideways, under the gutter of its parent. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radii.vehicleCard,
  },
  label: { fontWeight: '600' },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
