const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/**
 * Returns the request, for a mutation's `query`, that posts `document` as the multipart field
 * `file`.
 *
 * @param {object} options
 * @param {string} options.url
 * @param {import('../app/services').PickedDocument} options.document
 * @param {(fraction: number) => void} [options.onProgress]
 */
export function buildUploadRequest({ url, document, onProgress }) {
  const body = new FormData();
  body.append('file', document.formPart);
  return {
    url,
    method: 'POST',
    body,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  };
}
