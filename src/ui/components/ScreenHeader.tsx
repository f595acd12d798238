import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, screenMargin, space } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** The header of a root screen: a large title and no back button. */
  large?: boolean;
}

export function ScreenHeader({ title, subtitle, actions, large }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.row, large && styles.largeRow]}>
        {!large && (
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel="Back"
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant={large ? 'title' : 'subheading'} numberOfLines={1}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingRight: space.xs },
  largeRow: { paddingLeft: screenMargin },
  titles: { flex: 1, paddingVertical: space.xs, paddingRight: space.sm },
});
