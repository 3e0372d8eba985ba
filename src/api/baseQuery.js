import { serverReachabilityChanged } from '../app/connectivitySlice';
import { sessionExpired } from '../app/sessionSlice';
import { getSessionHeaders } from './client';
import { CLIENT_ERROR_CODES, toApiError } from './errors';

/**
 * RTK Query's transport. `request` is `{ url, method, params, body }` plus any axios option, such
 * as `timeout` or `onUploadProgress`.
 */
export async function sendRequest({ body, headers, ...options }, queryApi) {
  const { dispatch, extra, getState, signal } = queryApi;
  const { token, organisationId } = getState().session;
  const isUpload = body instanceof FormData;
  const requestSignature =
    options.method === 'POST' && !isUpload ? JSON.stringify([options.url, body]) : null;

  const result = await extra.httpClient
    .request({
      ...options,
      signal,
      data: body,
      headers: {
        ...getSessionHeaders({ token, organisationId }),
        // Android rejects a FormData body under axios's default content type.
        ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
        ...(requestSignature && {
          'Idempotency-Key': extra.idempotencyKeys.acquire(requestSignature),
        }),
        ...headers,
      },
    })
    .then(
      (response) => ({ data: response.data ?? null }),
      (axiosError) => ({ error: toApiError(axiosError) }),
    );

  const { session } = getState();
  if (session.token !== token || session.organisationId !== organisationId) {
    // The response belongs to a previous user or organisation.
    return { error: { status: null, code: CLIENT_ERROR_CODES.CANCELLED } };
  }

  const { error } = result;
  if (error?.code === CLIENT_ERROR_CODES.UNREACHABLE) {
    dispatch(serverReachabilityChanged(false));
  } else if (!error || error.status) {
    dispatch(serverReachabilityChanged(true));
  }
  if (!error || (error.status && error.status < 500)) {
    extra.idempotencyKeys.release(requestSignature);
  }
  if (error?.status === 401 && token) {
    dispatch(sessionExpired());
  }
  return result;
}
