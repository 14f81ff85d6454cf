import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import {
  Button,
  HStack,
  MessageState,
  Notice,
  PermissionDeniedState,
  Spinner,
  type IconName,
} from '../../../components/ui';
import type { ConnectionFailure } from '../hooks/useObdConnection';

const FAILURE_ICONS: Record<ConnectionFailure, IconName> = {
  denied: 'bluetooth',
  off: 'bluetooth',
  unsupported: 'bluetooth',
  unreachable: 'radio-outline',
  notAnAdapter: 'hardware-chip-outline',
  ignitionOff: 'key-outline',
  connectionLost: 'unlink-outline',
};

export function ConnectingState({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation(['diagnostics', 'common']);
  return (
    <>
      <MessageState icon="bluetooth" title={t('connecting.title')} message={t('connecting.message')}>
        <Spinner size="large" />
      </MessageState>
      <Button variant="text" label={t('common:actions.cancel')} onPress={onCancel} />
    </>
  );
}

interface ConnectionFailureStateProps {
  failure: ConnectionFailure;
  onRetry: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function ConnectionFailureState({ failure, onRetry, onClose, children }: ConnectionFailureStateProps) {
  const { t } = useTranslation(['diagnostics', 'common']);
  const retryAction = { label: t('common:actions.retry'), onPress: onRetry };
  const content = {
    icon: FAILURE_ICONS[failure],
    title: t(`failures.${failure}.title`),
    message: t(`failures.${failure}.message`),
  };

  return (
    <>
      {failure === 'denied' ? (
        <PermissionDeniedState {...content}>
          {Platform.OS === 'android' && <Notice tone="info" message={t('failures.denied.androidHint')} />}
        </PermissionDeniedState>
      ) : (
        <MessageState
          {...content}
          tone="warning"
          action={failure === 'unsupported' ? undefined : retryAction}
        >
          {children}
        </MessageState>
      )}
      <HStack justify="space-evenly" canWrap>
        <Button variant="text" label={t('common:actions.close')} onPress={onClose} />
        {failure === 'denied' && <Button variant="text" {...retryAction} />}
      </HStack>
    </>
  );
}
