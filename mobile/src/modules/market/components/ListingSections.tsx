import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { formatDate, toIsoDate } from '@tickover/contracts/common';
import {
  formatListingPrice,
  getListingTitle,
  type ListingDetail,
  type ListingSummary,
} from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';

import {
  Card,
  CardHeader,
  DividedList,
  HStack,
  Notice,
  OfflineNotice,
  Pill,
  QueryState,
  Row,
  RowGroup,
  Text,
  VStack,
} from '../../../components/ui';
import { useLinks } from '../../../hooks/useLinks';
import { formatListingLocation, getSellerName } from '../services/describeListing';
import { ListingFactsCard } from './ListingFactsCard';
import { ListingMotCard } from './ListingMotCard';

function PriceCard({ listing }: { listing: ListingSummary }) {
  const { t } = useTranslation('market');
  return (
    <Card>
      <VStack>
        <Text variant="cardTitle">{getListingTitle(listing)}</Text>
        {listing.variant ? <Text color="textSecondary">{listing.variant}</Text> : null}
      </VStack>
      <HStack gap="sm" justify="space-between" canWrap>
        <Text variant="display" color="heading">
          {formatListingPrice(listing)}
        </Text>
        {listing.mode === 'partExchange' ? (
          <Pill tone="success" label={t('modes.partExchange')} />
        ) : (
          <Pill tone="info" label={t(listing.dealerName ? 'sellerTypes.dealer' : 'sellerTypes.private')} />
        )}
      </HStack>
    </Card>
  );
}

function SellerCard({ listing }: { listing: ListingDetail }) {
  const { t } = useTranslation('market', { keyPrefix: 'listing' });
  const { callNumber } = useLinks();
  const { dealer } = listing;
  return (
    <Card>
      <CardHeader
        icon="location-outline"
        title={t('seller')}
        trailing={
          <Text variant="caption" color="textMuted">
            {t('listedOn', { date: formatDate(toIsoDate(new Date(listing.listedAt))) })}
          </Text>
        }
      />
      <DividedList>
        <Row
          icon={dealer ? 'storefront-outline' : 'person-outline'}
          title={getSellerName(listing)}
          subtitle={dealer?.address ?? formatListingLocation(listing)}
        />
        {dealer && (
          <Row
            icon="call-outline"
            title={t('call', { phone: dealer.phone })}
            onPress={() => callNumber(dealer.phone)}
          />
        )}
      </DividedList>
      <Notice tone="neutral" icon="shield-checkmark-outline" message={t('safety')} />
    </Card>
  );
}

interface ListingSectionsProps {
  listing: ListingSummary;
  detailQuery: UseQueryResult<ListingDetail>;
}

/** The cards of a listing. Those that `listing` can fill are drawn before `detailQuery` settles. */
export function ListingSections({ listing, detailQuery }: ListingSectionsProps) {
  const { t } = useTranslation('market', { keyPrefix: 'listing' });
  const navigation = useNavigation();
  const detail = detailQuery.data;
  const passportUrl = detail?.passportUrl;
  const placeholder = detailQuery.isPaused ? (
    <OfflineNotice message={t('offline')} />
  ) : (
    <QueryState query={detailQuery} />
  );

  return (
    <>
      <PriceCard listing={listing} />
      <ListingFactsCard listing={listing} engineCapacityCc={detail?.engineCapacityCc} />
      {passportUrl ? (
        <RowGroup>
          <Row
            icon="ribbon-outline"
            tone="warning"
            title={t('passport')}
            subtitle={t('passportHint')}
            onPress={() => navigation.navigate('SharedPassport', { url: passportUrl })}
          />
        </RowGroup>
      ) : null}
      {detail?.description ? (
        <Card>
          <CardHeader icon="reader-outline" title={t('description')} />
          <Text color="textSecondary" selectable>
            {detail.description}
          </Text>
        </Card>
      ) : null}
      {detail ? (
        <>
          <ListingMotCard listing={detail} />
          <SellerCard listing={detail} />
        </>
      ) : (
        placeholder
      )}
    </>
  );
}
