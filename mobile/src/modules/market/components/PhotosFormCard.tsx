import { MAX_LISTING_PHOTOS } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, Text } from '../../../components/ui';
import { AttachmentRow } from '../../files/components/AttachmentRow';
import type { ListingPhotos } from '../hooks/useListingPhotos';
import { CoverPhotoButton } from './CoverPhotoButton';

export function PhotosFormCard({ photos }: { photos: ListingPhotos }) {
  const { t } = useTranslation('market', { keyPrefix: 'form' });
  const { files } = photos;

  return (
    <Card>
      <CardHeader
        icon="camera-outline"
        title={t('photos')}
        trailing={
          <Text variant="captionStrong" color="textMuted">
            {t('photoCount', { count: files.length, limit: MAX_LISTING_PHOTOS })}
          </Text>
        }
      />
      <AttachmentRow
        files={files}
        editing={{ maxCount: MAX_LISTING_PHOTOS, onAdd: photos.addFiles, onRemove: photos.removeFile }}
      />
      <Text variant="caption" color="textMuted">
        {t('photosHint')}
      </Text>
      {files.length > 1 && <CoverPhotoButton files={files} onSelect={photos.setCoverId} />}
    </Card>
  );
}
