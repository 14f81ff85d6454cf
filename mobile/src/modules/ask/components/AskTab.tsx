import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { ScrollContent } from '../../../components/ui';
import { LockedFeature } from '../../billing/components/LockedFeature';
import { useIsEntitled } from '../../billing/hooks/useEntitlement';
import { Conversation } from './Conversation';

export function AskTab({ vehicle, question }: { vehicle: Vehicle; question?: string }) {
  const { t } = useTranslation('ask');
  const isEntitled = useIsEntitled('ask');

  if (isEntitled) return <Conversation vehicle={vehicle} routeQuestion={question} />;
  return (
    <ScrollContent>
      <LockedFeature
        feature="ask"
        icon="chatbubbles-outline"
        title={t('locked.title')}
        benefits={t('locked.benefits', { returnObjects: true })}
      />
    </ScrollContent>
  );
}
