import type { StaticScreenProps } from '@react-navigation/native';
import type { IncidentKind } from '@tickover/contracts/helpNow';
import { useTranslation } from 'react-i18next';

import { MessageState, RowGroup, Screen, ScrollContent } from '../../../components/ui';
import { useServices } from '../../../services/ServicesContext';
import { LockedFeature } from '../../billing/components/LockedFeature';
import { useIsEntitled } from '../../billing/hooks/useEntitlement';
import { useSelectedVehicle } from '../../vehicles/hooks/useVehicles';
import { BreakdownCoverRow } from '../components/BreakdownCoverRow';
import { HelpNowHeader } from '../components/HelpNowHeader';
import { InsurerRow } from '../components/InsurerRow';
import { NationwideRecoveryList } from '../components/NationwideRecoveryList';
import { useCreateIncident } from '../hooks/useCreateIncident';

/** Follows the safety advice once the trial has ended. After an upgrade it continues the flow. */
export function HelpNowLockedScreen({ route }: StaticScreenProps<{ kind: IncidentKind }>) {
  const { kind } = route.params;
  const { t } = useTranslation('helpNow');
  const { clock } = useServices();
  const vehicle = useSelectedVehicle();
  const isEntitled = useIsEntitled('helpNow');
  const createIncident = useCreateIncident(kind);

  function continueFlow() {
    const now = clock.getNow().toISOString();
    createIncident({ startedAt: now, occurredAt: now });
  }

  return (
    <Screen>
      <HelpNowHeader title={t(`kinds.${kind}`)} />
      <ScrollContent>
        {isEntitled ? (
          <MessageState
            icon="checkmark"
            tone="success"
            title={t('locked.unlockedTitle')}
            message={t('locked.unlockedMessage')}
            action={{ label: t(`safety.continue.${kind}`), onPress: continueFlow }}
          />
        ) : (
          <>
            <RowGroup>
              {vehicle && <InsurerRow vehicle={vehicle} />}
              <BreakdownCoverRow />
            </RowGroup>
            {kind === 'breakdown' && <NationwideRecoveryList />}
            <LockedFeature
              feature="helpNow"
              icon="warning-outline"
              title={t('trial.endedTitle')}
              benefits={t('locked.benefits', { returnObjects: true })}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
