import { StyleSheet } from 'react-native';

import { HStack, Icon, Text } from '../../../components/ui';
import { fixedColors, radii, spacing } from '../../../constants/theme';

/** A photo count or position, in the bottom corner of its parent. */
export function PhotoBadge({ label }: { label: string }) {
  return (
    <HStack aria-hidden gap="xs" style={styles.badge}>
      <Icon name="camera" size={14} color="onGradient" />
      <Text variant="captionStrong" color="onGradient">
        {label}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: fixedColors.scrim,
    pointerEvents: 'none',
  },
});
