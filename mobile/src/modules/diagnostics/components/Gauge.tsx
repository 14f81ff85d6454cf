import { GAUGE_PIDS } from '@tickover/contracts/diagnostics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card, Text, VStack } from '../../../components/ui';
import { spacing, toneColors, type Tone } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { formatReadingNumber } from '../services/formatReading';
import { getDialFraction, getVerdict, VERDICT_TONES, type GaugeName } from '../services/gauges';
import type { LiveSession } from '../services/LiveSession';
import { Dial } from './Dial';

const MAX_FIGURE_FONT_SCALE = 1.15;

/** Subscribes to its own PID, so that another gauge's reading does not render it. */
export function Gauge({ session, name }: { session: LiveSession; name: GaugeName }) {
  const { t } = useTranslation('diagnostics');
  const isCompact = useIsCompactLayout();
  const pid = GAUGE_PIDS[name];
  const reading = useStore(session.store, ({ readings }) => readings[pid]);
  const verdict = useStore(session.store, ({ readings }) => {
    const isEngineRunning = (readings[GAUGE_PIDS.rpm]?.value ?? 0) > 0;
    return readings[pid] && getVerdict(name, readings[pid].value, isEngineRunning);
  });

  function getStatus(): { text?: string; tone: Tone } {
    if (reading?.isStale) return { text: t('live.stale'), tone: 'neutral' };
    if (verdict) return { text: t(`verdicts.${verdict}`), tone: VERDICT_TONES[verdict] };
    if (reading || session.gaugePids.includes(pid)) return { tone: 'info' };
    return { text: t('live.unsupported'), tone: 'neutral' };
  }

  const status = getStatus();
  const label = t(`gauges.${name}.label`);
  const caption = [label, status.text].filter(Boolean).join(' · ');
  const figure = reading ? formatReadingNumber(pid, reading.value) : t('live.noValue');
  const unit = t(`gauges.${name}.unit`);

  return (
    <Card
      accessible
      role="img"
      aria-label={reading ? `${caption}, ${figure} ${unit}` : caption}
      style={styles.card}
    >
      <Dial fraction={reading ? getDialFraction(name, reading.value) : 0} tone={status.tone}>
        <Text
          variant="title"
          color={status.tone === 'neutral' ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
          style={styles.figure}
        >
          {figure}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
          {unit}
        </Text>
      </Dial>
      <VStack>
        <Text variant="label" align="center">
          {isCompact ? label : caption}
        </Text>
        {isCompact && status.text ? (
          <Text variant="captionStrong" color={toneColors[status.tone].foreground} align="center">
            {status.text}
          </Text>
        ) : null}
      </VStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  figure: { fontVariant: ['tabular-nums'] },
});
