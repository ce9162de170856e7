const RETRYABLE_STATUSES = [408, 429];

/** A failed request. `message` is written for the user. `status` is null if the API did not answer. */
export class ApiError extends Error {
  constructor({status = null, code, message, fields = {}, details = {}}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }

  /** The server definitely did not apply the request, and would answer the same again. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && !RETRYABLE_STATUSES.includes(this.status);
  }

  /** An earlier request with the same client-generated id was applied, with other values. */
  get isIdConflict() {
    return this.code === 'id_conflict';
  }
}

/** The server trims and normalizes text before it stores it. */
function normalizeValue(value) {
  return typeof value === 'string' ? value.trim().normalize() : value;
}

/** Throw an id conflict unless `record`, the answer to a possibly repeated id, has all of `sentValues`. */
export function checkSavedValues(record, sentValues) {
  if (
    Object.entries(sentValues).some(([name, value]) => normalizeValue(record[name]) !== normalizeValue(value))
  ) {
    throw new ApiError({status: 409, code: 'id_conflict', message: 'Your first try was saved.'});
  }
}

/** For the `catch` of a request that removes something, whose goal is also met if that thing is missing. */
export function ignoreNotFound(error) {
  if (error.status !== 404) {
    throw error;
  }
}
