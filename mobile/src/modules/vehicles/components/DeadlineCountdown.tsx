import { useWindowDimensions } from 'react-native';

import { ProgressBar, Text, VStack } from '../../../components/ui';
import { toneColors } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import type { DeadlineDescription } from '../services/describeDeadlines';

const MIN_COLUMN_WIDTH = 72;

export function DeadlineCountdown({ deadline }: { deadline: DeadlineDescription }) {
  const {
    label,
    shortLabel,
    tone,
    status,
    shortStatus,
    detail,
    shortDetail,
    remainingFraction = 0,
  } = deadline;
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();

  return (
    <VStack gap="xs" flex={1} style={{ minWidth: MIN_COLUMN_WIDTH * fontScale }}>
      <VStack>
        <Text variant="captionStrong" color="textMuted">
          {shortLabel ?? label}
        </Text>
        <Text
          variant={isCompact ? 'label' : 'value'}
          color={tone === 'success' ? 'text' : toneColors[tone].foreground}
        >
          {shortStatus ?? status}
        </Text>
      </VStack>
      <ProgressBar fraction={tone === 'error' ? 1 : remainingFraction} tone={tone} />
      <Text variant="caption" color="textMuted">
        {shortDetail ?? detail}
      </Text>
    </VStack>
  );
}
