import type { ListingSummary } from '@tickover/contracts/market';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { ListingPhoto } from './ListingPhoto';
import { PhotoBadge } from './PhotoBadge';

/** The list's gutter and the card's border, on both sides. */
const HORIZONTAL_INSET = 2 * (spacing.lg + 1);

/** Photos that page sideways. Hidden from screen readers, for which the card's text opens the listing. */
export function ListingCardPhotos({ listing, onPress }: { listing: ListingSummary; onPress: () => void }) {
  const width = useWindowDimensions().width - HORIZONTAL_INSET;
  const [currentIndex, setCurrentIndex] = useState(0);
  const pageCount = Math.max(listing.photos.length, 1);

  return (
    <View aria-hidden style={styles.frame}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {Array.from({ length: pageCount }, (_, index) => (
          <Pressable key={index} tabIndex={-1} onPress={onPress} style={[styles.frame, { width }]}>
            {index <= currentIndex + 1 && <ListingPhoto listing={listing} fileId={listing.photos[index]} />}
          </Pressable>
        ))}
      </ScrollView>
      <PhotoBadge index={currentIndex} photoCount={listing.photos.length} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: 16 / 9 } });
