import { useNavigation } from '@react-navigation/native';
import type { StoredFile } from '@tickover/contracts/files';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HStack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useFilePicker, type FileSource } from '../hooks/useFilePicker';
import { useShareFile } from '../hooks/useShareFile';
import { AddTile, FileTile } from './AttachmentTiles';

interface AttachmentRowProps {
  files: StoredFile[];
  /** Omit it for a read-only row. */
  editing?: {
    maxCount: number;
    allowsPdf?: boolean;
    onAdd: (files: StoredFile[]) => void;
    onRemove: (file: StoredFile) => void;
  };
}

/**
 * Tiles of the user's own files, then a dashed tile for each source. The sources are not in a Sheet, because
 * iOS cannot present a picker while one is closing.
 */
export function AttachmentRow({ files, editing }: AttachmentRowProps) {
  const { t } = useTranslation('files');
  const navigation = useNavigation();
  const { pickFiles, activeSource } = useFilePicker();
  const shareFile = useShareFile();
  const photos = files.filter(({ contentType }) => contentType === 'image/jpeg');
  const remainingCount = editing ? editing.maxCount - files.length : 0;
  const sources: FileSource[] = editing?.allowsPdf ? ['camera', 'library', 'pdf'] : ['camera', 'library'];

  function openFile(file: StoredFile) {
    if (!photos.includes(file)) return shareFile.mutate(file);
    navigation.navigate('PhotoViewer', {
      photos: photos.map(({ id }) => ({ fileId: id })),
      initialIndex: photos.indexOf(file),
    });
  }

  async function addFiles(source: FileSource) {
    const pickedFiles = await pickFiles(source, remainingCount);
    if (pickedFiles.length > 0) editing?.onAdd(pickedFiles);
  }

  return (
    <HStack gap="sm" canWrap style={editing && styles.editableRow}>
      {files.map((file) => (
        <FileTile
          key={file.id}
          file={file}
          label={photos.includes(file) ? t('photo', { position: photos.indexOf(file) + 1 }) : file.name}
          isOpening={shareFile.isPending && shareFile.variables.id === file.id}
          onOpen={() => openFile(file)}
          onRemove={editing && (() => editing.onRemove(file))}
        />
      ))}
      {remainingCount > 0 &&
        sources.map((source) => (
          <AddTile
            key={source}
            source={source}
            activeSource={activeSource}
            onPress={() => void addFiles(source)}
          />
        ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  // The remove buttons extend above their tiles.
  editableRow: { paddingTop: spacing.xs },
});
