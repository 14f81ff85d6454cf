import { MAX_LISTING_PHOTOS } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, SelectField, Text } from '../../../components/ui';
import { AttachmentRow } from '../../files/components/AttachmentRow';
import type { ListingPhotos } from '../hooks/useListingPhotos';

export function PhotosFormCard({ photos }: { photos: ListingPhotos }) {
  const { t } = useTranslation('market', { keyPrefix: 'form' });
  const { files } = photos;
  const [coverFile] = files;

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
      {coverFile && files.length > 1 && (
        <SelectField
          label={t('cover')}
          options={files.map(({ id }, index) => ({
            value: id,
            label: t('photoNumber', { number: index + 1 }),
          }))}
          value={coverFile.id}
          onChange={photos.setCoverId}
        />
      )}
    </Card>
  );
}
