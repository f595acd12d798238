import { CODE_LENGTH } from '../../../app/auth/fields';

/** "W4HT-8RNC" */
export function formatInviteCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;
}

interface Invite {
  machineName: string;
  serverAddress: string;
  code: string;
}

/** The message that the owner passes on through the system's share sheet. */
export function buildInviteMessage({ machineName, serverAddress, code }: Invite): string {
  return [
    `I’m sharing ${machineName} with you in Hostdeck.`,
    `Sign in at ${serverAddress}, tap +, choose Join a shared machine, and enter this code:`,
    formatInviteCode(code),
  ].join('\n');
}
