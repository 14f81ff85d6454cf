import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import {
  Header,
  ListHeader,
  MessageState,
  OfflineNotice,
  QueryState,
  Screen,
  ScrollContent,
  useContentPadding,
  VirtualList,
} from '../../../components/ui';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { ListingCard } from '../components/ListingCard';
import { useSavedListings } from '../hooks/useSavedListings';

export function SavedListingsScreen() {
  const { t } = useTranslation('market', { keyPrefix: 'saved' });
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const savedQuery = useSavedListings();
  const refreshProps = usePullToRefresh(savedQuery.refetch);

  return (
    <Screen>
      <Header title={t('title')} />
      {savedQuery.data?.length ? (
        <VirtualList
          data={savedQuery.data}
          keyExtractor={(listing) => listing.id}
          renderItem={({ item }) => <ListingCard listing={item} />}
          ListHeaderComponent={
            <ListHeader>
              <OfflineNotice error={savedQuery.error} />
            </ListHeader>
          }
          refreshControl={<RefreshControl {...refreshProps} />}
          contentContainerStyle={contentPadding}
        />
      ) : (
        <ScrollContent onRefresh={savedQuery.refetch}>
          {savedQuery.data ? (
            <MessageState
              icon="heart-outline"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
              action={{ label: t('browse'), onPress: () => navigation.goBack() }}
            />
          ) : (
            <QueryState query={savedQuery} layout="cards" />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
