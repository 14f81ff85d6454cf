import { useTranslation } from 'react-i18next';

import { HStack, ProgressBar, Text, VStack } from '../../../../components/ui';
import type { Tone } from '../../../../constants/theme';

interface BarRowProps {
  label: string;
  /** Null draws no bar, because an empty bar would read as zero. */
  value: number | null;
  maxValue: number;
  formatValue: (value: number) => string;
  tone?: Tone;
}

export function BarRow({ label, value, maxValue, formatValue, tone }: BarRowProps) {
  const { t } = useTranslation();
  return (
    <VStack gap="xs">
      <HStack gap="md" justify="space-between">
        <Text color="textSecondary">{label}</Text>
        {value === null ? (
          <Text color="textMuted">{t('notRecorded')}</Text>
        ) : (
          <Text variant="label">{formatValue(value)}</Text>
        )}
      </HStack>
      {value !== null && <ProgressBar fraction={value / Math.max(maxValue, 1)} tone={tone} />}
    </VStack>
  );
}
