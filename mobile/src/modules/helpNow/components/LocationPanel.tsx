import type { Incident } from '@tickover/contracts/helpNow';
import { normalizePostcode, postcodeRequestSchema } from '@tickover/contracts/postcodes';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, CardHeader, FormTextField, HStack, Notice } from '../../../components/ui';
import { useZodForm } from '../../../hooks/useZodForm';
import { LocationFailureNotice } from '../../postcodes/components/LocationFailureNotice';
import { useIncidentLocator, type LocationPurpose } from '../hooks/useIncidentLocator';
import { describeLocation, isPositionApproximate } from '../services/describeIncident';
import { LocationCard } from './LocationCard';

interface LocationPanelProps {
  incident: Incident;
  purpose: LocationPurpose;
  /** Drawn under a known location, on the navy card. */
  children?: ReactNode;
}

/** An incident's location in large type, or the ways to set it. */
export function LocationPanel({ incident, purpose, children }: LocationPanelProps) {
  const { t } = useTranslation(['helpNow', 'postcodes', 'common']);
  const { savePosition, savePostcode, isAtScene, isLocating, positionResult } = useIncidentLocator(
    incident,
    purpose,
  );
  const [isEditing, setIsEditing] = useState(false);
  const [wasUpdated, setWasUpdated] = useState(false);
  const mayBeOutdated = purpose === 'current' && incident.kind === 'breakdown' && !isAtScene && !wasUpdated;
  const isFormVisible = describeLocation(incident) === null || isEditing;
  // Checks only the format, so that it works offline.
  const { control, getValues, handleSubmit, reset } = useZodForm(postcodeRequestSchema, { postcode: '' });

  // The other fields of a step save as they are typed, so leaving the step must not lose this one.
  const saveUnsubmittedPostcode = useEffectEvent(() => {
    const postcode = normalizePostcode(getValues('postcode'));
    if (purpose === 'recorded' && isFormVisible && postcode !== null) savePostcode(postcode);
  });
  useEffect(() => () => saveUnsubmittedPostcode(), []);

  function closeForm() {
    setIsEditing(false);
    reset();
  }

  function finishEditing() {
    closeForm();
    setWasUpdated(true);
  }

  function handlePostcode(postcode: string | null) {
    savePostcode(postcode);
    finishEditing();
  }

  const submitPostcode = handleSubmit(({ postcode }) => handlePostcode(postcode));

  function updatePosition() {
    setIsEditing(true);
    savePosition(finishEditing);
  }

  if (isFormVisible) {
    return (
      <Card>
        <CardHeader icon="location-outline" title={t(`location.questions.${purpose}`)} />
        <LocationFailureNotice result={positionResult} />
        <Button
          label={isLocating ? t('location.locating') : t('postcodes:location.useDevice')}
          icon="navigate"
          variant="secondary"
          isLoading={isLocating}
          onPress={() => savePosition(finishEditing)}
        />
        <FormTextField
          control={control}
          name="postcode"
          label={t('postcodes:form.label')}
          hint={t('postcodes:form.hint')}
          autoCapitalize="characters"
          // Autofill would offer the postcode of the user's home.
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={() => void submitPostcode()}
        />
        <Button
          label={t('postcodes:form.submit')}
          variant="secondary"
          onPress={() => void submitPostcode()}
        />
        {isEditing && (
          <HStack justify="space-evenly" canWrap>
            <Button label={t('common:actions.cancel')} variant="text" size="small" onPress={closeForm} />
            <Button
              label={t('location.remove')}
              variant="destructiveText"
              size="small"
              onPress={() => handlePostcode(null)}
            />
          </HStack>
        )}
      </Card>
    );
  }

  return (
    <>
      <LocationCard
        incident={incident}
        title={t(`location.titles.${purpose}`)}
        onEdit={() => setIsEditing(true)}
      >
        {children}
      </LocationCard>
      {mayBeOutdated && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={t('location.outdated')}
          action={{ label: t('location.update'), onPress: updatePosition }}
        />
      )}
      {isPositionApproximate(incident) && (
        <Notice tone="warning" title={t('location.approximateTitle')} message={t('location.approximate')} />
      )}
    </>
  );
}
