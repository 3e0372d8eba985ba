/**
 * The `error` of a failed query or mutation.
 *
 * @typedef {object} ApiError
 * @property {number | null} status HTTP status, or null when no response arrived.
 * @property {string} code The server's `error` code, or one of `CLIENT_ERROR_CODES`.
 * @property {string} [message] The server's sentence for the user.
 * @property {Record<string, string>} [fields] Messages by field path, such as `questions.0.text`.
 * @property {object} [data] The whole response body, for additions such as `nextFreeSlot`.
 */

export const CLIENT_ERROR_CODES = {
  TIMEOUT: 'timeout',
  UNREACHABLE: 'unreachable',
  CANCELLED: 'cancelled',
  UNEXPECTED: 'unexpected',
};

// A reverse proxy answers with these statuses while the server behind it is down.
const PROXY_FAILURE_STATUSES = [502, 503, 504];

const MESSAGES = {
  [CLIENT_ERROR_CODES.TIMEOUT]: 'The server took too long to answer. Try again in a moment.',
  [CLIENT_ERROR_CODES.UNREACHABLE]: 'We can’t reach Leadline. Check your connection and try again.',
  [CLIENT_ERROR_CODES.UNEXPECTED]: 'Something went wrong on our side. Try again in a moment.',
};

function getClientErrorCode({ code, response }) {
  if (response) {
    return PROXY_FAILURE_STATUSES.includes(response.status)
      ? CLIENT_ERROR_CODES.UNREACHABLE
      : CLIENT_ERROR_CODES.UNEXPECTED;
  }
  if (code === 'ERR_CANCELED') {
    return CLIENT_ERROR_CODES.CANCELLED;
  }
  return code === 'ECONNABORTED' || code === 'ETIMEDOUT'
    ? CLIENT_ERROR_CODES.TIMEOUT
    : CLIENT_ERROR_CODES.UNREACHABLE;
}

/**
 * @param {import('axios').AxiosError} axiosError
 * @returns {ApiError}
 */
export function toApiError(axiosError) {
  const { status = null, data } = axiosError.response ?? {};
  if (typeof data?.error === 'string') {
    return { status, code: data.error, message: data.message, fields: data.fields, data };
  }
  return { status, code: getClientErrorCode(axiosError) };
}

/** True when `error` says that a record is gone, or that the member may not see it. */
export function isAccessRefused(error) {
  return error?.status === 403 || error?.status === 404;
}

/** Returns the sentence to show for `error`, which may be an `ApiError` or any thrown value. */
export function getErrorMessage(error) {
  if (error?.data?.message) {
    return error.data.message;
  }
  return MESSAGES[error?.code] ?? MESSAGES[CLIENT_ERROR_CODES.UNEXPECTED];
}

/**
 * Shows a failed submission on a react-hook-form `form`. Each message goes beside its field; one
 * that belongs to no field of the form goes to `formState.errors.root`.
 */
export function applyErrorToForm(form, error) {
  const fieldErrors = Object.entries(error?.fields ?? {});
  if (fieldErrors.length === 0) {
    form.setError('root', { message: getErrorMessage(error) });
  }
  for (const [path, message] of fieldErrors) {
    const isFormField = form.getValues(path) !== undefined;
    form.setError(isFormField ? path : 'root', { message });
  }
}
