import type { StaticScreenProps } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ImportProblem } from '@tickover/contracts/imports';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Header, Notice, Screen, useContentPadding } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { ProblemRow } from '../components/ProblemList';

export function ImportProblemsScreen({ route }: StaticScreenProps<{ problems: ImportProblem[] }>) {
  const { t } = useTranslation('imports', { keyPrefix: 'problems' });
  const contentPadding = useContentPadding();
  return (
    <Screen>
      <Header title={t('screenTitle')} />
      <FlashList
        data={route.params.problems}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={<Notice tone="info" message={t('advice')} />}
        renderItem={({ item }) => (
          <Card style={styles.problem}>
            <ProblemRow problem={item} />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  problem: { marginTop: spacing.sm, paddingVertical: 0 },
});
