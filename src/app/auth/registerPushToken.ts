import { updateUser } from '../../api/generated';
import type { PushService } from '../../platform/types';
import type { Session } from '../session';

/** Resolves to false without permission, and when the push service or the server fails. */
export async function registerPushToken(session: Session, push: PushService): Promise<boolean> {
  try {
    const pushToken = await push.register();
    if (pushToken === null) return false;
    const body = { pushToken, pushPlatform: push.platform };
    session.setUser((await updateUser({ client: session.client, body })).data);
    return true;
  } catch {
    return false;
  }
}
