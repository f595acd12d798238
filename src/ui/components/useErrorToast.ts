import { getErrorMessage } from '../../api/errorMessages';
import { useFeedback } from './feedback';

/** Returns a function that runs `action` and shows its failure as a toast. It never rejects. */
export function useErrorToast() {
  const { showToast } = useFeedback();
  return async function runWithErrorToast(action: () => Promise<unknown>): Promise<void> {
    try {
      await action();
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
