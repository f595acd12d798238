import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;
/** bcrypt's input limit. */
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 60;
export const CODE_LENGTH = 8;

export const emailField = z
  .string()
  .trim()
  .min(1, 'Enter your e-mail address')
  .max(MAX_EMAIL_LENGTH, 'This address is too long')
  .regex(/^[^\s@]+@[^\s@]+$/, 'Enter an address like name@example.com');

export const newPasswordField = z
  .string()
  .refine(
    (password) => [...password].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    'This password is too long',
  );

export function createNameField(emptyMessage: string) {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .refine(
      (name) => [...name].length <= MAX_NAME_LENGTH,
      `Use at most ${MAX_NAME_LENGTH} characters`,
    );
}

export const displayNameField = createNameField('Enter your name');

/** Returns the code in typed text, or in a pasted sentence such as "Pairing code: K7M2QX9P". */
export function extractCode(text: string): string {
  const embeddedCode = text.match(/\b[A-Z0-9]{4}[- ]?[A-Z0-9]{4}\b/g)?.at(-1);
  return (embeddedCode ?? text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);
}

/** A pairing, invite or reset code. */
export const codeField = z.string().length(CODE_LENGTH, `Enter all ${CODE_LENGTH} characters`);
