import { keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { files } from '../../test/fakeFileSystem';
import { documentPicker, fileExporter } from './documents';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/fakeFileSystem'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'application/pdf', csv: ['text/csv', 'text/comma-separated-values'] },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLATION = Object.assign(new Error('canceled'), { code: 'OPERATION_CANCELED' });

afterEach(() => jest.restoreAllMocks());

describe('pickDocument', () => {
  const document = {
    uri: 'content://documents/1',
    name: 'Prices.pdf',
    size: 2048,
    type: 'application/pdf',
  };
  const pickPdf = () => documentPicker.pickDocument({ extensions: ['pdf'] });

  test('offers every file type of the extensions', async () => {
    pick.mockResolvedValue([document]);
    await documentPicker.pickDocument({ extensions: ['pdf', 'csv'] });
    expect(pick).toHaveBeenLastCalledWith({ type: [types.pdf, ...types.csv] });
  });

  test('returns the metadata and a form part', async () => {
    pick.mockResolvedValue([document]);
    const { uri, name, size, type } = document;
    expect(await pickPdf()).toEqual({ name, size, type, formPart: { uri, name, type } });
  });

  test('gives a file of unknown type a generic content type', async () => {
    pick.mockResolvedValue([{ ...document, type: null }]);
    expect((await pickPdf()).formPart.type).toBe('application/octet-stream');
  });

  test('uploads a local copy on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pick.mockResolvedValue([document]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///caches/upload' }]);
    expect((await pickPdf()).formPart).toMatchObject({
      uri: 'file:///caches/upload',
      name: document.name,
    });
  });

  test('rejects when Android cannot copy the file', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pick.mockResolvedValue([document]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'not downloaded' }]);
    await expect(pickPdf()).rejects.toThrow('not downloaded');
  });

  test('resolves to null on cancellation', async () => {
    pick.mockRejectedValue(CANCELLATION);
    expect(await pickPdf()).toBeNull();
  });

  test('rejects on any other error', async () => {
    pick.mockRejectedValue(new Error('no provider'));
    await expect(pickPdf()).rejects.toThrow('no provider');
  });
});

describe('saveFile', () => {
  const file = { name: 'Leads 2027.csv', type: 'text/csv', text: 'name\nZoë' };

  test('hands a file with the text to the system dialog', async () => {
    let exportedText;
    saveDocuments.mockImplementation(async ({ sourceUris }) => {
      exportedText = files.get(decodeURIComponent(new URL(sourceUris[0]).pathname));
      return [{ error: null }];
    });
    expect(await fileExporter.saveFile(file)).toBe(true);
    expect(exportedText).toBe(file.text);
  });

  test('deletes its temporary file', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);
    await fileExporter.saveFile(file);
    expect(files.size).toBe(0);
  });

  test('resolves to false on cancellation', async () => {
    saveDocuments.mockRejectedValue(CANCELLATION);
    expect(await fileExporter.saveFile(file)).toBe(false);
  });

  test('rejects when the destination cannot be written', async () => {
    saveDocuments.mockResolvedValue([{ error: 'disk full' }]);
    await expect(fileExporter.saveFile(file)).rejects.toThrow('disk full');
  });
});
