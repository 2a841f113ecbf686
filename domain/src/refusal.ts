/** Where codes share a status, the most general one is last. */
const HTTP_STATUSES = {
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  trip_closed: 409,
  invalid_transition: 409,
  version_mismatch: 409,
  duplicate: 409,
  conflict: 409,
  too_large: 413,
  invalid_input: 422,
  too_many_requests: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof HTTP_STATUSES;

export const REFUSAL_CODES = Object.keys(HTTP_STATUSES) as RefusalCode[];

/** The most general code for an HTTP error status. A timeout or a server's fault may be retried. */
export const refusalCodeFor = (status: number): RefusalCode =>
  REFUSAL_CODES.findLast((code) => HTTP_STATUSES[code] === status) ??
  (status === 408 || status >= 500 ? 'unavailable' : 'invalid_input');

export const TRIP_IS_CANCELLED = 'Trip is cancelled';

/** A message for each field that is wrong. */
export type FieldProblems = Record<string, string>;

/** Why something was not done, in words fit to show. */
export class Refusal extends Error {
  override readonly name = 'Refusal';
  readonly code: RefusalCode;
  readonly status: number;
  readonly fields: FieldProblems | undefined;

  constructor(code: RefusalCode, message: string, fields?: FieldProblems) {
    super(message);
    this.code = code;
    this.status = HTTP_STATUSES[code];
    this.fields = fields;
  }
}

/** Refuses input with the first field's message. */
export const invalidInput = (fields: FieldProblems) =>
  new Refusal('invalid_input', Object.values(fields)[0] ?? 'The input is not valid', fields);

/** Refuses a code, label or key that another record has. */
export const valueTaken = (field: string, message: string) =>
  new Refusal('duplicate', message, { [field]: message });

/** The other record may belong to another center, so the message does not name it. */
export const idTaken = (what: 'trip' | 'event' | 'photo') =>
  new Refusal('duplicate', `Another ${what} has this id`);
