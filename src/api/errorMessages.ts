import { ApiError, isUnreachableError, type ErrorCode } from './errors';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

const MESSAGES: Record<ErrorCode, string> = {
  network: 'Can’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  aborted: 'That was interrupted. Try again.',
  invalid_response: 'The server’s answer could not be read. Check its address, or update the app.',
  invalid_request: 'The server did not accept that. Update the app and try again.',
  validation_failed: 'Check what you entered and try again.',
  unauthorized: 'Your session has ended. Sign in again.',
  invalid_credentials: 'Wrong e-mail or password',
  forbidden: 'Not allowed by owner',
  not_found: 'This no longer exists.',
  code_not_found: 'Code not found or expired',
  email_taken: 'An account with this e-mail already exists',
  signup_disabled: 'This server does not accept new accounts.',
  revision_conflict: 'This was changed on another phone in the meantime.',
  script_already_running: 'This script is already running.',
  test_already_running: 'Another test is already running on this machine.',
  machine_offline: 'This machine is offline.',
  photos_disabled: 'Remote photos are turned off on this computer.',
  agent_too_old: 'Update Hostdeck on the computer first.',
  already_has_access: 'You already have access to this machine.',
  channel_unavailable: 'This server is not set up to send that.',
  delivery_failed: 'The message could not be delivered.',
  limit_exceeded: 'The limit is reached. Remove some and try again.',
  payload_too_large: 'That is too large to send.',
  rate_limited: 'Too many attempts. Wait a minute and try again.',
  unavailable: 'The server is unavailable right now. Try again in a moment.',
  internal: 'The server had a problem. Try again.',
};

/** The text to show the user for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_MESSAGE;
  return error.fieldErrors[0]?.message ?? MESSAGES[error.code];
}

/** Undefined for a loaded list while the server is unreachable, which the offline banner reports. */
export function getListErrorMessage(error: ApiError | undefined, isLoaded: boolean) {
  return !error || (isLoaded && isUnreachableError(error)) ? undefined : getErrorMessage(error);
}
