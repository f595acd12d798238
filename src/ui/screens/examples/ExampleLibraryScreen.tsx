import { getListErrorMessage } from '../../../api/errorMessages';
import type { Example, ExampleCategory } from '../../../api/generated';
import { zExampleCategory } from '../../../api/generated/zod.gen';
import { examplesResource } from '../../../app/examples/exampleResources';
import { useMachineValue } from '../../../app/hooks/useMachine';
import { useResource } from '../../../app/hooks/useResource';
import { EmptyState } from '../../components/EmptyState';
import { ListView } from '../../components/ListView';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonCards } from '../../components/Skeleton';
import type { StackScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { EXAMPLE_CATEGORIES } from './exampleLabels';
import { ExampleRow } from './ExampleRow';

/** Each category that has examples, followed by them. */
function groupByCategory(examples: Example[]): (ExampleCategory | Example)[] {
  return zExampleCategory.options.flatMap((category) => {
    const members = examples.filter((example) => example.category === category);
    return members.length > 0 ? [category, ...members] : [];
  });
}

export function ExampleLibraryScreen({ route }: StackScreenProps<'ExampleLibrary'>) {
  const { machineId } = route.params;
  const { data: examples, error, refresh } = useResource(examplesResource, {});
  const machineName = useMachineValue(machineId, ({ name }) => name);
  if (machineName === undefined) return null;

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader title="Example library" subtitle={`Ready-made scripts for ${machineName}`} />
      }
      banner={<OfflineBanner />}
    >
      <ListView
        items={examples && groupByCategory(examples)}
        errorMessage={getListErrorMessage(error, examples !== undefined)}
        getKey={(item) => (typeof item === 'string' ? `category:${item}` : item.id)}
        getItemType={(item) => typeof item}
        renderItem={(item) =>
          typeof item === 'string' ? (
            <SectionTitle title={EXAMPLE_CATEGORIES[item].label} />
          ) : (
            <ExampleRow example={item} machineId={machineId} machineName={machineName} />
          )
        }
        onRefresh={refresh}
        skeleton={<SkeletonCards count={6} />}
        empty={
          <EmptyState
            title="No examples"
            message="This server offers none. Import your own scripts on the computer."
          />
        }
        gap={space.sm}
      />
    </Screen>
  );
}
