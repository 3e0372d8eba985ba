export { buildCursorListQuery, getListRows, useCachedListRow } from './cursorList';
export { applyErrorToForm, CLIENT_ERROR_CODES, getErrorMessage } from './errors';
export { api } from './generated/endpoints';
export { getChangeTags, getItemTag, getListTag, TAGS } from './tags';
export { buildUploadRequest } from './upload';
