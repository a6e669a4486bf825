const STATUS_BY_CODE = {
  invalid_input: 400,
  // 401 would make the app sign out, so incorrect credentials use 400.
  wrong_credentials: 400,
  wrong_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  email_taken: 409,
  email_unconfirmed: 409,
  role_required: 409,
  invalid_state: 409,
  slot_unavailable: 409,
  learner_overlap: 409,
  price_changed: 409,
  instructor_unavailable: 409,
  package_hours: 409,
  request_limit: 409,
  already_reviewed: 409,
  idempotency_conflict: 409,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
} as const;

export type RefusalCode = keyof typeof STATUS_BY_CODE;

/** An expected 4xx outcome. `message` is shown to the user, beside `field` if it is set. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: RefusalCode;
  readonly field: string | undefined;

  constructor(code: RefusalCode, message: string, field?: string) {
    super(message);
    this.name = 'Refusal';
    this.status = STATUS_BY_CODE[code];
    this.code = code;
    this.field = field;
  }
}
