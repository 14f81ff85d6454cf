import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, shadows, sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.divider }, style]}
      {...viewProps}
    />
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator() {
  return <View style={styles.separator} />;
}

interface CardHeaderProps {
  icon: IconName;
  title: string;
  /** A text link at the end of the header. */
  action?: Action;
  trailing?: ReactNode;
}

export function CardHeader({ icon, title, action, trailing }: CardHeaderProps) {
  return (
    <HStack gap="sm">
      <Icon name={icon} size={17} color="heading" />
      <Text role="heading" variant="label" color="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
      {action && (
        <Touchable
          role="button"
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </HStack>
  );
}

/** The heading above a card or a group of rows. */
export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.sectionLabel}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  separator: { height: spacing.md },
  title: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  sectionLabel: {
    marginTop: spacing.sm,
    marginLeft: spacing.xs,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});
