import { useNavigation } from '@react-navigation/native';
import type { IncidentPhoto } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../components/ui';
import { radii, spacing } from '../../../constants/theme';
import { RemoveBadge } from '../../files/components/AttachmentTiles';
import { FileImage } from '../../files/components/FileImage';
import { describePhoto } from '../services/describeIncident';

interface PhotoGridProps {
  photos: IncidentPhoto[];
  onRemove?: (photo: IncidentPhoto) => void;
}

export function PhotoGrid({ photos, onRemove }: PhotoGridProps) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident.photos' });
  const navigation = useNavigation();
  const cells = photos.map((photo) => ({ photo, ...describePhoto(photo) }));

  function openViewer(initialIndex: number) {
    navigation.navigate('PhotoViewer', {
      photos: cells.map(({ photo, title, timestamp }) => ({
        fileId: photo.id,
        caption: `${title}\n${timestamp}`,
      })),
      initialIndex,
    });
  }

  return (
    <View style={styles.grid}>
      {cells.map(({ photo, title, timestamp }, index) => (
        <View key={photo.id} style={styles.cell}>
          <Touchable
            role="button"
            aria-label={t('open', { position: index + 1 })}
            onPress={() => openViewer(index)}
          >
            <FileImage fileId={photo.id} style={styles.image} />
          </Touchable>
          <Text variant="captionStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {timestamp}
          </Text>
          {onRemove && (
            <RemoveBadge
              accessibilityLabel={t('remove', { position: index + 1 })}
              onPress={() => onRemove(photo)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
  cell: { width: '48%' },
  image: { aspectRatio: 4 / 3, marginBottom: spacing.xs, borderRadius: radii.control },
});
