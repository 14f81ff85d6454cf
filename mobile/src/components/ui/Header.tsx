import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients, sizes, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

const MAX_HEADER_FONT_SCALE = 1.4;

interface HeaderBackgroundProps {
  gradient?: keyof typeof gradients;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A gradient that extends under the status bar and keeps its children below it. */
export function HeaderBackground({ gradient = 'brand', style, children }: HeaderBackgroundProps) {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient {...gradients[gradient]} style={[{ paddingTop: insets.top }, style]}>
      {children}
    </LinearGradient>
  );
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      variant="header"
      accessibilityLabel={t('actions.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, trailing }: HeaderProps) {
  return (
    <HeaderBackground>
      <HStack style={styles.bar}>
        <BackButton />
        <Text
          role="heading"
          variant="cardTitle"
          color="onGradient"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <HStack style={styles.trailing}>{trailing}</HStack>
      </HStack>
    </HeaderBackground>
  );
}

/** The header of a bottom tab's screen. `children` are drawn under the title. */
export function TabHeader(props: HeaderProps & { subtitle?: string; children?: ReactNode }) {
  const { title, subtitle, trailing, children } = props;
  return (
    <HeaderBackground>
      <VStack gap="md" style={styles.tabHeader}>
        <HStack gap="md" justify="space-between" style={styles.tabTitleRow}>
          <VStack style={styles.tabTitle}>
            <Text
              role="heading"
              variant="title"
              color="onGradient"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text color="onGradientSecondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                {subtitle}
              </Text>
            ) : null}
          </VStack>
          {trailing}
        </HStack>
        {children}
      </VStack>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.xs },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget },
  tabHeader: { padding: spacing.lg, paddingTop: spacing.sm },
  tabTitleRow: { minHeight: sizes.touchTarget },
  tabTitle: { flexShrink: 1, marginLeft: spacing.xs },
});
