import { z } from 'zod';

import { changePassword, updateUser } from '../../api/generated';
import { displayNameField, newPasswordField } from '../auth/fields';
import type { Session } from '../session';

export const displayNameSchema = z.object({ displayName: displayNameField });

export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password'),
  newPassword: newPasswordField,
});

export const accountDeletionSchema = z.object({
  password: z.string().min(1, 'Enter your password'),
});

export async function saveDisplayName(
  session: Session,
  body: z.infer<typeof displayNameSchema>,
): Promise<void> {
  const { data: user } = await updateUser({ client: session.client, body });
  session.setUser(user);
}

export async function savePassword(
  session: Session,
  body: z.infer<typeof passwordChangeSchema>,
): Promise<void> {
  await changePassword({ client: session.client, body });
}
