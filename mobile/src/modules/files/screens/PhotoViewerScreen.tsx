import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, HStack, Text } from '../../../components/ui';
import { fixedColors, sizes, spacing } from '../../../constants/theme';
import { FileImage } from '../components/FileImage';
import { ZoomableView } from '../components/ZoomableView';

type PhotoViewerScreenProps = StaticScreenProps<{
  photos: { fileId: string; apiPath?: string; caption?: string }[];
  initialIndex: number;
}>;

export function PhotoViewerScreen({ route }: PhotoViewerScreenProps) {
  const { photos, initialIndex } = route.params;
  const { t } = useTranslation('files');
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const caption = photos[currentIndex]?.caption;
  const getTitle = (index: number) => t('viewerTitle', { position: index + 1, total: photos.length });

  return (
    <View style={styles.screen}>
      <FlatList
        horizontal
        pagingEnabled
        tabIndex={0}
        data={photos}
        extraData={isZoomed}
        keyExtractor={({ fileId }) => fileId}
        initialScrollIndex={initialIndex}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        initialNumToRender={1}
        windowSize={3}
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <ZoomableView width={width} height={height} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
            <FileImage
              fileId={item.fileId}
              apiPath={item.apiPath}
              size="full"
              contentFit="contain"
              accessibilityLabel={item.caption ?? getTitle(index)}
              style={StyleSheet.absoluteFill}
            />
          </ZoomableView>
        )}
      />
      <HStack style={[styles.bar, styles.header, { paddingTop: insets.top + spacing.xs }]}>
        <BackButton />
        <Text role="heading" variant="cardTitle" color="onGradient" align="center" style={styles.title}>
          {getTitle(currentIndex)}
        </Text>
      </HStack>
      {caption ? (
        <View style={[styles.bar, styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text variant="row" color="onGradient" align="center">
            {caption}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.darkNavy },
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: fixedColors.scrim },
  header: { top: 0, padding: spacing.xs },
  title: { flex: 1, marginRight: sizes.touchTarget },
  footer: { bottom: 0, padding: spacing.lg },
});
