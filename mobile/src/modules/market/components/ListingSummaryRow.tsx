import { formatListingPrice, getListingTitle, type ListingSummary } from '@tickover/contracts/market';
import { StyleSheet, View } from 'react-native';

import { HStack, Text, VStack } from '../../../components/ui';
import { radii } from '../../../constants/theme';
import { ListingPhoto } from './ListingPhoto';

export function ListingSummaryRow({ listing, caption }: { listing: ListingSummary; caption: string }) {
  return (
    <HStack gap="md">
      <View style={styles.photo}>
        <ListingPhoto listing={listing} />
      </View>
      <VStack flex={1}>
        <Text variant="row">{getListingTitle(listing)}</Text>
        <Text variant="cardTitle" color="heading">
          {formatListingPrice(listing)}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  photo: { width: 104, height: 72, overflow: 'hidden', borderRadius: radii.control },
});
