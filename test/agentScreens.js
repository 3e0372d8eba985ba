import { createAgent, createVoices } from './builders/agents.mjs';
import { mockServer } from './mockServer';
import { renderScreen } from './renderScreen';

export const AGENT_PATH = '/agents/agent-1';
export const AGENT_PARAMS = { agentId: 'agent-1' };

export const mockVoices = () => mockServer.onGet('/voices').reply(200, { results: createVoices() });

/** Renders a screen of `createAgent(agent)`, on a server that accepts any change to it. */
export function renderAgentScreen(Component, { agent: overrides, ...options } = {}) {
  let agent = createAgent(overrides);
  mockVoices();
  mockServer.onGet(AGENT_PATH).reply(() => [200, agent]);
  mockServer.onPatch(AGENT_PATH).reply((request) => {
    agent = { ...agent, ...JSON.parse(request.data) };
    return [200, agent];
  });
  return renderScreen(Component, { params: AGENT_PARAMS, ...options });
}
