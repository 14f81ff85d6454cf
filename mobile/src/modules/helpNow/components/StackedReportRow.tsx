import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, VStack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import type { ReportRow } from '../services/reportSections';

/** Puts the label above the value and its note, which are too long for a DetailRow. */
export function StackedReportRow({ label, value, note }: ReportRow) {
  const { t } = useTranslation();
  return (
    <VStack accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant={value ? 'label' : 'body'} color={value ? 'text' : 'textMuted'} selectable>
        {value || t('notRecorded')}
      </Text>
      {note ? (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      ) : null}
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
