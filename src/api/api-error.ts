import { Refusal, type RefusalCode } from '@kerbside/core';

const MESSAGES_BY_FAILURE = {
  unreachable: 'Can’t reach Kerbside. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unexpected: 'Something went wrong. Try again in a moment.',
};

type FailureKind = keyof typeof MESSAGES_BY_FAILURE;

/** A call that neither succeeded nor was refused, so the server may or may not have applied it. */
export class RequestFailure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, options?: ErrorOptions) {
    super(`API request failed: ${kind}`, options);
    this.name = 'RequestFailure';
    this.kind = kind;
  }
}

export function isRefusal(error: unknown, code?: RefusalCode): error is Refusal {
  return error instanceof Refusal && (code === undefined || error.code === code);
}

/** True for an unknown id, and for a malformed one such as a truncated link holds. */
export function isRecordMissing(error: unknown): boolean {
  return isRefusal(error) && (error.code === 'not_found' || error.field === 'id');
}

/** The sentence that a screen shows for any error. */
export function getErrorMessage(error: unknown): string {
  if (isRefusal(error)) return error.message;
  return MESSAGES_BY_FAILURE[error instanceof RequestFailure ? error.kind : 'unexpected'];
}
