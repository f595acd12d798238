import { addLineBreakHints } from '../../../src/ui/format';

test.each([
  ['192.168.1.20', ['192.168.1.20']],
  ['2001:db8::7348', ['2001:', 'db8::', '7348']],
  ['vnc://192.168.1.20', ['vnc://', '192.168.1.20']],
])('%s may wrap into %j', (address, expectedParts) => {
  expect(addLineBreakHints(address).split('\u200B')).toEqual(expectedParts);
});
