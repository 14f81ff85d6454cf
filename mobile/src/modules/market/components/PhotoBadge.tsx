import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HStack, Icon, Text } from '../../../components/ui';
import { fixedColors, radii, spacing } from '../../../constants/theme';

/** The position of the current photo, in the bottom corner of its parent. */
export function PhotoBadge({ index, photoCount }: { index: number; photoCount: number }) {
  const { t } = useTranslation('market');
  return (
    <HStack aria-hidden gap="xs" style={styles.badge}>
      <Icon name="camera" size={14} color="onGradient" />
      <Text variant="captionStrong" color="onGradient">
        {photoCount === 0
          ? t('card.noPhotos')
          : t('listing.photoPosition', { number: index + 1, total: photoCount })}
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
    backgroundColor: fixedColors.navy,
    pointerEvents: 'none',
  },
});
