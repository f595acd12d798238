import { useFeedback } from '../../components/feedback';
import { TextButton } from '../../components/TextButton';
import { useErrorToast } from '../../components/useErrorToast';

interface Props {
  label: string;
  /** The address or chat, as the dialog names it. */
  destination: string;
  remove: () => Promise<void>;
  onRemoved: () => void;
}

export function RemoveDestinationButton({ label, destination, remove, onRemoved }: Props) {
  const { confirm, showToast } = useFeedback();
  const runWithErrorToast = useErrorToast();

  async function removeIfConfirmed() {
    const isConfirmed = await confirm({
      title: `Remove ${destination}?`,
      message: 'Alerts are no longer sent there.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    await remove();
    showToast(`Removed ${destination}`);
    onRemoved();
  }

  return (
    <TextButton label={label} color="danger" onPress={() => runWithErrorToast(removeIfConfirmed)} />
  );
}
