import { useWatch } from 'react-hook-form';
import { FormScreen } from '../../../components';
import {
  ControlledSelect,
  ControlledStepper,
  ControlledSwitch,
  InfoPanel,
  ListCard,
  Typography,
} from '../../../design-system';
import { useSyncedForm } from '../../../hooks';
import { FieldsSkeleton } from '../components/FieldsSkeleton';
import { AgentGate } from '../components/AgentGate';
import { useSaveAgent } from '../hooks/useSaveAgent';
import { describeFollowUp, formatDelay } from '../presentation';

const TITLE = 'Follow-up policy';
const DELAY_PRESET_MINUTES = [0, 1, 5, 15, 30, 60, 240, 1440];
const MAX_ATTEMPT_COUNT = 5;

function listDelayOptions(savedMinutes) {
  return [...new Set([...DELAY_PRESET_MINUTES, savedMinutes])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: value === 0 ? 'At once' : `After ${formatDelay(value)}` }));
}

export function FollowUpScreen() {
  return (
    <AgentGate title={TITLE} skeleton={<FieldsSkeleton heights={[52, 128]} />}>
      {(agent) => <FollowUpForm agent={agent} />}
    </AgentGate>
  );
}

function FollowUpForm({ agent }) {
  const { name, followUpDelayMin, maxAttempts, callWindowRespect } = agent;
  const form = useSyncedForm({ followUpDelayMin, maxAttempts, callWindowRespect });
  const { control } = form;
  const policy = useWatch({ control });
  const saveAgent = useSaveAgent(agent.id);

  return (
    <FormScreen
      title={TITLE}
      subtitle={name}
      form={form}
      onSubmit={saveAgent}
      successMessage="Follow-up policy saved"
    >
      <ControlledSelect
        control={control}
        name="followUpDelayMin"
        label="First call"
        icon="timer-outline"
        hint="Counted from when a new lead arrives."
        options={listDelayOptions(followUpDelayMin)}
      />
      <ListCard>
        <ControlledStepper
          control={control}
          name="maxAttempts"
          label="Attempts"
          subtitle="One a day"
          min={1}
          max={MAX_ATTEMPT_COUNT}
        />
        <ControlledSwitch
          control={control}
          name="callWindowRespect"
          title="Only in business hours"
          subtitle="As set for your organisation"
        />
      </ListCard>
      <InfoPanel
        icon="calendar-sync-outline"
        title="What happens"
        subtitle={describeFollowUp({ name, ...policy })}
      />
      <Typography variant="bodySmall" color="textTertiary">
        Whatever you choose, leads are called only during calling hours in their own time zone.
      </Typography>
    </FormScreen>
  );
}
