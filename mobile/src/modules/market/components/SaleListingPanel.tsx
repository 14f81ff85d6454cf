import { useNavigation } from '@react-navigation/native';
import { formatInteger } from '@tickover/contracts/common';
import type { SaleListing } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CardHeader,
  Notice,
  Pill,
  Row,
  RowGroup,
  Text,
  Tile,
  TileGrid,
} from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { confirmAction } from '../../../store/dialogStore';
import { useSetSaleListingState } from '../hooks/useSaleListings';
import { getSaleBadge, getSaleStatus } from '../services/saleStatus';
import { ListingSummaryRow } from './ListingSummaryRow';

function WithdrawRow({ vehicleId }: { vehicleId: string }) {
  const { t } = useTranslation('market', { keyPrefix: 'sell' });
  const { showSuccess, showError } = useFeedback();
  const setListingState = useSetSaleListingState(vehicleId);

  async function confirmWithdrawal() {
    const isConfirmed = await confirmAction({
      icon: 'eye-off-outline',
      title: t('withdrawTitle'),
      message: t('withdrawMessage'),
      confirmLabel: t('withdrawConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    // A success unmounts this row, after which `mutate` would not call its callbacks.
    await setListingState.mutateAsync('withdrawn');
    showSuccess(t('withdrawn'));
  }

  return (
    <Row
      icon="eye-off-outline"
      tone="error"
      title={t('withdraw')}
      onPress={() => void confirmWithdrawal().catch(showError)}
    />
  );
}

/** The seller's view of a listing: its status, its response so far, and what they can do with it. */
export function SaleListingPanel({ listing }: { listing: SaleListing }) {
  const { t } = useTranslation('market');
  const navigation = useNavigation();
  const status = getSaleStatus(listing);
  const isLive = status === 'live';

  return (
    <>
      <Card>
        <CardHeader
          icon="pricetag-outline"
          title={t('sell.yourListing')}
          trailing={<Pill {...getSaleBadge(listing)} />}
        />
        <ListingSummaryRow listing={listing} caption={t(`sell.modes.${listing.mode}`)} />
        <Text color="textSecondary">{t(`sell.hints.${status}`)}</Text>
        {(status === 'draft' || status === 'withdrawn') && (
          <Button
            label={t('sell.preview')}
            onPress={() => navigation.navigate('ListingPreview', { listing })}
          />
        )}
      </Card>
      {isLive && (
        <TileGrid>
          <Tile icon="mail-outline" label={t('sell.enquiries')} value={formatInteger(listing.enquiryCount)} />
          <Tile icon="heart-outline" label={t('sell.saves')} value={formatInteger(listing.saveCount)} />
        </TileGrid>
      )}
      {isLive && listing.mode === 'partExchange' && (
        <Notice tone="info" icon="swap-horizontal-outline" message={t('sell.partExchangeHint')} />
      )}
      {status !== 'takenDown' && (
        <RowGroup>
          {isLive && (
            <Row
              icon="eye-outline"
              title={t('sell.view')}
              onPress={() => navigation.navigate('Listing', { listing })}
            />
          )}
          <Row
            icon="create-outline"
            title={t('sell.edit')}
            onPress={() => navigation.navigate('ListingForm', { vehicleId: listing.vehicleId })}
          />
          {isLive && <WithdrawRow vehicleId={listing.vehicleId} />}
        </RowGroup>
      )}
    </>
  );
}
