import { formatDate, formatMiles } from '@tickover/contracts/common';
import { findHigherMotReading, type ListingDetail } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CardHeader, DividedList, Notice, Row, Text, VStack } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useToday } from '../../../hooks/useNow';
import { MotTestRow } from '../../vehicles/components/MotTestRow';
import { groupDefects } from '../../vehicles/services/groupDefects';

function MotDueRow({ listing: { motDue, motTests } }: { listing: ListingDetail }) {
  const { t } = useTranslation('market', { keyPrefix: 'listing' });
  const today = useToday();
  const subtitle = motTests.length === 0 ? t('motAskSeller') : undefined;
  if (motDue === null)
    return <Row icon="help-outline" tone="neutral" title={t('motUnknown')} subtitle={subtitle} />;

  const isExpired = motDue < today;
  return (
    <Row
      icon="calendar-outline"
      tone={isExpired ? 'error' : 'info'}
      title={t(isExpired ? 'motOverdue' : 'motValid', { date: formatDate(motDue) })}
      subtitle={subtitle}
    />
  );
}

function MotTestEntry({ motTest }: { motTest: ListingDetail['motTests'][number] }) {
  const defectTexts = groupDefects(motTest.defects).flatMap(({ texts }) => texts);
  return (
    <>
      <MotTestRow motTest={motTest} />
      {defectTexts.length > 0 && (
        <VStack gap="xs" style={styles.defects}>
          {defectTexts.map((text, index) => (
            <Text key={index} variant="caption" color="textSecondary">
              {text}
            </Text>
          ))}
        </VStack>
      )}
    </>
  );
}

export function ListingMotCard({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation('market', { keyPrefix: 'listing' });
  const higherReading = findHigherMotReading(listing.mileage, listing.motTests);
  return (
    <Card>
      <CardHeader icon="document-text-outline" title={t('mot')} />
      {higherReading && (
        <Notice
          tone="warning"
          message={t('mileageBelowMot', {
            miles: formatMiles(higherReading.mileage),
            date: formatDate(higherReading.date),
          })}
        />
      )}
      <DividedList>
        <MotDueRow listing={listing} />
        {listing.motTests.map((motTest) => (
          <MotTestEntry key={motTest.id} motTest={motTest} />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ defects: { paddingBottom: spacing.md } });
