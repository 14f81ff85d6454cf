import { useTranslation } from 'react-i18next';

import { IconTile, Row, type IconName } from '../../../components/ui';
import { sizes } from '../../../constants/theme';
import { useLinks } from '../../../hooks/useLinks';

interface CallRowProps {
  name: string;
  detail: string;
  phoneNumber: string;
  icon?: IconName;
}

/** The whole row starts the call, so that it is hard to miss. */
export function CallRow({ name, detail, phoneNumber, icon }: CallRowProps) {
  const { t } = useTranslation('helpNow');
  const { callNumber } = useLinks();

  return (
    <Row
      icon={icon}
      title={name}
      subtitle={detail}
      trailing={<IconTile name="call" size={sizes.touchTarget} />}
      accessibilityLabel={`${t('call', { name })}, ${detail}`}
      onPress={() => callNumber(phoneNumber)}
    />
  );
}
