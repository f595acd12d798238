import type { CommandFailure } from '../../../api/generated';
import { COMMAND_EXPIRY_MINUTES } from '../../../app/runs/runState';

const FAILURE_MESSAGES: Record<CommandFailure, string> = {
  cancelled: 'It was cancelled before it started.',
  interrupted: 'Hostdeck on the computer restarted before it finished.',
  lost: 'The computer went offline before it finished.',
  not_delivered: `The computer did not come online within ${COMMAND_EXPIRY_MINUTES} minutes.`,
  test_busy: 'Another test was still running on the computer.',
  low_disk_space: 'The disk has too little free space for the test file.',
  photos_disabled: 'Remote photos are turned off on the computer.',
  notice_failed:
    'The computer could not show its on-screen notice, which every photo needs. Its screen may be locked.',
  no_camera: 'The computer has no camera, or its lid is closed.',
  no_capture_tool: 'The computer needs imagesnap or ffmpeg to use its camera. Install either one.',
  no_permission:
    'Hostdeck may not use the camera. Allow it on the computer in System Settings › Privacy & Security › Camera.',
  agent_too_old: 'Update Hostdeck on the computer first.',
  limit_exceeded: 'It went over a limit of the server.',
  error: 'Something went wrong on the computer.',
};

/** Why a test or a photo did not succeed, in the user's words. */
export function describeFailure(failure: CommandFailure | null): string {
  return FAILURE_MESSAGES[failure ?? 'error'];
}

/** What happens to a test or a photo that was requested from an offline machine. */
export const WAITING_MESSAGE = `The computer is offline. The request waits for up to ${COMMAND_EXPIRY_MINUTES} minutes.`;
