import type {
  ClientAddress,
  GetClientAddressData,
  GetServerInfoData,
  GetUserData,
  RequestPasswordResetData,
  ResetPasswordData,
  ServerInfo,
  Session,
  SignInData,
  SignOutData,
  SignUpData,
  UpdateUserData,
  User,
} from '../../src/api/generated';
import { SESSION_TOKEN, type RelayCore } from './RelayCore';
import { RelayProblem } from './RelayProblem';

export const RESET_CODE = 'RESET234';

export function addAccountRoutes(core: RelayCore) {
  const user: User = {
    id: core.createId(),
    email: 'robin@example.com',
    displayName: 'Robin',
    pushToken: null,
    alertEmail: null,
    pendingAlertEmail: null,
    botChatId: null,
  };
  const serverInfo: ServerInfo = {
    version: '1.0.0',
    signupEnabled: true,
    passwordResetAvailable: true,
  };
  const phoneAddress: ClientAddress = { ip: '203.0.113.24', isPublic: true };
  const account = { user, serverInfo, phoneAddress, password: 'correct horse' };
  const createSession = (): Session => ({ token: SESSION_TOKEN, user });

  core.route<GetServerInfoData, ServerInfo>('GET /server-info', () => serverInfo);
  core.route<GetClientAddressData, ClientAddress>('GET /address', () => phoneAddress);
  core.route<GetUserData, User>('GET /me', () => user);
  core.route<UpdateUserData, User>('PUT /me', ({ body }) => Object.assign(user, body));
  core.route<SignOutData, void>('POST /auth/signout', () => void (user.pushToken = null));
  core.route<RequestPasswordResetData, void>('POST /auth/password-reset', () => undefined);

  core.route<SignInData, Session>('POST /auth/signin', ({ body }) => {
    if (body.email.toLowerCase() !== user.email || body.password !== account.password) {
      throw new RelayProblem(401, 'invalid_credentials');
    }
    return createSession();
  });

  core.route<SignUpData, Session>('POST /auth/signup', ({ body }) => {
    if (body.email === user.email) throw new RelayProblem(409, 'email_taken');
    Object.assign(user, { id: core.createId(), email: body.email, displayName: body.displayName });
    account.password = body.password;
    return createSession();
  });

  core.route<ResetPasswordData, Session>('POST /auth/password-reset/confirm', ({ body }) => {
    if (body.code !== RESET_CODE) throw new RelayProblem(404, 'code_not_found');
    account.password = body.newPassword;
    return createSession();
  });

  return account;
}
