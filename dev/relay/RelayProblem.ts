import type { FieldError, Problem, ProblemCode } from '../../src/api/generated';

/** Thrown by a route to answer with problem JSON. */
export class RelayProblem extends Error {
  readonly body: Problem;

  constructor(status: number, code: ProblemCode, fieldErrors?: FieldError[], detail?: string) {
    super(`${status} ${code}`);
    this.body = { title: code, status, code, fieldErrors, detail };
  }
}
