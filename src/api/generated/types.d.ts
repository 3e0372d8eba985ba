// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
  '/agents': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description List agents without their configuration. Managers use this to filter calls. */
    get: operations['listAgents'];
    put?: never;
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    post: operations['createAgent'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/agents/{agent_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['getAgent'];
    put?: never;
    post?: never;
    /** @description Archive the agent. Its calls stay, and its number becomes free. */
    delete: operations['archiveAgent'];
    options?: never;
    head?: never;
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    patch: operations['updateAgent'];
    trace?: never;
  };
  '/agents/{agent_id}/files': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['listKnowledgeFiles'];
    put?: never;
    /** @description Add one of at most 20 files. A worker reads it; `agent.changed` reports the result. */
    post: operations['uploadKnowledgeFile'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/agents/{agent_id}/files/{file_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    delete: operations['deleteKnowledgeFile'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/agents/{agent_id}/files/{file_id}/retry': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Read a failed file again. A file in any other status is returned unchanged. */
    post: operations['retryKnowledgeFile'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/agents/{agent_id}/questions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** @description Replace the ordered questions. Stored answers keep their wording. */
    put: operations['replaceQuestions'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/agents/{agent_id}/test-conversations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Start a typed conversation with the agent. It creates no lead, call or meeting. */
    post: operations['startTestConversation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/agents/{agent_id}/unanswered-questions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description List what customers asked and the files did not answer, latest first. */
    get: operations['listUnansweredQuestions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/agents/{agent_id}/unanswered-questions/{question_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    delete: operations['dismissUnansweredQuestion'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Email a six-digit code. The reply is the same whether or not the address is known. */
    post: operations['sendSignInCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/session': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Return the signed-in user and their memberships, accepting pending invitations. */
    get: operations['getAccount'];
    put?: never;
    post?: never;
    /** @description Revoke the token and close its sockets. */
    delete: operations['revokeSession'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Exchange a code for a token, accepting pending invitations. */
    post: operations['verifySignInCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/calls': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description List calls, newest first. A representative gets those transferred to them. */
    get: operations['listCalls'];
    put?: never;
    /** @description Have the agent call a lead now. A 409 gives the reason why it may not. */
    post: operations['startCall'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/calls/{call_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['getCall'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/calls/{call_id}/recording.mp3': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Serve a call's `audioUrl`, honouring Range. */
    get: operations['getCallRecording'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/calls/totals': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Count today's calls, in the organisation's time zone. */
    get: operations['getCallTotals'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/dashboard': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Return the whole team's figures or, for a representative, their own. */
    get: operations['getDashboard'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/do-not-call': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['listDoNotCallEntries'];
    put?: never;
    /** @description Block calls and SMS to a number. A number that is already listed keeps its entry. */
    post: operations['addDoNotCallEntry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/do-not-call/{entry_id}/lift': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Take a number off the list, recording its holder's new consent. */
    post: operations['liftDoNotCallEntry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/form-connection': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['getFormConnection'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/form-connection/deliveries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description List the form posts of the last 30 days, newest first. */
    get: operations['listDeliveries'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/form-connection/test-lead': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Submit a lead that is never dialled. Sending it again updates the same lead. */
    post: operations['sendTestLead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/intake/{org_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Create a lead, or update the one that sent its number in the last 30 days. */
    post: operations['submitForm'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leads': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description List leads, newest first. A representative gets only their own. */
    get: operations['listLeads'];
    put?: never;
    /** @description Add a lead. A duplicate is refused with the `leadId` that has the number, if visible. */
    post: operations['createLead'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leads/{lead_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['getLead'];
    put?: never;
    post?: never;
    /** @description Delete a lead with its calls, recordings and transcripts, and cancel its meetings. */
    delete: operations['deleteLead'];
    options?: never;
    head?: never;
    /** @description Edit, reassign, pause or resume a lead, change its stage, or record its consent. */
    patch: operations['updateLead'];
    trace?: never;
  };
  '/leads/{lead_id}/follow-up': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Plan a call at the next permitted time, with all attempts available again. */
    post: operations['scheduleFollowUp'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leads/counts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['getLeadCounts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leads/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Download the leads that GET /leads lists for the same filters, up to 200,000. */
    get: operations['exportLeads'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leads/imports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description List the confirmed imports of the last seven days, newest first. */
    get: operations['listImports'];
    put?: never;
    /** @description Read a file into a draft with a preview. No lead exists until the draft is confirmed. */
    post: operations['createImport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leads/imports/{import_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['getImport'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leads/imports/{import_id}/columns': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** @description Correct what each column of a draft holds. */
    put: operations['changeImportColumns'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leads/imports/{import_id}/confirm': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Start the import. `import.changed` reports its progress. */
    post: operations['confirmImport'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/leads/imports/{import_id}/skipped-rows': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['listSkippedRows'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/me': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Return the signed-in user's own member record. */
    get: operations['getProfile'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    patch: operations['updateProfile'];
    trace?: never;
  };
  '/meetings': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description List meetings by start time. A representative gets their own. */
    get: operations['listMeetings'];
    put?: never;
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    post: operations['bookMeeting'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/meetings/{meeting_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['getMeeting'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/meetings/{meeting_id}/cancel': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    post: operations['cancelMeeting'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/meetings/{meeting_id}/reschedule': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Move a meeting to another time and, with `repId`, to another member. */
    post: operations['rescheduleMeeting'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/meetings/days': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Count the meetings of each day, without the cancelled ones. */
    get: operations['countMeetingsByDay'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/meetings/slots': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description List the free slots of each working day. A fully booked day has none. */
    get: operations['listFreeSlots'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/organisation': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['getOrganisation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    patch: operations['updateOrganisation'];
    trace?: never;
  };
  '/organisation/intake-secret': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Replace the intake secret. Posts with the previous one are refused at once. */
    post: operations['rotateIntakeSecret'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/organisation/stage-labels': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    patch: operations['updateStageLabels'];
    trace?: never;
  };
  '/organisations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Create an organisation whose administrator is the signed-in user. */
    post: operations['createOrganisation'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/phone-numbers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['listPhoneNumbers'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/team': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description List active and invited members by name. */
    get: operations['listTeam'];
    put?: never;
    /** @description Invite an address. Repeating the request sends the invitation again. */
    post: operations['inviteMember'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/team/{member_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['getMember'];
    put?: never;
    post?: never;
    /** @description Remove a member or withdraw an invitation, and reassign their leads and meetings. */
    delete: operations['removeMember'];
    options?: never;
    head?: never;
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    patch: operations['updateMember'];
    trace?: never;
  };
  '/test-conversations/{conversation_id}/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Speak as the customer. A conversation expires 24 hours after its start. */
    post: operations['sendTestMessage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/transfer-rule-previews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** @description Say how each line would be understood, without saving it. */
    post: operations['previewTransferRules'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/voices': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Sets `member` and enforces `allowed_roles`, which maps each HTTP method to its roles. */
    get: operations['listVoices'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/voices/{voice_id}/sample': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** @description Return one fixed sentence in the voice. It holds no organisation's data. */
    get: operations['getVoiceSample'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Account: {
      /** Format: email */
      email: string;
      /** @description In the order joined. */
      memberships: components['schemas']['Membership'][];
    };
    /** @description Serialises a row of selectors.list_agent_summaries. */
    Agent: {
      /** Format: uuid */
      id: string;
      name: string;
      voice: string;
      readonly voiceName: string;
      phoneNumber: string | null;
      active: boolean;
      fileCount: number;
      readyFileCount: number;
      failedFileCount: number;
      /** @description None of them blocks activation. */
      readonly warnings: components['schemas']['Warning'][];
      greeting: string;
      instructions: string;
      transferRules: string;
      followUpDelayMin: number;
      maxAttempts: number;
      callWindowRespect: boolean;
      questions: components['schemas']['Question'][];
      readonly parsedTransferRules: components['schemas']['ParsedRule'][];
      /** @description Free-form instructions and rules apply only with a language model. */
      readonly hasLanguageModel: boolean;
      /** @description The leads that activating this agent will call. 0 for an active agent. */
      readonly waitingLeadCount: number;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    AgentInputRequest: {
      name: string;
      voice?: string;
      greeting?: string;
      instructions?: string;
      transferRules?: string;
      phoneNumber?: string | null;
      followUpDelayMin?: number;
      maxAttempts?: number;
      callWindowRespect?: boolean;
      active?: boolean;
    };
    /** @description Serialises a row of selectors.list_agent_summaries. */
    AgentSummary: {
      /** Format: uuid */
      id: string;
      name: string;
      voice: string;
      readonly voiceName: string;
      phoneNumber: string | null;
      active: boolean;
      fileCount: number;
      readyFileCount: number;
      failedFileCount: number;
      /** @description None of them blocks activation. */
      readonly warnings: components['schemas']['Warning'][];
    };
    /** @enum {string} */
    AnswerTypeEnum: 'yes_no' | 'number' | 'text';
    /** @enum {unknown} */
    BlankEnum: '';
    /** @enum {string} */
    BlockerCodeEnum:
      | 'test_lead'
      | 'superseded'
      | 'do_not_call'
      | 'no_consent'
      | 'call_in_progress'
      | 'no_agent'
      | 'agent_inactive'
      | 'no_phone_number'
      | 'stage_closed'
      | 'paused'
      | 'attempts_exhausted'
      | 'not_scheduled'
      | 'no_common_hours'
      | 'outside_calling_window'
      | 'outside_business_hours'
      | 'number_limit'
      | 'concurrency_limit'
      | 'daily_limit';
    /** @description `error` is a stable code and `message` is a sentence for the user. */
    BookingRefusal: {
      error: string;
      message: string;
      /** @description A message by field path. */
      fields?: {
        [key: string]: string;
      };
      /** Format: date-time */
      nextFreeSlot?: string | null;
    };
    /** @description Without `repId`, the lead's owner or anyone else who is free takes the meeting. */
    BookingRequest: {
      /** Format: date-time */
      startsAt: string;
      /** Format: uuid */
      repId?: string;
      /** Format: uuid */
      leadId: string;
    };
    /** @description A list row. A representative's missed transfer has `canOpen` false and no content. */
    Call: {
      /** Format: uuid */
      readonly id: string;
      /** Format: uuid */
      leadId: string | null;
      /** Format: uuid */
      agentId: string;
      lead: components['schemas']['CallLead'] | null;
      agent: components['schemas']['CallParty'];
      /** @description The representative whose phone is ringing, or who accepted. */
      rep: components['schemas']['CallParty'] | null;
      /** @description Empty when it is withheld. */
      readonly phone: string;
      readonly direction: components['schemas']['DirectionEnum'];
      readonly status: components['schemas']['CallStatusEnum'];
      readonly outcome:
        (components['schemas']['CallOutcomeEnum'] | components['schemas']['NullEnum']) | null;
      readonly failureMessage: string | null;
      isLive: boolean;
      /** Format: date-time */
      readonly startedAt: string;
      /** Format: date-time */
      readonly answeredAt: string | null;
      readonly durationSec: number;
      /**
       * Format: uuid
       * @description Set once they have accepted.
       */
      readonly transferredTo: string | null;
      readonly qualified: boolean | null;
      readonly score: number;
      readonly transcriptStatus: components['schemas']['TranscriptStatusEnum'];
      /** @description Set while the call is live. */
      readonly latestLine: string | null;
      /** Format: date-time */
      readonly nextAttemptAt: string | null;
      readonly canOpen: boolean;
    };
    /** @description One question of the call, answered or not. */
    CallAnswer: {
      /** Format: uuid */
      questionId: string;
      questionText: string;
      qualifying: boolean;
      acceptedAnswer: string;
      value: string | null;
      isAccepted: boolean | null;
      /** @description Null unless given in this call. */
      atSec: number | null;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    CallBlocker: {
      code: components['schemas']['BlockerCodeEnum'];
      message: string;
    };
    /** @description Lines and markers interleave in the order of (`atSec`, `position`). */
    CallDetail: {
      /** Format: uuid */
      readonly id: string;
      /** Format: uuid */
      leadId: string | null;
      /** Format: uuid */
      agentId: string;
      lead: components['schemas']['CallLead'] | null;
      agent: components['schemas']['CallParty'];
      /** @description The representative whose phone is ringing, or who accepted. */
      rep: components['schemas']['CallParty'] | null;
      /** @description Empty when it is withheld. */
      readonly phone: string;
      readonly direction: components['schemas']['DirectionEnum'];
      readonly status: components['schemas']['CallStatusEnum'];
      readonly outcome:
        (components['schemas']['CallOutcomeEnum'] | components['schemas']['NullEnum']) | null;
      readonly failureMessage: string | null;
      isLive: boolean;
      /** Format: date-time */
      readonly startedAt: string;
      /** Format: date-time */
      readonly answeredAt: string | null;
      readonly durationSec: number;
      /**
       * Format: uuid
       * @description Set once they have accepted.
       */
      readonly transferredTo: string | null;
      readonly qualified: boolean | null;
      readonly score: number;
      readonly transcriptStatus: components['schemas']['TranscriptStatusEnum'];
      /** @description Set while the call is live. */
      readonly latestLine: string | null;
      /** Format: date-time */
      readonly nextAttemptAt: string | null;
      readonly canOpen: boolean;
      readonly highlights: string[];
      readonly lines: components['schemas']['TranscriptLine'][];
      markers: components['schemas']['CallMarker'][];
      readonly answers: components['schemas']['CallAnswer'][];
      /** @description The latest offer. */
      readonly transfer: components['schemas']['Transfer'] | null;
      readonly recordingStatus: components['schemas']['RecordingStatusEnum'];
      readonly peaks: number[];
      /** @description Signed anew in every response. */
      readonly audioUrl: string | null;
      /** Format: date-time */
      readonly audioUrlExpiresAt: string | null;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    CallLead: {
      /** Format: uuid */
      readonly id: string;
      readonly name: string;
      readonly phone: string;
      readonly source: components['schemas']['LeadSourceEnum'];
      readonly stage: components['schemas']['StageEnum'];
      readonly score: number;
      readonly canOpen: boolean;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    CallMarker: {
      readonly position: number;
      readonly atSec: number;
      readonly type: components['schemas']['MarkerTypeEnum'];
      readonly detail: string;
    };
    /** @enum {string} */
    CallOutcomeEnum:
      | 'qualified'
      | 'not_qualified'
      | 'meeting_booked'
      | 'transferred'
      | 'callback'
      | 'not_interested'
      | 'opted_out'
      | 'wrong_number'
      | 'voicemail'
      | 'incomplete';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    CallParty: {
      /** Format: uuid */
      id: string;
      name: string;
    };
    /** @enum {string} */
    CallStatusEnum:
      'queued' | 'ringing' | 'in_progress' | 'transferred' | 'completed' | 'no_answer' | 'failed';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    CallTotals: {
      callCount: number;
      answeredCount: number;
    };
    /** @enum {string} */
    ChannelEnum: 'email' | 'sms' | 'push';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Checklist: {
      /** Format: uuid */
      agentId: string | null;
      hasActiveAgent: boolean;
      hasPhoneNumber: boolean;
      hasFormLead: boolean;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Consent: {
      source: components['schemas']['ConsentSourceEnum'];
      wording: string;
    };
    /** @enum {string} */
    ConsentSourceEnum: 'web_form' | 'hosted_form' | 'callback_request' | 'manual' | 'import';
    /** @description Each count equals the length of the list that it names, requested with the same `range`. */
    Counters: {
      /** @description GET /leads */
      newLeads: number;
      /** @description GET /calls?includeMissed=true. For a representative, the transfers offered. */
      calls: number;
      /** @description GET /calls?answered=true, with direction=outbound except for a representative. */
      answeredCalls: number;
      /** @description Percentage of finished outbound calls, or of a representative's transfers. */
      answeredRate: number;
      /** @description GET /leads?milestone=qualified */
      qualifiedLeads: number;
      /** @description GET /meetings */
      meetingsBooked: number;
      /** @description GET /leads?milestone=won */
      dealsWon: number;
      /** @description Over the new web-form leads that were dialled. */
      medianTimeToFirstCallSec: number | null;
    };
    /** @enum {string} */
    CreatedByEnum: 'agent' | 'user';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    DailyCalls: {
      /** Format: date */
      date: string;
      total: number;
      answered: number;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Dashboard: {
      range: components['schemas']['RangeEnum'];
      counters: components['schemas']['Counters'];
      /** @description The period before, up to the same time of day. */
      previousCounters: components['schemas']['Counters'];
      /** @description At least seven days. */
      callsPerDay: components['schemas']['DailyCalls'][];
      /** @description The range's new leads, by their current stage. */
      funnel: components['schemas']['StageCounts'];
      liveCallCount: number;
      latestLiveCall: components['schemas']['LiveCallSummary'] | null;
      nextMeetings: components['schemas']['Meeting'][];
      /** @description Null for a representative. */
      teamActivity: components['schemas']['MemberActivity'][] | null;
      /** @description Null except for administrators. */
      checklist: components['schemas']['Checklist'] | null;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Delivery: {
      /** Format: uuid */
      id: string;
      tool: components['schemas']['ToolEnum'];
      toolName: string;
      result: components['schemas']['DeliveryResultEnum'];
      /** @description Null when refused or deleted. */
      lead: components['schemas']['DeliveryLead'] | null;
      hasConsent: boolean;
      isTest: boolean;
      /** @description The code of a refusal. */
      error: string;
      /** @description The reason for a refusal. */
      message: string;
      /** Format: date-time */
      createdAt: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    DeliveryLead: {
      /** Format: uuid */
      id: string;
      name: string;
      phone: string;
    };
    /** @enum {string} */
    DeliveryResultEnum: 'created' | 'updated' | 'refused';
    /** @enum {string} */
    DirectionEnum: 'inbound' | 'outbound';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    DoNotCallEntry: {
      /** Format: uuid */
      id: string;
      phone: string;
      reason: components['schemas']['DoNotCallReasonEnum'];
      addedBy: components['schemas']['MemberSummary'] | null;
      /** Format: date-time */
      createdAt: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    DoNotCallLiftRequest: {
      /** @description How the number's holder agreed to automated calls again. */
      consentWording: string;
    };
    /** @enum {string} */
    DoNotCallReasonEnum: 'opted_out' | 'wrong_number' | 'manual' | 'import';
    /** @enum {string} */
    FailureReasonEnum: 'rejected' | 'expired' | 'superseded' | 'do_not_call' | 'no_sender';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    FormConnection: {
      hostedFormUrl: string;
      embedCode: string;
      consentWording: string;
    };
    /** @description A flat post. Other field names, and the payloads of form tools, are read too. */
    FormPostRequest: {
      phone: string;
      name?: string;
      email?: string;
      /** @description Empty or `no` gives no consent. */
      consent?: string;
      /** @description Such as America/Denver. */
      timezone?: string;
      /** @description An agent's ID or name. */
      agent?: string;
      /** @description A test lead is never dialled. */
      isTest?: boolean;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    FreeSlots: {
      days: components['schemas']['SlotDay'][];
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    ImportColumn: {
      heading: string;
      leadField: components['schemas']['LeadFieldEnum'];
      samples: string[];
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    ImportColumnsRequest: {
      /** @description One for each column. */
      leadFields: components['schemas']['LeadFieldEnum'][];
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    ImportConfirmationRequest: {
      /**
       * @description The people in the file agreed to an automated call.
       * @default false
       */
      hasConsent: boolean;
      /**
       * @description Needs `hasConsent`.
       * @default false
       */
      shouldCall: boolean;
    };
    /** @enum {string} */
    ImportStatusEnum: 'draft' | 'running' | 'completed' | 'failed';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    ImportUploadRequest: {
      /**
       * Format: binary
       * @description CSV or XLSX, at most 50 MB and 200,000 rows.
       */
      file: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    IntakeResult: {
      /**
       * Format: uuid
       * @description Null for a redelivery whose lead was deleted.
       */
      leadId: string | null;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    InvitationRequest: {
      /** Format: email */
      email: string;
      role: components['schemas']['RoleEnum'];
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    KnowledgeFile: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      agentId: string;
      fileName: string;
      sizeBytes: number;
      status: components['schemas']['KnowledgeFileStatusEnum'];
      /** @description Why a failed file was not read. */
      error: string;
      /** Format: date-time */
      createdAt: string;
    };
    /** @enum {string} */
    KnowledgeFileStatusEnum: 'uploaded' | 'processing' | 'ready' | 'failed';
    /** @description A list row. It holds what Lead Detail needs to render offline. */
    Lead: {
      /** Format: uuid */
      id: string;
      name: string;
      phone: string;
      readonly email: string | null;
      timezone: string;
      source: components['schemas']['LeadSourceEnum'];
      stage: components['schemas']['StageEnum'];
      score: number;
      /** Format: uuid */
      ownerId: string | null;
      owner: components['schemas']['MemberSummary'] | null;
      /** Format: uuid */
      agentId: string | null;
      agent: components['schemas']['LeadAgent'] | null;
      attempts: number;
      /**
       * Format: date-time
       * @description Null without an active agent.
       */
      readonly nextCallAt: string | null;
      followUpPaused: boolean;
      callbackRequested: boolean;
      readonly hasConsent: boolean;
      isTest: boolean;
      isOnCall: boolean;
      extraFields: {
        [key: string]: string;
      };
      /** Format: date-time */
      lastContactAt: string | null;
      /** Format: date-time */
      createdAt: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    LeadAgent: {
      /** Format: uuid */
      id: string;
      name: string;
      active: boolean;
      maxAttempts: number;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    LeadAnswer: {
      /** Format: uuid */
      questionId: string;
      question: string;
      qualifying: boolean;
      value: string | null;
      isAccepted: boolean | null;
      acceptedAnswer: string | null;
      atSec: number | null;
      /**
       * Format: uuid
       * @description Null unless the member may open it.
       */
      readonly callId: string | null;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    LeadCounts: {
      total: number;
      /** @description Null if a search reaches `limit`. */
      stages: components['schemas']['StageCounts'] | null;
      /** @description A count that equals this means at least as many. */
      limit: number;
      /** @description Exact, and regardless of the filters. */
      addedToday: number;
    };
    /** @description A list row. It holds what Lead Detail needs to render offline. */
    LeadDetail: {
      /** Format: uuid */
      id: string;
      name: string;
      phone: string;
      readonly email: string | null;
      timezone: string;
      source: components['schemas']['LeadSourceEnum'];
      stage: components['schemas']['StageEnum'];
      score: number;
      /** Format: uuid */
      ownerId: string | null;
      owner: components['schemas']['MemberSummary'] | null;
      /** Format: uuid */
      agentId: string | null;
      agent: components['schemas']['LeadAgent'] | null;
      attempts: number;
      /**
       * Format: date-time
       * @description Null without an active agent.
       */
      readonly nextCallAt: string | null;
      followUpPaused: boolean;
      callbackRequested: boolean;
      readonly hasConsent: boolean;
      isTest: boolean;
      isOnCall: boolean;
      extraFields: {
        [key: string]: string;
      };
      /** Format: date-time */
      lastContactAt: string | null;
      /** Format: date-time */
      createdAt: string;
      pauseReason: components['schemas']['PauseReasonEnum'] | components['schemas']['BlankEnum'];
      /** @description Why follow-up does not dial. */
      readonly followUpBlocker: components['schemas']['CallBlocker'] | null;
      /** @description Why "Call now" would be refused. */
      readonly callBlocker: components['schemas']['CallBlocker'] | null;
      readonly answers: components['schemas']['LeadAnswer'][];
      readonly timeline: components['schemas']['TimelineEntry'][];
    };
    /** @enum {string} */
    LeadFieldEnum:
      | 'name'
      | 'first_name'
      | 'last_name'
      | 'phone'
      | 'email'
      | 'consent'
      | 'do_not_call'
      | 'timezone'
      | 'stage'
      | 'extra'
      | 'ignored';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    LeadImport: {
      /** Format: uuid */
      id: string;
      fileName: string;
      status: components['schemas']['ImportStatusEnum'];
      hasConsent: boolean;
      shouldCall: boolean;
      rowCount: number;
      processedCount: number;
      createdCount: number;
      /** @description Existing leads that had blanks filled. */
      updatedCount: number;
      skippedCount: number;
      /** @description Rows that the file marks do-not-call. */
      doNotCallCount: number;
      /** Format: date-time */
      createdAt: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    LeadImportDetail: {
      /** Format: uuid */
      id: string;
      fileName: string;
      status: components['schemas']['ImportStatusEnum'];
      hasConsent: boolean;
      shouldCall: boolean;
      rowCount: number;
      processedCount: number;
      createdCount: number;
      /** @description Existing leads that had blanks filled. */
      updatedCount: number;
      skippedCount: number;
      /** @description Rows that the file marks do-not-call. */
      doNotCallCount: number;
      /** Format: date-time */
      createdAt: string;
      readonly columns: components['schemas']['ImportColumn'][];
      /** @description The first rows of a draft. */
      readonly rows: components['schemas']['PreviewRow'][];
      /** @description Empty until the import has ended. */
      readonly skipCounts: components['schemas']['SkipCount'][];
    };
    /** @enum {string} */
    LeadSourceEnum: 'web_form' | 'manual' | 'inbound_call' | 'import';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    LiveCallSummary: {
      /** Format: uuid */
      id: string;
      status: components['schemas']['CallStatusEnum'];
      agentName: string;
      leadName: string | null;
      phone: string;
      /** Format: date-time */
      answeredAt: string | null;
    };
    /** @enum {string} */
    MarkerTypeEnum:
      | 'answer_saved'
      | 'knowledge_cited'
      | 'transfer_requested'
      | 'meeting_booked'
      | 'callback_scheduled'
      | 'opted_out'
      | 'call_ended';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Meeting: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      leadId: string;
      /** Format: uuid */
      repId: string;
      lead: components['schemas']['MeetingLead'];
      rep: components['schemas']['MemberSummary'];
      /** Format: date-time */
      startsAt: string;
      /** Format: date-time */
      endsAt: string;
      status: components['schemas']['MeetingStatusEnum'];
      createdBy: components['schemas']['CreatedByEnum'];
      /** Format: date-time */
      createdAt: string;
      /** @description Its representative was removed. */
      needsRep: boolean;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    MeetingAnswer: {
      questionText: string;
      value: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    MeetingDay: {
      /** Format: date */
      date: string;
      meetingCount: number;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    MeetingDays: {
      days: components['schemas']['MeetingDay'][];
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    MeetingDetail: {
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      leadId: string;
      /** Format: uuid */
      repId: string;
      lead: components['schemas']['MeetingLead'];
      rep: components['schemas']['MemberSummary'];
      /** Format: date-time */
      startsAt: string;
      /** Format: date-time */
      endsAt: string;
      status: components['schemas']['MeetingStatusEnum'];
      createdBy: components['schemas']['CreatedByEnum'];
      /** Format: date-time */
      createdAt: string;
      /** @description Its representative was removed. */
      needsRep: boolean;
      clientNotice: components['schemas']['MeetingNotice'] | null;
      repNotice: components['schemas']['MeetingNotice'] | null;
      readonly answers: components['schemas']['MeetingAnswer'][];
      readonly canChange: boolean;
      readonly canOpenLead: boolean;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    MeetingLead: {
      /** Format: uuid */
      id: string;
      name: string;
      phone: string;
      email: string;
      stage: components['schemas']['StageEnum'];
      score: number;
    };
    /** @description The delivery of the latest confirmation, change or cancellation. */
    MeetingNotice: {
      channel: components['schemas']['ChannelEnum'];
      readonly state: components['schemas']['NoticeStateEnum'];
      readonly failureReason:
        (components['schemas']['FailureReasonEnum'] | components['schemas']['NullEnum']) | null;
    };
    /** @enum {string} */
    MeetingStatusEnum: 'confirmed' | 'cancelled' | 'completed';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Member: {
      /** Format: uuid */
      id: string;
      name: string;
      /** Format: email */
      email: string;
      role: components['schemas']['RoleEnum'];
      status: components['schemas']['MemberStatusEnum'];
      transferPhone: string;
      availability: components['schemas']['WeeklyHours'];
      away: boolean;
      notificationsEnabled: boolean;
      /** Format: date-time */
      joinedAt: string | null;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    MemberActivity: {
      member: components['schemas']['MemberSummary'];
      transfers: number;
      meetingsBooked: number;
      dealsWon: number;
    };
    /** @enum {string} */
    MemberStatusEnum: 'invited' | 'active' | 'removed';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    MemberSummary: {
      /** Format: uuid */
      id: string;
      name: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Membership: {
      /**
       * Format: uuid
       * @description The member's ID.
       */
      id: string;
      /** Format: uuid */
      orgId: string;
      organisationName: string;
      name: string;
      role: components['schemas']['RoleEnum'];
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    NewCallRequest: {
      /** Format: uuid */
      leadId: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    NewDoNotCallEntryRequest: {
      phone: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    NewLeadRequest: {
      /** @default  */
      name: string;
      /** @description Read in the organisation's country. */
      phone: string;
      email?: string | null;
      /**
       * @description The lead agreed to an automated call.
       * @default false
       */
      hasConsent: boolean;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    NewOrganisationRequest: {
      name: string;
      timezone: string;
      businessHours: components['schemas']['WeeklyHoursRequest'];
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    NewTestConversationRequest: {
      /** @default outbound */
      direction: components['schemas']['DirectionEnum'];
    };
    /** @enum {string} */
    NoticeStateEnum: 'pending' | 'retrying' | 'sent' | 'failed';
    /** @enum {unknown} */
    NullEnum: null;
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Organisation: {
      name: string;
      timezone: string;
      businessHours: components['schemas']['WeeklyHours'];
      /** Format: uuid */
      id: string;
      country: string;
      readonly stageLabels: components['schemas']['StageLabels'];
      readonly intakeUrl: string;
      /** @description Null except for administrators. */
      readonly intakeSecret: string | null;
      /** Format: date-time */
      createdAt: string;
    };
    PaginatedAgentSummaryList: {
      results: components['schemas']['AgentSummary'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedCallList: {
      results: components['schemas']['Call'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedDeliveryList: {
      results: components['schemas']['Delivery'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedDoNotCallEntryList: {
      results: components['schemas']['DoNotCallEntry'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedKnowledgeFileList: {
      results: components['schemas']['KnowledgeFile'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedLeadImportList: {
      results: components['schemas']['LeadImport'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedLeadList: {
      results: components['schemas']['Lead'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedMeetingList: {
      results: components['schemas']['Meeting'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedMemberList: {
      results: components['schemas']['Member'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedPhoneNumberList: {
      results: components['schemas']['PhoneNumber'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedSkippedRowList: {
      results: components['schemas']['SkippedRow'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedUnansweredQuestionList: {
      results: components['schemas']['UnansweredQuestion'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    ParsedRule: {
      line: string;
      kind: components['schemas']['ParsedRuleKindEnum'];
      /** @description How the line was understood. */
      description: string;
    };
    /** @enum {string} */
    ParsedRuleKindEnum: 'when_qualified' | 'topic' | 'on_request' | 'needs_model';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    ParsedRules: {
      rules: components['schemas']['ParsedRule'][];
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    PatchedAgentInputRequest: {
      name?: string;
      voice?: string;
      greeting?: string;
      instructions?: string;
      transferRules?: string;
      phoneNumber?: string | null;
      followUpDelayMin?: number;
      maxAttempts?: number;
      callWindowRespect?: boolean;
      active?: boolean;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    PatchedLeadChangesRequest: {
      /** @default  */
      name: string;
      /** @description Read in the organisation's country. */
      phone?: string;
      email?: string | null;
      /**
       * @description The lead agreed to an automated call.
       * @default false
       */
      hasConsent: boolean;
      /** @description Empty uses the number's time zones. */
      timezone?: string;
      stage?: components['schemas']['StageEnum'];
      /** Format: uuid */
      ownerId?: string | null;
      followUpPaused?: boolean;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    PatchedMemberChangeRequest: {
      name?: string;
      transferPhone?: string;
      availability?: components['schemas']['WeeklyHoursRequest'];
      /** @description Stops transfers. Meetings can still be booked. */
      away?: boolean;
      role?: components['schemas']['RoleEnum'];
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    PatchedOrganisationChangeRequest: {
      name?: string;
      timezone?: string;
      businessHours?: components['schemas']['WeeklyHoursRequest'];
      /** @description An ISO 3166 code such as US. */
      country?: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    PatchedProfileChangeRequest: {
      name?: string;
      transferPhone?: string;
      availability?: components['schemas']['WeeklyHoursRequest'];
      /** @description Stops transfers. Meetings can still be booked. */
      away?: boolean;
      notificationsEnabled?: boolean;
    };
    /** @description The label of each stage, by its fixed key. */
    PatchedStageLabelsRequest: {
      new?: string;
      contacted?: string;
      qualified?: string;
      meeting_booked?: string;
      won?: string;
      lost?: string;
    };
    /** @enum {string} */
    PauseReasonEnum: 'user' | 'not_interested' | 'number_rejected';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    PhoneNumber: {
      /** Format: uuid */
      id: string;
      number: string;
      /** Format: uuid */
      agentId: string | null;
      agentName: string | null;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    PreviewRow: {
      rowNumber: number;
      name: string;
      /** @description E.164; empty when unusable. */
      phone: string;
      email: string;
      isDoNotCall: boolean;
      /** @description Why it will be skipped. */
      problem: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Question: {
      /**
       * Format: uuid
       * @description Keeps an existing question.
       */
      id?: string;
      readonly position: number;
      text: string;
      /** @default text */
      answerType: components['schemas']['AnswerTypeEnum'];
      /** @default  */
      acceptedAnswer: string;
      /** @default true */
      required: boolean;
      /** @default true */
      qualifying: boolean;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    QuestionRequest: {
      /**
       * Format: uuid
       * @description Keeps an existing question.
       */
      id?: string;
      text: string;
      /** @default text */
      answerType: components['schemas']['AnswerTypeEnum'];
      /** @default  */
      acceptedAnswer: string;
      /** @default true */
      required: boolean;
      /** @default true */
      qualifying: boolean;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    QuestionnaireRequest: {
      questions: components['schemas']['QuestionRequest'][];
    };
    /** @enum {string} */
    RangeEnum: 'today' | '7d' | '30d';
    /** @enum {string} */
    RecordingStatusEnum: 'none' | 'pending' | 'ready' | 'failed' | 'discarded';
    /** @description `error` is a stable code and `message` is a sentence for the user. */
    Refusal: {
      error: string;
      message: string;
      /** @description A message by field path. */
      fields?: {
        [key: string]: string;
      };
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Removal: {
      reassignedLeadCount: number;
      movedMeetingCount: number;
      /** @description Nobody was free to take these. */
      flaggedMeetingCount: number;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    RescheduleRequest: {
      /** Format: date-time */
      startsAt: string;
      /** Format: uuid */
      repId?: string;
    };
    /** @enum {string} */
    RoleEnum: 'admin' | 'manager' | 'rep';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    SignIn: {
      /** Format: email */
      email: string;
      /** @description In the order joined. */
      memberships: components['schemas']['Membership'][];
      token: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    SignInCode: {
      /** Format: email */
      email: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    SignInCodeRequest: {
      /** Format: email */
      email: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    SkipCount: {
      reason: components['schemas']['SkipReasonEnum'];
      rowCount: number;
    };
    /** @enum {string} */
    SkipReasonEnum:
      | 'missing_phone'
      | 'invalid_phone'
      | 'rounded_phone'
      | 'extra_cells'
      | 'duplicate_row'
      | 'existing_lead';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    SkippedRow: {
      id: number;
      rowNumber: number;
      reason: components['schemas']['SkipReasonEnum'];
      readonly message: string;
      name: string;
      /** @description E.164, or the unusable text. */
      phone: string;
      /**
       * Format: uuid
       * @description The lead that has the number.
       */
      leadId: string | null;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    SlotDay: {
      /** Format: date */
      date: string;
      slots: string[];
    };
    /** @enum {string} */
    SpeakerEnum: 'agent' | 'customer' | 'rep';
    /** @description A number of leads for each stage, by its fixed key. */
    StageCounts: {
      new: number;
      contacted: number;
      qualified: number;
      meeting_booked: number;
      won: number;
      lost: number;
    };
    /** @enum {string} */
    StageEnum: 'new' | 'contacted' | 'qualified' | 'meeting_booked' | 'won' | 'lost';
    /** @description The label of each stage, by its fixed key. */
    StageLabels: {
      new: string;
      contacted: string;
      qualified: string;
      meeting_booked: string;
      won: string;
      lost: string;
    };
    /** @description The agent's latest reply, and the events of that turn. */
    TestConversation: {
      /** Format: uuid */
      id: string;
      /** @description Empty when the agent says nothing, as to voicemail. */
      reply: string;
      events: components['schemas']['TestEvent'][];
      qualification: components['schemas']['TestQualification'];
      suggestedReplies: string[];
      ended: boolean;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    TestEvent: {
      type: components['schemas']['MarkerTypeEnum'];
      /**
       * Format: uuid
       * @description For answer_saved.
       */
      questionId?: string;
      /** @description For answer_saved. */
      questionText?: string;
      /** @description For answer_saved: a short form of the question, if it has one. */
      questionLabel?: string;
      /** @description For answer_saved. */
      value?: string;
      /** @description For answer_saved. */
      isAccepted?: boolean;
      /** @description For knowledge_cited. */
      fileName?: string;
      /** @description For transfer_requested. */
      reason?: string;
      /** @description For meeting_booked and callback_scheduled: “Thursday, January 14 at 2 PM”. */
      time?: string;
      /** @description For call_ended. */
      outcome?: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    TestMessageRequest: {
      text: string;
    };
    /** @description The counts cover qualifying questions only. */
    TestQualification: {
      score: number;
      isQualified: boolean;
      answeredCount: number;
      questionCount: number;
      readonly missedCount: number;
    };
    /** @description Of a call that the member may not open, only the time and outcome are given. */
    TimelineCall: {
      readonly canOpen: boolean;
      direction: components['schemas']['DirectionEnum'];
      status: components['schemas']['CallStatusEnum'];
      outcome: components['schemas']['CallOutcomeEnum'] | components['schemas']['BlankEnum'];
      isLive: boolean;
      readonly agentName: string | null;
      readonly durationSec: number | null;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    TimelineEntry: {
      /**
       * Format: uuid
       * @description For a call or meeting, its ID.
       */
      id: string;
      kind: components['schemas']['TimelineEntryKindEnum'];
      /** Format: date-time */
      at: string;
      actor: components['schemas']['MemberSummary'] | null;
      oldValues: {
        [key: string]: string;
      };
      newValues: {
        [key: string]: string;
      };
      consent: components['schemas']['Consent'] | null;
      call: components['schemas']['TimelineCall'] | null;
      meeting: components['schemas']['TimelineMeeting'] | null;
    };
    /** @enum {string} */
    TimelineEntryKindEnum:
      | 'created'
      | 'consent_recorded'
      | 'resubmitted'
      | 'edited'
      | 'stage_changed'
      | 'owner_changed'
      | 'paused'
      | 'resumed'
      | 'consent_withdrawn'
      | 'call'
      | 'meeting';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    TimelineMeeting: {
      /** Format: date-time */
      startsAt: string;
      status: components['schemas']['MeetingStatusEnum'];
      rep: components['schemas']['MemberSummary'];
    };
    /** @enum {string} */
    ToolEnum:
      | 'other'
      | 'hosted_form'
      | 'app'
      | 'webflow'
      | 'typeform'
      | 'tally'
      | 'jotform'
      | 'elementor'
      | 'gravity_forms'
      | 'framer'
      | 'google_ads';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    TranscriptLine: {
      readonly position: number;
      readonly atSec: number;
      readonly speaker: components['schemas']['SpeakerEnum'];
      readonly text: string;
    };
    /** @enum {string} */
    TranscriptStatusEnum: 'pending' | 'ready' | 'failed';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Transfer: {
      rep: components['schemas']['CallParty'];
      readonly status: components['schemas']['TransferStatusEnum'];
      readonly reason: string;
      readonly acceptedAtSec: number | null;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    TransferRulesRequest: {
      transferRules: string;
    };
    /** @enum {string} */
    TransferStatusEnum: 'ringing' | 'accepted' | 'missed' | 'cancelled';
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    UnansweredQuestion: {
      /** Format: uuid */
      id: string;
      text: string;
      askCount: number;
      /** Format: date-time */
      lastAskedAt: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    UploadRequest: {
      /**
       * Format: binary
       * @description PDF, TXT or DOCX, at most 10 MB.
       */
      file: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    VerificationRequest: {
      /** Format: email */
      email: string;
      code: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Voice: {
      id: string;
      name: string;
      description: string;
      readonly sampleUrl: string;
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    VoiceList: {
      results: components['schemas']['Voice'][];
    };
    /** @description Declared and validated in snake_case; camelCase on the wire and in the schema. */
    Warning: {
      /** @description `files_not_ready` or `no_phone_number`. */
      code: string;
      title: string;
      message: string;
    };
    /** @description Opening and closing time by day. A missing day is closed; "24:00" may end a day. */
    WeeklyHours: {
      mon?: string[];
      tue?: string[];
      wed?: string[];
      thu?: string[];
      fri?: string[];
      sat?: string[];
      sun?: string[];
    };
    /** @description Opening and closing time by day. A missing day is closed; "24:00" may end a day. */
    WeeklyHoursRequest: {
      mon?: string[];
      tue?: string[];
      wed?: string[];
      thu?: string[];
      fri?: string[];
      sat?: string[];
      sun?: string[];
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  listAgents: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedAgentSummaryList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  createAgent: {
    parameters: {
      query?: never;
      header?: {
        /** @description Repeating a request with the same key returns the first record. */
        'Idempotency-Key'?: string;
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AgentInputRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Agent'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getAgent: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        agent_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Agent'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  archiveAgent: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        agent_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  updateAgent: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        agent_id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['PatchedAgentInputRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Agent'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listKnowledgeFiles: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        agent_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedKnowledgeFileList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  uploadKnowledgeFile: {
    parameters: {
      query?: never;
      header?: {
        /** @description Repeating a request with the same key returns the first record. */
        'Idempotency-Key'?: string;
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        agent_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['UploadRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['KnowledgeFile'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  deleteKnowledgeFile: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        agent_id: string;
        file_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  retryKnowledgeFile: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        agent_id: string;
        file_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['KnowledgeFile'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  replaceQuestions: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        agent_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['QuestionnaireRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Agent'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  startTestConversation: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        agent_id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['NewTestConversationRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TestConversation'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A rate limit was reached. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listUnansweredQuestions: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        agent_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedUnansweredQuestionList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  dismissUnansweredQuestion: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        agent_id: string;
        question_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  sendSignInCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SignInCodeRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignInCode'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A rate limit was reached. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Account'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  revokeSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  verifySignInCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['VerificationRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SignIn'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A rate limit was reached. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listCalls: {
    parameters: {
      query?: {
        agentId?: string;
        /** @description Completed or transferred; for a representative, accepted by them. */
        answered?: boolean | null;
        cursor?: string;
        direction?: 'inbound' | 'outbound';
        /** @description For a representative, adds the transfers they did not take. */
        includeMissed?: boolean;
        leadId?: string;
        limit?: number;
        /** @description Not yet ended. */
        live?: boolean | null;
        outcome?:
          | 'qualified'
          | 'not_qualified'
          | 'meeting_booked'
          | 'transferred'
          | 'callback'
          | 'not_interested'
          | 'opted_out'
          | 'wrong_number'
          | 'voicemail'
          | 'incomplete';
        range?: 'today' | '7d' | '30d';
        search?: string;
        status?:
          | 'queued'
          | 'ringing'
          | 'in_progress'
          | 'transferred'
          | 'completed'
          | 'no_answer'
          | 'failed';
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedCallList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  startCall: {
    parameters: {
      query?: never;
      header?: {
        /** @description Repeating a request with the same key returns the first record. */
        'Idempotency-Key'?: string;
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NewCallRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Call'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getCall: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        call_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CallDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getCallRecording: {
    parameters: {
      query: {
        token: string;
      };
      header?: never;
      path: {
        call_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'audio/mpeg': string;
        };
      };
      206: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'audio/mpeg': string;
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description No response body */
      416: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getCallTotals: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CallTotals'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getDashboard: {
    parameters: {
      query?: {
        range?: 'today' | '7d' | '30d';
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Dashboard'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listDoNotCallEntries: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
        search?: string;
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedDoNotCallEntryList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  addDoNotCallEntry: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NewDoNotCallEntryRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DoNotCallEntry'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  liftDoNotCallEntry: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        entry_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DoNotCallLiftRequest'];
      };
    };
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getFormConnection: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FormConnection'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listDeliveries: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedDeliveryList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  sendTestLead: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Delivery'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  submitForm: {
    parameters: {
      query?: {
        /** @description An agent's ID or name. */
        agent?: string;
        /** @description A post without a consent field counts as a refusal. */
        requireConsent?: boolean;
        /** @description Or the X-Intake-Secret header, or `secret` in the body. */
        secret?: string;
      };
      header?: {
        /** @description Repeating a request with the same key returns the first record. */
        'Idempotency-Key'?: string;
      };
      path: {
        org_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['FormPostRequest'];
        'application/x-www-form-urlencoded': components['schemas']['FormPostRequest'];
        'multipart/form-data': components['schemas']['FormPostRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['IntakeResult'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listLeads: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
        /** @description What happened to the lead within `range`. */
        milestone?: 'created' | 'qualified' | 'won';
        /** @description A member's ID, or `none` for unassigned leads. */
        ownerId?: string;
        range?: 'today' | '7d' | '30d';
        search?: string;
        source?: 'web_form' | 'manual' | 'inbound_call' | 'import';
        stage?: 'new' | 'contacted' | 'qualified' | 'meeting_booked' | 'won' | 'lost';
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedLeadList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  createLead: {
    parameters: {
      query?: never;
      header?: {
        /** @description Repeating a request with the same key returns the first record. */
        'Idempotency-Key'?: string;
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NewLeadRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LeadDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getLead: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        lead_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LeadDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  deleteLead: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        lead_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No response body */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  updateLead: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        lead_id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['PatchedLeadChangesRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LeadDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  scheduleFollowUp: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        lead_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LeadDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getLeadCounts: {
    parameters: {
      query?: {
        /** @description What happened to the lead within `range`. */
        milestone?: 'created' | 'qualified' | 'won';
        /** @description A member's ID, or `none` for unassigned leads. */
        ownerId?: string;
        range?: 'today' | '7d' | '30d';
        search?: string;
        source?: 'web_form' | 'manual' | 'inbound_call' | 'import';
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LeadCounts'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  exportLeads: {
    parameters: {
      query?: {
        /** @description What happened to the lead within `range`. */
        milestone?: 'created' | 'qualified' | 'won';
        /** @description A member's ID, or `none` for unassigned leads. */
        ownerId?: string;
        range?: 'today' | '7d' | '30d';
        search?: string;
        source?: 'web_form' | 'manual' | 'inbound_call' | 'import';
        stage?: 'new' | 'contacted' | 'qualified' | 'meeting_booked' | 'won' | 'lost';
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'text/csv': string;
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listImports: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedLeadImportList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  createImport: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['ImportUploadRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LeadImportDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A rate limit was reached. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getImport: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        import_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LeadImportDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  changeImportColumns: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        import_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ImportColumnsRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LeadImportDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  confirmImport: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        import_id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['ImportConfirmationRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LeadImportDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listSkippedRows: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
        reason?:
          | 'missing_phone'
          | 'invalid_phone'
          | 'rounded_phone'
          | 'extra_cells'
          | 'duplicate_row'
          | 'existing_lead';
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        import_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedSkippedRowList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getProfile: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Member'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  updateProfile: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['PatchedProfileChangeRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Member'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listMeetings: {
    parameters: {
      query?: {
        cursor?: string;
        /** @description A date in the organisation's zone. */
        fromDate?: string;
        leadId?: string;
        limit?: number;
        needsRep?: boolean;
        /** @description Lists the bookings made within it, newest first. */
        range?: 'today' | '7d' | '30d';
        repId?: string;
        status?: 'confirmed' | 'cancelled' | 'completed';
        /** @description Inclusive. */
        toDate?: string;
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedMeetingList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  bookMeeting: {
    parameters: {
      query?: never;
      header?: {
        /** @description Repeating a request with the same key returns the first record. */
        'Idempotency-Key'?: string;
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BookingRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MeetingDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The time is not free. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingRefusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A rate limit was reached. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getMeeting: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        meeting_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MeetingDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  cancelMeeting: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        meeting_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MeetingDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  rescheduleMeeting: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        meeting_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RescheduleRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MeetingDetail'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The time is not free. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BookingRefusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A rate limit was reached. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  countMeetingsByDay: {
    parameters: {
      query: {
        fromDate: string;
        repId?: string;
        /** @description Inclusive; at most 62 days in all. */
        toDate: string;
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MeetingDays'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listFreeSlots: {
    parameters: {
      query?: {
        dayCount?: number;
        /** @description Default: today. */
        fromDate?: string;
        /** @description The lead to book. */
        leadId?: string;
        /** @description The meeting to reschedule. */
        meetingId?: string;
        /** @description Default: the owner, else anyone. */
        repId?: string;
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['FreeSlots'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getOrganisation: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Organisation'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  updateOrganisation: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['PatchedOrganisationChangeRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Organisation'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  rotateIntakeSecret: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Organisation'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  updateStageLabels: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['PatchedStageLabelsRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Organisation'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  createOrganisation: {
    parameters: {
      query?: never;
      header?: {
        /** @description Repeating a request with the same key returns the first record. */
        'Idempotency-Key'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['NewOrganisationRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Organisation'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A rate limit was reached. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listPhoneNumbers: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedPhoneNumberList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listTeam: {
    parameters: {
      query?: {
        cursor?: string;
        limit?: number;
        search?: string;
        status?: 'invited' | 'active' | 'removed';
      };
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PaginatedMemberList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  inviteMember: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['InvitationRequest'];
      };
    };
    responses: {
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Member'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A rate limit was reached. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getMember: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        member_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Member'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  removeMember: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        member_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Removal'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  updateMember: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        member_id: string;
      };
      cookie?: never;
    };
    requestBody?: {
      content: {
        'application/json': components['schemas']['PatchedMemberChangeRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Member'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  sendTestMessage: {
    parameters: {
      query?: never;
      header?: {
        /** @description Repeating a request with the same key returns the first record. */
        'Idempotency-Key'?: string;
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TestMessageRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TestConversation'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The request conflicts with the current state. */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A rate limit was reached. */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  previewTransferRules: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TransferRulesRequest'];
      };
    };
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ParsedRules'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body is larger than the route's limit. */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The body's content type is not supported. */
      415: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  listVoices: {
    parameters: {
      query?: never;
      header?: {
        /** @description Selects the membership. Optional for a user who has one. */
        'X-Organisation-Id'?: string;
      };
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['VoiceList'];
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The credential is missing, expired or revoked. */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The member's role does not allow this. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
  getVoiceSample: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        voice_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'audio/wav': string;
        };
      };
      206: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'audio/wav': string;
        };
      };
      /** @description The request is invalid. */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description The record does not exist or belongs to someone else. */
      404: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
      /** @description No response body */
      416: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description A service that the request needs is unavailable. */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Refusal'];
        };
      };
    };
  };
}
