import { Divider, Switch } from '@rneui/themed';
import { Children, Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Card } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron. It can be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Marks a row that opens another app. */
  isExternalLink?: boolean;
  /** Replaces the title and subtitle for screen readers, when `trailing` adds to them. */
  accessibilityLabel?: string;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  isExternalLink,
  accessibilityLabel,
}: RowProps) {
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <VStack flex={1}>
        <Text variant="row">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </VStack>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      role={isExternalLink ? 'link' : 'button'}
      aria-label={accessibilityLabel ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {!trailing && (
        <Icon name={isExternalLink ? 'open-outline' : 'chevron-forward'} size={18} color="textMuted" />
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          color={colors.onGradient}
          trackColor={{ true: colors.accent, false: colors.inputBorder }}
          thumbColor={colors.onGradient}
        />
      }
    />
  );
}

/** A line of a label and value table. A null or empty `value` reads "Not recorded". */
export function DetailRow({ label, value }: { label: string; value: string | null }) {
  const { t } = useTranslation();
  return (
    <HStack gap="lg" align="flex-start" justify="space-between" style={styles.detailRow}>
      <Text color="textSecondary" style={styles.detailLabel}>
        {label}
      </Text>
      <Text variant={value ? 'label' : 'body'} color={value ? 'text' : 'textMuted'} align="right" selectable>
        {value || t('notRecorded')}
      </Text>
    </HStack>
  );
}

export function RowDivider() {
  const colors = useColors();
  return <Divider width={1} color={colors.divider} />;
}

/** Draws a divider between its children, for use inside a Card or a Sheet. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View style={styles.list}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <RowDivider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of divided rows. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  detailRow: { paddingVertical: spacing.md },
  detailLabel: { flexShrink: 0, maxWidth: '55%' },
  // Offsets the padding of the first and last rows against the parent's own.
  list: { marginVertical: -spacing.sm },
  group: { paddingVertical: 10 },
});
