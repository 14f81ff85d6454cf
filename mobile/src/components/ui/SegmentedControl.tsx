import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

const APPEARANCES = {
  page: { track: 'input', label: 'textSecondary', selectedFill: 'accent', selectedLabel: 'onGradient' },
  header: { track: 'onGradientFill', label: 'onGradient', selectedFill: 'onGradient', selectedLabel: 'navy' },
} as const;

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: keyof typeof APPEARANCES;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { accessibilityLabel, options, value, onChange, variant = 'page' } = props;
  const colors = useColors();
  const appearance = APPEARANCES[variant];

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[
        styles.track,
        { backgroundColor: colors[appearance.track] },
        variant === 'page' && { borderWidth: 1, borderColor: colors.divider },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: colors[appearance.selectedFill] }]}
            >
              <Text
                variant="label"
                color={isSelected ? appearance.selectedLabel : appearance.label}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.round },
  touchTarget: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
  },
});
