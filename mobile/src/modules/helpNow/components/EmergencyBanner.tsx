import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackButton, Button, HeaderBackground, HStack, Text, VStack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useLinks } from '../../../hooks/useLinks';

const EMERGENCY_NUMBER = '999';
/** The banner does not scroll, so larger text would leave little room for the screen under it. */
const MAX_BANNER_FONT_SCALE = 1.3;

/** The header of the Help Now tab. */
export function EmergencyBanner() {
  const { t } = useTranslation('helpNow', { keyPrefix: 'emergency' });
  const { callNumber } = useLinks();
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
            style={isCompact ? styles.compactBannerTitle : styles.bannerTitle}
          >
            {t('title')}
          </Text>
          <Text color="onGradient" maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
            {t('message')}
          </Text>
        </VStack>
        <Button
          label={t('call')}
          icon="call"
          variant="emergency"
          onPress={() => callNumber(EMERGENCY_NUMBER)}
        />
      </VStack>
    </HeaderBackground>
  );
}

/** The header of every pushed Help Now screen: the banner in one bar, with Back and the screen's title. */
export function HelpNowHeader({ title }: { title: string }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'emergency' });
  const { callNumber } = useLinks();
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
          label={isCompact ? EMERGENCY_NUMBER : t('call')}
          accessibilityLabel={t('call')}
          icon={isCompact ? undefined : 'call'}
          variant="emergency"
          size="small"
          onPress={() => callNumber(EMERGENCY_NUMBER)}
        />
      </HStack>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, paddingHorizontal: 20 },
  bannerTitle: { fontSize: 22 },
  compactBannerTitle: { fontSize: 19 },
  bar: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.lg },
});
