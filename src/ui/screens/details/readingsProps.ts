import type { Machine, Snapshot } from '../../../api/generated';

/** The props of the extended readings of each Detail screen. */
export interface ReadingsProps {
  machine: Machine;
  snapshot: Snapshot;
}
