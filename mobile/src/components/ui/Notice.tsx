import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, toneColors, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  error: 'warning-outline',
};

/** Two hexadecimal digits appended to a colour: 20% opacity. */
const BORDER_ALPHA = '33';

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: Action;
}

/** An inline message. An error is announced to screen readers. */
export function Notice({ tone, title, message, icon = TONE_ICONS[tone], action }: NoticeProps) {
  const colors = useColors();
  const { foreground, fill } = toneColors[tone];
  // The info foreground is also the link colour.
  const messageColor = tone === 'info' ? 'heading' : foreground;
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor: colors[fill], borderColor: colors[foreground] + BORDER_ALPHA },
      ]}
    >
      <Icon name={icon} color={foreground} />
      <VStack flex={1} align="flex-start">
        {title ? (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? <Text color={messageColor}>{message}</Text> : null}
        {action && (
          <Touchable
            role="button"
            aria-label={action.accessibilityLabel ?? action.label}
            disabled={action.isLoading}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" color={foreground}>
              {action.label}
            </Text>
            <Icon name="arrow-forward" size={16} color={foreground} />
          </Touchable>
        )}
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
