import {
  addEndTimes,
  buildSpeakerLanes,
  buildWaveformBars,
  findTransferQuote,
  mergeEntries,
} from './transcript';

const LINES = [
  { position: 0, atSec: 1, speaker: 'agent', text: 'Hello.' },
  { position: 1, atSec: 4, speaker: 'agent', text: 'How can I help?' },
  { position: 2, atSec: 10, speaker: 'customer', text: 'A person, please.' },
];

it('orders entries by second, then by position', () => {
  const entries = [
    { position: 0, atSec: 5 },
    { position: 2, atSec: 4 },
    { position: 1, atSec: 4 },
  ];

  expect(mergeEntries(entries).map(({ position }) => position)).toEqual([1, 2, 0]);
});

it('keeps one copy of a line that was both fetched and streamed', () => {
  expect(mergeEntries([...LINES, { ...LINES[2] }])).toEqual(LINES);
});

it('gives one second to a line that shares its start with the next', () => {
  expect(addEndTimes([{ atSec: 3 }, { atSec: 3 }], 20)[0].endSec).toBe(4);
});

it('ends a lane segment where another speaker starts', () => {
  expect(buildSpeakerLanes(addEndTimes(LINES, 20))).toEqual([
    { speaker: 'agent', segments: [{ startSec: 1, endSec: 10 }] },
    { speaker: 'customer', segments: [{ startSec: 10, endSec: 20 }] },
  ]);
});

it('gives each waveform bar the speaker of its span', () => {
  const bars = buildWaveformBars([1, 1, 1, 1], LINES, 20);

  expect(bars.map(({ speaker }) => speaker)).toEqual(['agent', 'agent', 'customer', 'customer']);
});

it('quotes the customer’s last words before the transfer, not after it', () => {
  const lines = [...LINES, { position: 4, atSec: 30, speaker: 'customer', text: 'Hi Daniel.' }];
  const markers = [{ position: 3, atSec: 12, type: 'transfer_requested' }];

  expect(findTransferQuote({ lines, markers })).toBe('A person, please.');
});
