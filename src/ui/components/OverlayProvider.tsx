import { PortalProvider } from '@gorhom/portal';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Platform } from '../../platform/types';
import { ConfirmDialog } from './ConfirmDialog';
import { FeedbackContext, type Confirmation, type Feedback } from './feedback';
import { SheetRegistryContext } from './sheetContext';
import { ToastLayer, type ToastContent } from './Toast';

interface OpenDialog {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

interface Props {
  haptics: Platform['haptics'];
  children: ReactNode;
}

const TOAST_HAPTICS = { success: 'success', error: 'error', info: 'tap' } as const;

/** Draws sheets, the confirmation dialog and the toast above `children`. */
export function OverlayProvider({ haptics, children }: Props) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [sheetCount, setSheetCount] = useState(0);

  const feedback = useMemo<Feedback>(
    () => ({
      playTap: () => haptics.tap(),
      showToast: (message, tone = 'success') => {
        haptics[TOAST_HAPTICS[tone]]();
        setToast({ message, tone });
      },
      confirm: (confirmation) => {
        // The keyboard would cover the dialog's buttons.
        Keyboard.dismiss();
        return new Promise((resolve) =>
          setDialog((replacedDialog) => {
            replacedDialog?.resolve(false);
            return { confirmation, resolve };
          }),
        );
      },
    }),
    [haptics],
  );
  const hideToast = useCallback(() => setToast(null), []);
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <FeedbackContext value={feedback}>
      <SheetRegistryContext value={registerSheet}>
        <View aria-hidden={dialog !== null} collapsable={false} style={styles.layer}>
          <PortalProvider>
            <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.layer}>
              {children}
            </View>
          </PortalProvider>
        </View>
      </SheetRegistryContext>
      <ToastLayer toast={toast} onHide={hideToast} />
      {dialog && (
        <ConfirmDialog
          confirmation={dialog.confirmation}
          onAnswer={(isConfirmed) => {
            setDialog(null);
            dialog.resolve(isConfirmed);
          }}
        />
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
