import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { useState } from 'react';
import {
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { colors, radius, space, touchTarget } from '../theme';
import { TabIndicator } from './TabIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends MaterialTopTabBarProps {
  /** Unread counts by route name. */
  badges?: Partial<Record<string, number>>;
}

const MAX_BADGE_COUNT = 99;
const MIN_TAB_WIDTH_FOR_BODY_TEXT = 92;
/** The largest scale at which four labels and a badge fit in 320 points. */
const MAX_LABEL_FONT_SCALE = 1.15;

export function TopTabBar({ state, descriptors, navigation, position, badges }: Props) {
  const meanTabWidth = useWindowDimensions().width / state.routes.length;
  const [layoutsByKey, setLayoutsByKey] = useState<Record<string, LayoutRectangle>>({});
  const tabLayouts = state.routes.flatMap(({ key }) => layoutsByKey[key] ?? []);

  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map((route, index) => {
        const label = descriptors[route.key]?.options.title ?? route.name;
        const badgeCount = badges?.[route.name] ?? 0;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            accessibilityLabel={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
            aria-selected={isSelected}
            onLayout={({ nativeEvent: { layout } }) =>
              setLayoutsByKey((layouts) => ({ ...layouts, [route.key]: layout }))
            }
            onPress={() => {
              Keyboard.dismiss();
              navigation.navigate(route.name, route.params);
            }}
            style={styles.tab}
          >
            <Text
              variant={meanTabWidth < MIN_TAB_WIDTH_FOR_BODY_TEXT ? 'caption' : 'body'}
              weight="semibold"
              color={isSelected ? 'accent' : 'textMuted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
            {badgeCount > 0 && (
              <View style={styles.badge}>
                <Text variant="micro" weight="bold" color="textOnAccent" maxFontSizeMultiplier={1}>
                  {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
      {tabLayouts.length === state.routes.length && (
        <TabIndicator position={position} tabLayouts={tabLayouts} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.surface },
  tab: {
    // Sized by its label, so that the longest label can grow with the font scale.
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: touchTarget,
    paddingHorizontal: space.xs,
  },
  label: { flexShrink: 1 },
  badge: {
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
