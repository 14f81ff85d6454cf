import { useNavigation } from '@react-navigation/native';
import { getListingTitle } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipGroup, Field, Row, RowGroup } from '../../../components/ui';
import { useSaleListings } from '../hooks/useSaleListings';

interface PartExchangeCardProps {
  vehicleId: string | null;
  onChange: (vehicleId: string | null) => void;
}

/** Selects one of the user's live part-exchange listings, or leads to creating one. */
export function PartExchangeCard({ vehicleId, onChange }: PartExchangeCardProps) {
  const { t } = useTranslation('market', { keyPrefix: 'enquiry' });
  const navigation = useNavigation();
  const { data: saleListings } = useSaleListings();
  if (!saleListings) return null;

  const offers = saleListings.filter(({ state, mode }) => state === 'live' && mode === 'partExchange');
  if (offers.length === 0 && vehicleId === null) {
    return (
      <RowGroup>
        <Row
          icon="swap-horizontal-outline"
          title={t('partExchangeUnlisted')}
          subtitle={t('partExchangeUnlistedHint')}
          onPress={() => navigation.navigate('SellVehicle', { defaultMode: 'partExchange' })}
        />
      </RowGroup>
    );
  }

  return (
    <Card>
      <Field label={t('partExchange')} hint={t('partExchangeHint')}>
        <ChipGroup>
          <Chip
            role="radio"
            label={t('partExchangeNone')}
            isSelected={vehicleId === null}
            onPress={() => onChange(null)}
          />
          {offers.map((offer) => (
            <Chip
              key={offer.id}
              role="radio"
              label={getListingTitle(offer)}
              isSelected={offer.vehicleId === vehicleId}
              onPress={() => onChange(offer.vehicleId)}
            />
          ))}
        </ChipGroup>
      </Field>
    </Card>
  );
}
