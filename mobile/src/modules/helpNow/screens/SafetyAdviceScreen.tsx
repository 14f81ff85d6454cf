import type { StaticScreenProps } from '@react-navigation/native';
import type { IncidentKind } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '../../../components/ui';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { SafetyAdvice } from '../components/SafetyAdvice';

/** The advice alone: it starts no flow and no trial. */
export function SafetyAdviceScreen({ route }: StaticScreenProps<{ kind: IncidentKind }>) {
  const { t } = useTranslation('helpNow');
  return (
    <Screen>
      <HelpNowHeader title={t(`safety.titles.${route.params.kind}`)} />
      <ScrollContent>
        <SafetyAdvice kind={route.params.kind} />
      </ScrollContent>
    </Screen>
  );
}
