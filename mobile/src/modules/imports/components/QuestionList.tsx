import type { ImportOptions, ImportQuestion } from '@tickover/contracts/imports';
import { CATEGORY_LABELS } from '@tickover/contracts/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup, HStack, Pill, RowGroup, SectionLabel, Text, VStack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';

interface QuestionListProps {
  title: string;
  questions: ImportQuestion[];
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

function Question({
  question,
  options,
  onChange,
}: Pick<QuestionListProps, 'options' | 'onChange'> & { question: ImportQuestion }) {
  const { t } = useTranslation('imports', { keyPrefix: 'questions' });
  const { name, choices, example } = question;
  const selectedChoice = options[name] ?? (question.needsAnswer ? null : question.value);
  const labels: Record<string, string> = { ...t('choices', { returnObjects: true }), ...CATEGORY_LABELS };

  return (
    <VStack gap="xs" role="radiogroup" aria-label={t(`titles.${name}`)} style={styles.question}>
      <Text variant="row">{t(`titles.${name}`)}</Text>
      <HStack gap="sm" justify="space-between">
        {example ? (
          <Text variant="caption" color="textMuted">
            {t('example', { example })}
          </Text>
        ) : null}
        {selectedChoice === null && <Pill tone="warning" label={t('needsAnswer')} />}
      </HStack>
      <ChipGroup>
        {choices.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            label={name === 'vehicleName' ? choice : (labels[choice] ?? choice)}
            isSelected={choice === selectedChoice}
            onPress={() => onChange({ ...options, [name]: choice })}
          />
        ))}
      </ChipGroup>
    </VStack>
  );
}

export function QuestionList({ title, questions, ...questionProps }: QuestionListProps) {
  if (questions.length === 0) return null;
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <RowGroup>
        {questions.map((question) => (
          <Question key={question.name} question={question} {...questionProps} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  question: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
