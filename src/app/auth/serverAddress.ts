import { z } from 'zod';

import { isPrivateIpv4 } from '../shortcuts/ipAddress';

const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;

const HTTPS_REQUIRED_MESSAGE = 'Use an https:// address, so that your password is encrypted';

function isLocalHost(host: string): boolean {
  return host === 'localhost' || host === '[::1]' || host.endsWith('.local') || isPrivateIpv4(host);
}

/** Yields a base URL without a trailing slash. The scheme defaults to https. */
export const serverAddressField = z
  .string()
  .trim()
  .min(1, 'Enter your server’s address')
  .transform((text, context) => {
    const [, scheme = 'https', host, port = '', path = ''] = ADDRESS_PATTERN.exec(text) ?? [];
    if (host === undefined) {
      context.addIssue('Enter an address like hostdeck.example.com');
    } else if (scheme.toLowerCase() === 'http' && !isLocalHost(host.toLowerCase())) {
      context.addIssue(HTTPS_REQUIRED_MESSAGE);
    }
    return `${scheme}://${host}${port}`.toLowerCase() + path.replace(/\/+$/, '');
  });

/** Refuses http:// for local hosts too. */
export const httpsServerAddressField = serverAddressField.refine(
  (address) => address.startsWith('https://'),
  HTTPS_REQUIRED_MESSAGE,
);

export function formatServerAddress(serverAddress: string): string {
  return serverAddress.replace(/^https?:\/\//, '');
}
