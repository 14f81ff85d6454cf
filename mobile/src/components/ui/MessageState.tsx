import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useLinks } from '../../hooks/useLinks';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { Button, type Action } from './Button';
import { IconTile, type IconName } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';

interface MessageStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Drawn in place of `icon`. */
  picture?: ReactNode;
  action?: Action;
  /** Drawn between the message and the action. */
  children?: ReactNode;
}

/** A picture, a sentence and one action, centred in the space available. Use it for empty and success states. */
export function MessageState({ title, message, icon, tone, picture, action, children }: MessageStateProps) {
  const colors = useColors();
  return (
    <VStack gap="xl" justify="center" style={styles.state}>
      <VStack gap="sm" align="center">
        {picture}
        {icon && (
          <View style={[styles.iconRing, { backgroundColor: colors.card }]}>
            <IconTile name={icon} tone={tone} size={72} isRound />
          </View>
        )}
        <Text role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </VStack>
      {children}
      {action && <Button {...action} />}
    </VStack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <MessageState
      icon="alert-circle-outline"
      tone="error"
      title={t('states.errorTitle')}
      message={getErrorMessage(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

export function OfflineState({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <MessageState
      icon="cloud-offline-outline"
      title={t('states.offlineTitle')}
      message={t('states.offlineMessage')}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}

export function PermissionDeniedState(props: Omit<MessageStateProps, 'action' | 'tone'>) {
  const { t } = useTranslation();
  const { openSettings } = useLinks();
  return (
    <MessageState
      {...props}
      tone="warning"
      action={{ label: t('actions.openSettings'), onPress: openSettings }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  iconRing: { padding: spacing.md, borderRadius: radii.round, boxShadow: shadows.card },
  title: { marginTop: spacing.md },
});
