export const ROLES = { ADMIN: 'admin', MANAGER: 'manager', REP: 'rep' };

/** Route names. Each comment lists the route's params; all are strings, and `?` marks optional. */
export const ROUTES = {
  SIGN_IN: 'SignIn',
  CREATE_ORGANISATION: 'CreateOrganisation',

  TABS: 'Tabs',
  DASHBOARD: 'Dashboard',
  LEADS: 'Leads', // Filters of GET /leads
  CALLS: 'Calls', // Filters of GET /calls
  MEETINGS: 'Meetings', // Filters of GET /meetings
  MORE: 'More',

  ADD_LEAD: 'AddLead',
  LEAD_DETAIL: 'LeadDetail', // leadId
  EDIT_LEAD: 'EditLead', // leadId

  CALL_DETAIL: 'CallDetail', // callId, atSec?
  LIVE_CALL: 'LiveCall', // callId
  INCOMING_TRANSFER: 'IncomingTransfer', // callId, callerName?, reason?

  MEETING_DETAIL: 'MeetingDetail', // meetingId

  AGENTS: 'Agents',
  NEW_AGENT: 'NewAgent',
  AGENT_EDITOR: 'AgentEditor', // agentId, as on the seven routes below
  AGENT_IDENTITY: 'AgentIdentity',
  AGENT_BEHAVIOUR: 'AgentBehaviour',
  AGENT_KNOWLEDGE: 'AgentKnowledge',
  AGENT_QUESTIONNAIRE: 'AgentQuestionnaire',
  AGENT_PHONE_NUMBER: 'AgentPhoneNumber',
  AGENT_FOLLOW_UP: 'AgentFollowUp',
  TEST_AGENT: 'TestAgent',

  TEAM: 'Team',
  INVITE_MEMBER: 'InviteMember',
  MEMBER_DETAIL: 'MemberDetail', // memberId
  MEMBER_AVAILABILITY: 'MemberAvailability', // memberId

  SETTINGS: 'Settings',
  PROFILE: 'Profile',
  AVAILABILITY: 'Availability',
  ORGANISATION_SETTINGS: 'OrganisationSettings',
  STAGE_LABELS: 'StageLabels',

  DO_NOT_CALL: 'DoNotCall', // search?
  CONNECT_FORM: 'ConnectForm',
  IMPORT_LEADS: 'ImportLeads', // importId?
};

const ADMINISTRATORS = { roles: [ROLES.ADMIN], label: 'administrators' };
const MANAGERS = { roles: [ROLES.ADMIN, ROLES.MANAGER], label: 'administrators and managers' };

// From iOS 26 a swipe anywhere goes back, which would compete with scrubbing.
const PLAYER_OPTIONS = { fullScreenGestureEnabled: false };

export const TAB_ROUTES = {
  [ROUTES.DASHBOARD]: { path: '' },
  [ROUTES.LEADS]: { path: 'leads' },
  [ROUTES.CALLS]: { path: 'calls' },
  [ROUTES.MEETINGS]: { path: 'meetings' },
  [ROUTES.MORE]: { path: 'more' },
};

/** The screens that cover the tab bar: URL path, who may open it, and native-stack options. */
export const STACK_ROUTES = {
  [ROUTES.ADD_LEAD]: { path: 'leads/new' },
  [ROUTES.LEAD_DETAIL]: { path: 'leads/:leadId' },
  [ROUTES.EDIT_LEAD]: { path: 'leads/:leadId/edit' },

  [ROUTES.CALL_DETAIL]: { path: 'calls/:callId', options: PLAYER_OPTIONS },
  [ROUTES.LIVE_CALL]: { path: 'calls/:callId/live', options: PLAYER_OPTIONS },
  [ROUTES.INCOMING_TRANSFER]: {
    path: 'calls/:callId/transfer',
    options: { animation: 'slide_from_bottom' },
  },

  [ROUTES.MEETING_DETAIL]: { path: 'meetings/:meetingId' },

  [ROUTES.AGENTS]: { path: 'agents', access: ADMINISTRATORS },
  [ROUTES.NEW_AGENT]: { path: 'agents/new', access: ADMINISTRATORS },
  [ROUTES.AGENT_EDITOR]: { path: 'agents/:agentId', access: ADMINISTRATORS },
  [ROUTES.AGENT_IDENTITY]: { path: 'agents/:agentId/identity', access: ADMINISTRATORS },
  [ROUTES.AGENT_BEHAVIOUR]: { path: 'agents/:agentId/behaviour', access: ADMINISTRATORS },
  [ROUTES.AGENT_KNOWLEDGE]: { path: 'agents/:agentId/knowledge', access: ADMINISTRATORS },
  [ROUTES.AGENT_QUESTIONNAIRE]: { path: 'agents/:agentId/questionnaire', access: ADMINISTRATORS },
  [ROUTES.AGENT_PHONE_NUMBER]: { path: 'agents/:agentId/phone-number', access: ADMINISTRATORS },
  [ROUTES.AGENT_FOLLOW_UP]: { path: 'agents/:agentId/follow-up', access: ADMINISTRATORS },
  [ROUTES.TEST_AGENT]: { path: 'agents/:agentId/test', access: ADMINISTRATORS },

  [ROUTES.TEAM]: { path: 'team', access: MANAGERS },
  [ROUTES.INVITE_MEMBER]: { path: 'team/invite', access: ADMINISTRATORS },
  [ROUTES.MEMBER_DETAIL]: { path: 'team/:memberId', access: MANAGERS },
  [ROUTES.MEMBER_AVAILABILITY]: { path: 'team/:memberId/availability', access: ADMINISTRATORS },

  [ROUTES.SETTINGS]: { path: 'settings' },
  [ROUTES.PROFILE]: { path: 'settings/profile' },
  [ROUTES.AVAILABILITY]: { path: 'settings/availability' },
  [ROUTES.ORGANISATION_SETTINGS]: { path: 'settings/organisation', access: ADMINISTRATORS },
  [ROUTES.STAGE_LABELS]: { path: 'settings/stages', access: MANAGERS },

  [ROUTES.DO_NOT_CALL]: { path: 'do-not-call', access: MANAGERS },
  [ROUTES.CONNECT_FORM]: { path: 'connect-form', access: ADMINISTRATORS },
  [ROUTES.IMPORT_LEADS]: { path: 'import', access: MANAGERS },
};

export function canOpenRoute(role, routeName) {
  return STACK_ROUTES[routeName]?.access?.roles.includes(role) ?? true;
}
