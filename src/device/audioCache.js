import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';

import { getFileUri, removePath } from './files';

const CACHE_DIRECTORY = `${CachesDirectoryPath}/audio`;
const HTTP_OK = 200;

// AVPlayer picks the decoder for a local file by its extension.
const EXTENSIONS_BY_CONTENT_TYPE = {
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'audio/wav': 'wav',
  'audio/x-wav': 'wav',
};
const EXTENSIONS = [...new Set(Object.values(EXTENSIONS_BY_CONTENT_TYPE))];

function getFilePath(key, extension) {
  return `${CACHE_DIRECTORY}/${encodeURIComponent(key)}.${extension}`;
}

function getExtension(headers) {
  const [, contentType] =
    Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-type') ?? [];
  const extension = EXTENSIONS_BY_CONTENT_TYPE[contentType];
  if (!extension) {
    throw new Error(`Audio download has the unsupported Content-Type ${contentType}`);
  }
  return extension;
}

async function findFilePath(key) {
  for (const extension of EXTENSIONS) {
    if (await exists(getFilePath(key, extension))) {
      return getFilePath(key, extension);
    }
  }
  return null;
}

async function removeFile(key) {
  const path = await findFilePath(key);
  if (path) {
    await removePath(path);
  }
}

/**
 * Keeps audio in the cache directory, which the system purges when storage runs low.
 *
 * @returns {import('../app/services').AudioCache}
 */
export function createAudioCache() {
  /** Downloads in progress, by key. Deleting an entry discards its result. */
  const activeDownloads = new Map();
  let lastDownloadId = 0;

  // The file gets its final name only when complete, so `getUri` never returns a partial one.
  async function runDownload(key, url, downloadId) {
    const partialPath = getFilePath(key, `${downloadId}.partial`);
    const isActive = () => activeDownloads.get(key)?.downloadId === downloadId;
    try {
      await mkdir(CACHE_DIRECTORY);
      const { statusCode, headers = {} } = await downloadFile({ fromUrl: url, toFile: partialPath })
        .promise;
      if (statusCode !== HTTP_OK) {
        throw new Error(`Audio download for key ${key} returned status ${statusCode}`);
      }
      const path = getFilePath(key, getExtension(headers));
      await removeFile(key);
      if (!isActive()) {
        throw new Error(`Audio download for key ${key} was discarded`);
      }
      await moveFile(partialPath, path);
      return getFileUri(path);
    } finally {
      if (isActive()) {
        activeDownloads.delete(key);
      }
      await removePath(partialPath);
    }
  }

  return {
    async getUri(key) {
      const path = await findFilePath(key);
      return path && getFileUri(path);
    },

    download(key, url) {
      if (!activeDownloads.has(key)) {
        lastDownloadId += 1;
        activeDownloads.set(key, {
          downloadId: lastDownloadId,
          promise: runDownload(key, url, lastDownloadId),
        });
      }
      return activeDownloads.get(key).promise;
    },

    async remove(key) {
      activeDownloads.delete(key);
      await removeFile(key);
    },

    async clear() {
      activeDownloads.clear();
      await removePath(CACHE_DIRECTORY);
    },
  };
}
