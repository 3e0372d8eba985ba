import { useRoute } from '@react-navigation/native';
import { QueryView, Screen } from '../../../components';
import { SkeletonList } from '../../../design-system';
import { useGetAgentQuery } from '../api';

export const AGENT_NOT_FOUND_PROPS = {
  notFoundTitle: 'This agent is no longer here',
  notFoundMessage: 'It was archived. Its calls are still under Calls.',
};

export const isQueryRefused = (query) => [403, 404].includes(query.error?.status);

/**
 * Renders `children(data)`, a whole screen, once `query` has data. Until then, and after a 403 or
 * 404, it renders a screen with the query's state.
 */
export function QueryGate({ query, title, skeleton, children }) {
  if (query.currentData && !isQueryRefused(query)) {
    return children(query.currentData);
  }
  return (
    <Screen title={title}>
      <QueryView
        query={query}
        skeleton={skeleton ?? <SkeletonList variant="grouped" rowCount={4} />}
        {...AGENT_NOT_FOUND_PROPS}
      />
    </Screen>
  );
}

/** A QueryGate for the agent that the route's `agentId` names. */
export function AgentGate(gateProps) {
  const { agentId } = useRoute().params;
  return <QueryGate query={useGetAgentQuery({ agentId })} {...gateProps} />;
}
