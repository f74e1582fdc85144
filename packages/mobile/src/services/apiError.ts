/** `refused` is an HTTP 4xx or 5xx. `malformed` is a reply that fails its schema. */
export type ApiErrorKind = 'network' | 'timeout' | 'refused' | 'malformed';

/** The rejection value of every API service. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The HTTP status of a `refused` request. */
  readonly status: number | null;

  constructor(kind: ApiErrorKind, status: number | null = null) {
    super(`API request failed: kind=${kind}, status=${status}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
  }
}
