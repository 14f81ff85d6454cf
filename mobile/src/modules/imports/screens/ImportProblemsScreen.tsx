import type { StaticScreenProps } from '@react-navigation/native';
import type { ImportProblem } from '@tickover/contracts/imports';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CardSegment, Header, Notice, Screen, useContentPadding, VirtualList } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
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
        ListHeaderComponent={<Notice tone="info" message={t('advice')} />}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === problems.length - 1}>
            <ProblemRow problem={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
