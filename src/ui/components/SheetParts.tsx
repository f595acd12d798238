import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  type BottomSheetBackdropProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { use } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, screenMargin, space } from '../theme';
import { IconButton } from './IconButton';
import { SheetContext } from './sheetContext';
import { Text } from './Text';

// The library remounts a part whose component identity changes, so the parts are module-level
// components that read their content from SheetContext.

export function SheetHeader() {
  const frame = use(SheetContext);
  if (!frame) return null;
  return (
    <View style={styles.header}>
      <View style={styles.grip} />
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {frame.title}
          </Text>
          {frame.subtitle !== undefined && (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {frame.subtitle}
            </Text>
          )}
        </View>
        {frame.actions}
        <IconButton
          icon={X}
          accessibilityLabel="Close"
          color="textMuted"
          onPress={frame.requestClose}
        />
      </View>
    </View>
  );
}

export function SheetFooter(props: BottomSheetFooterProps) {
  const insets = useSafeAreaInsets();
  const frame = use(SheetContext);
  return (
    <BottomSheetFooter {...props}>
      <View
        onLayout={(event) => frame?.setFooterHeight(event.nativeEvent.layout.height)}
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom, screenMargin) }]}
      >
        {frame?.footer}
      </View>
    </BottomSheetFooter>
  );
}

export function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      // The default behavior would close the sheet without asking about unsaved changes.
      pressBehavior="none"
      style={[props.style, styles.backdrop]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={use(SheetContext)?.requestClose}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: screenMargin, paddingRight: space.xs, paddingTop: space.sm },
  grip: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginRight: screenMargin - space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  titles: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: screenMargin,
    paddingTop: space.sm,
    backgroundColor: colors.surface,
  },
  backdrop: { backgroundColor: colors.scrim },
});
