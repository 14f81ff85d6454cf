import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, HStack, IconTile, Text, VStack, type IconName } from '../../../components/ui';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { ApiError } from '../../../services/http/ApiError';
import { useServices } from '../../../services/ServicesContext';
import { confirmAction } from '../../../store/dialogStore';
import { discardUploads, retryUpload } from '../services/uploadQueue';
import type { Upload } from '../uploadQueueStore';

function getIcon({ method, file }: Upload): IconName {
  if (method === 'DELETE') return 'trash-outline';
  if (file) return file.contentType === 'image/jpeg' ? 'image-outline' : 'document-attach-outline';
  return 'document-text-outline';
}

function RejectionActions({ upload }: { upload: Upload }) {
  const { t } = useTranslation('uploads', { keyPrefix: 'card' });
  const navigation = useNavigation();
  const { fileStore } = useServices();
  const { label, editRoute } = upload;

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('discardTitle'),
      message: t('discardMessage', { label }),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardUploads(fileStore, upload.entityId);
  }

  function getButtonProps(action: 'fix' | 'retry' | 'discard') {
    return { size: 'small', label: t(action), accessibilityLabel: `${t(action)}: ${label}` } as const;
  }

  return (
    <HStack gap="sm" canWrap>
      {editRoute && (
        <View style={styles.action}>
          <Button
            {...getButtonProps('fix')}
            onPress={() => navigation.dispatch(CommonActions.navigate(editRoute.name, editRoute.params))}
          />
        </View>
      )}
      <View style={styles.action}>
        <Button {...getButtonProps('retry')} variant="secondary" onPress={() => retryUpload(upload)} />
      </View>
      <Button
        {...getButtonProps('discard')}
        variant="destructiveText"
        onPress={() => void confirmDiscard()}
      />
    </HStack>
  );
}

export function UploadCard({ upload }: { upload: Upload }) {
  const { t } = useTranslation('uploads', { keyPrefix: 'card' });
  const { errorCode } = upload;
  const isRejected = errorCode !== null;
  const waitingMessage = upload.method === 'DELETE' ? t('waitingToDelete') : t('waitingToUpload');

  return (
    <Card>
      <HStack gap="md">
        <IconTile name={getIcon(upload)} tone={isRejected ? 'error' : 'info'} />
        <VStack flex={1}>
          <Text variant="row">{upload.label}</Text>
          <Text variant="caption" color={isRejected ? 'error' : 'textMuted'}>
            {isRejected ? getErrorMessage(new ApiError('Upload rejected', null, errorCode)) : waitingMessage}
          </Text>
        </VStack>
      </HStack>
      {isRejected && <RejectionActions upload={upload} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
