export function createQuestion(overrides) {
  return {
    id: 'question-1',
    position: 0,
    text: 'Do you own your home?',
    answerType: 'yes_no',
    acceptedAnswer: 'yes',
    required: true,
    qualifying: true,
    ...overrides,
  };
}

/** A row of GET /agents. */
export function createAgentSummary(overrides) {
  return {
    id: 'agent-1',
    name: 'Ava',
    voice: 'slt',
    voiceName: 'Clara',
    phoneNumber: '+14155550110',
    active: true,
    fileCount: 0,
    readyFileCount: 0,
    failedFileCount: 0,
    warnings: [],
    ...overrides,
  };
}

export function createAgent(overrides) {
  return {
    ...createAgentSummary(),
    greeting: '',
    instructions: '',
    transferRules: '',
    parsedTransferRules: [],
    followUpDelayMin: 5,
    maxAttempts: 3,
    callWindowRespect: true,
    questions: [
      createQuestion(),
      createQuestion({
        id: 'question-2',
        position: 1,
        text: 'Roughly what is your monthly power bill?',
        answerType: 'number',
        acceptedAnswer: 'at least 100',
      }),
    ],
    hasLanguageModel: false,
    waitingLeadCount: 0,
    ...overrides,
  };
}

export function createFilesWarning() {
  return {
    code: 'files_not_ready',
    title: '2 files aren’t ready.',
    message: 'Ava can take calls but can’t answer from them yet.',
  };
}

export function createVoices() {
  return [
    { id: 'slt', name: 'Clara', description: 'Female, American, calm' },
    { id: 'awb', name: 'Alasdair', description: 'Male, Scottish, warm' },
  ].map((voice) => ({
    ...voice,
    sampleUrl: `https://api.leadline.example/voices/${voice.id}/sample`,
  }));
}

export function createKnowledgeFile(overrides) {
  return {
    id: 'file-1',
    agentId: 'agent-1',
    fileName: 'Price list.pdf',
    sizeBytes: 2_500_000,
    status: 'ready',
    error: '',
    createdAt: '2027-01-04T17:00:00Z',
    ...overrides,
  };
}

export function createUnansweredQuestion(overrides) {
  return {
    id: 'unanswered-1',
    text: 'Do you install on slate roofs?',
    askCount: 3,
    lastAskedAt: '2027-01-04T17:00:00Z',
    ...overrides,
  };
}

export function createPhoneNumber(overrides) {
  return { id: 'number-1', number: '+14155550110', agentId: null, agentName: null, ...overrides };
}

/** A response of the test conversation's endpoints. */
export function createTestTurn(overrides) {
  return {
    id: 'conversation-1',
    reply: 'Hi, I’m Ava. Is now a good time?',
    events: [],
    qualification: {
      score: 0,
      isQualified: false,
      answeredCount: 0,
      questionCount: 2,
      missedCount: 0,
    },
    suggestedReplies: ['Yes, sure'],
    ended: false,
    ...overrides,
  };
}
