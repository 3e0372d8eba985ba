import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../../components';
import { Typography } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { useCreateAgentMutation } from '../api';
import { IdentityFields } from '../components/IdentityFields';
import { identitySchema } from '../schemas';

export function NewAgentScreen() {
  const navigation = useNavigation();
  const [createAgent] = useCreateAgentMutation();
  const form = useForm({
    defaultValues: { name: '', voice: null },
    resolver: yupResolver(identitySchema),
  });

  const saveAgent = ({ name, voice }) =>
    createAgent({ agentInputRequest: { name, voice: voice ?? undefined } }).unwrap();

  return (
    <FormScreen
      title="New agent"
      subtitle="Start with a name and a voice"
      form={form}
      submitLabel="Create agent"
      onSubmit={saveAgent}
      onSaved={(agent) => navigation.replace(ROUTES.AGENT_EDITOR, { agentId: agent.id })}
    >
      <IdentityFields control={form.control} />
      <Typography variant="bodySmall" color="textTertiary">
        Next you’ll choose a phone number and add questions. Your agent makes no calls until you
        switch it on.
      </Typography>
    </FormScreen>
  );
}
