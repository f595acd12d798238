import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { RaisedButton } from './RaisedButton';
import { Text } from './Text';
import { TileIllustration, type TileIcons } from './TileIllustration';

interface Props {
  title: string;
  message: string;
  icons?: TileIcons;
  action?: { label: string; icon?: LucideIcon; onPress: () => unknown };
}

export function EmptyState({ title, message, icons, action }: Props) {
  return (
    <View style={styles.container}>
      <TileIllustration icons={icons} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {action && <RaisedButton {...action} width={210} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingTop: space.xl,
    paddingBottom: 2 * space.xl,
  },
  texts: { gap: space.sm, maxWidth: 290, paddingTop: space.sm },
});
