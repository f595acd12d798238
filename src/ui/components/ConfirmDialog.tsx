import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, radius, space } from '../theme';
import type { Confirmation } from './feedback';
import { RaisedButton } from './RaisedButton';
import { Text } from './Text';

interface Props {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ confirmation, onAnswer }: Props) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = confirmation;
  const isMotionReduced = useReducedMotion();
  const cancelDialog = () => onAnswer(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={cancelDialog}
    >
      <View onAccessibilityEscape={cancelDialog} style={styles.container}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={cancelDialog}
          style={styles.scrim}
        />
        <View style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </ScrollView>
          <RaisedButton
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <RaisedButton label={cancelLabel} variant="secondary" onPress={cancelDialog} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: space.sm,
    padding: space.xl - space.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  texts: { gap: space.sm, paddingBottom: space.md },
});
