import { isAxiosError, isCancel } from 'axios';

import type { FieldError, ProblemCode } from './generated';
import { zProblem } from './generated/zod.gen';

export type ErrorCode = ProblemCode | 'network' | 'timeout' | 'aborted' | 'invalid_response';

interface ApiErrorDetails {
  status?: number;
  detail?: string;
  fieldErrors?: FieldError[];
  cause?: unknown;
}

/** The rejection of every API call. */
export class ApiError extends Error {
  readonly status: number | undefined;
  readonly detail: string | undefined;
  readonly fieldErrors: FieldError[];

  constructor(
    readonly code: ErrorCode,
    { status, detail, fieldErrors = [], cause }: ApiErrorDetails = {},
  ) {
    super(`Request failed with code ${code}, status ${status ?? 'none'}`, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.detail = detail;
    this.fieldErrors = fieldErrors;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when no answer came from the server, so a write may or may not have been applied. */
export function isUnreachableError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'timeout', 'unavailable');
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isCancel(error)) return new ApiError('aborted');
  // The generated client throws a ZodError for a body that breaks the contract.
  if (!isAxiosError(error)) return new ApiError('invalid_response', { cause: error });
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');

  const { status, data } = error.response;
  const { data: problem } = zProblem.safeParse(data);
  if (problem) return new ApiError(problem.code, problem);
  // A proxy answers for a server that is down with a page of its own.
  return new ApiError(status >= 500 ? 'unavailable' : 'invalid_response', { status });
}
