import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormSwitchRow, Row, RowGroup } from '../../../components/ui';
import { usePassport } from '../../passports/hooks/usePassport';
import type { ListingFormControl } from '../services/listingForm';

/** Drawn only for a vehicle that has a Passport. */
export function PassportFormCard({ vehicleId, control }: { vehicleId: string; control: ListingFormControl }) {
  const { t } = useTranslation('market', { keyPrefix: 'form' });
  const navigation = useNavigation();
  const { data: passport } = usePassport(vehicleId);
  if (!passport) return null;

  return (
    <RowGroup>
      <FormSwitchRow
        control={control}
        name="isPassportAttached"
        title={t('passport')}
        subtitle={t('passportHint')}
      />
      {!passport.shared && (
        <Row
          icon="link-outline"
          tone="warning"
          title={t('passportUnshared')}
          subtitle={t('passportUnsharedHint')}
          onPress={() => navigation.navigate('Passport', { vehicleId })}
        />
      )}
    </RowGroup>
  );
}
