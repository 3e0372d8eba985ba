import { useRoute } from '@react-navigation/native';
import { QueryGate } from '../../../components';
import { useGetAgentQuery } from '../api';

export const AGENT_NOT_FOUND_PROPS = {
  notFoundTitle: 'This agent is no longer here',
  notFoundMessage: 'It was archived. Its calls are still under Calls.',
};

/** A QueryGate for the agent that the route's `agentId` names. */
export function AgentGate(gateProps) {
  const { agentId } = useRoute().params;
  const query = useGetAgentQuery({ agentId });
  return <QueryGate query={query} {...AGENT_NOT_FOUND_PROPS} {...gateProps} />;
}
