import { StyleSheet } from 'react-native';

import { Text, VStack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';

/** The heading above a PlateInput. */
export function RegistrationQuestion({ question, explanation }: { question: string; explanation: string }) {
  return (
    <VStack gap="xs" style={styles.question}>
      <Text role="heading" variant="title">
        {question}
      </Text>
      <Text color="textSecondary">{explanation}</Text>
    </VStack>
  );
}

const styles = StyleSheet.create({
  question: { padding: spacing.xs },
});
