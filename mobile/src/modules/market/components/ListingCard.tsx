import { useNavigation } from '@react-navigation/native';
import { formatMiles, formatWholePounds } from '@tickover/contracts/common';
import { getListingTitle, type ListingSummary } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, HStack, Icon, Pill, Text, Touchable, VStack, type IconName } from '../../../components/ui';
import { radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { formatListingLocation, getSellerName } from '../services/describeListing';
import { ListingPhoto } from './ListingPhoto';
import { PhotoBadge } from './PhotoBadge';
import { SaveButton } from './SaveButton';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <HStack gap="xs" style={styles.fact}>
      <Icon name={icon} size={14} color="heading" />
      <Text variant="captionStrong" color="textSecondary">
        {text}
      </Text>
    </HStack>
  );
}

/** An item of a list, with the gap below it. */
export function ListingCard({ listing }: { listing: ListingSummary }) {
  const { t } = useTranslation(['market', 'vehicles']);
  const navigation = useNavigation();
  const colors = useColors();

  const title = getListingTitle(listing);
  const price = formatWholePounds(listing.priceGbpPence);
  const mileage = formatMiles(listing.mileage);
  const fuel = t(`vehicles:fuelTypes.${listing.fuelType}`);
  const gearbox = t(`gearboxes.${listing.gearbox}`);
  const sellerName = getSellerName(listing);
  const location = formatListingLocation(listing);

  return (
    <View style={styles.item}>
      <Touchable
        role="button"
        aria-label={[title, price, mileage, fuel, gearbox, sellerName, location].join(', ')}
        onPress={() => navigation.navigate('Listing', { listing })}
      >
        <Card style={styles.card}>
          <View style={styles.photo}>
            <ListingPhoto listing={listing} />
            <PhotoBadge
              label={listing.photos.length > 0 ? String(listing.photos.length) : t('card.noPhotos')}
            />
            {listing.mode === 'partExchange' && (
              <View style={styles.modeBadge}>
                <Pill tone="success" label={t('modes.partExchange')} />
              </View>
            )}
          </View>
          <VStack gap="sm" style={styles.details}>
            <HStack gap="md" align="flex-start">
              <VStack flex={1}>
                <Text variant="cardTitle">{title}</Text>
                <Text color="textMuted" numberOfLines={1}>
                  {listing.variant || listing.colour}
                </Text>
              </VStack>
              <Text variant="title" color="heading" maxFontSizeMultiplier={1.3}>
                {price}
              </Text>
            </HStack>
            <HStack canWrap style={styles.facts}>
              <Fact icon="speedometer-outline" text={mileage} />
              <Fact icon={listing.fuelType === 'electric' ? 'flash-outline' : 'water-outline'} text={fuel} />
              <Fact icon="settings-outline" text={gearbox} />
            </HStack>
          </VStack>
          <HStack
            canWrap
            justify="space-between"
            style={[styles.facts, styles.footer, { borderColor: colors.divider }]}
          >
            <Fact icon={listing.dealerName ? 'storefront-outline' : 'person-outline'} text={sellerName} />
            <Fact icon="location-outline" text={location} />
          </HStack>
        </Card>
      </Touchable>
      <View style={styles.saveButton}>
        <SaveButton listing={listing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.lg },
  card: { gap: 0, padding: 0, overflow: 'hidden', borderRadius: radii.vehicleCard },
  photo: { aspectRatio: 16 / 9 },
  modeBadge: { position: 'absolute', top: spacing.md, left: spacing.md },
  saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  facts: { columnGap: spacing.md, rowGap: spacing.xs },
  fact: { flexShrink: 1 },
  footer: { marginHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1 },
});
