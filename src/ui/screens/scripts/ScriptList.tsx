import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Library from 'lucide-react-native/icons/library';
import Play from 'lucide-react-native/icons/play';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Zap from 'lucide-react-native/icons/zap';

import { getListErrorMessage } from '../../../api/errorMessages';
import type { Script } from '../../../api/generated';
import { useIsOffline } from '../../../app/hooks/useConnection';
import { useIsMachineOnline, useMachineValue } from '../../../app/hooks/useMachine';
import { useResource } from '../../../app/hooks/useResource';
import { COMMAND_EXPIRY_MINUTES } from '../../../app/runs/runState';
import { scriptsResource } from '../../../app/scripts/scriptsResource';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ListView } from '../../components/ListView';
import { RowGroup } from '../../components/RowGroup';
import { LinkRow } from '../../components/rows/LinkRow';
import { SkeletonCards } from '../../components/Skeleton';
import { ScriptCard } from './ScriptCard';

export const SCRIPT_FILTER_NAMES = ['All', 'Scheduled', 'Triggered'] as const;

type ScriptFilterName = (typeof SCRIPT_FILTER_NAMES)[number];

interface ScriptFilter {
  includes: (script: Script) => boolean;
  emptyTitle: string;
  /** Tells the owner how to fill the list. */
  emptyMessage: string;
}

const FILTERS: Record<ScriptFilterName, ScriptFilter> = {
  All: {
    includes: () => true,
    emptyTitle: 'No scripts yet',
    emptyMessage: 'Import one from the Hostdeck menu on the computer, or start with an example.',
  },
  Scheduled: {
    includes: ({ trigger }) => trigger === 'time',
    emptyTitle: 'Nothing scheduled',
    emptyMessage: 'Tap a script under All and set its trigger to a time.',
  },
  Triggered: {
    includes: ({ trigger }) => trigger !== 'time' && trigger !== 'manual',
    emptyTitle: 'No triggers set',
    emptyMessage: 'Tap a script under All to run it on waking, a new IP or another event.',
  },
};

interface Props {
  machineId: string;
  filterName: ScriptFilterName;
  onOpenScript: (scriptId: string) => void;
}

export function ScriptList({ machineId, filterName, onOpenScript }: Props) {
  const navigation = useNavigation();
  const { data: scripts, error, refresh } = useResource(scriptsResource, { machineId });
  const machine = useMachineValue(machineId, ({ name, role, ownerName }) => ({
    name,
    ownerName,
    isOwner: role === 'owner',
  }));
  const isMachineOnline = useIsMachineOnline(machineId);
  const isPhoneOffline = useIsOffline();
  if (!machine) return null;

  const filter = FILTERS[filterName];
  const items = scripts?.filter(filter.includes);
  const libraryLink = {
    label: 'Example library',
    icon: Library,
    onPress: () => navigation.navigate('ExampleLibrary', { machineId }),
  };
  const showsWaitNotice = Boolean(items?.length) && !isMachineOnline && !isPhoneOffline;

  return (
    <ListView
      items={items}
      errorMessage={getListErrorMessage(error, scripts !== undefined)}
      getKey={({ id }) => id}
      renderItem={(script) => <ScriptCard script={script} onOpen={onOpenScript} />}
      onRefresh={refresh}
      skeleton={<SkeletonCards height={112} />}
      header={
        showsWaitNotice ? (
          <Banner
            rounded
            icon={CloudOff}
            message={`${machine.name} is offline. A run waits up to ${COMMAND_EXPIRY_MINUTES} minutes for it.`}
          />
        ) : null
      }
      footer={
        machine.isOwner ? (
          <RowGroup>
            <LinkRow {...libraryLink} />
          </RowGroup>
        ) : null
      }
      empty={
        <EmptyState
          icons={[Play, SquareTerminal, CalendarClock, Zap]}
          title={filter.emptyTitle}
          message={
            machine.isOwner
              ? filter.emptyMessage
              : `Only ${machine.ownerName} can set up scripts on this machine.`
          }
          action={machine.isOwner ? libraryLink : undefined}
        />
      }
    />
  );
}
