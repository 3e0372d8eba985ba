import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState, Platform } from 'react-native';
import Video from 'react-native-video';

import { Audio } from './Audio';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-video', () => ({ __esModule: true, default: jest.fn(() => null) }));

const getLatestProps = (mock) => mock.mock.lastCall[0];

afterEach(() => jest.clearAllMocks());

describe('Audio', () => {
  const uri = 'file:///caches/audio/call-1.m4a';

  test('plays at the given rate, also with the silent switch on', () => {
    render(<Audio uri={uri} paused={false} rate={1.5} />);
    expect(getLatestProps(Video)).toMatchObject({
      source: { uri },
      paused: false,
      rate: 1.5,
      ignoreSilentSwitch: 'ignore',
    });
  });

  test('keeps its source when paused', () => {
    render(<Audio uri={uri} paused={false} />);
    const { source } = getLatestProps(Video);
    screen.rerender(<Audio uri={uri} paused />);
    expect(getLatestProps(Video).source).toBe(source);
  });

  test('does not change the rate while paused', () => {
    render(<Audio uri={uri} paused rate={1.5} />);
    screen.rerender(<Audio uri={uri} paused rate={2} />);
    expect(getLatestProps(Video).rate).toBe(1.5);
  });

  test('resumes at the rate chosen while paused', () => {
    render(<Audio uri={uri} paused rate={1.5} />);
    screen.rerender(<Audio uri={uri} paused={false} rate={2} />);
    expect(getLatestProps(Video).rate).toBe(2);
  });

  const emitAppState = (appState) => AppState.addEventListener.mock.lastCall[1](appState);
  const emitAudioFocus = (hasAudioFocus) =>
    getLatestProps(Video).onAudioFocusChanged({ hasAudioFocus });

  test.each([
    ['headphones are removed', 1, () => getLatestProps(Video).onAudioBecomingNoisy()],
    ['audio focus is lost', 1, () => emitAudioFocus(false)],
    ['audio focus is gained', 0, () => emitAudioFocus(true)],
    ['the app becomes inactive', 1, () => emitAppState('inactive')],
    ['the app enters the background', 1, () => emitAppState('background')],
    ['the app becomes active', 0, () => emitAppState('active')],
  ])('when %s, reports %i interruptions', (_event, expectedCount, emitEvent) => {
    const onInterruption = jest.fn();
    render(<Audio uri={uri} paused={false} onInterruption={onInterruption} />);
    act(emitEvent);
    expect(onInterruption).toHaveBeenCalledTimes(expectedCount);
  });

  test('seeks the player', () => {
    const audioRef = createRef();
    const player = { seek: jest.fn() };
    render(<Audio ref={audioRef} uri={uri} paused />);
    getLatestProps(Video).ref.current = player;

    audioRef.current.seek(42);

    expect(player.seek).toHaveBeenCalledWith(42);
  });
});

describe('TimePicker', () => {
  function renderTimePicker(platform) {
    const onChange = jest.fn();
    jest.replaceProperty(Platform, 'OS', platform);
    render(<TimePicker value="17:30" onChange={onChange} accessibilityLabel="Monday end time" />);
    return onChange;
  }

  test('shows the value in the iOS control', () => {
    renderTimePicker('ios');
    const { value } = getLatestProps(DateTimePicker);
    expect([value.getHours(), value.getMinutes()]).toEqual([17, 30]);
  });

  test('reports a time chosen in the iOS control', () => {
    const onChange = renderTimePicker('ios');
    getLatestProps(DateTimePicker).onValueChange({}, new Date(2025, 0, 15, 8, 5));
    expect(onChange).toHaveBeenCalledWith('08:05');
  });

  test('reports a time chosen in the Android dialog', () => {
    const onChange = renderTimePicker('android');
    fireEvent.press(screen.getByRole('button', { name: 'Monday end time, 5:30 PM' }));
    getLatestProps(DateTimePickerAndroid.open).onValueChange({}, new Date(2025, 0, 15, 0, 0));
    expect(onChange).toHaveBeenCalledWith('00:00');
  });
});
