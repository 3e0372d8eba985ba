import { FormScreen } from '../../../components';
import { useSyncedForm } from '../../../hooks';
import { FieldsSkeleton } from '../components/FieldsSkeleton';
import { IdentityFields } from '../components/IdentityFields';
import { AgentGate } from '../components/AgentGate';
import { useSaveAgent } from '../hooks/useSaveAgent';
import { identitySchema } from '../schemas';

const TITLE = 'Identity';

export function IdentityScreen() {
  return (
    <AgentGate title={TITLE} skeleton={<FieldsSkeleton heights={[52, 272]} />}>
      {(agent) => <IdentityForm agent={agent} />}
    </AgentGate>
  );
}

function IdentityForm({ agent }) {
  const form = useSyncedForm({ name: agent.name, voice: agent.voice }, identitySchema);
  const saveAgent = useSaveAgent(agent.id);

  return (
    <FormScreen
      title={TITLE}
      subtitle={agent.name}
      form={form}
      onSubmit={saveAgent}
      successMessage="Identity saved"
    >
      <IdentityFields control={form.control} />
    </FormScreen>
  );
}
