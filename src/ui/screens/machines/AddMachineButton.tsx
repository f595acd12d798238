import { useNavigation } from '@react-navigation/native';
import Monitor from 'lucide-react-native/icons/monitor';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';

export function AddMachineButton() {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={Plus}
        color="accent"
        accessibilityLabel="Add a machine"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionMenu
          title="Add a machine"
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              label: 'Pair a machine',
              description: 'Your own computer, with the code it shows',
              icon: Monitor,
              onPress: () => navigation.navigate('Pair'),
            },
            {
              label: 'Join a shared machine',
              description: 'A friend’s computer, with their invite code',
              icon: Users,
              onPress: () => navigation.navigate('Join'),
            },
          ]}
        />
      )}
    </>
  );
}
