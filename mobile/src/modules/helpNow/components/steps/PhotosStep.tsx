import { useNavigation } from '@react-navigation/native';
import {
  MAX_INCIDENT_PHOTOS,
  PHOTO_SUBJECTS,
  type IncidentPhoto,
  type PhotoSubject,
} from '@tickover/contracts/helpNow';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, Row, RowGroup, type IconName } from '../../../../components/ui';
import { useLinks } from '../../../../hooks/useLinks';
import { useServices } from '../../../../services/ServicesContext';
import { confirmAction } from '../../../../store/dialogStore';
import { useFilePicker } from '../../../files/hooks/useFilePicker';
import { useIncidentPhotos } from '../../hooks/useIncidentPhotos';
import { PhotoGrid } from '../PhotoGrid';
import type { StepProps } from './IncidentTextField';

const SUBJECT_ICONS: Record<PhotoSubject, IconName> = {
  scene: 'scan-outline',
  ownDamage: 'car-outline',
  otherDamage: 'car-sport-outline',
  otherPlate: 'text-outline',
  road: 'trail-sign-outline',
  other: 'camera-outline',
};

/** `children` are drawn between the buttons and the list of subjects. */
function PhotoSources({ incident, children }: StepProps & { children: ReactNode }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident.photos' });
  const navigation = useNavigation();
  const { camera } = useServices();
  const { openSettings } = useLinks();
  const { pickFiles, activeSource } = useFilePicker();
  const { addPhoto, remainingCount } = useIncidentPhotos(incident);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const countPhotos = (subject: PhotoSubject) =>
    incident.photos.filter((photo) => photo.subject === subject).length;
  const nextSubject = PHOTO_SUBJECTS.find((subject) => countPhotos(subject) === 0) ?? 'other';

  async function addFromLibrary(subject: PhotoSubject) {
    for (const file of await pickFiles('library', remainingCount)) addPhoto(file, subject);
  }

  /** The first denial shows an explanation. Later presses open the library. */
  async function addFromCamera(subject: PhotoSubject) {
    const isGranted = (await camera.requestPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    if (isGranted) navigation.navigate('AccidentCamera', { incidentId: incident.id, subject });
    else if (isCameraDenied) await addFromLibrary(subject);
  }

  function openCameraSettings() {
    setIsCameraDenied(false);
    openSettings();
  }

  function renderSubject(subject: PhotoSubject) {
    const title = t(`subjects.${subject}.title`);
    const photoCount = countPhotos(subject);
    const countText = t('count', { count: photoCount });
    return (
      <Row
        key={subject}
        icon={photoCount > 0 ? 'checkmark' : SUBJECT_ICONS[subject]}
        tone={photoCount > 0 ? 'success' : 'info'}
        title={title}
        subtitle={photoCount > 0 ? countText : t(`subjects.${subject}.hint`)}
        accessibilityLabel={`${t('add', { title })}, ${countText}`}
        onPress={() => void addFromCamera(subject)}
      />
    );
  }

  return (
    <>
      {isCameraDenied ? (
        <Notice
          tone="warning"
          icon="camera-outline"
          title={t('deniedTitle')}
          message={t('deniedMessage')}
          action={{ label: t('allowCamera'), onPress: openCameraSettings }}
        />
      ) : (
        <Button
          label={t('take')}
          icon="camera"
          variant={incident.photos.length === 0 ? 'primary' : 'secondary'}
          onPress={() => void addFromCamera(nextSubject)}
        />
      )}
      <Button
        label={t('library')}
        icon="images-outline"
        variant={isCameraDenied ? 'primary' : 'text'}
        isLoading={activeSource !== null}
        onPress={() => void addFromLibrary('other')}
      />
      {children}
      <RowGroup>{PHOTO_SUBJECTS.map(renderSubject)}</RowGroup>
    </>
  );
}

export function PhotosStep({ incident }: StepProps) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident.photos' });
  const { removePhoto, remainingCount } = useIncidentPhotos(incident);

  async function confirmRemoval(photo: IncidentPhoto) {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('removeTitle'),
      message: t('removeMessage'),
      confirmLabel: t('removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removePhoto(photo);
  }

  const photoCard = incident.photos.length > 0 && (
    <Card>
      <PhotoGrid photos={incident.photos} onRemove={(photo) => void confirmRemoval(photo)} />
    </Card>
  );

  if (remainingCount > 0) return <PhotoSources incident={incident}>{photoCard}</PhotoSources>;
  return (
    <>
      <Notice tone="info" message={t('limit', { count: MAX_INCIDENT_PHOTOS })} />
      {photoCard}
    </>
  );
}
