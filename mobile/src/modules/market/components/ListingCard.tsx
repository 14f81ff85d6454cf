import { useNavigation } from '@react-navigation/native';
import { formatMiles } from '@tickover/contracts/common';
import { formatListingPrice, getListingTitle, type ListingSummary } from '@tickover/contracts/market';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, HStack, Icon, Pill, Text, Touchable, VStack, type IconName } from '../../../components/ui';
import { radii, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { formatListingLocation, getFuelIcon, getSellerName } from '../services/describeListing';
import { ListingCardPhotos } from './ListingCardPhotos';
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
  const isCompact = useIsCompactLayout();

  const title = getListingTitle(listing);
  const price = formatListingPrice(listing);
  const mileage = formatMiles(listing.mileage);
  const fuel = t(`vehicles:fuelTypes.${listing.fuelType}`);
  const gearbox = t(`gearboxes.${listing.gearbox}`);
  const sellerName = getSellerName(listing);
  const location = formatListingLocation(listing);
  const openListing = () => navigation.navigate('Listing', { listing });

  return (
    <View style={styles.item}>
      <Card style={styles.card}>
        {/* The key resets the scroll position when FlashList recycles the card. */}
        <ListingCardPhotos key={listing.id} listing={listing} onPress={openListing} />
        <Touchable
          role="button"
          aria-label={[title, price, mileage, fuel, gearbox, sellerName, location].join(', ')}
          onPress={openListing}
        >
          <VStack gap="sm" style={styles.details}>
            <VStack>
              <HStack gap="md" align="baseline">
                <Text variant="cardTitle" style={styles.title}>
                  {title}
                </Text>
                <Text variant={isCompact ? 'cardTitle' : 'title'} color="heading" maxFontSizeMultiplier={1.3}>
                  {price}
                </Text>
              </HStack>
              <Text color="textMuted" numberOfLines={1}>
                {listing.variant || listing.colour}
              </Text>
            </VStack>
            <HStack canWrap style={styles.facts}>
              <Fact icon="speedometer-outline" text={mileage} />
              <Fact icon={getFuelIcon(listing)} text={fuel} />
              <Fact
                icon="settings-outline"
                text={isCompact ? t(`card.shortGearboxes.${listing.gearbox}`) : gearbox}
              />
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
        </Touchable>
      </Card>
      {listing.mode === 'partExchange' && (
        <View style={styles.modeBadge}>
          <Pill tone="success" label={t('modes.partExchange')} />
        </View>
      )}
      <View style={styles.saveButton}>
        <SaveButton listing={listing} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.lg },
  card: { gap: 0, padding: 0, overflow: 'hidden', borderRadius: radii.vehicleCard },
  modeBadge: { position: 'absolute', top: spacing.md, left: spacing.md, pointerEvents: 'none' },
  saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  title: { flex: 1 },
  facts: { columnGap: spacing.md, rowGap: spacing.xs },
  fact: { flexShrink: 1 },
  footer: { marginHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1 },
});
