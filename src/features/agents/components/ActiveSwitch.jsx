import { useState } from 'react';
import { ConfirmationDialog, SwitchItem } from '../../../design-system';
import { useIsOffline, useMutationFeedback } from '../../../hooks';
import { formatCount } from '../../../utils/format';
import { useUpdateAgentMutation } from '../api';
import { describeActivity } from '../presentation';

function listConsequences({ name, phoneNumber, waitingLeadCount, warnings }) {
  const consequences = warnings.map(({ title, message }) => `${title} ${message}`);
  if (waitingLeadCount > 0) {
    const leads = formatCount(waitingLeadCount, 'waiting lead');
    const condition = phoneNumber ? 'within calling hours' : 'once it has a phone number';
    consequences.unshift(`${name} will start calling ${leads}, ${condition}.`);
  }
  return consequences;
}

/** Switches the agent on or off. It asks first when leads will be called or a warning applies. */
export function ActiveSwitch({ agent, disabled }) {
  const isOffline = useIsOffline();
  const reportMutation = useMutationFeedback();
  const [updateAgent, { isLoading }] = useUpdateAgentMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const consequences = listConsequences(agent);

  const saveActive = (active) => {
    setIsConfirming(false);
    reportMutation(
      updateAgent({ agentId: agent.id, patchedAgentInputRequest: { active } }),
      `${agent.name} is switched ${active ? 'on' : 'off'}`,
    );
  };

  const changeActive = (active) => {
    if (active && consequences.length > 0) {
      setIsConfirming(true);
    } else {
      saveActive(active);
    }
  };

  return (
    <>
      <SwitchItem
        title="Active"
        subtitle={describeActivity(agent)}
        value={agent.active}
        onValueChange={changeActive}
        disabled={disabled || isOffline || isLoading}
      />
      <ConfirmationDialog
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Switch ${agent.name} on?`}
        message={consequences.join('\n\n')}
        confirmLabel="Switch on"
        cancelLabel="Not yet"
        onConfirm={() => saveActive(true)}
      />
    </>
  );
}
