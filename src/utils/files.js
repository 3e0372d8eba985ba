import { formatFileSize } from './format';

/** The alert for a document that the picker could not read. */
export const PICKER_REJECTION = {
  title: 'That file couldn’t be opened.',
  message: 'Save it to this phone, then try again.',
};

/** Returns the `{ title, message }` of an alert for a document over `maxSizeBytes`, or null. */
export function findSizeRejection({ name, size }, maxSizeBytes) {
  if (size === null || size <= maxSizeBytes) {
    return null;
  }
  const [sizeLabel, limitLabel] = [size, maxSizeBytes].map(formatFileSize);
  const message =
    sizeLabel === limitLabel
      ? `It’s just over the limit of ${limitLabel}.`
      : `It’s ${sizeLabel} and the limit is ${limitLabel}.`;
  return { title: `${name} is too large.`, message };
}
