import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabStripProps<Value extends string> {
  tabs: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that scroll sideways when they do not fit. */
export function TabStrip<Value extends string>({ tabs, value, onChange }: TabStripProps<Value>) {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);

  function revealSelectedTab() {
    const selectedIndex = tabs.findIndex((tab) => tab.value === value);
    if (selectedIndex > tabs.length / 2) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View style={[styles.strip, { backgroundColor: colors.card, borderColor: colors.divider }]}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={revealSelectedTab}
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
  indicator: { position: 'absolute', left: 6, right: 6, bottom: 0, height: 2, borderRadius: 1 },
});
