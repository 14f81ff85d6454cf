import { useNavigation } from '@react-navigation/native';
import type { ListingSummary } from '@tickover/contracts/market';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '../../../components/ui';
import { radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getPhotoApiPath } from '../services/marketService';
import { ListingPhoto } from './ListingPhoto';
import { PhotoBadge } from './PhotoBadge';

const PHOTO_ASPECT_RATIO = 3 / 2;

/** Photos as wide as the screen that page sideways, above a strip of thumbnails. */
export function ListingGallery({ listing }: { listing: ListingSummary }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const colors = useColors();
  const isOnline = useIsOnline();
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const { photos } = listing;
  const pageSize = { width, height: width / PHOTO_ASPECT_RATIO };

  if (photos.length === 0) {
    return (
      <View style={pageSize}>
        <ListingPhoto listing={listing} />
        <PhotoBadge index={0} photoCount={0} />
      </View>
    );
  }

  function openViewer(initialIndex: number) {
    navigation.navigate('PhotoViewer', {
      photos: photos.map((fileId) => ({ fileId, apiPath: getPhotoApiPath(listing.id, fileId) })),
      initialIndex,
    });
  }

  return (
    <>
      <View>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photos.map((fileId, index) => (
            <Touchable
              key={fileId}
              role="button"
              aria-label={t('listing.photo', { number: index + 1 })}
              onPress={() => openViewer(index)}
              style={pageSize}
            >
              {/* Only the current photo and its neighbours are downloaded at full size. Thumbnails are cached. */}
              <ListingPhoto
                listing={listing}
                fileId={fileId}
                size={isOnline && Math.abs(index - currentIndex) <= 1 ? 'full' : 'thumbnail'}
              />
            </Touchable>
          ))}
        </ScrollView>
        <PhotoBadge index={currentIndex} photoCount={photos.length} />
      </View>
      {photos.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {photos.map((fileId, index) => (
            <Touchable
              key={fileId}
              role="radio"
              aria-label={t('listing.showPhoto', { number: index + 1 })}
              aria-checked={index === currentIndex}
              onPress={() => pagerRef.current?.scrollTo({ x: index * width })}
              style={[
                styles.thumbnail,
                { borderColor: index === currentIndex ? colors.primary : colors.card },
              ]}
            >
              <ListingPhoto listing={listing} fileId={fileId} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginBottom: -spacing.xs },
  stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  thumbnail: { width: 80, height: 56, overflow: 'hidden', borderWidth: 2, borderRadius: radii.control },
});
