import { downloadFile, files } from '../../test/fakeFileSystem';
import { createAudioCache } from './audioCache';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/fakeFileSystem'));

const RECORDING_URL = 'https://api.leadline.example/recordings/1?signature=abc';

function mockResponse({
  statusCode = 200,
  headers = { 'content-type': 'audio/mp4' },
  beforeCompletion,
} = {}) {
  async function runDownload(toFile) {
    await beforeCompletion?.();
    files.set(toFile, 'audio');
    return { statusCode, headers };
  }
  downloadFile.mockImplementation(({ toFile }) => ({ promise: runDownload(toFile) }));
}

let audioCache;

beforeEach(() => {
  files.clear();
  downloadFile.mockReset();
  mockResponse();
  audioCache = createAudioCache();
});

test('an unknown key has no URI', async () => {
  expect(await audioCache.getUri('call-1')).toBeNull();
});

test('a download is found again after a restart', async () => {
  const uri = await audioCache.download('call-1', RECORDING_URL);
  expect(await createAudioCache().getUri('call-1')).toBe(uri);
});

test('the file extension follows the content type', async () => {
  mockResponse({ headers: { 'Content-Type': 'audio/wav' } });
  expect(await audioCache.download('call-1', RECORDING_URL)).toBe(
    'file:///caches/audio/call-1.wav',
  );
});

test('a repeated download replaces the file', async () => {
  await audioCache.download('call-1', RECORDING_URL);
  await audioCache.download('call-1', RECORDING_URL);
  expect([...files.keys()]).toEqual(['/caches/audio/call-1.m4a']);
});

test('concurrent downloads of one key share a request', async () => {
  await Promise.all([
    audioCache.download('call-1', RECORDING_URL),
    audioCache.download('call-1', RECORDING_URL),
  ]);
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test.each([
  ['an error status', { statusCode: 403 }, 'status 403'],
  ['a captive portal page', { headers: { 'Content-Type': 'text/html' } }, 'Content-Type text/html'],
])('%s is rejected and leaves no file', async (_name, response, expectedMessage) => {
  mockResponse(response);
  await expect(audioCache.download('call-1', RECORDING_URL)).rejects.toThrow(expectedMessage);
  expect(files.size).toBe(0);
});

test('remove deletes only its key', async () => {
  await audioCache.download('call-1', RECORDING_URL);
  await audioCache.download('call-2', RECORDING_URL);
  await audioCache.remove('call-1');
  expect([...files.keys()]).toEqual(['/caches/audio/call-2.m4a']);
});

test('clear deletes every file', async () => {
  await audioCache.download('call-1', RECORDING_URL);
  await audioCache.clear();
  expect(files.size).toBe(0);
});

test('clear discards a download in progress', async () => {
  mockResponse({ beforeCompletion: audioCache.clear });
  await expect(audioCache.download('call-1', RECORDING_URL)).rejects.toThrow('discarded');
  expect(files.size).toBe(0);
});
