import type { ZodType } from 'zod';

/** Returns undefined when `text` is absent, is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string | null | undefined, schema: ZodType<Value>) {
  if (!text) return undefined;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
