import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackButton, Button, HeaderBackground, HStack, Text, VStack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { EMERGENCY_NUMBER, useEmergencyCall } from '../hooks/useEmergencyCall';
import { MAX_BANNER_FONT_SCALE } from './EmergencyBanner';

/** The header of every pushed Help Now screen: the 999 banner in one bar, with Back and the screen's title. */
export function HelpNowHeader({ title }: { title: string }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'emergency' });
  const emergencyCall = useEmergencyCall();
  const isCompact = useIsCompactLayout();

  return (
    <HeaderBackground gradient="emergency">
      <HStack gap="xs" style={styles.bar}>
        <BackButton />
        <VStack flex={1}>
          <Text variant="captionStrong" color="onGradient" maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
            {t('title')}
          </Text>
          <Text
            role="heading"
            variant="cardTitle"
            color="onGradient"
            maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
          >
            {title}
          </Text>
        </VStack>
        <Button
          label={isCompact ? EMERGENCY_NUMBER : emergencyCall.label}
          accessibilityLabel={emergencyCall.label}
          icon={isCompact ? undefined : 'call'}
          variant="emergency"
          size="small"
          onPress={emergencyCall.onPress}
        />
      </HStack>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.lg },
});
