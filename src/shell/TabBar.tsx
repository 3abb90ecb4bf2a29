import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Heart from 'lucide-react-native/icons/heart';
import MapIcon from 'lucide-react-native/icons/map';
import Trees from 'lucide-react-native/icons/trees';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/shared/components';
import { shellStrings } from '@/shared/constants/strings/shell';
import { MAX_FONT_SCALE, sizes, spacing } from '@/shared/constants/theme';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { useTheme } from '@/shared/hooks/useTheme';

const TABS = [
  { routeName: 'index', label: shellStrings.tabs.map, Glyph: MapIcon },
  { routeName: 'trees', label: shellStrings.tabs.trees, Glyph: Trees },
  { routeName: 'review', label: shellStrings.tabs.review, Glyph: CalendarRange },
  { routeName: 'following', label: shellStrings.tabs.following, Glyph: Heart },
];
const SELECTED_ICON_STROKE = 2.4;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();

  function selectTab(route: { key: string; name: string }): void {
    // A list scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}
    >
      {TABS.map(({ routeName, label, Glyph }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          route && (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={[styles.tab, !hasLargeText && styles.equalWidth]}
            >
              <Glyph
                size={23}
                color={colors[color]}
                strokeWidth={isSelected ? SELECTED_ICON_STROKE : sizes.iconStroke}
              />
              <Text
                variant="small"
                color={color}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={isSelected && !hasLargeText && styles.selectedLabel}
              >
                {label}
              </Text>
            </Touchable>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  // With large text, the longest label needs more than an equal share.
  equalWidth: { flexBasis: 0 },
  selectedLabel: { fontWeight: '700' },
});
