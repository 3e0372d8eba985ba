import { useOrganisation } from '../../../app/sessionHooks';
import {
  joinLabelParts,
  ListCard,
  MENU_ITEM_INSET,
  MenuItem,
  StatusBadge,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { formatPhone } from '../../../utils/phone';
import {
  describeFiles,
  describeQuestions,
  describeVoice,
  summariseFollowUp,
} from '../presentation';

function listSections(agent, country) {
  return [
    {
      routeName: ROUTES.AGENT_IDENTITY,
      icon: 'account-voice',
      title: 'Identity',
      subtitle: `${agent.name} · ${describeVoice(agent)}`,
    },
    {
      routeName: ROUTES.AGENT_BEHAVIOUR,
      icon: 'message-text-outline',
      title: 'Behaviour',
      subtitle: 'Greeting, instructions, transfer rules',
    },
    {
      routeName: ROUTES.AGENT_KNOWLEDGE,
      icon: 'book-open-page-variant-outline',
      title: 'Knowledge',
      subtitle: describeFiles(agent),
      failure: agent.failedFileCount > 0 && `${agent.failedFileCount} failed`,
    },
    {
      routeName: ROUTES.AGENT_QUESTIONNAIRE,
      icon: 'format-list-checks',
      title: 'Questionnaire',
      subtitle: agent.questions ? describeQuestions(agent.questions) : 'What to ask each lead',
    },
    {
      routeName: ROUTES.AGENT_PHONE_NUMBER,
      icon: 'phone-outline',
      title: 'Phone number',
      subtitle: agent.phoneNumber ? formatPhone(agent.phoneNumber, country) : 'None yet',
    },
    {
      routeName: ROUTES.AGENT_FOLLOW_UP,
      icon: 'calendar-sync-outline',
      title: 'Follow-up policy',
      subtitle: agent.maxAttempts ? summariseFollowUp(agent) : 'When and how often to call',
    },
  ];
}

/** The editor's six sections. `agent` may be a list row, which has no questions or policy. */
export function SectionList({ agent, onOpenRoute }) {
  const { country } = useOrganisation();
  return (
    <ListCard separatorInset={MENU_ITEM_INSET}>
      {listSections(agent, country).map(({ routeName, icon, title, subtitle, failure }) => (
        <MenuItem
          key={routeName}
          icon={icon}
          title={title}
          subtitle={subtitle}
          trailing={failure && <StatusBadge label={failure} tone="red" />}
          accessibilityLabel={joinLabelParts(title, subtitle, failure)}
          onPress={() => onOpenRoute(routeName)}
        />
      ))}
    </ListCard>
  );
}
