import Laptop from 'lucide-react-native/icons/laptop';
import Monitor from 'lucide-react-native/icons/monitor';
import Network from 'lucide-react-native/icons/network';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { THEMED_INPUT_PROPS } from '../../components/textInputProps';
import { colors, radius, screenMargin, space, touchTarget, typography } from '../../theme';

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }) {
  return (
    <View style={styles.box}>
      <Icon icon={Search} color="textMuted" size={18} />
      <TextInput
        role="searchbox"
        accessibilityLabel="Search machines"
        placeholder="Name or address"
        {...THEMED_INPUT_PROPS}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          color="textMuted"
          accessibilityLabel="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

export function NoSearchResults({ query, onClear }: { query: string; onClear(): void }) {
  return (
    <EmptyState
      title="No matches"
      message={`No machine has “${query.trim()}” in its name or address.`}
      icons={[Search, Monitor, Laptop, Network]}
      action={{ label: 'Show all', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: screenMargin,
    marginTop: space.md,
    marginBottom: space.xs,
    paddingLeft: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.edge,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontSize: typography.subheading.fontSize,
  },
});
