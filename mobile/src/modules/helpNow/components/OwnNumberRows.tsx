import { useNavigation } from '@react-navigation/native';
import type { BreakdownCover } from '@tickover/contracts/helpNow';
import type { Vehicle } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import { HStack, IconButton, Row } from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { i18n } from '../../../i18n/i18n';
import { useBreakdownCover } from '../hooks/useBreakdownCover';
import { CallRow } from './CallRow';

export function describeCover({ membershipNo, phone }: BreakdownCover): string {
  return membershipNo ? i18n.t('cover.membership', { ns: 'helpNow', membershipNo }) : phone;
}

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

export function BreakdownCoverRow() {
  const { t } = useTranslation('helpNow');
  const navigation = useNavigation();
  const { callNumber } = useLinks();
  const { data: cover } = useBreakdownCover();
  const openEditor = () => navigation.navigate('BreakdownCover');

  if (!cover)
    return <Row icon="card-outline" title={t('cover.own')} subtitle={t('cover.add')} onPress={openEditor} />;
  return (
    <Row
      icon="card-outline"
      title={cover.providerName}
      subtitle={describeCover(cover)}
      trailing={
        <HStack>
          <IconButton icon="create-outline" accessibilityLabel={t('cover.edit')} onPress={openEditor} />
          <IconButton
            icon="call"
            variant="tinted"
            accessibilityLabel={t('call', { name: cover.providerName })}
            onPress={() => callNumber(cover.phone)}
          />
        </HStack>
      }
    />
  );
}
