import type { RefusalReason, RelayError } from "../src/types/messages";

const USUAL_STATUS = { "bad-request": 400, "no-route": 404, timeout: 504, unavailable: 503 } as const;

/** A failure that the client is told about. Its message must never hold a place. */
export class Refusal extends Error {
  readonly kind: RelayError;
  readonly status: (typeof USUAL_STATUS)[RelayError] | 404 | 413;
  readonly reason?: RefusalReason;
  readonly place?: number;

  constructor(
    kind: RelayError,
    message: string,
    extra: { status?: 404 | 413; reason?: RefusalReason; place?: number } = {},
  ) {
    super(message);
    this.kind = kind;
    this.status = extra.status ?? USUAL_STATUS[kind];
    this.reason = extra.reason;
    this.place = extra.place;
  }
}

/** A mistake that the operator can mend, printed without a stack. */
export class SetupError extends Error {}
