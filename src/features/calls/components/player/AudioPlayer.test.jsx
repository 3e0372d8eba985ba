import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices, mockServer, renderScreen } from '../../../../../test';
import { createCallDetail } from '../../../../../test/builders/calls.mjs';
import { CallScreen } from '../../screens/CallScreen';

const CALL_URL = '/calls/call-1';
const FIRST_URL = createCallDetail().audioUrl;
const RENEWED_URL = `${FIRST_URL}-renewed`;
const CACHED_URI = 'file:///cache/call-1';

const getAudio = () => screen.getByTestId('audio');
const getScrubber = () => screen.getByRole('adjustable', { name: 'Playback position' });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const emitAudioEvent = (propName, event) => act(async () => getAudio().props[propName](event));
const reportProgress = (currentTime) => emitAudioEvent('onProgress', { currentTime });
const expectPosition = (time) =>
  expect(getScrubber()).toHaveAccessibilityValue({ text: `${time} of 3:24` });
const expectUri = (uri) => waitFor(() => expect(getAudio().props.uri).toBe(uri));
const serveCall = (overrides) => mockServer.onGet(CALL_URL).reply(200, createCallDetail(overrides));

async function renderPlayer({ atSec, services } = {}) {
  serveCall();
  const result = renderScreen(CallScreen, { params: { callId: 'call-1', atSec }, services });
  await screen.findByTestId('audio');
  await emitAudioEvent('onLoad', { duration: 204 });
  return result;
}

describe('controls', () => {
  it('jumps to 0:42 when the line at 42 s is tapped', async () => {
    const { services } = await renderPlayer();

    pressButton(/^Elena at 0:42/);

    expectPosition('0:42');
    expect(services.Audio.seek).toHaveBeenCalledWith(42);
  });

  it('pauses when the phone interrupts the audio', async () => {
    await renderPlayer();
    pressButton('Play');

    await emitAudioEvent('onInterruption');

    expect(getAudio().props.paused).toBe(true);
  });

  it('selects the line that is being played', async () => {
    await renderPlayer();

    await reportProgress(13.5);

    expect(
      screen.getByRole('button', { name: / at \d:\d\d: /, selected: true }),
    ).toHaveAccessibleName(/^Elena at 0:12/);
  });

  it('does not re-render the screen on progress', async () => {
    await renderPlayer();
    const propsBefore = getAudio().props;

    await reportProgress(13.5);

    expect(getAudio().props).toBe(propsBefore);
  });

  it('ignores the old position that the player reports just after a seek', async () => {
    await renderPlayer();
    pressButton(/^Elena at 0:42/);

    await reportProgress(3);

    expectPosition('0:42');
  });

  it('cycles through 1.5×, 2× and 1×', async () => {
    await renderPlayer();

    const rates = [1, 2, 3].map(() => {
      pressButton(/^Speed/);
      return getAudio().props.rate;
    });

    expect(rates).toEqual([1.5, 2, 1]);
  });

  it.each([
    ['Forward 10 seconds', 30, '0:40'],
    ['Forward 10 seconds', 200, '3:24'],
    ['Rewind 10 seconds', 30, '0:20'],
    ['Rewind 10 seconds', 4, '0:00'],
  ])('moves with "%s" from %d s to %s', async (name, startSec, expectedTime) => {
    await renderPlayer();
    await reportProgress(startSec);

    pressButton(name);

    expectPosition(expectedTime);
  });

  it('lets a screen reader adjust the position by ten seconds', async () => {
    await renderPlayer();

    fireEvent(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expectPosition('0:10');
  });

  it('restarts a recording that has ended', async () => {
    await renderPlayer();
    await emitAudioEvent('onEnd');

    pressButton('Play');

    expectPosition('0:00');
  });

  it('plays from the second in the route', async () => {
    const { services } = await renderPlayer({ atSec: '74' });

    expect(services.Audio.seek).toHaveBeenCalledWith(74);
    expect(getAudio().props.paused).toBe(false);
  });

  it('plays an answer from the answers sheet', async () => {
    await renderPlayer();
    fireEvent.press(screen.getByText('Qualified'));

    pressButton('How old is your roof? 6 years');

    expectPosition('1:14');
    expect(getAudio().props.paused).toBe(false);
  });

  it('pauses when another screen opens', async () => {
    await renderPlayer();
    pressButton('Play');

    pressButton('Open lead');

    expect(screen.getByTestId('audio', { includeHiddenElements: true }).props.paused).toBe(true);
  });
});

describe('signed URL', () => {
  it('is kept when a refetch brings a new signature', async () => {
    const { emitLiveEvent } = await renderPlayer();
    serveCall({ audioUrl: RENEWED_URL, highlights: ['Refetched'] });

    emitLiveEvent({ type: 'call.changed', callId: 'call-1' });

    await screen.findByText('Refetched');
    expect(getAudio().props.uri).toBe(FIRST_URL);
  });

  it('is renewed after an error, and playback resumes at the same second', async () => {
    const services = createFakeServices();
    services.audioCache.download.mockRejectedValue(new Error('Download failed'));
    await renderPlayer({ services });
    pressButton('Play');
    await reportProgress(95.2);
    serveCall({ audioUrl: RENEWED_URL });

    await emitAudioEvent('onError');
    await expectUri(RENEWED_URL);
    await emitAudioEvent('onLoad', { duration: 204 });

    expect(services.Audio.seek).toHaveBeenLastCalledWith(95);
    expect(getAudio().props.paused).toBe(false);
  });

  it('is not renewed again when the new one also fails', async () => {
    await renderPlayer();
    await emitAudioEvent('onError');

    await emitAudioEvent('onError');

    expect(await screen.findByText('The recording didn’t load.')).toBeOnTheScreen();
  });
});

describe('cache', () => {
  it('downloads nothing before playback starts', async () => {
    const { services } = await renderPlayer();

    expect(services.audioCache.download).not.toHaveBeenCalled();
  });

  it('prefers the cached file', async () => {
    const services = createFakeServices();
    services.audioCache.uris.set('call-1', CACHED_URI);

    await renderPlayer({ services });

    expect(getAudio().props.uri).toBe(CACHED_URI);
  });

  it('continues from the downloaded file when the connection drops', async () => {
    const { setOffline } = await renderPlayer();
    pressButton('Play');

    setOffline(true);

    await expectUri(CACHED_URI);
    expect(getAudio().props.paused).toBe(false);
  });

  it('disables playback offline when the recording is not cached', async () => {
    const { setOffline } = await renderPlayer();

    setOffline(true);

    expect(await screen.findByText(/Connect to play it/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });

  it('streams again when the cached file does not play', async () => {
    const services = createFakeServices();
    services.audioCache.uris.set('call-1', CACHED_URI);
    await renderPlayer({ services });

    await emitAudioEvent('onError');

    await expectUri(FIRST_URL);
  });
});
