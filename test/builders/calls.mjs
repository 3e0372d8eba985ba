const TRANSCRIPT = [
  [
    0,
    'agent',
    'Hi Elena, this is Ava, an AI assistant for Brightfield Solar. Do you have a moment?',
  ],
  [12, 'customer', 'Sure, I have a few minutes.'],
  [16, 'agent', 'Do you own your home?'],
  [24, 'customer', 'Yes, we bought it three years ago.'],
  [34, 'agent', 'Roughly what’s your monthly power bill?'],
  [
    42,
    'customer',
    'About $240. It jumped when we bought the electric car, so I’d like a battery too.',
  ],
  [56, 'agent', 'That makes sense. A battery lets you charge at night. How old is your roof?'],
  [74, 'customer', 'We replaced it six years ago.'],
  [92, 'agent', 'When would you like to install?'],
  [106, 'customer', 'By April. Can I talk to someone about financing before we go further?'],
  [124, 'agent', 'Of course. I’ll put you through to Daniel.'],
  [138, 'rep', 'Hi Elena, I have your details in front of me.'],
  [160, 'customer', 'What would the monthly payment be?'],
  [172, 'rep', 'Below your current bill. I’ll send you a written quote today.'],
];
const QUESTIONS = [
  ['Do you own your home?', 'Yes', 24],
  ['Roughly what’s your monthly power bill?', '$240', 42],
  ['How old is your roof?', '6 years', 74],
  ['When would you like to install?', 'By April', 106],
];
const PEAK_COUNT = 56;
const LINK_LIFETIME_MS = 15 * 60_000;

const getPastInstant = (elapsedSec) => new Date(Date.now() - elapsedSec * 1000).toISOString();

export function createCallLead(overrides) {
  return {
    id: 'lead-1',
    name: 'Elena Marsh',
    phone: '+14155550164',
    source: 'web_form',
    stage: 'qualified',
    score: 100,
    canOpen: true,
    ...overrides,
  };
}

/** A row of GET /calls. */
export function createCallRow(overrides) {
  return {
    id: 'call-1',
    lead: createCallLead(),
    agent: { id: 'agent-1', name: 'Ava' },
    rep: { id: 'member-1', name: 'Daniel Reyes' },
    phone: '+14155550164',
    direction: 'outbound',
    status: 'transferred',
    outcome: 'transferred',
    failureMessage: null,
    isLive: false,
    startedAt: '2026-03-12T18:07:00Z',
    answeredAt: '2026-03-12T18:07:05Z',
    durationSec: 204,
    qualified: true,
    score: 100,
    transcriptStatus: 'ready',
    latestLine: null,
    nextAttemptAt: null,
    canOpen: true,
    ...overrides,
  };
}

/** Positions are even, which leaves the odd ones to markers. */
export function createCallLines(lineCount = TRANSCRIPT.length) {
  return TRANSCRIPT.slice(0, lineCount).map(([atSec, speaker, text], index) => ({
    position: index * 2,
    atSec,
    speaker,
    text,
  }));
}

export function createCallAnswers(answeredCount = QUESTIONS.length) {
  return QUESTIONS.map(([questionText, value, atSec], index) => ({
    questionId: `question-${index + 1}`,
    questionText,
    qualifying: true,
    acceptedAnswer: '',
    ...(index < answeredCount
      ? { value, isAccepted: true, atSec }
      : { value: null, isAccepted: null, atSec: null }),
  }));
}

export function createTransfer(overrides) {
  return {
    rep: { id: 'member-1', name: 'Daniel Reyes' },
    status: 'accepted',
    reason: 'Asked about financing',
    acceptedAtSec: 136,
    ...overrides,
  };
}

/** The body of GET /calls/:id for a recorded call that was transferred. */
export function createCallDetail(overrides) {
  return createCallRow({
    highlights: [
      'Owns her home; the roof is 6 years old',
      'Pays about $240 a month for power',
      'Wants panels and a battery by April',
    ],
    lines: createCallLines(),
    markers: [],
    answers: createCallAnswers(),
    transfer: createTransfer(),
    recordingStatus: 'ready',
    peaks: Array.from({ length: PEAK_COUNT }, (_, index) => 0.25 + ((index * 7) % 11) / 14),
    audioUrl: 'https://api.leadline.example/calls/call-1/recording.mp3?token=first',
    audioUrlExpiresAt: new Date(Date.now() + LINK_LIFETIME_MS).toISOString(),
    ...overrides,
  });
}

/** The fields of a call that has no audio. */
export function createMissingRecording(recordingStatus) {
  return { recordingStatus, peaks: [], audioUrl: null, audioUrlExpiresAt: null };
}

/** A call that was answered 72 seconds ago and has two of four answers. */
export function createLiveCall(overrides) {
  return createCallDetail({
    ...createMissingRecording('pending'),
    status: 'in_progress',
    outcome: null,
    isLive: true,
    rep: null,
    transfer: null,
    startedAt: getPastInstant(80),
    answeredAt: getPastInstant(72),
    durationSec: 0,
    qualified: null,
    score: 50,
    transcriptStatus: 'pending',
    latestLine: 'Yes, we bought it three years ago.',
    highlights: [],
    lines: createCallLines(6),
    markers: [
      { position: 7, atSec: 24, type: 'answer_saved', detail: 'Owns the home: Yes' },
      { position: 11, atSec: 42, type: 'answer_saved', detail: 'Monthly power bill: $240' },
    ],
    answers: createCallAnswers(2),
    ...overrides,
  });
}

/** A live call whose transfer rings the phone of `member-1`. */
export function createRingingTransfer(overrides) {
  const transfer = createTransfer({ status: 'ringing', acceptedAtSec: null });
  return createLiveCall({
    transfer,
    rep: transfer.rep,
    score: 75,
    highlights: ['Comparing two other quotes', 'Wants payments below her current bill'],
    lines: createCallLines(11),
    markers: [{ position: 21, atSec: 124, type: 'transfer_requested', detail: transfer.reason }],
    answers: createCallAnswers(3),
    ...overrides,
  });
}

export function createUnansweredCall(overrides) {
  return createCallDetail({
    ...createMissingRecording('none'),
    status: 'no_answer',
    outcome: null,
    rep: null,
    transfer: null,
    answeredAt: null,
    durationSec: 0,
    qualified: null,
    score: 0,
    highlights: [],
    lines: [],
    answers: createCallAnswers(0),
    ...overrides,
  });
}
