const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 * 1024;

const padToTwoDigits = (value) => String(value).padStart(2, '0');

/** `0:42`, `12:05` or `1:02:05`. */
export function formatDuration(totalSeconds) {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = padToTwoDigits(wholeSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** `36 KB`, `2.4 MB` or `12 MB`. */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) {
    return `${kilobytes} KB`;
  }
  return `${Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}

/** `12,480` */
export function formatNumber(value) {
  return value.toLocaleString('en-US');
}

/** `1 lead` or `1,200 leads`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` into one line, such as `Ava · 1:48`. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
