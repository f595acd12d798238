import * as api from '../../api/generated';
import type { Runtime } from '../Runtime';

export async function signIn(runtime: Runtime, serverAddress: string, body: api.SignInRequest) {
  const client = runtime.createPublicClient(serverAddress);
  await runtime.beginSession(serverAddress, (await api.signIn({ client, body })).data);
}

export async function signUp(runtime: Runtime, serverAddress: string, body: api.SignUpRequest) {
  const client = runtime.createPublicClient(serverAddress);
  await runtime.beginSession(serverAddress, (await api.signUp({ client, body })).data);
}

export async function requestResetCode(runtime: Runtime, serverAddress: string, email: string) {
  const client = runtime.createPublicClient(serverAddress);
  await api.requestPasswordReset({ client, body: { email } });
}

export async function resetPassword(
  runtime: Runtime,
  serverAddress: string,
  body: api.ResetPasswordRequest,
) {
  const client = runtime.createPublicClient(serverAddress);
  await runtime.beginSession(serverAddress, (await api.resetPassword({ client, body })).data);
}
