import { act, screen, waitFor } from '@testing-library/react-native';
import { createPage, mockServer, pressButton, replyNever } from '../../../../test';
import { AGENT_PATH, renderAgentScreen } from '../../../../test/agentScreens';
import {
  createKnowledgeFile,
  createUnansweredQuestion,
} from '../../../../test/builders/agents.mjs';
import { KnowledgeScreen } from './KnowledgeScreen';

const FILES_PATH = `${AGENT_PATH}/files`;
const QUESTIONS_PATH = `${AGENT_PATH}/unanswered-questions`;
const FAILED_FILE = createKnowledgeFile({ status: 'failed', error: 'It has no text.' });

const mockFiles = (files) => mockServer.onGet(FILES_PATH).reply(200, createPage(files));

async function renderKnowledge({ files = [], questions = [] } = {}) {
  mockFiles(files);
  mockServer.onGet(QUESTIONS_PATH).reply(200, createPage(questions));
  const view = renderAgentScreen(KnowledgeScreen);
  await screen.findByRole('button', { name: 'Upload a file' });
  return view;
}

async function pickFile({ services }, overrides) {
  const document = { name: 'Price list.pdf', size: 2000, formPart: 'content', ...overrides };
  services.documentPicker.pickDocument.mockResolvedValue(document);
  await pressButton('Upload a file');
}

test('explains the empty list', async () => {
  await renderKnowledge();

  expect(screen.getByText('Teach your agent')).toBeOnTheScreen();
});

test('counts the files out of 20', async () => {
  await renderKnowledge({ files: [createKnowledgeFile()] });

  expect(screen.getByText('Ava · 1 of 20 files')).toBeOnTheScreen();
});

test('takes no 21st file', async () => {
  const files = Array.from({ length: 20 }, (_, index) => createKnowledgeFile({ id: `${index}` }));

  await renderKnowledge({ files });

  expect(screen.getByRole('button', { name: 'Upload a file' })).toBeDisabled();
});

test.each([
  [{ size: 12 * 1024 * 1024 }, 'It’s 12 MB and the limit is 10 MB.'],
  [{ name: 'Roof.png' }, 'Choose a PDF, TXT or DOCX file.'],
])('rejects %j before upload', async (document, message) => {
  const view = await renderKnowledge();

  await pickFile(view, document);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(mockServer.history.post).toEqual([]);
});

test('says when the picker fails', async () => {
  const { services } = await renderKnowledge();
  services.documentPicker.pickDocument.mockRejectedValue(new Error('No provider'));

  await pressButton('Upload a file');

  expect(await screen.findByText('That file couldn’t be opened.')).toBeOnTheScreen();
});

test('shows the progress of an upload', async () => {
  mockServer.onPost(FILES_PATH).reply(replyNever);
  await pickFile(await renderKnowledge());
  await waitFor(() => expect(mockServer.history.post).toHaveLength(1));

  act(() => mockServer.history.post[0].onUploadProgress({ progress: 0.4 }));

  expect(screen.getByLabelText('Uploading Price list.pdf')).toHaveAccessibilityValue({ now: 40 });
});

test('lists an uploaded file before the list is refetched', async () => {
  mockServer.onPost(FILES_PATH).reply(201, createKnowledgeFile({ status: 'uploaded' }));
  const view = await renderKnowledge();
  mockServer.onGet(FILES_PATH).reply(replyNever);

  await pickFile(view);

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
});

test('retries a failed upload under the same idempotency key', async () => {
  mockServer.onPost(FILES_PATH).timeoutOnce().onPost(FILES_PATH).reply(replyNever);
  await pickFile(await renderKnowledge());

  await pressButton('Retry Price list.pdf');

  await waitFor(() => expect(mockServer.history.post).toHaveLength(2));
  const keys = mockServer.history.post.map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('shows a file as ready after a live event', async () => {
  const { emitLiveEvent } = await renderKnowledge({
    files: [createKnowledgeFile({ status: 'processing' })],
  });
  mockFiles([createKnowledgeFile()]);

  emitLiveEvent({ type: 'agent.changed', agentId: 'agent-1' });

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('shows why a file failed', async () => {
  await renderKnowledge({ files: [FAILED_FILE] });

  expect(screen.getByText('It has no text.')).toBeOnTheScreen();
});

test('has a failed file read again', async () => {
  mockServer.onPost(`${FILES_PATH}/file-1/retry`).reply(200, createKnowledgeFile());
  await renderKnowledge({ files: [FAILED_FILE] });
  mockFiles([createKnowledgeFile({ status: 'processing' })]);

  await pressButton('Retry Price list.pdf');

  expect(await screen.findByText('Processing')).toBeOnTheScreen();
});

test('removes a ready file', async () => {
  mockServer.onDelete(`${FILES_PATH}/file-1`).reply(204);
  await renderKnowledge({ files: [createKnowledgeFile()] });
  await pressButton(/^Price list.pdf/);
  mockFiles([]);

  await pressButton(/^Remove file/);

  expect(await screen.findByText('Teach your agent')).toBeOnTheScreen();
});

test('lists an unanswered question with its count', async () => {
  await renderKnowledge({ questions: [createUnansweredQuestion()] });

  expect(await screen.findByText(/^Asked 3 times/)).toBeOnTheScreen();
});

test('dismisses an unanswered question', async () => {
  mockServer.onDelete(`${QUESTIONS_PATH}/unanswered-1`).reply(204);
  await renderKnowledge({ questions: [createUnansweredQuestion()] });
  await screen.findByText('Unanswered questions');
  mockServer.onGet(QUESTIONS_PATH).reply(200, createPage([]));

  await pressButton(/^Dismiss/);

  await waitFor(() => expect(screen.queryByText('Unanswered questions')).toBeNull());
});
