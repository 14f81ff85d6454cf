import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { PROVIDER_ICONS, type ProviderResult } from '../services/describeResults';
import { Price } from './Price';

interface ProviderRowProps {
  result: ProviderResult;
  /** True when its pin is selected on the map. */
  isSelected: boolean;
  onPress: (providerId: string) => void;
}

export function ProviderRow({
  result: { provider, subtitle, price },
  isSelected,
  onPress,
}: ProviderRowProps) {
  const colors = useColors();
  return (
    <View style={[styles.gutter, isSelected && { backgroundColor: colors.tint }]}>
      <View style={[styles.divider, { borderColor: colors.divider }]}>
        <Row
          icon={PROVIDER_ICONS[provider.kind]}
          tone={price?.status === 'cheapest' ? 'success' : 'info'}
          title={provider.name}
          subtitle={subtitle}
          trailing={price && <Price {...price} />}
          accessibilityLabel={[provider.name, price?.amount, price?.caption, subtitle]
            .filter(Boolean)
            .join(', ')}
          onPress={() => onPress(provider.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  divider: { borderBottomWidth: 1 },
});
