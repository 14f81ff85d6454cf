import type { Incident } from '@tickover/contracts/helpNow';
import type { Coordinates } from '@tickover/contracts/postcodes';
import { useTranslation } from 'react-i18next';

import { Notice, Row, RowGroup, Spinner } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { isNetworkError } from '../../../services/http/ApiError';
import { usePostcodeLocation } from '../../postcodes/hooks/usePostcodeLocation';
import { formatDistance } from '../../postcodes/services/formatDistance';
import { useNearbyRecovery } from '../hooks/useNearbyRecovery';
import { getCoordinates, isPositionApproximate } from '../services/describeIncident';
import type { RecoveryProvider } from '../services/helpNowService';
import { CallRow } from './CallRow';

/** One line high in every state, so that the nationwide numbers under it stay in view. */
function SearchState({ query }: { query: { error: Error | null; refetch: () => Promise<unknown> } }) {
  const { t } = useTranslation(['helpNow', 'common']);
  const isOnline = useIsOnline();
  const retryAction = { label: t('common:actions.retry'), onPress: () => void query.refetch() };

  if (!isOnline)
    return <Notice tone="neutral" icon="cloud-offline-outline" message={t('recovery.offline')} />;
  if (query.error) {
    const message = isNetworkError(query.error) ? t('recovery.offline') : getErrorMessage(query.error);
    return <Notice tone="warning" message={message} action={retryAction} />;
  }
  return (
    <RowGroup>
      <Row title={t('recovery.searching')} trailing={<Spinner />} />
    </RowGroup>
  );
}

function ProviderRows({ origin, isApproximate }: { origin: Coordinates; isApproximate: boolean }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'recovery' });
  const providersQuery = useNearbyRecovery(origin);
  const providers = providersQuery.data;

  function describeProvider(provider: RecoveryProvider) {
    const distance = formatDistance(provider.distanceMiles, isApproximate || provider.isPositionApproximate);
    return [distance, provider.isOpenNow === false ? t('closed') : provider.phone].join(' · ');
  }

  if (!providers) return <SearchState query={providersQuery} />;
  if (providers.length === 0) return <Notice tone="neutral" message={t('none')} />;
  return (
    <RowGroup>
      {providers.map((provider) => (
        <CallRow
          key={provider.id}
          name={provider.name}
          detail={describeProvider(provider)}
          phoneNumber={provider.phone}
        />
      ))}
    </RowGroup>
  );
}

export function NearbyRecoveryList({ incident }: { incident: Incident }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'recovery' });
  const postcodeQuery = usePostcodeLocation(incident.postcode);
  const origin = getCoordinates(incident) ?? postcodeQuery.data;
  const isApproximate = postcodeQuery.data?.isApproximate ?? isPositionApproximate(incident);

  if (origin) return <ProviderRows origin={origin} isApproximate={isApproximate} />;
  if (incident.postcode === null) return <Notice tone="neutral" message={t('needsLocation')} />;
  return <SearchState query={postcodeQuery} />;
}
