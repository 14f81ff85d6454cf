import type { FileSize } from '@tickover/contracts/files';
import type { ListingSummary } from '@tickover/contracts/market';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { VehicleDrawing } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { FileImage } from '../../files/components/FileImage';
import { getPhotoApiPath } from '../services/marketService';

interface ListingPhotoProps {
  listing: ListingSummary;
  /** The cover photo by default. */
  fileId?: string;
  size?: FileSize;
}

/** Fills its parent with a photo, or with a drawing of the vehicle when the listing has none. */
export function ListingPhoto({ listing, fileId, size }: ListingPhotoProps) {
  const colors = useColors();
  const photoId = fileId ?? listing.photos[0];
  if (photoId) {
    return (
      <FileImage
        fileId={photoId}
        apiPath={getPhotoApiPath(listing.id, photoId)}
        size={size}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <LinearGradient
      colors={[colors.backdrop, colors.tint]}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      <VehicleDrawing vehicle={listing} width={260} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
});
