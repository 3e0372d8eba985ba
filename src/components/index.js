export { FormScreen } from './FormScreen';
export { OfflineBanner } from './OfflineBanner';
export { PagedList } from './PagedList';
export { QueryView } from './QueryView';
export { Screen } from './Screen';
export { UnsavedChangesPrompt } from './UnsavedChangesPrompt';
