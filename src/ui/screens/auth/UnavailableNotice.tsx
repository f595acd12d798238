import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Server from 'lucide-react-native/icons/server';
import User from 'lucide-react-native/icons/user';

import { EmptyState } from '../../components/EmptyState';

/** Replaces a form that the server's operator has turned off. */
export function UnavailableNotice({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      title={title}
      message={message}
      icons={[Lock, Server, User, KeyRound]}
      action={{ label: 'Back to sign-in', onPress: () => navigation.goBack() }}
    />
  );
}
