import { usePlatform } from '../../../app/hooks/useRuntime';
import { useFeedback } from '../../components/feedback';

/** Returns a function that copies `text` and confirms it with a toast that names `label`. */
export function useCopyText(): (text: string, label: string) => Promise<void> {
  const { clipboard } = usePlatform();
  const { showToast } = useFeedback();
  return (text, label) =>
    clipboard.copyText(text).then(
      () => showToast(`Copied ${label}`),
      () => showToast(`Could not copy ${label}`, 'error'),
    );
}
