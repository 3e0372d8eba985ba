export { refetchActiveQueries } from './baseApi';
export { buildCursorListQuery, getListRows, useCachedListRow } from './cursorList';
export { evictLeadData, getLeadDeletionTags } from './deletedLeads';
export { dispatchOnSuccess } from './dispatchOnSuccess';
export { applyErrorToForm, CLIENT_ERROR_CODES, getErrorMessage, isAccessRefused } from './errors';
export { api } from './generated/endpoints';
export { getChangeTags, getItemTag, getListTag, TAGS } from './tags';
export { buildUploadRequest } from './upload';
