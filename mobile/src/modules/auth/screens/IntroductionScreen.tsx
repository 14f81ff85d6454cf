import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, HeaderBackground, HStack, Logo, Text, Touchable, VStack } from '../../../components/ui';
import { fixedColors, radii, sizes, spacing } from '../../../constants/theme';
import { usePreferencesStore } from '../../../store/preferencesStore';
import { HistoryPicture, LookupPicture, RemindersPicture } from '../components/IntroductionPictures';

const PAGES = [
  { name: 'lookup', Picture: LookupPicture },
  { name: 'remind', Picture: RemindersPicture },
  { name: 'history', Picture: HistoryPicture },
] as const;

function finishIntroduction() {
  usePreferencesStore.setState({ hasSeenIntroduction: true });
}

export function IntroductionScreen() {
  const { t } = useTranslation('auth', { keyPrefix: 'introduction' });
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;

  function showNextPage() {
    pagerRef.current?.scrollTo({ x: (pageIndex + 1) * width });
    setPageIndex(pageIndex + 1);
  }

  return (
    <HeaderBackground gradient="hero" style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <HStack justify="space-between" style={styles.topBar}>
        <Logo />
        <Touchable role="button" aria-label={t('skip')} onPress={finishIntroduction} style={styles.skip}>
          <Text variant="row" color="onGradientAccent">
            {t('skip')}
          </Text>
        </Touchable>
      </HStack>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        onMomentumScrollEnd={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {PAGES.map(({ name, Picture }) => (
          <ScrollView
            key={name}
            style={{ width }}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.page}
          >
            <View aria-hidden style={styles.picture}>
              <Picture />
            </View>
            <Text role="heading" variant="display" color="onGradient">
              {t(`${name}Title`)}
            </Text>
            <Text color="onGradientSecondary" style={styles.message}>
              {t(`${name}Message`)}
            </Text>
          </ScrollView>
        ))}
      </ScrollView>
      <VStack gap="xl" style={styles.footer}>
        <HStack
          accessible
          role="img"
          aria-label={t('pageLabel', { pageNumber: pageIndex + 1, pageCount: PAGES.length })}
          gap="sm"
          justify="center"
        >
          {PAGES.map(({ name }, index) => (
            <View key={name} style={[styles.dot, index === pageIndex && styles.activeDot]} />
          ))}
        </HStack>
        <Button
          variant="inverse"
          label={isLastPage ? t('start') : t('next')}
          onPress={isLastPage ? finishIntroduction : showNextPage}
        />
      </VStack>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  topBar: { paddingTop: spacing.sm, paddingLeft: spacing.xl, paddingRight: spacing.md },
  skip: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  page: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  picture: { flexGrow: 1, justifyContent: 'center' },
  message: { fontSize: 17, lineHeight: 24 },
  footer: { padding: spacing.xl },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    opacity: 0.4,
    backgroundColor: fixedColors.onGradientAccent,
  },
  activeDot: { width: 24, opacity: 1 },
});
