import { exists, unlink } from '@dr.pogodin/react-native-fs';

/** Deletes the file or directory at `path`, if there is one. */
export async function removePath(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

export function getFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
