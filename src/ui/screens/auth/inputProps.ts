import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
  // Pairs the address with the password in iOS's password manager.
  textContentType: 'username',
} as const satisfies TextInputProps;

/** The return key moves to the next field and keeps the keyboard open. */
export const NEXT_INPUT_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const satisfies TextInputProps;
