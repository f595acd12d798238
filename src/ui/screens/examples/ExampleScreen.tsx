import { StyleSheet, View } from 'react-native';

import { examplesResource } from '../../../app/examples/exampleResources';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { useResourceValue } from '../../../app/hooks/useResource';
import { Card } from '../../components/Card';
import { CodeBlock } from '../../components/CodeBlock';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatCount, joinDetails } from '../../format';
import type { StackScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { SCRIPT_KINDS } from '../scripts/scriptLabels';
import { describeInstallStatus, EXAMPLE_CATEGORIES } from './exampleLabels';
import { getExampleIcon } from './exampleIcons';
import { InstallButton } from './InstallButton';
import { useExampleInstall } from './useExampleInstall';

/** Opened from the library, which has loaded the examples. */
export function ExampleScreen({ route }: StackScreenProps<'Example'>) {
  const { machineId, exampleId } = route.params;
  const example = useResourceValue(examplesResource, {}, (examples) =>
    examples?.find(({ id }) => id === exampleId),
  );
  const machineName = useMachineValue(machineId, ({ name }) => name);
  const { status, installExample } = useExampleInstall(machineId, exampleId);
  if (machineName === undefined) return null;

  const header = <ScreenHeader title="Example" subtitle={`For ${machineName}`} />;
  if (!example) {
    return (
      <Screen header={header}>
        <EmptyState
          title="Example not available"
          message="Go back to see what the library offers."
        />
      </Screen>
    );
  }

  const installText = describeInstallStatus(status, machineName);
  const category = EXAMPLE_CATEGORIES[example.category];
  return (
    <Screen
      header={header}
      banner={<OfflineBanner />}
      footer={<InstallButton machineId={machineId} status={status} onInstall={installExample} />}
    >
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <IconTile icon={getExampleIcon(example)} color={category.color} />
          <View style={styles.titles}>
            <Text role="heading" variant="heading">
              {example.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(category.label, SCRIPT_KINDS[example.kind].longLabel)}
            </Text>
          </View>
        </View>
        <Text>{example.description}</Text>
        {installText && (
          <>
            <Divider />
            <View accessible aria-live="polite" style={styles.status}>
              <Pill {...installText.pill} />
              <Text variant="caption" color="textMuted">
                {installText.explanation}
              </Text>
            </View>
          </>
        )}
      </Card>
      <SectionTitle
        title="Full source"
        detail={formatCount(example.source.trimEnd().split('\n').length, 'line')}
      />
      <CodeBlock text={example.source.replaceAll('\t', '  ')} wrap={false} />
      <Text variant="caption" color="textMuted">
        Installing runs nothing. The computer adds its own built-in copy, set to run only by hand.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
  status: { alignItems: 'flex-start', gap: space.xs + 2 },
});
