import { useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';
import { CallRow } from './CallRow';

export function InsurerRow({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'insurer' });
  const navigation = useNavigation();
  const { insurerName, insurerPhone, insurancePolicyNo } = vehicle;
  const name = insurerName || t('title');
  const policyText = insurancePolicyNo && t('policy', { policyNo: insurancePolicyNo });

  if (insurerPhone) {
    return (
      <CallRow
        icon="shield-outline"
        name={name}
        detail={policyText || insurerPhone}
        phoneNumber={insurerPhone}
      />
    );
  }
  return (
    <Row
      icon="shield-outline"
      title={name}
      subtitle={[policyText, t('addPhone')].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('EditVehicle', { vehicleId: vehicle.id })}
    />
  );
}
