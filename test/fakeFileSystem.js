/** File contents by path. */
export const files = new Map();

const getPathsUnder = (path) =>
  [...files.keys()].filter((filePath) => filePath === path || filePath.startsWith(`${path}/`));

// The part of @dr.pogodin/react-native-fs that src/device uses, held in memory.
export const CachesDirectoryPath = '/caches';
export const TemporaryDirectoryPath = '/temporary';
export const downloadFile = jest.fn();

export async function mkdir() {}

export async function exists(path) {
  return getPathsUnder(path).length > 0;
}

export async function writeFile(path, content) {
  files.set(path, content);
}

export async function unlink(path) {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  getPathsUnder(path).forEach((filePath) => files.delete(filePath));
}

export async function moveFile(sourcePath, destinationPath) {
  // As on iOS, a move does not overwrite.
  if (!files.has(sourcePath) || files.has(destinationPath)) {
    throw new Error(`Cannot move ${sourcePath} to ${destinationPath}`);
  }
  files.set(destinationPath, files.get(sourcePath));
  files.delete(sourcePath);
}
