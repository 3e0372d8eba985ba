import { findSizeRejection } from '../../utils/files';
import { formatFileSize } from '../../utils/format';

export const MAX_FILE_COUNT = 20;
export const FILE_EXTENSIONS = ['pdf', 'txt', 'docx'];

const MAX_FILE_SIZE_BYTES = 10 * 1024 * 1024;
const STATUS_ORDER = ['failed', 'uploaded', 'processing', 'ready'];

export const MAX_FILE_SIZE_LABEL = formatFileSize(MAX_FILE_SIZE_BYTES);

/** Returns the lower-case extension of `fileName`, or an empty string. */
export function getExtension(fileName) {
  return /\.([^.]+)$/.exec(fileName.trim())?.[1].toLowerCase() ?? '';
}

/** Returns `{ title, message }` for a picked document that the server would refuse, or null. */
export function findRejection({ name, size }) {
  if (!FILE_EXTENSIONS.includes(getExtension(name))) {
    return { title: `${name} can’t be used.`, message: 'Choose a PDF, TXT or DOCX file.' };
  }

  if (size === 0) {
    return { title: `${name} is empty.`, message: 'Choose a file that has text in it.' };
  }
  return findSizeRejection({ name, size }, MAX_FILE_SIZE_BYTES);
}

/** Returns `files` with those that need attention first. */
export function sortFiles(files) {
  const getRank = (file) => STATUS_ORDER.indexOf(file.status);
  return [...files].sort((first, second) => getRank(first) - getRank(second));
}
