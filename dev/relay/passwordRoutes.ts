import type { ChangePasswordData, DeleteAccountData } from '../../src/api/generated';
import { SESSION_ENDED_CLOSE_CODE } from '../../src/api/LiveSocket';
import type { RelayCore } from './RelayCore';
import { RelayProblem } from './RelayProblem';

/** The routes that ask for the current password. */
export function addPasswordRoutes(core: RelayCore, account: { password: string }) {
  function checkPassword(field: string, password: string): void {
    if (password === account.password) return;
    throw new RelayProblem(422, 'validation_failed', [{ field, message: 'Wrong password' }]);
  }

  core.route<ChangePasswordData, void>('POST /me/password', ({ body }) => {
    checkPassword('currentPassword', body.currentPassword);
    account.password = body.newPassword;
  });
  core.route<DeleteAccountData, void>('POST /me/deletion', ({ body }) => {
    checkPassword('password', body.password);
    core.closeSockets(SESSION_ENDED_CLOSE_CODE);
  });
}
