import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/ui';

export function ShopRow() {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  return (
    <Row
      icon="bag-handle-outline"
      title={t('title')}
      subtitle={t('rowHint')}
      onPress={() => navigation.navigate('Shop')}
    />
  );
}
