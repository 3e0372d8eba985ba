import { ROUTES } from '../../navigation/routes';
import { AgentEditorScreen } from './screens/AgentEditorScreen';
import { AgentsScreen } from './screens/AgentsScreen';
import { BehaviourScreen } from './screens/BehaviourScreen';
import { FollowUpScreen } from './screens/FollowUpScreen';
import { IdentityScreen } from './screens/IdentityScreen';
import { KnowledgeScreen } from './screens/KnowledgeScreen';
import { NewAgentScreen } from './screens/NewAgentScreen';
import { PhoneNumberScreen } from './screens/PhoneNumberScreen';
import { QuestionnaireScreen } from './screens/QuestionnaireScreen';
import { TestAgentScreen } from './screens/TestAgentScreen';

export const agentScreens = {
  [ROUTES.AGENTS]: AgentsScreen,
  [ROUTES.NEW_AGENT]: NewAgentScreen,
  [ROUTES.AGENT_EDITOR]: AgentEditorScreen,
  [ROUTES.AGENT_IDENTITY]: IdentityScreen,
  [ROUTES.AGENT_BEHAVIOUR]: BehaviourScreen,
  [ROUTES.AGENT_KNOWLEDGE]: KnowledgeScreen,
  [ROUTES.AGENT_QUESTIONNAIRE]: QuestionnaireScreen,
  [ROUTES.AGENT_PHONE_NUMBER]: PhoneNumberScreen,
  [ROUTES.AGENT_FOLLOW_UP]: FollowUpScreen,
  [ROUTES.TEST_AGENT]: TestAgentScreen,
};
