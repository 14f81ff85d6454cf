import type { IncidentKind } from '@tickover/contracts/helpNow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SegmentedControl } from '../../../components/ui';
import { CallRow } from './CallRow';
import { SafetySteps } from './SafetySteps';

const NATIONAL_HIGHWAYS_NUMBER = '0300 123 5000';
const ROAD_TYPES = ['motorway', 'otherRoad'] as const;

export function SafetyAdvice({ kind }: { kind: IncidentKind }) {
  const { t } = useTranslation('helpNow', { keyPrefix: 'safety' });
  const [roadType, setRoadType] = useState<(typeof ROAD_TYPES)[number]>('motorway');
  if (kind === 'accident') return <SafetySteps topic="accident" />;

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('roadType')}
        options={ROAD_TYPES.map((value) => ({ value, label: t(`roadTypes.${value}`) }))}
        value={roadType}
        onChange={setRoadType}
      />
      <SafetySteps topic={roadType} />
      {roadType === 'motorway' && (
        <RowGroup>
          <CallRow
            name={t('nationalHighways')}
            detail={t('nationalHighwaysHint')}
            phoneNumber={NATIONAL_HIGHWAYS_NUMBER}
          />
        </RowGroup>
      )}
    </>
  );
}
