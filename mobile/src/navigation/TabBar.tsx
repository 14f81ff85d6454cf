import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../components/ui';
import { sizes, spacing, type ColorName } from '../constants/theme';
import { useColors } from '../hooks/useColors';
import { i18n } from '../i18n/i18n';

interface TabAppearance {
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  /** Used whether or not the tab is selected. */
  colorName?: ColorName;
}

const TAB_APPEARANCES: Record<string, TabAppearance> = {
  Garage: { label: i18n.t('tabs.garage'), icon: 'car-outline', selectedIcon: 'car' },
  Services: { label: i18n.t('tabs.services'), icon: 'location-outline', selectedIcon: 'location' },
  HelpNow: {
    label: i18n.t('tabs.helpNow'),
    icon: 'warning-outline',
    selectedIcon: 'warning',
    colorName: 'error',
  },
  Market: { label: i18n.t('tabs.market'), icon: 'pricetags-outline', selectedIcon: 'pricetags' },
  More: { label: i18n.t('tabs.more'), icon: 'menu-outline', selectedIcon: 'menu' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();

  function renderTab(route: (typeof state.routes)[number], index: number) {
    const tab = TAB_APPEARANCES[route.name];
    if (!tab) throw new Error(`TAB_APPEARANCES has no entry for route.name=${route.name}`);

    const isSelected = index === state.index;
    const color = tab.colorName ?? (isSelected ? 'primary' : 'textMuted');
    function selectTab() {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name);
    }

    return (
      <Touchable
        key={route.key}
        role="tab"
        aria-label={tab.label}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.tab}
      >
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} color={color} />
        <Text variant="captionStrong" color={color} allowFontScaling={false} style={styles.label}>
          {tab.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      {state.routes.map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.control,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: { fontWeight: '600' },
});
