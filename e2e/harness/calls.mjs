import { createApiClient } from './server.mjs';

/** Options for a wait that spans a simulated call. */
export const CALL_TIMEOUT = { timeout: 120_000 };

const QUESTIONS = [
  { text: 'Do you own your home?', answerType: 'yes_no' },
  { text: 'How old is your roof?', answerType: 'number' },
];

/** Creates the active agent Ava with two qualifying questions. She calls a new lead at once. */
export async function createActiveAgent({ api }, { followUpDelayMin = 0 } = {}) {
  const agent = await api.post('/agents', { name: 'Ava', followUpDelayMin });
  const { results: phoneNumbers } = await api.get('/phone-numbers');
  await api.put(`/agents/${agent.id}/questions`, { questions: QUESTIONS });
  await api.patch(`/agents/${agent.id}`, { phoneNumber: phoneNumbers[0].number, active: true });
}

/** Makes the customer of the organisation's next call follow the simulator's `scenario`. */
export function setNextScenario(organisation, scenario) {
  return createApiClient().post('/dev/scenarios', { scenario, organisationId: organisation.id });
}

/** Returns the demo history's recorded, transferred call, which has a line at 42 seconds. */
export async function findRecordedCall(user) {
  const { results } = await user.api.get('/calls?search=Elena+Marsh&status=transferred');
  return results[0];
}
