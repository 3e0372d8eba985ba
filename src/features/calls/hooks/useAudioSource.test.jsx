import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestStore } from '../../../../test';
import { createCallDetail } from '../../../../test/builders/calls.mjs';
import { ServicesContext } from '../../../app/services';
import { useAudioSource } from './useAudioSource';

const RENEWED_URL = 'https://api.leadline.example/renewed.mp3';

const advanceMinutes = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));

/** Renders the hook for a URL that expires in 15 minutes. */
async function renderSource(refetchCall) {
  const { store, services } = createTestStore();
  const call = createCallDetail();
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <ServicesContext value={services}>{children}</ServicesContext>
    </Provider>
  );
  const { result } = renderHook(() => useAudioSource(call, refetchCall), { wrapper });
  await advanceMinutes(0);
  return { result, call };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('renews the signed URL a minute before it expires', async () => {
  const { result } = await renderSource(async () => ({
    data: createCallDetail({ audioUrl: RENEWED_URL }),
  }));

  await advanceMinutes(14);

  expect(result.current.uri).toBe(RENEWED_URL);
});

it('keeps the signed URL when its renewal fails', async () => {
  const { result, call } = await renderSource(async () => ({ error: { code: 'timeout' } }));

  await advanceMinutes(14);

  expect(result.current.uri).toBe(call.audioUrl);
});
