import type { Finding, PassportSummary } from '@tickover/contracts/passports';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, HStack, Icon, IconTile, Text, VStack, type IconName } from '../../../components/ui';
import { radii, spacing, toneColors, type Tone } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

const MIN_FINDING_WIDTH = 120;

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  neutral: 'help-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'close-circle',
};

function FindingTile({ finding: { tone, label, value } }: { finding: Finding }) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { foreground, fill } = toneColors[tone];
  return (
    <VStack
      accessible
      style={[styles.finding, { minWidth: MIN_FINDING_WIDTH * fontScale, backgroundColor: colors[fill] }]}
    >
      <HStack gap="xs">
        <Icon name={TONE_ICONS[tone]} size={16} color={foreground} />
        <Text variant="caption">{label}</Text>
      </HStack>
      <Text variant="label" color={foreground}>
        {value}
      </Text>
    </VStack>
  );
}

export function SummaryCard({ summary: { verdict, findings } }: { summary: PassportSummary }) {
  return (
    <Card>
      <HStack gap="md">
        <IconTile name={TONE_ICONS[verdict.tone]} tone={verdict.tone} size={52} isRound />
        <VStack flex={1}>
          <Text role="heading" variant="cardTitle">
            {verdict.headline}
          </Text>
          <Text variant="caption" color="textMuted">
            {verdict.detail}
          </Text>
        </VStack>
      </HStack>
      <HStack gap="sm" align="stretch" canWrap>
        {findings.map((finding) => (
          <FindingTile key={finding.label} finding={finding} />
        ))}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  finding: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.sm,
    borderRadius: radii.control,
  },
});
