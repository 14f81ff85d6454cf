import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, HeaderBackground, Text, VStack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useEmergencyCall } from '../hooks/useEmergencyCall';

/** The banner does not scroll, so larger text would leave little room for the screen under it. */
export const MAX_BANNER_FONT_SCALE = 1.3;

/** The header of the Help Now tab. */
export function EmergencyBanner() {
  const { t } = useTranslation('helpNow', { keyPrefix: 'emergency' });
  const emergencyCall = useEmergencyCall();
  const isCompact = useIsCompactLayout();

  return (
    <HeaderBackground gradient="emergency">
      <VStack gap="md" style={styles.banner}>
        <VStack gap="xs">
          <Text
            role="heading"
            variant="title"
            color="onGradient"
            maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
            style={isCompact ? styles.compactTitle : styles.title}
          >
            {t('title')}
          </Text>
          <Text
            variant={isCompact ? 'caption' : 'body'}
            color="onGradient"
            maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
          >
            {t('message')}
          </Text>
        </VStack>
        <Button {...emergencyCall} icon="call" variant="emergency" />
      </VStack>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg },
  title: { fontSize: 22 },
  compactTitle: { fontSize: 19 },
});
