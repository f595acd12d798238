import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { hasErrorCode } from '../../../api/errors';
import type { Channel, ChannelFailure, ChannelStatus } from '../../../api/generated';
import { testChannel } from '../../../app/alerts/alertSettingsActions';
import { useNow } from '../../../app/hooks/useNow';
import { useSession } from '../../../app/hooks/useSession';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { useFeedback } from '../../components/feedback';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { RaisedButton } from '../../components/RaisedButton';
import { Text } from '../../components/Text';
import { formatTimeAgo } from '../../format';
import { space } from '../../theme';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { CHANNELS, type ChannelState } from './channelLabels';

interface Props {
  status: ChannelStatus;
  state: ChannelState;
  /** The destination, or what is missing. */
  description: string;
  /** Opens the editor of the destination. */
  edit?: { label: string; onPress: () => void };
}

export function ChannelCard({ status, state, description, edit }: Props) {
  const { channel, lastFailure } = status;
  const { label, icon } = CHANNELS[channel];
  const isNarrow = useIsNarrow('listRow');
  const isReady = state === 'ready';
  const editProps =
    edit &&
    ({
      ...edit,
      size: 'compact',
      width: 84,
      accessibilityLabel: `${edit.label} ${label}`,
    } as const);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!isNarrow && <IconTile icon={icon} color={isReady ? 'accent' : 'textMuted'} />}
        <View style={styles.grow}>
          <View style={styles.row}>
            <Text variant="subheading" style={styles.grow}>
              {label}
            </Text>
            {isReady && !lastFailure && <Pill icon={Check} color="success" label="Ready" />}
            {state === 'unavailable' && <Pill label="Unavailable" />}
            {state === 'denied' && <Pill label="Off" />}
          </View>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
        {state === 'incomplete' && editProps && <RaisedButton {...editProps} />}
      </View>
      {lastFailure && <FailureBanner failure={lastFailure} />}
      {isReady && (
        <View style={styles.buttons}>
          <SendTestButton channel={channel} />
          {editProps && <RaisedButton {...editProps} variant="secondary" />}
        </View>
      )}
    </Card>
  );
}

function FailureBanner({ failure }: { failure: ChannelFailure }) {
  const message = `Not delivered ${formatTimeAgo(failure.at, useNow())}: ${failure.reason}`;
  return <Banner rounded tone="danger" message={message} />;
}

function SendTestButton({ channel }: { channel: Channel }) {
  const session = useSession();
  const { showToast } = useFeedback();

  async function sendTest() {
    try {
      await testChannel(session, channel);
      showToast('Test sent');
    } catch (error) {
      const reason = hasErrorCode(error, 'delivery_failed') ? error.detail : undefined;
      showToast(reason ?? getErrorMessage(error), 'error');
    }
  }

  return (
    <RaisedButton
      size="compact"
      variant="secondary"
      width={132}
      label="Send a test"
      accessibilityLabel={`Send a test by ${CHANNELS[channel].label}`}
      icon={Send}
      onPress={sendTest}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
