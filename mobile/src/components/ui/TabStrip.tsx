import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SCROLL_EVENT_INTERVAL_MS = 50;
const OVERFLOW_INDICATOR_WIDTH = 22;

interface TabStripProps<Value extends string> {
  tabs: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Fades one `edge` of the strip under an arrow, to show that tabs are hidden beyond it. */
function OverflowIndicator({ edge }: { edge: 'left' | 'right' }) {
  const { card } = useColors();
  const transparentCard = `${card}00`;
  return (
    <LinearGradient
      colors={[transparentCard, card]}
      locations={[0, 0.3]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.overflowIndicator, edge === 'left' ? styles.leftEdge : styles.rightEdge]}
    >
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </LinearGradient>
  );
}

/** Underlined tabs that scroll sideways when they do not fit. */
export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>) {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);

  const maxScrollOffset = Math.max(0, contentWidth - stripWidth);
  const isSelectedInSecondHalf = tabs.findIndex((tab) => tab.value === value) >= tabs.length / 2;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: isSelectedInSecondHalf ? maxScrollOffset : 0, animated: false });
  }, [isSelectedInSecondHalf, maxScrollOffset]);

  return (
    <View style={[styles.strip, { backgroundColor: colors.card, borderColor: colors.divider }]}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={(event) => setStripWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={(event) => setScrollOffset(event.nativeEvent.contentOffset.x)}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        contentContainerStyle={styles.content}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-label={tab.label}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={styles.tab}
            >
              <Text variant="label" color={isSelected ? 'primary' : 'textMuted'} style={styles.label}>
                {tab.label}
              </Text>
              {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
            </Touchable>
          );
        })}
      </ScrollView>
      {scrollOffset > OVERFLOW_INDICATOR_WIDTH && <OverflowIndicator edge="left" />}
      {maxScrollOffset - scrollOffset > OVERFLOW_INDICATOR_WIDTH && <OverflowIndicator edge="right" />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 13 },
  overflowIndicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: OVERFLOW_INDICATOR_WIDTH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  leftEdge: { left: 0, transform: [{ scaleX: -1 }] },
  rightEdge: { right: 0 },
  indicator: { position: 'absolute', left: 6, right: 6, bottom: 0, height: 2, borderRadius: 1 },
});
