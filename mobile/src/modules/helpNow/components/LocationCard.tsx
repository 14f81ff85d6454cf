import type { Incident } from '@tickover/contracts/helpNow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard, HStack, Icon, IconButton, Text, VStack } from '../../../components/ui';
import { describeAccuracy, describeLocation } from '../services/describeIncident';

interface LocationCardProps {
  incident: Incident;
  title: string;
  onEdit: () => void;
  children?: ReactNode;
}

export function LocationCard({ incident, title, onEdit, children }: LocationCardProps) {
  const { t } = useTranslation('helpNow');
  const accuracyText = describeAccuracy(incident);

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
            {describeLocation(incident, '\n')}
          </Text>
          <IconButton
            icon="create-outline"
            variant="headerMain"
            accessibilityLabel={t('location.change')}
            onPress={onEdit}
          />
        </HStack>
        {accuracyText !== null && (
          <Text variant="caption" color="onGradientSecondary">
            {accuracyText}
          </Text>
        )}
      </VStack>
      {children}
    </HeroCard>
  );
}
