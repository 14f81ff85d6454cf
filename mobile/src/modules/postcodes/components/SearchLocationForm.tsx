import { useQueryClient } from '@tanstack/react-query';
import type { PostcodeLocation } from '@tickover/contracts/postcodes';
import { useTranslation } from 'react-i18next';

import { Button, VStack } from '../../../components/ui';
import type { PositionResult } from '../../../services/device/locator';
import { useLocateDevice } from '../hooks/useLocateDevice';
import { devicePositionKey } from '../hooks/useSearchLocation';
import { setSearchLocation } from '../searchLocationStore';
import { LocationFailureNotice } from './LocationFailureNotice';
import { PostcodeForm } from './PostcodeForm';

/** Sets the saved search location to the phone's position or a postcode. */
export function SearchLocationForm({ onSaved }: { onSaved?: () => void }) {
  const { t } = useTranslation('postcodes', { keyPrefix: 'location' });
  const queryClient = useQueryClient();
  const locateDevice = useLocateDevice();

  function savePosition(result: PositionResult) {
    if (result.status !== 'found') return;
    queryClient.setQueryData(devicePositionKey, result.status);
    setSearchLocation(result.position, null);
    onSaved?.();
  }

  function savePostcode(postcode: PostcodeLocation) {
    setSearchLocation(postcode, postcode);
    onSaved?.();
  }

  return (
    <VStack gap="lg">
      <Button
        icon="navigate"
        label={t('useDevice')}
        isLoading={locateDevice.isPending}
        onPress={() => locateDevice.mutate(undefined, { onSuccess: savePosition })}
      />
      <LocationFailureNotice result={locateDevice.data} />
      <PostcodeForm onSubmit={savePostcode} />
    </VStack>
  );
}
