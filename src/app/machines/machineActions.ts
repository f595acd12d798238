import * as api from '../../api/generated';
import type { Session } from '../session';

export async function pairMachine(session: Session, code: string): Promise<api.Machine> {
  const { data: machine } = await api.pairMachine({ client: session.client, body: { code } });
  session.publish({ machine });
  return machine;
}

export async function joinMachine(session: Session, code: string): Promise<api.Machine> {
  const { data: machine } = await api.joinShare({ client: session.client, body: { code } });
  session.publish({ machine });
  return machine;
}

export async function renameMachine(session: Session, id: string, name: string): Promise<void> {
  const { client } = session;
  const { data: machine } = await api.renameMachine({ client, path: { id }, body: { name } });
  session.publish({ machine });
}

/** Deletes an owned machine, or leaves a shared one. */
export async function removeMachine(session: Session, { id, shareId }: api.Machine): Promise<void> {
  const { client } = session;
  if (shareId === null) await api.deleteMachine({ client, path: { id } });
  else await api.revokeShare({ client, path: { id: shareId } });
  session.publish({ machineRemoved: { machineId: id } });
}

export async function openPanel(session: Session, id: string, panel: api.Panel): Promise<void> {
  await api.openPanel({ client: session.client, path: { id }, body: { panel } });
}
