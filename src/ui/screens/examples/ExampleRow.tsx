import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { Example } from '../../../api/generated';
import { useInstallStatus } from '../../../app/examples/useInstallStatus';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { joinDetails } from '../../format';
import { space } from '../../theme';
import { getExampleIcon } from './exampleIcons';
import { describeInstallStatus, EXAMPLE_CATEGORIES } from './exampleLabels';

interface Props {
  example: Example;
  machineId: string;
  machineName: string;
}

export function ExampleRow({ example, machineId, machineName }: Props) {
  const navigation = useNavigation();
  const installText = describeInstallStatus(useInstallStatus(machineId, example.id), machineName);

  return (
    <Card
      accessibilityLabel={joinDetails(example.name, installText?.pill.label)}
      onPress={() => navigation.navigate('Example', { machineId, exampleId: example.id })}
      style={styles.card}
    >
      <IconTile icon={getExampleIcon(example)} color={EXAMPLE_CATEGORIES[example.category].color} />
      <View style={styles.texts}>
        <Text weight="semibold">{example.name}</Text>
        <Text variant="caption" color="textMuted">
          {example.description}
        </Text>
        {installText && (
          <View style={styles.status}>
            <Pill {...installText.pill} />
          </View>
        )}
      </View>
      <Icon icon={ChevronRight} color="textMuted" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  texts: { flex: 1 },
  status: { flexDirection: 'row', paddingTop: space.xs + 2 },
});
