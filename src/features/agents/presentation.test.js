import { createAgent } from '../../../test/builders/agents.mjs';
import { ROUTES } from '../../navigation/routes';
import { describeFollowUp, formatDelay, getNextStep } from './presentation';

test.each([
  [1, '1 minute'],
  [90, '90 minutes'],
  [240, '4 hours'],
  [1440, '1 day'],
])('formats a delay of %i minutes as %s', (minutes, expected) => {
  expect(formatDelay(minutes)).toBe(expected);
});

test('describes a policy with one immediate attempt', () => {
  const agent = createAgent({ followUpDelayMin: 0, maxAttempts: 1, callWindowRespect: false });

  expect(describeFollowUp(agent)).toBe(
    'Ava calls each new lead as soon as it arrives, even outside business hours. If nobody answers, the lead is marked as lost.',
  );
});

test.each([
  [{ phoneNumber: null, questions: [] }, ROUTES.AGENT_PHONE_NUMBER],
  [{ questions: [] }, ROUTES.AGENT_QUESTIONNAIRE],
  [{}, ROUTES.TEST_AGENT],
])('leads an inactive agent with %j to %s', (fields, routeName) => {
  expect(getNextStep(createAgent({ active: false, ...fields })).routeName).toBe(routeName);
});

test('has no next step for an active agent', () => {
  expect(getNextStep(createAgent({ questions: [] }))).toBeNull();
});
