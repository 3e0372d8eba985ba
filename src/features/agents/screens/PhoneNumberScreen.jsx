import { useController } from 'react-hook-form';
import { useOrganisation } from '../../../app/sessionHooks';
import { FormScreen, QueryGate, Screen } from '../../../components';
import {
  EmptyView,
  FieldError,
  IconTile,
  InlineAlert,
  ListCard,
  MENU_ITEM_INSET,
  OptionItem,
  Typography,
} from '../../../design-system';
import { useSyncedForm } from '../../../hooks';
import { formatPhone } from '../../../utils/phone';
import { useListPhoneNumbersQuery } from '../api';
import { AgentGate } from '../components/AgentGate';
import { useSaveAgent } from '../hooks/useSaveAgent';

const TITLE = 'Phone number';
const MAX_PAGE_SIZE = 200;

export function PhoneNumberScreen() {
  const query = useListPhoneNumbersQuery({ limit: MAX_PAGE_SIZE });

  const renderContent = (agent, numbers) =>
    numbers.length > 0 ? (
      <PhoneNumberForm agent={agent} numbers={numbers} />
    ) : (
      <Screen title={TITLE} subtitle={agent.name} query={query}>
        <EmptyView
          icon="phone-plus-outline"
          title="No phone numbers yet"
          message="Ask whoever runs Leadline for your business to assign one. You can test your agent in the meantime."
          actionLabel="Check again"
          actionIcon="refresh"
          actionVariant="tonal"
          onAction={query.refetch}
          isActionLoading={query.isFetching}
        />
      </Screen>
    );

  return (
    <AgentGate title={TITLE}>
      {(agent) => (
        <QueryGate title={TITLE} query={query}>
          {({ results }) => renderContent(agent, results)}
        </QueryGate>
      )}
    </AgentGate>
  );
}

function PhoneNumberForm({ agent, numbers }) {
  const { country } = useOrganisation();
  const hasFreeNumber = numbers.some(({ agentId }) => !agentId);
  const form = useSyncedForm({ phoneNumber: agent.phoneNumber });
  const { field, fieldState } = useController({ control: form.control, name: 'phoneNumber' });
  const saveAgent = useSaveAgent(agent.id);

  const renderNumber = ({ id, number, agentId, agentName }) => {
    const isTaken = Boolean(agentId) && agentId !== agent.id;
    return (
      <OptionItem
        key={id}
        leading={<IconTile icon="phone-outline" tone={isTaken ? 'grey' : 'violet'} />}
        label={formatPhone(number, country)}
        description={agentId ? `Used by ${agentName}` : 'Available'}
        isSelected={field.value === number}
        onPress={() => field.onChange(number)}
        disabled={isTaken}
      />
    );
  };

  return (
    <FormScreen
      title={TITLE}
      subtitle={agent.name}
      form={form}
      onSubmit={saveAgent}
      successMessage="Phone number saved"
    >
      <Typography color="textSecondary">
        {agent.name} calls leads from this number and answers when it rings.
      </Typography>
      <ListCard role="radiogroup" aria-label={TITLE} separatorInset={MENU_ITEM_INSET}>
        {numbers.map(renderNumber)}
        <OptionItem
          leading={<IconTile icon="phone-off-outline" tone="grey" />}
          label="No number"
          description="Can’t place or answer calls"
          isSelected={field.value === null}
          onPress={() => field.onChange(null)}
        />
      </ListCard>
      <FieldError message={fieldState.error?.message} />
      {!agent.phoneNumber && !hasFreeNumber && (
        <InlineAlert
          title="Every number is in use."
          message="Free one from another agent, or ask whoever runs Leadline for your business to assign another."
        />
      )}
    </FormScreen>
  );
}
