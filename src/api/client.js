import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/** @param {import('../app/services').Services} services */
export function createHttpClient({ serverUrl, httpAdapter }) {
  return axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
    // Django expects `stage=new&stage=won`, not `stage[]=new`.
    paramsSerializer: { indexes: null },
  });
}

/** Returns the headers that identify the user and the membership that a request acts as. */
export function getSessionHeaders({ token, organisationId }) {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(organisationId && { 'X-Organisation-Id': organisationId }),
  };
}
