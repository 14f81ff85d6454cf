import type { StaticScreenProps } from '@react-navigation/native';
import { formatDate } from '@tickover/contracts/common';
import { stripManualReference, type MotTest } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';

import {
  Card,
  DividedList,
  Header,
  HStack,
  Icon,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
  Text,
  Tile,
  TileGrid,
  VStack,
} from '../../../components/ui';
import { toneColors } from '../../../constants/theme';
import { useRecordOverview } from '../../records/hooks/useRecordOverview';
import { MotTestRow } from '../components/MotTestRow';
import { RecurringAdvisories } from '../components/RecurringAdvisories';
import { useVehicleDetail } from '../hooks/useVehicles';
import { groupDefects } from '../services/groupDefects';

function Defect({ motTest, text }: { motTest: MotTest; text: string }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'mot' });
  const { data: overview } = useRecordOverview(motTest.vehicleId);
  const fix = overview?.fixedAdvisories.find(
    (advisory) => advisory.motTestId === motTest.id && stripManualReference(advisory.text) === text,
  );

  return (
    <VStack>
      <Text>{text}</Text>
      {fix && (
        <HStack gap="xs">
          <Icon name="checkmark-circle" size={16} color="success" />
          <Text variant="captionStrong" color="success">
            {t('fixed', { date: formatDate(fix.date) })}
          </Text>
        </HStack>
      )}
    </VStack>
  );
}

function MotTestCard({ motTest }: { motTest: MotTest }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'mot' });
  return (
    <Card>
      <DividedList>
        <MotTestRow motTest={motTest} />
      </DividedList>
      {groupDefects(motTest.defects).map(({ severity, tone, texts }) => (
        <VStack key={severity} gap="xs">
          <Text variant="captionStrong" color={toneColors[tone].foreground}>
            {t(`severities.${severity}`)} · {t(`severityHints.${severity}`)}
          </Text>
          {texts.map((text, index) => (
            <Defect key={index} motTest={motTest} text={text} />
          ))}
        </VStack>
      ))}
      {motTest.defects.length === 0 && <Text color="textSecondary">{t('noDefects')}</Text>}
      {motTest.expiryDate !== null && (
        <Text variant="caption" color="textMuted">
          {t('expiry', { date: formatDate(motTest.expiryDate) })}
        </Text>
      )}
    </Card>
  );
}

function MotHistory({ motTests }: { motTests: MotTest[] }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'mot' });
  const passCount = motTests.filter(({ result }) => result === 'pass').length;
  const failCount = motTests.length - passCount;
  return (
    <>
      <TileGrid>
        <Tile
          icon="checkmark"
          tone="success"
          label={t('results.pass')}
          value={t('testCount', { count: passCount })}
        />
        <Tile
          icon="close"
          tone={failCount > 0 ? 'error' : 'neutral'}
          label={t('results.fail')}
          value={t('testCount', { count: failCount })}
        />
      </TileGrid>
      <RecurringAdvisories motTests={motTests} />
      {motTests.map((motTest) => (
        <MotTestCard key={motTest.id} motTest={motTest} />
      ))}
    </>
  );
}

export function MotHistoryScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { t } = useTranslation('vehicles');
  const detailQuery = useVehicleDetail(route.params.vehicleId);
  return (
    <Screen>
      <Header title={t('mot.title')} />
      <ScrollContent onRefresh={detailQuery.refetch}>
        <OfflineNotice error={detailQuery.error} />
        {detailQuery.data ? (
          <MotHistory motTests={detailQuery.data.motTests} />
        ) : (
          <QueryState query={detailQuery} />
        )}
      </ScrollContent>
    </Screen>
  );
}
