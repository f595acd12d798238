import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { LinkRow } from './rows/LinkRow';
import { Sheet } from './Sheet';

interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  destructive?: boolean;
  onPress: () => unknown;
}

interface Props {
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** A sheet of actions. It closes before the chosen action runs. */
export function ActionMenu({ actions, ...sheetProps }: Props) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <LinkRow
            key={action.label}
            {...action}
            trailingIcon={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
