import { useNavigation } from '@react-navigation/native';
import {
  describeFaultCode,
  type FaultCodeDescription,
  type FreezeFrame,
} from '@tickover/contracts/diagnostics';
import { useTranslation } from 'react-i18next';

import { Row, type IconName } from '../../../components/ui';
import type { Tone } from '../../../constants/theme';
import type { FaultCodeKind } from '../obd/faultReport';

export const URGENCY_APPEARANCES: Record<FaultCodeDescription['urgency'], { icon: IconName; tone: Tone }> = {
  stop: { icon: 'hand-left-outline', tone: 'error' },
  urgent: { icon: 'warning-outline', tone: 'warning' },
  soon: { icon: 'construct-outline', tone: 'info' },
  low: { icon: 'time-outline', tone: 'neutral' },
  unknown: { icon: 'help-circle-outline', tone: 'neutral' },
};

/** A type alias, because route parameters must be assignable to a record. */
export type FaultCodeParams = {
  vehicleId: string;
  code: string;
  statuses: (FaultCodeKind | 'cleared')[];
  /** The vehicle's freeze frame, which may belong to another code. */
  freezeFrame: FreezeFrame | null;
};

export function FaultCodeRow(params: FaultCodeParams) {
  const { t } = useTranslation('diagnostics');
  const navigation = useNavigation();
  const { code, title, urgency, urgencyLabel } = describeFaultCode(params.code);
  const statusLabels = params.statuses.map((status) => t(`faults.statuses.${status}`));

  return (
    <Row
      {...URGENCY_APPEARANCES[urgency]}
      title={`${code} · ${title}`}
      subtitle={[...statusLabels, urgencyLabel].join(' · ')}
      onPress={() => navigation.navigate('FaultCode', params)}
    />
  );
}
