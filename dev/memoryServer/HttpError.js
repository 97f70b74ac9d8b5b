/** An error response in the API's format. */
export class HttpError extends Error {
  constructor(status, code, { fieldErrors, retryAfterSeconds } = {}) {
    super(`Request refused with status=${status}, code=${code}`);
    this.response = {
      status,
      headers: retryAfterSeconds
        ? { 'retry-after': String(retryAfterSeconds) }
        : {},
      body: { code, message: this.message, fieldErrors },
    };
  }
}

/** Throws a 422 that names each field whose value in `validityByField` is false. */
export const validateFields = validityByField => {
  const fieldErrors = Object.entries(validityByField)
    .filter(([, isValid]) => !isValid)
    .map(([field]) => ({ field, message: `Invalid value for ${field}` }));
  if (fieldErrors.length > 0) {
    throw new HttpError(422, 'validation_failed', { fieldErrors });
  }
};
