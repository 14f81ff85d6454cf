import type { ExpenseCategory, FixedAdvisory, VehicleRecord } from '@tickover/contracts/records';
import { stripManualReference } from '@tickover/contracts/vehicles';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, DividedList, SwitchRow } from '../../../components/ui';
import { useVehicleDetail } from '../../vehicles/hooks/useVehicles';
import { useRecordOverview } from '../hooks/useRecordOverview';
import { isGarageWork } from '../services/describeRecord';
import type { RecordFormValues } from '../services/recordForm';

function includesAdvisory(advisories: FixedAdvisory[], { motTestId, text }: FixedAdvisory): boolean {
  return advisories.some((advisory) => advisory.motTestId === motTestId && advisory.text === text);
}

/** The advisories that `record` already fixes, then those of the newest MOT test that no record does. */
function useFixableAdvisories(vehicleId: string, record: VehicleRecord | undefined): FixedAdvisory[] {
  const motTest = useVehicleDetail(vehicleId).data?.motTests[0];
  const allFixes = useRecordOverview(vehicleId).data?.fixedAdvisories ?? [];
  const ownFixes = record?.fixedAdvisories ?? [];
  const fixes = [...ownFixes, ...allFixes.filter(({ recordId }) => recordId !== record?.id)];
  const advisories = motTest?.advisories.map((text) => ({ motTestId: motTest.id, text })) ?? [];
  return [...ownFixes, ...advisories.filter((advisory) => !includesAdvisory(fixes, advisory))];
}

interface AdvisoriesCardProps {
  vehicleId: string;
  record: VehicleRecord | undefined;
  category: ExpenseCategory;
}

export function AdvisoriesCard({ vehicleId, record, category }: AdvisoriesCardProps) {
  const { t } = useTranslation('records');
  const advisories = useFixableAdvisories(vehicleId, record);
  const { field } = useController<RecordFormValues, 'fixedAdvisories'>({ name: 'fixedAdvisories' });
  const { value: fixedAdvisories, onChange } = field;
  if (advisories.length === 0 || (!isGarageWork(category) && fixedAdvisories.length === 0)) return null;

  function setFixed(advisory: FixedAdvisory, isFixed: boolean) {
    const otherAdvisories = fixedAdvisories.filter((fixed) => !includesAdvisory([advisory], fixed));
    onChange(isFixed ? [...otherAdvisories, advisory] : otherAdvisories);
  }

  return (
    <Card>
      <CardHeader icon="construct-outline" title={t('fields.fixedAdvisories')} />
      <DividedList>
        {advisories.map((advisory, index) => (
          <SwitchRow
            key={index}
            title={stripManualReference(advisory.text)}
            value={includesAdvisory(fixedAdvisories, advisory)}
            onChange={(isFixed) => setFixed(advisory, isFixed)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
