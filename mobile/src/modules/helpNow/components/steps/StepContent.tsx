import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollContent, Text, VStack } from '../../../../components/ui';
import type { AccidentStep } from '../../services/accidentSteps';
import type { StepProps } from './IncidentTextField';
import { InjuriesStep } from './InjuriesStep';
import { LocationStep } from './LocationStep';
import { OtherVehicleStep } from './OtherVehicleStep';
import { PhotosStep } from './PhotosStep';
import { NotesStep, OtherDriverStep, OwnDetailsStep, PoliceStep } from './TextSteps';
import { WitnessesStep } from './WitnessesStep';

const STEP_COMPONENTS: Record<AccidentStep, ComponentType<StepProps>> = {
  injuries: InjuriesStep,
  photos: PhotosStep,
  otherVehicle: OtherVehicleStep,
  otherDriver: OtherDriverStep,
  ownDetails: OwnDetailsStep,
  witnesses: WitnessesStep,
  location: LocationStep,
  police: PoliceStep,
  notes: NotesStep,
};

export function StepContent({ incident, step }: StepProps & { step: AccidentStep }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'accident.steps' });
  const StepFields = STEP_COMPONENTS[step];

  return (
    // The key resets the scroll position for each step.
    <ScrollContent key={step}>
      <VStack gap="xs">
        <Text role="heading" variant="title">
          {t(`${step}.question`)}
        </Text>
        {incident.kind === 'accident' && <Text color="textSecondary">{t(`${step}.hint`)}</Text>}
      </VStack>
      <StepFields incident={incident} />
    </ScrollContent>
  );
}
