import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { EmptyState } from './EmptyState';

interface Props {
  message: string;
  onRetry: () => unknown;
  title?: string;
}

export function ErrorState({ message, onRetry, title = 'Could not load this' }: Props) {
  return (
    <EmptyState
      title={title}
      message={message}
      icons={[TriangleAlert, Server, Smartphone, CloudOff]}
      action={{ label: 'Retry', icon: RotateCw, onPress: onRetry }}
    />
  );
}
