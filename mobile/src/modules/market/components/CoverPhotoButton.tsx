import type { StoredFile } from '@tickover/contracts/files';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, HStack, Pill, Sheet, Touchable } from '../../../components/ui';
import { radii, spacing } from '../../../constants/theme';
import { FileImage } from '../../files/components/FileImage';

interface CoverPhotoButtonProps {
  /** The current cover is first. */
  files: StoredFile[];
  onSelect: (fileId: string) => void;
}

export function CoverPhotoButton({ files, onSelect }: CoverPhotoButtonProps) {
  const { t } = useTranslation('market', { keyPrefix: 'form' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectPhoto(fileId: string) {
    setIsSheetVisible(false);
    onSelect(fileId);
  }

  return (
    <>
      <Button
        label={t('changeCover')}
        icon="star-outline"
        variant="secondary"
        size="small"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={t('coverTitle')} onClose={() => setIsSheetVisible(false)}>
        <HStack canWrap justify="space-between" style={styles.grid}>
          {files.map(({ id }, index) => (
            <Touchable
              key={id}
              role="radio"
              aria-label={t('photoNumber', { number: index + 1 })}
              aria-checked={index === 0}
              onPress={() => selectPhoto(id)}
              style={styles.option}
            >
              <FileImage fileId={id} style={styles.photo} />
              {index === 0 && (
                <View style={styles.badge}>
                  <Pill tone="info" label={t('cover')} />
                </View>
              )}
            </Touchable>
          ))}
        </HStack>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: spacing.md },
  option: { width: '48%' },
  photo: { aspectRatio: 3 / 2, borderRadius: radii.control },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
