const STATUS_BY_CODE = {
  invalid: 400,
  signed_out: 401,
  not_allowed: 403,
  not_found: 404,
  wrong_state: 409,
  unconfirmed: 409,
  taken: 409,
  too_large: 413,
  too_many: 429,
} as const;

export type RefusalCode = keyof typeof STATUS_BY_CODE;

/** A "no" whose message is fit to show a golfer. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}
