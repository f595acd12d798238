import { extractCode } from '../../../src/app/auth/fields';
import { serverAddressField } from '../../../src/app/auth/serverAddress';

test.each([
  ['k7m2qx9p', 'K7M2QX9P'],
  [' k7m2-qx9p\r\n', 'K7M2QX9P'],
  ['K7M2 QX9P', 'K7M2QX9P'],
  ['Pairing code: K7M2QX9P', 'K7M2QX9P'],
  ['K7M2QX9PZ', 'K7M2QX9P'],
  ['k7', 'K7'],
])('extractCode reads %j as %s', (text, code) => {
  expect(extractCode(text)).toBe(code);
});

test.each([
  [' Hostdeck.Example.com/ ', 'https://hostdeck.example.com'],
  ['HTTPS://example.com:8443/Deck/', 'https://example.com:8443/Deck'],
  ['http://192.168.1.5:8080', 'http://192.168.1.5:8080'],
  ['http://localhost:8080', 'http://localhost:8080'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
])('the server address %j becomes %s', (text, address) => {
  expect(serverAddressField.parse(text)).toBe(address);
});

test.each([
  'http://example.com',
  'http://192.168.1.5.example.com',
  'ftp://example.com',
  'https://user@example.com',
  'two words',
])('the server address %j is refused', (text) => {
  expect(serverAddressField.safeParse(text).success).toBe(false);
});
