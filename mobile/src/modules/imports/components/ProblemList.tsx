import { useNavigation } from '@react-navigation/native';
import type { ImportProblem } from '@tickover/contracts/imports';
import { useTranslation } from 'react-i18next';

import { Card, CardHeader, DividedList, Row, Text } from '../../../components/ui';

const MAX_INLINE_PROBLEMS = 3;

export function ProblemRow({ problem }: { problem: ImportProblem }) {
  const { t } = useTranslation('imports');
  const { rowNumber, reason, field, value } = problem;
  return (
    <Row
      icon="alert-circle-outline"
      tone="warning"
      title={t('problems.row', { rowNumber })}
      subtitle={t(`problems.reasons.${reason}`, { field: t(`fields.${field}`), value })}
    />
  );
}

export function ProblemList({ problems }: { problems: ImportProblem[] }) {
  const { t } = useTranslation('imports', { keyPrefix: 'problems' });
  const navigation = useNavigation();
  if (problems.length === 0) return null;

  const seeAllAction = {
    label: t('seeAll'),
    onPress: () => navigation.navigate('ImportProblems', { problems }),
  };
  return (
    <Card>
      <CardHeader
        icon="remove-circle-outline"
        title={t('title')}
        action={problems.length > MAX_INLINE_PROBLEMS ? seeAllAction : undefined}
      />
      <DividedList>
        {problems.slice(0, MAX_INLINE_PROBLEMS).map((problem) => (
          <ProblemRow key={problem.rowNumber} problem={problem} />
        ))}
      </DividedList>
      <Text variant="caption" color="textMuted">
        {t('advice')}
      </Text>
    </Card>
  );
}
