import { UserError } from '../domain/errors';

const MESSAGE_KEYS_BY_CODE = {
  network: 'account:error_no_connection',
  timeout: 'account:error_timeout',
  session_ended: 'account:error_session_ended',
  invalid_credentials: 'account:error_invalid_credentials',
  email_taken: 'account:error_email_taken',
};

const getMessageKey = (code, status) =>
  status === 429
    ? 'account:error_rate_limited'
    : MESSAGE_KEYS_BY_CODE[code] ?? 'account:error_server';

/** A failed request. `status` is null when no response arrived from the API. */
export class ApiError extends UserError {
  constructor({
    code,
    status = null,
    fieldErrors = [],
    retryAfterSeconds = null,
  }) {
    const retryAfterMinutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
    super(getMessageKey(code, status), { count: retryAfterMinutes });
    this.name = 'ApiError';
    this.message = `Request failed with code=${code}, status=${status}`;
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

// The code is checked too, because a bare 410 from a proxy must not erase a shop's data.
export const isAccountDeletedError = error =>
  error.status === 410 && error.code === 'account_deleted';
