import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { StyleSheet, View } from 'react-native';
import { screenMargin, space } from '../theme';
import { SegmentedControl } from './SegmentedControl';

interface Props extends MaterialTopTabBarProps {
  accessibilityLabel: string;
}

/** The tab bar of a navigator that filters a list. */
export function SegmentedTabBar({ state, descriptors, navigation, accessibilityLabel }: Props) {
  return (
    <View style={styles.bar}>
      <SegmentedControl
        accessibilityLabel={accessibilityLabel}
        options={state.routes.map(({ key, name }) => ({
          value: name,
          label: descriptors[key]?.options.title ?? name,
        }))}
        value={state.routeNames[state.index]}
        onChange={(name) => name && navigation.navigate(name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: screenMargin, paddingTop: space.md },
});
