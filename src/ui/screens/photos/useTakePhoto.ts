import { useSession } from '../../../app/hooks/useSession';
import { queuePhoto } from '../../../app/photos/photoActions';
import { useErrorToast } from '../../components/useErrorToast';

/** The server decides whether the user may take a photo; a refusal is shown as a toast. */
export function useTakePhoto(machineId: string, onRequested?: () => void): () => Promise<void> {
  const session = useSession();
  const runWithErrorToast = useErrorToast();
  return () =>
    runWithErrorToast(async () => {
      await queuePhoto(session, machineId);
      onRequested?.();
    });
}
