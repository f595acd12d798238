import { createContext, use } from 'react';

export type ToastTone = 'success' | 'error' | 'info';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface Feedback {
  /** Shows `message` for a few seconds and plays the haptic of `tone`. */
  showToast: (message: string, tone?: ToastTone) => void;
  /** Opens a dialog and resolves to true when the user confirms. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  playTap: () => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires an OverlayProvider ancestor');
  return feedback;
}
