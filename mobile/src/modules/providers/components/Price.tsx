import { Text, VStack } from '../../../components/ui';
import type { PriceDisplay } from '../services/describeResults';

const CAPTION_COLORS = { cheapest: 'success', stale: 'warning' } as const;

export function Price({ amount, caption, status }: PriceDisplay) {
  return (
    <VStack align="flex-end">
      <Text
        variant="cardTitle"
        color={status === 'stale' ? 'textMuted' : 'heading'}
        maxFontSizeMultiplier={1.4}
      >
        {amount}
      </Text>
      {caption ? (
        <Text
          variant={status ? 'captionStrong' : 'caption'}
          color={status ? CAPTION_COLORS[status] : 'textMuted'}
          maxFontSizeMultiplier={1.4}
        >
          {caption}
        </Text>
      ) : null}
    </VStack>
  );
}
