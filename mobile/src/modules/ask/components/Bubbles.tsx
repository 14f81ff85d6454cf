import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui';
import { gradients, radii, shadows, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

export function QuestionBubble({ text }: { text: string }) {
  const { t } = useTranslation('ask');
  return (
    <LinearGradient {...gradients.brand} style={[styles.bubble, styles.question]}>
      <Text variant="row" color="onGradient" aria-label={t('thread.question', { text })}>
        {text}
      </Text>
    </LinearGradient>
  );
}

export function ReplyBubble({ isUrgent = false, children }: { isUrgent?: boolean; children: ReactNode }) {
  const colors = useColors();
  const surface = { backgroundColor: colors.card, borderColor: isUrgent ? colors.error : colors.divider };
  return <View style={[styles.bubble, styles.reply, surface]}>{children}</View>;
}

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.vehicleCard },
  question: { alignSelf: 'flex-end', maxWidth: '85%', borderBottomRightRadius: spacing.xs },
  reply: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    gap: spacing.sm,
    borderWidth: 1,
    borderBottomLeftRadius: spacing.xs,
    boxShadow: shadows.card,
  },
});
