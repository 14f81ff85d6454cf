import { formatWholePounds } from '@tickover/contracts/common';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardHeader, HStack, Notice, Text, VStack } from '../../../../components/ui';
import { fixedColors, gradients, radii } from '../../../../constants/theme';

interface PriceRangeCardProps {
  tradeGbpPence: number;
  privateGbpPence: number;
  dealerGbpPence: number;
}

interface PriceLabelProps {
  label: string;
  priceGbpPence: number;
  align: 'flex-start' | 'center' | 'flex-end';
}

function PriceLabel({ label, priceGbpPence, align }: PriceLabelProps) {
  const isMain = align === 'center';
  return (
    <VStack align={align}>
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <Text variant={isMain ? 'display' : 'cardTitle'} color={isMain ? 'heading' : 'text'}>
        {formatWholePounds(priceGbpPence)}
      </Text>
    </VStack>
  );
}

export function PriceRangeCard({ tradeGbpPence, privateGbpPence, dealerGbpPence }: PriceRangeCardProps) {
  const { t } = useTranslation('checks', { keyPrefix: 'valuation' });
  const aboveTradeGbpPence = Math.max(privateGbpPence - tradeGbpPence, 0);
  const belowDealerGbpPence = Math.max(dealerGbpPence - privateGbpPence, 0);

  return (
    <Card>
      <CardHeader icon="pricetag-outline" title={t('rangeTitle')} />
      <PriceLabel label={t('private')} priceGbpPence={privateGbpPence} align="center" />
      <HStack>
        <LinearGradient {...gradients.brand} style={styles.track} />
        <View style={{ flexGrow: aboveTradeGbpPence }} />
        <View style={styles.marker} />
        <View style={{ flexGrow: belowDealerGbpPence }} />
      </HStack>
      <HStack justify="space-between">
        <PriceLabel label={t('trade')} priceGbpPence={tradeGbpPence} align="flex-start" />
        <PriceLabel label={t('dealer')} priceGbpPence={dealerGbpPence} align="flex-end" />
      </HStack>
      {aboveTradeGbpPence > 0 && (
        <Notice
          tone="info"
          icon="bulb-outline"
          message={t('privateGain', { amount: formatWholePounds(aboveTradeGbpPence) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 0, right: 0, height: 10, borderRadius: radii.round },
  marker: {
    width: 10,
    height: 26,
    borderWidth: 2,
    borderRadius: radii.round,
    borderColor: fixedColors.navy,
    backgroundColor: fixedColors.plate,
  },
});
