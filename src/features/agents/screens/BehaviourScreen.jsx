import { StyleSheet } from 'react-native';
import { FormScreen } from '../../../components';
import { InlineAlert } from '../../../design-system';
import { useSyncedForm } from '../../../hooks';
import { ExampleField } from '../components/ExampleField';
import { FieldsSkeleton } from '../components/FieldsSkeleton';
import { AgentGate } from '../components/AgentGate';
import { TransferRulePreview } from '../components/TransferRulePreview';
import { useSaveAgent } from '../hooks/useSaveAgent';
import { behaviourSchema } from '../schemas';

const TITLE = 'Behaviour';

export function BehaviourScreen() {
  return (
    <AgentGate title={TITLE} skeleton={<FieldsSkeleton heights={[94, 116, 116]} />}>
      {(agent) => <BehaviourForm agent={agent} />}
    </AgentGate>
  );
}

function BehaviourForm({ agent }) {
  const { name, greeting, instructions, transferRules } = agent;
  const form = useSyncedForm({ greeting, instructions, transferRules }, behaviourSchema);
  const saveAgent = useSaveAgent(agent.id);

  return (
    <FormScreen
      title={TITLE}
      subtitle={name}
      form={form}
      onSubmit={saveAgent}
      successMessage="Behaviour saved"
    >
      <ExampleField
        form={form}
        name="greeting"
        label="Greeting"
        placeholder="What to say after the introduction"
        hint={`${name} always starts by naming your business, and says that it’s an AI and that the call is recorded.`}
        example="Thanks for your interest. Do you have two minutes for a few questions?"
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        inputStyle={styles.greeting}
      />
      <ExampleField
        form={form}
        name="transferRules"
        label="Transfer rules"
        placeholder="When to pass the call to your team"
        hint="One rule a line. Asking for a person always starts a transfer."
        example={'When qualified\nAsks about financing'}
      >
        <TransferRulePreview control={form.control} agent={agent} />
      </ExampleField>
      <ExampleField
        form={form}
        name="instructions"
        label="Instructions"
        placeholder="Tone, and what to stress or avoid"
        example="Be warm and brief. Mention the free consultation. Never promise a discount."
      >
        {!agent.hasLanguageModel && (
          <InlineAlert
            tone="blue"
            title="Instructions need a language model."
            message={`Your server has none, so ${name} keeps them but doesn’t follow them yet. Whoever runs Leadline for you can connect one.`}
          />
        )}
      </ExampleField>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  greeting: { minHeight: 94 },
});
