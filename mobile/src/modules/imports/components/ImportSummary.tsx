import { formatDate, formatPounds } from '@tickover/contracts/common';
import type { ImportPreview } from '@tickover/contracts/imports';
import { useTranslation } from 'react-i18next';

import { HeroCard, HStack, Icon, Notice, Pill, Text, VStack } from '../../../components/ui';
import { getCountOptions } from '../services/getCountOptions';

export function ImportSummary({ fileName, preview }: { fileName: string; preview: ImportPreview }) {
  const { t } = useTranslation('imports');
  const { format, newCount, totalGbpPence, dateRange, duplicateCount, deletedCount, problems } = preview;

  return (
    <>
      <HeroCard>
        <HStack gap="sm">
          <Icon name="document-text-outline" size={16} color="onGradientAccent" />
          <Text variant="captionStrong" color="onGradientAccent" numberOfLines={1}>
            {t(`formats.${format}`)} · {fileName}
          </Text>
        </HStack>
        <VStack gap="xs" aria-live="polite">
          <Text role="heading" variant="display" color="onGradient">
            {t('summary.count', getCountOptions(newCount))}
          </Text>
          {dateRange && (
            <>
              <Text variant="cardTitle" color="onGradient">
                {t('summary.total', { total: formatPounds(totalGbpPence) })}
              </Text>
              <Text color="onGradientSecondary">
                {dateRange.from === dateRange.to
                  ? formatDate(dateRange.from)
                  : t('summary.dateRange', {
                      from: formatDate(dateRange.from),
                      to: formatDate(dateRange.to),
                    })}
              </Text>
            </>
          )}
        </VStack>
        {problems.length > 0 && (
          <HStack>
            <Pill tone="warning" label={t('problems.count', getCountOptions(problems.length))} />
          </HStack>
        )}
        {newCount > 0 && (
          <Text variant="caption" color="onGradientSecondary">
            {t('summary.currency')}
          </Text>
        )}
      </HeroCard>
      {duplicateCount > 0 && (
        <Notice tone="info" message={t('summary.duplicates', getCountOptions(duplicateCount))} />
      )}
      {deletedCount > 0 && (
        <Notice tone="info" message={t('summary.deleted', getCountOptions(deletedCount))} />
      )}
    </>
  );
}
