import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useResource } from '../../../app/hooks/useResource';
import { scriptsResource } from '../../../app/scripts/scriptsResource';
import { RadioRow } from '../../components/rows/RadioRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';

/** A machine can have hundreds of scripts; the search field reaches those past this count. */
const MAX_LISTED_COUNT = 20;

interface Props {
  machineId: string;
  scriptId: string | undefined;
  onSelect: (scriptId: string | undefined) => void;
  onClose: () => void;
}

export function ScriptFilterSheet({ machineId, scriptId, onSelect, onClose }: Props) {
  const { data: scripts = [] } = useResource(scriptsResource, { machineId });
  const { control } = useForm({ defaultValues: { search: '' } });
  const search = useWatch({ control, name: 'search' }).trim().toLowerCase();
  const matches = scripts.filter(({ name }) => name.toLowerCase().includes(search));
  const unlistedCount = matches.length - MAX_LISTED_COUNT;

  return (
    <Sheet title="Filter by script" onClose={onClose}>
      {scripts.length > MAX_LISTED_COUNT && (
        <TextField
          control={control}
          name="search"
          label="Search"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      <View role="radiogroup">
        <RadioRow
          label="All scripts"
          selected={scriptId === undefined}
          onPress={() => onSelect(undefined)}
        />
        {matches.slice(0, MAX_LISTED_COUNT).map(({ id, name }) => (
          <RadioRow key={id} label={name} selected={id === scriptId} onPress={() => onSelect(id)} />
        ))}
      </View>
      {unlistedCount > 0 && (
        <Text
          variant="caption"
          color="textMuted"
        >{`Search to find the other ${unlistedCount}.`}</Text>
      )}
      {search !== '' && matches.length === 0 && (
        <Text variant="caption" color="textMuted">
          No script has that name.
        </Text>
      )}
    </Sheet>
  );
}
