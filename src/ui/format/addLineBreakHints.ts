const ZERO_WIDTH_SPACE = '\u200B';

/** For display only: lets an IPv6 address wrap between its groups, and a link after its scheme. */
export function addLineBreakHints(address: string): string {
  return address.replace(/:(\/\/|:)?/g, `$&${ZERO_WIDTH_SPACE}`);
}
