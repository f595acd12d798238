import { StyleSheet, View } from 'react-native';

import { examplesResource } from '../../../app/examples/exampleResources';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { useResourceValue } from '../../../app/hooks/useResource';
import { Card } from '../../components/Card';
import { CodeBlock } from '../../components/CodeBlock';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { formatCount, joinDetails } from '../../format';
import type { StackScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { SCRIPT_KINDS } from '../scripts/scriptLabels';
import { EXAMPLE_CATEGORIES } from './exampleLabels';
import { InstallFooter } from './InstallFooter';

/** Opened from the library, which has loaded the examples. */
export function ExampleScreen({ route }: StackScreenProps<'Example'>) {
  const { machineId, exampleId } = route.params;
  const example = useResourceValue(examplesResource, {}, (examples) =>
    examples?.find(({ id }) => id === exampleId),
  );
  const machineName = useMachineValue(machineId, ({ name }) => name);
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

  const category = EXAMPLE_CATEGORIES[example.category];
  return (
    <Screen
      header={header}
      banner={<OfflineBanner />}
      footer={
        <InstallFooter machineId={machineId} machineName={machineName} exampleId={exampleId} />
      }
    >
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <IconTile icon={category.icon} color={category.color} />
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
      </Card>
      <SectionTitle
        title="Full source"
        detail={formatCount(example.source.trimEnd().split('\n').length, 'line')}
      />
      <CodeBlock text={example.source} />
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
});
