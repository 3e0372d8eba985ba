import { useUpdateAgentMutation } from '../api';

/** Returns `saveAgent(changes)`, which rejects with an `ApiError`. */
export function useSaveAgent(agentId) {
  const [updateAgent] = useUpdateAgentMutation();
  return (changes) => updateAgent({ agentId, patchedAgentInputRequest: changes }).unwrap();
}
