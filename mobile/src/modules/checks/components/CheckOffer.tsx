import type { CheckCode } from '@tickover/contracts/billing';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { BulletList, Card, CardHeader, MessageState, Spinner, VehicleDrawing } from '../../../components/ui';
import { CHECK_ICONS } from '../services/checkIcons';
import { canBuyCheck, isBeingFetched, type CheckProgress } from '../services/checkProgress';
import { OfferCard } from './OfferCard';
import { RegisterDisclaimer } from './RegisterDisclaimer';

interface CheckOfferProps {
  vehicle: Vehicle;
  code: CheckCode;
  progress: CheckProgress;
}

/** What a check's screen shows until it has a result. */
export function CheckOffer({ vehicle, code, progress }: CheckOfferProps) {
  const { t } = useTranslation('checks');

  if (isBeingFetched(progress)) {
    return (
      <MessageState
        picture={<VehicleDrawing vehicle={vehicle} width={240} />}
        title={t('fetching.title')}
        message={t(progress === 'delayed' ? 'fetching.delayedMessage' : 'fetching.message')}
      >
        <Spinner size="large" />
      </MessageState>
    );
  }

  return (
    <>
      {canBuyCheck(progress) && (
        <OfferCard vehicle={vehicle} code={code} title={t(`products.${code}.pitch`)} />
      )}
      <Card>
        <CardHeader icon={CHECK_ICONS[code]} title={t('includedTitle')} />
        <BulletList items={t(`products.${code}.includes`, { returnObjects: true })} />
      </Card>
      <RegisterDisclaimer />
    </>
  );
}
