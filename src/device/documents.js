import { mkdir, TemporaryDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { getFileUri, removePath } from './files';

const FILE_TYPES_BY_EXTENSION = {
  pdf: types.pdf,
  txt: types.plainText,
  docx: types.docx,
  csv: types.csv,
  xlsx: types.xlsx,
};
const EXPORT_DIRECTORY = `${TemporaryDirectoryPath}/export`;

/** Resolves to null if the user dismisses the system dialog behind `dialogPromise`. */
async function ignoreCancellation(dialogPromise) {
  try {
    return await dialogPromise;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/**
 * Android takes an upload's length from `InputStream.available()`, which is wrong for a
 * `content://` URI that a provider streams. The iOS picker already returns a local copy.
 */
async function getUploadUri({ uri, name }) {
  if (Platform.OS !== 'android') {
    return uri;
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'upload' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Copying ${name} to the cache directory failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

/** @type {import('../app/services').DocumentPicker} */
export const documentPicker = {
  async pickDocument({ extensions }) {
    const documents = await ignoreCancellation(
      pick({ type: extensions.flatMap((extension) => FILE_TYPES_BY_EXTENSION[extension]) }),
    );
    if (!documents) {
      return null;
    }
    const [{ size, type }] = documents;
    const name = documents[0].name ?? 'document';
    const uri = await getUploadUri(documents[0]);
    // Android's networking layer rejects a file part without a content type.
    return { name, size, type, formPart: { uri, name, type: type ?? 'application/octet-stream' } };
  },
};

/** @type {import('../app/services').FileExporter} */
export const fileExporter = {
  async saveFile({ name, type, text }) {
    // iOS names the saved file after its source.
    const path = `${EXPORT_DIRECTORY}/${name.replaceAll('/', '-')}`;
    try {
      await mkdir(EXPORT_DIRECTORY);
      await writeFile(path, text, 'utf8');
      const results = await ignoreCancellation(
        saveDocuments({
          sourceUris: [getFileUri(path)],
          fileName: name,
          mimeType: type,
          copy: true,
        }),
      );
      if (results?.[0].error) {
        throw new Error(`Saving ${name} failed: ${results[0].error}`);
      }
      return results !== null;
    } finally {
      await removePath(path);
    }
  },
};
