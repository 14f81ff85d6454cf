import type { Passport } from '@tickover/contracts/passports';
import { formatRegistration } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../services/ServicesContext';
import { useSharePassport } from '../hooks/usePassport';

/** Opens the share sheet, after creating the link if the Passport has none. */
export function ShareButton({ passport, registration }: { passport: Passport; registration: string }) {
  const { t } = useTranslation('passports', { keyPrefix: 'share' });
  const { shareSheet } = useServices();
  const { showError } = useFeedback();
  const sharePassport = useSharePassport(passport.vehicleId);

  function openShareSheet({ shareUrl }: Passport) {
    const message = t('message', { registration: formatRegistration(registration) });
    if (shareUrl !== null) shareSheet.shareLink(shareUrl, message).catch(showError);
  }

  function handlePress() {
    if (passport.shared) openShareSheet(passport);
    else sharePassport.mutate(undefined, { onSuccess: openShareSheet, onError: showError });
  }

  return (
    <Button
      icon="share-outline"
      label={t('action')}
      isLoading={sharePassport.isPending}
      onPress={handlePress}
    />
  );
}
