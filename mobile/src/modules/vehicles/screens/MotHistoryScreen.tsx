import type { StaticScreenProps } from '@react-navigation/native';
import type { MotTest } from '@tickover/contracts/vehicles';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  CardSeparator,
  Header,
  ListHeader,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
  Tile,
  TileGrid,
  useContentPadding,
  VirtualList,
} from '../../../components/ui';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { MotTestCard } from '../components/MotTestCard';
import { RecurringAdvisories } from '../components/RecurringAdvisories';
import { useVehicleDetail } from '../hooks/useVehicles';

function ResultTiles({ motTests }: { motTests: MotTest[] }) {
  const { t } = useTranslation('vehicles', { keyPrefix: 'mot' });
  const passCount = motTests.filter(({ result }) => result === 'pass').length;
  const failCount = motTests.length - passCount;

  return (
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
  );
}

export function MotHistoryScreen({ route }: StaticScreenProps<{ vehicleId: string }>) {
  const { t } = useTranslation('vehicles');
  const contentPadding = useContentPadding();
  const detailQuery = useVehicleDetail(route.params.vehicleId);
  const refreshProps = usePullToRefresh(detailQuery.refetch);
  const motTests = detailQuery.data?.motTests;

  return (
    <Screen>
      <Header title={t('mot.title')} />
      {motTests ? (
        <VirtualList
          data={motTests}
          keyExtractor={(motTest) => motTest.id}
          renderItem={({ item, index }) => <MotTestCard motTest={item} isNewest={index === 0} />}
          ItemSeparatorComponent={CardSeparator}
          ListHeaderComponent={
            <ListHeader>
              <OfflineNotice error={detailQuery.error} />
              <ResultTiles motTests={motTests} />
              <RecurringAdvisories motTests={motTests} />
            </ListHeader>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={contentPadding}
        />
      ) : (
        <ScrollContent>
          <QueryState query={detailQuery} />
        </ScrollContent>
      )}
    </Screen>
  );
}
