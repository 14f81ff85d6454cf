import type { FileSize } from '@tickover/contracts/files';
import { Image, type ImageSource } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/ui';
import { useColors } from '../../../hooks/useColors';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../services/ServicesContext';
import { useSessionStore } from '../../../store/sessionStore';
import { getFileApiPath } from '../services/fileService';
import { getLocalPath } from '../services/localFiles';

const FADE_DURATION_MS = 150;

interface FileImageProps {
  fileId: string;
  /** The route that serves a photo that is not the user's own. It must accept `?size=`. */
  apiPath?: string;
  size?: FileSize;
  contentFit?: 'cover' | 'contain';
  /** Omit it inside a control that has its own label. */
  accessibilityLabel?: string;
  style: StyleProp<ViewStyle>;
}

function useImageSource(fileId: string, apiPath: string, size: FileSize): ImageSource {
  const { fileStore, config } = useServices();
  const token = useSessionStore((state) => state.token);
  const localPath = getLocalPath({ id: fileId, contentType: 'image/jpeg' });

  if (fileStore.hasFile(localPath)) return { uri: fileStore.getUri(localPath) };
  return { uri: `${config.apiUrl}${apiPath}?size=${size}`, headers: { Authorization: `Bearer ${token}` } };
}

/** Draws this phone's copy of a photo, or else the server's, which is then cached on disk. */
export function FileImage(props: FileImageProps) {
  const { fileId, apiPath, size = 'thumbnail', contentFit = 'cover', accessibilityLabel, style } = props;
  const colors = useColors();
  const source = useImageSource(fileId, apiPath ?? getFileApiPath(fileId), size);
  // A failed image is loaded again when a list recycles the view or the connection returns.
  const attemptKey = `${fileId}:${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  return (
    <View style={[styles.frame, contentFit === 'cover' && { backgroundColor: colors.neutralFill }, style]}>
      {failedAttemptKey === attemptKey ? (
        <Icon name="cloud-offline-outline" size={28} color="inputBorder" />
      ) : (
        <Image
          source={source}
          recyclingKey={fileId}
          cachePolicy="memory-disk"
          contentFit={contentFit}
          transition={FADE_DURATION_MS}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel ?? ''}
          onLoad={() => setFailedAttemptKey(null)}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
