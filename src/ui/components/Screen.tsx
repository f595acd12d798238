import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, screenMargin, space } from '../theme';
import { usePullToRefresh } from './usePullToRefresh';

interface Props {
  header?: ReactNode;
  banner?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** False when the child scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({ header, banner, footer, onRefresh, scroll = true, children }: Props) {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const bottomPadding = Math.max(insets.bottom, screenMargin);

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer's padding for it may go underneath.
      keyboardVerticalOffset={footer ? space.sm - bottomPadding : 0}
      style={styles.screen}
    >
      {header}
      {banner}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: space.md + (footer ? 0 : bottomPadding) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: screenMargin, paddingTop: space.md },
  footer: { gap: space.sm, paddingHorizontal: screenMargin, paddingTop: space.sm },
});
