import Thermometer from 'lucide-react-native/icons/thermometer';

import type { TempLevel } from '../../../api/generated';
import { useCapabilities } from '../../../app/readings/useCapabilities';
import { useSnapshotValue } from '../../../app/readings/useSnapshotValue';
import { formatQuantity, toCelsius } from '../../format';
import { describeTempLevelRank, NO_READING, TEMP_LEVELS } from '../readings/readingLabels';
import { ReadingValue } from '../readings/ReadingValue';
import { TemperatureMeter } from '../readings/TemperatureMeter';
import { Tile, TileCaption, type TileProps } from './Tile';

function describeTemperature(level: TempLevel | null, tempC: number | null) {
  if (!level) return { quantity: null, caption: NO_READING };
  const { label } = TEMP_LEVELS[level];
  if (tempC !== null) return { quantity: toCelsius(tempC), caption: label };
  return {
    quantity: { value: label, unit: '' },
    caption: describeTempLevelRank(level),
  };
}

export function TemperatureTile({ machineId }: TileProps) {
  const { hasHelper } = useCapabilities(machineId);
  const level = useSnapshotValue(machineId, ({ tempLevel }) => tempLevel) ?? null;
  const tempC = useSnapshotValue(machineId, (snapshot) => (hasHelper ? snapshot.tempC : null));
  const { quantity, caption } = describeTemperature(level, tempC ?? null);

  return (
    <Tile
      title="Temperature"
      icon={Thermometer}
      color={level ? TEMP_LEVELS[level].color : 'textMuted'}
      summary={quantity ? `${formatQuantity(quantity)}, ${caption}` : caption}
      detail={{ machineId, topic: 'cpu' }}
    >
      <ReadingValue quantity={quantity} />
      <TemperatureMeter level={level} />
      <TileCaption text={caption} />
    </Tile>
  );
}
