import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId, useState, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { animationDurationMs, colors, radius, screenMargin, space } from '../theme';
import { useFeedback } from './feedback';
import { SheetContext, SheetRegistryContext } from './sheetContext';
import { SheetBackdrop, SheetFooter, SheetHeader } from './SheetParts';

interface Props {
  title: string;
  subtitle?: string;
  /** Icon buttons beside the close button. */
  actions?: ReactNode;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** While true, closing asks first and dragging down does not close. */
  hasUnsavedChanges?: boolean;
  footer?: ReactNode;
  /** Rendered at the OverlayProvider, so contexts between it and the sheet are not visible. */
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: Props) {
  // A tapped alert can push a screen over the sheet's own; the sheet returns with that screen.
  return useIsFocused() ? <VisibleSheet {...props} /> : null;
}

function VisibleSheet({ onClose, hasUnsavedChanges, children, ...frame }: Props) {
  const [footerHeight, setFooterHeight] = useState(0);
  const sheetId = useId();
  const insets = useSafeAreaInsets();
  const { confirm } = useFeedback();
  const registerSheet = use(SheetRegistryContext);

  async function closeIfConfirmed() {
    const isDiscarded = await confirm({
      title: 'Discard changes?',
      message: 'Your changes have not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
    if (isDiscarded) onClose();
  }

  function requestClose() {
    if (hasUnsavedChanges) void closeIfConfirmed();
    else onClose();
  }

  useEffect(() => registerSheet?.(), [registerSheet]);
  // The sheet avoids the keyboard only for its own inputs, which mount after this effect.
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBackButton(requestClose);

  return (
    <Portal>
      {/* The host would otherwise reuse the views of a replaced sheet, and not measure the footer. */}
      <SheetContext key={sheetId} value={{ ...frame, requestClose, setFooterHeight }}>
        <Animated.View
          exiting={FadeOut.duration(animationDurationMs)}
          onAccessibilityEscape={requestClose}
          style={StyleSheet.absoluteFill}
        >
          <BottomSheet
            // The default groups all children into one element for screen readers.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + space.lg}
            enablePanDownToClose={!hasUnsavedChanges}
            // Only the header drags, so that a time wheel or a slider keeps its own gesture.
            enableContentPanningGesture={false}
            enableBlurKeyboardOnGesture
            keyboardBlurBehavior="restore"
            onClose={onClose}
            handleComponent={SheetHeader}
            footerComponent={frame.footer ? SheetFooter : undefined}
            backdropComponent={SheetBackdrop}
            backgroundComponent={null}
            style={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" indicatorStyle="white">
              <View style={styles.content}>{children}</View>
              {/* The footer floats over the content, which must be able to scroll clear of it. */}
              <View
                style={{
                  height: frame.footer ? footerHeight : Math.max(insets.bottom, screenMargin),
                }}
              />
            </BottomSheetScrollView>
          </BottomSheet>
        </Animated.View>
      </SheetContext>
    </Portal>
  );
}

function useAndroidBackButton(onPress: () => void) {
  const handleBackPress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: space.md, paddingHorizontal: screenMargin, paddingTop: space.xs },
});
