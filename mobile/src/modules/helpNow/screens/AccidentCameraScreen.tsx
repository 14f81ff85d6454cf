import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { PHOTO_SUBJECTS, type Incident, type PhotoSubject } from '@tickover/contracts/helpNow';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionBar,
  Button,
  HStack,
  Icon,
  IconButton,
  MessageState,
  Screen,
  ScrollContent,
  Text,
  Touchable,
  VStack,
} from '../../../components/ui';
import { fixedColors, radii, shadows, spacing } from '../../../constants/theme';
import { useFeedback } from '../../../hooks/useFeedback';
import type { CameraHandle } from '../../../services/device/camera';
import { useServices } from '../../../services/ServicesContext';
import { savePhoto } from '../../files/services/localFiles';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { MissingIncidentScreen } from '../components/MissingIncidentScreen';
import { useIncidentPhotos } from '../hooks/useIncidentPhotos';
import { useIncident } from '../hooks/useIncidents';

const SHUTTER_SIZE = 76;

function GuidedCamera({ incident, initialSubject }: { incident: Incident; initialSubject: PhotoSubject }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident' });
  const navigation = useNavigation();
  const services = useServices();
  const { showErrorMessage } = useFeedback();
  const { addPhoto, remainingCount } = useIncidentPhotos(incident);
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [subject, setSubject] = useState(initialSubject);
  const nextSubject = PHOTO_SUBJECTS[PHOTO_SUBJECTS.indexOf(subject) + 1];
  const closeCamera = () => navigation.goBack();

  const capturePhoto = useMutation({
    mutationFn: async (camera: CameraHandle) =>
      addPhoto(await savePhoto(services, await camera.takePhoto()), subject),
    onError: () => showErrorMessage(t('camera.failed')),
  });
  const canCapture = cameraStatus === 'ready' && !capturePhoto.isPending;

  function handleCaptured() {
    services.haptics.playSuccess();
    if (remainingCount <= 1) closeCamera();
    else if (nextSubject) setSubject(nextSubject);
  }

  function handleShutterPress() {
    if (cameraRef.current) capturePhoto.mutate(cameraRef.current, { onSuccess: handleCaptured });
  }

  if (cameraStatus === 'failed') {
    return (
      <ScrollContent>
        <MessageState
          icon="camera-outline"
          tone="warning"
          title={t('camera.unavailableTitle')}
          message={t('camera.unavailableMessage')}
          action={{ label: t('camera.goBack'), onPress: closeCamera }}
        />
      </ScrollContent>
    );
  }

  return (
    <>
      <View style={styles.viewfinder}>
        <services.camera.CameraView
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setCameraStatus('ready')}
          onError={() => setCameraStatus('failed')}
        />
        <HStack gap="md" style={styles.guide}>
          <VStack flex={1} aria-live="polite">
            <Text variant="cardTitle" color="onGradient">
              {t(`photos.subjects.${subject}.title`)}
            </Text>
            <Text color="onGradient">{t(`photos.subjects.${subject}.hint`)}</Text>
          </VStack>
          {nextSubject && (
            <Button
              label={t('camera.skip')}
              variant="inverse"
              size="small"
              onPress={() => setSubject(nextSubject)}
            />
          )}
        </HStack>
      </View>
      <ActionBar>
        <HStack>
          <VStack flex={1} align="flex-start">
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              variant="tinted"
              accessibilityLabel={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </VStack>
          <Touchable
            role="button"
            aria-label={t('camera.shutter')}
            disabled={!canCapture}
            onPress={handleShutterPress}
            style={[styles.shutter, !canCapture && styles.disabledShutter]}
          >
            <Icon name="camera" size={32} color="onGradient" />
          </Touchable>
          <VStack flex={1} align="flex-end">
            <Button
              label={t('camera.done')}
              variant="secondary"
              size="small"
              isDisabled={capturePhoto.isPending}
              onPress={closeCamera}
            />
          </VStack>
        </HStack>
      </ActionBar>
    </>
  );
}

export function AccidentCameraScreen({
  route,
}: StaticScreenProps<{ incidentId: string; subject: PhotoSubject }>) {
  const { t } = useTranslation('helpNow');
  const incident = useIncident(route.params.incidentId);
  if (!incident) return <MissingIncidentScreen />;

  return (
    <Screen>
      <HelpNowHeader title={t('accident.camera.saved', { count: incident.photos.length })} />
      <GuidedCamera incident={incident} initialSubject={route.params.subject} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  guide: {
    margin: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: fixedColors.navy,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fixedColors.accent,
    boxShadow: shadows.mainButton,
  },
  disabledShutter: { opacity: 0.5 },
});
