import type { StaticScreenProps } from '@react-navigation/native';
import type { ImportProblem } from '@tickover/contracts/imports';
import { useTranslation } from 'react-i18next';

import {
  CardSegment,
  Header,
  ListHeader,
  Notice,
  Screen,
  useContentPadding,
  VirtualList,
} from '../../../components/ui';
import { ProblemRow } from '../components/ProblemList';

export function ImportProblemsScreen({ route }: StaticScreenProps<{ problems: ImportProblem[] }>) {
  const { t } = useTranslation('imports', { keyPrefix: 'problems' });
  const { problems } = route.params;
  const contentPadding = useContentPadding();
  return (
    <Screen>
      <Header title={t('title')} />
      <VirtualList
        data={problems}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <ListHeader>
            <Notice tone="info" message={t('advice')} />
          </ListHeader>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === problems.length - 1}>
            <ProblemRow problem={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
