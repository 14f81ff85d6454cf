import { formatInteger } from '@tickover/contracts/common';
import type { Incident } from '@tickover/contracts/helpNow';
import { postcodeRequestSchema } from '@tickover/contracts/postcodes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FormTextField,
  HeroCard,
  HStack,
  Icon,
  IconButton,
  Text,
  VStack,
} from '../../../components/ui';
import { useZodForm } from '../../../hooks/useZodForm';
import { LocationFailureNotice } from '../../postcodes/components/LocationFailureNotice';
import { useIncidentLocator } from '../hooks/useIncidentLocator';
import { describeLocation } from '../services/describeIncident';

/** Checks only the format, so that it works offline. */
function TypedPostcodeForm({ onSubmit }: { onSubmit: (postcode: string) => void }) {
  const { t } = useTranslation('postcodes', { keyPrefix: 'form' });
  const { control, handleSubmit } = useZodForm(postcodeRequestSchema, { postcode: '' });
  const submitPostcode = handleSubmit(({ postcode }) => onSubmit(postcode));

  return (
    <>
      <FormTextField
        control={control}
        name="postcode"
        label={t('label')}
        hint={t('hint')}
        autoCapitalize="characters"
        // Autofill would offer the postcode of the user's home.
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => void submitPostcode()}
      />
      <Button label={t('submit')} variant="secondary" onPress={() => void submitPostcode()} />
    </>
  );
}

interface LocationPanelProps {
  incident: Incident;
  title: string;
  shouldLocateOnMount?: boolean;
  /** Drawn under a known location, on the navy card. */
  children?: ReactNode;
}

/** An incident's location in large type, or the ways to set it. */
export function LocationPanel({
  incident,
  title,
  shouldLocateOnMount = false,
  children,
}: LocationPanelProps) {
  const { t } = useTranslation(['helpNow', 'postcodes', 'common']);
  const { savePosition, savePostcode, isLocating, positionResult } = useIncidentLocator(
    incident,
    shouldLocateOnMount,
  );
  const [isEditing, setIsEditing] = useState(false);
  const locationText = describeLocation(incident, '\n');
  const stopEditing = () => setIsEditing(false);

  function handlePostcode(postcode: string) {
    savePostcode(postcode);
    stopEditing();
  }

  if (locationText === null || isEditing) {
    return (
      <Card>
        <LocationFailureNotice result={positionResult} />
        <Button
          label={isLocating ? t('location.locating') : t('postcodes:location.useDevice')}
          icon="navigate"
          variant="secondary"
          size="small"
          isLoading={isLocating}
          onPress={() => savePosition(stopEditing)}
        />
        <TypedPostcodeForm onSubmit={handlePostcode} />
        {isEditing && (
          <Button label={t('common:actions.cancel')} variant="text" size="small" onPress={stopEditing} />
        )}
      </Card>
    );
  }

  return (
    <HeroCard>
      <VStack gap="xs">
        <HStack gap="sm">
          <Icon name="location" size={16} color="onGradientAccent" />
          <Text role="heading" variant="label" color="onGradientAccent">
            {title}
          </Text>
        </HStack>
        <HStack gap="sm" justify="space-between">
          <Text variant="title" color="onGradient" selectable>
            {locationText}
          </Text>
          <IconButton
            icon="create-outline"
            variant="headerMain"
            accessibilityLabel={t('location.change')}
            onPress={() => setIsEditing(true)}
          />
        </HStack>
        {incident.accuracyMetres !== null && (
          <Text variant="caption" color="onGradientSecondary">
            {t('location.accuracy', { metres: formatInteger(incident.accuracyMetres) })}
          </Text>
        )}
      </VStack>
      {children}
    </HeroCard>
  );
}
