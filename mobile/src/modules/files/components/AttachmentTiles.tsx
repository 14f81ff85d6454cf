import type { StoredFile } from '@tickover/contracts/files';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Spinner, Text, Touchable, type IconName } from '../../../components/ui';
import { radii, sizes, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import type { FileSource } from '../hooks/useFilePicker';
import { FileImage } from './FileImage';

const TILE_SIZE = 75;
/** Extends the remove button to a full touch target that still leaves the centre of its tile free. */
const REMOVE_HIT_SLOP = 10;
const REMOVE_SIZE = sizes.touchTarget - 2 * REMOVE_HIT_SLOP;

const SOURCE_ICONS: Record<FileSource, IconName> = {
  camera: 'camera-outline',
  library: 'images-outline',
  pdf: 'document-attach-outline',
};

function TileContent({ icon, label, isBusy }: { icon: IconName; label: string; isBusy: boolean }) {
  return (
    <>
      {isBusy ? <Spinner /> : <Icon name={icon} size={24} />}
      <Text
        variant="captionStrong"
        color="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );
}

interface AddTileProps {
  source: FileSource;
  activeSource: FileSource | null;
  onPress: () => void;
}

export function AddTile({ source, activeSource, onPress }: AddTileProps) {
  const { t } = useTranslation('files');
  const colors = useColors();
  const isBusy = activeSource === source;
  return (
    <Touchable
      role="button"
      aria-label={t(`sources.${source}.action`)}
      aria-busy={isBusy}
      disabled={activeSource !== null}
      onPress={onPress}
      style={[styles.tile, styles.addTile, { backgroundColor: colors.input, borderColor: colors.primary }]}
    >
      <TileContent icon={SOURCE_ICONS[source]} label={t(`sources.${source}.label`)} isBusy={isBusy} />
    </Touchable>
  );
}

/** The remove button on the top right corner of its parent. */
export function RemoveBadge({
  accessibilityLabel,
  onPress,
}: {
  accessibilityLabel: string;
  onPress: () => void;
}) {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      hitSlop={REMOVE_HIT_SLOP}
      onPress={onPress}
      style={[styles.remove, { backgroundColor: colors.text, borderColor: colors.card }]}
    >
      <Icon name="close" size={14} color="card" />
    </Touchable>
  );
}

interface FileTileProps {
  file: StoredFile;
  label: string;
  isOpening: boolean;
  onOpen: () => void;
  onRemove?: () => void;
}

export function FileTile({ file, label, isOpening, onOpen, onRemove }: FileTileProps) {
  const { t } = useTranslation('files');
  const colors = useColors();
  return (
    <View>
      <Touchable
        role="button"
        aria-label={t('open', { label })}
        disabled={isOpening}
        onPress={onOpen}
        style={[styles.tile, { backgroundColor: colors.tint, borderColor: colors.divider }]}
      >
        {file.contentType === 'image/jpeg' ? (
          <FileImage fileId={file.id} style={StyleSheet.absoluteFill} />
        ) : (
          <TileContent
            icon="document-text-outline"
            label={file.name.replace(/\.pdf$/i, '')}
            isBusy={isOpening}
          />
        )}
      </Touchable>
      {onRemove && <RemoveBadge accessibilityLabel={t('remove', { label })} onPress={onRemove} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  addTile: { borderWidth: 1.5, borderStyle: 'dashed' },
  label: { maxWidth: '100%', paddingHorizontal: spacing.xs },
  remove: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: REMOVE_SIZE,
    height: REMOVE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
