// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

import { baseApi as api } from '../baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAgents: build.query({
      query: (queryArg) => ({
        url: `/agents`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createAgent: build.mutation({
      query: (queryArg) => ({
        url: `/agents`,
        method: 'POST',
        body: queryArg.agentInputRequest,
      }),
    }),
    getAgent: build.query({
      query: (queryArg) => ({
        url: `/agents/${encodeURIComponent(String(queryArg.agentId))}`,
      }),
    }),
    updateAgent: build.mutation({
      query: (queryArg) => ({
        url: `/agents/${encodeURIComponent(String(queryArg.agentId))}`,
        method: 'PATCH',
        body: queryArg.patchedAgentInputRequest,
      }),
    }),
    archiveAgent: build.mutation({
      query: (queryArg) => ({
        url: `/agents/${encodeURIComponent(String(queryArg.agentId))}`,
        method: 'DELETE',
      }),
    }),
    listKnowledgeFiles: build.query({
      query: (queryArg) => ({
        url: `/agents/${encodeURIComponent(String(queryArg.agentId))}/files`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    uploadKnowledgeFile: build.mutation({
      query: (queryArg) => ({
        url: `/agents/${encodeURIComponent(String(queryArg.agentId))}/files`,
        method: 'POST',
        body: queryArg.uploadRequest,
      }),
    }),
    deleteKnowledgeFile: build.mutation({
      query: (queryArg) => ({
        url: `/agents/${encodeURIComponent(String(queryArg.agentId))}/files/${encodeURIComponent(String(queryArg.fileId))}`,
        method: 'DELETE',
      }),
    }),
    retryKnowledgeFile: build.mutation({
      query: (queryArg) => ({
        url: `/agents/${encodeURIComponent(String(queryArg.agentId))}/files/${encodeURIComponent(String(queryArg.fileId))}/retry`,
        method: 'POST',
      }),
    }),
    replaceQuestions: build.mutation({
      query: (queryArg) => ({
        url: `/agents/${encodeURIComponent(String(queryArg.agentId))}/questions`,
        method: 'PUT',
        body: queryArg.questionnaireRequest,
      }),
    }),
    startTestConversation: build.mutation({
      query: (queryArg) => ({
        url: `/agents/${encodeURIComponent(String(queryArg.agentId))}/test-conversations`,
        method: 'POST',
        body: queryArg.newTestConversationRequest,
      }),
    }),
    listUnansweredQuestions: build.query({
      query: (queryArg) => ({
        url: `/agents/${encodeURIComponent(String(queryArg.agentId))}/unanswered-questions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    dismissUnansweredQuestion: build.mutation({
      query: (queryArg) => ({
        url: `/agents/${encodeURIComponent(String(queryArg.agentId))}/unanswered-questions/${encodeURIComponent(String(queryArg.questionId))}`,
        method: 'DELETE',
      }),
    }),
    sendSignInCode: build.mutation({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg.signInCodeRequest,
      }),
    }),
    getAccount: build.query({
      query: () => ({ url: `/auth/session` }),
    }),
    revokeSession: build.mutation({
      query: () => ({ url: `/auth/session`, method: 'DELETE' }),
    }),
    verifySignInCode: build.mutation({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.verificationRequest,
      }),
    }),
    listCalls: build.query({
      query: (queryArg) => ({
        url: `/calls`,
        params: {
          agentId: queryArg.agentId,
          answered: queryArg.answered,
          cursor: queryArg.cursor,
          direction: queryArg.direction,
          includeMissed: queryArg.includeMissed,
          leadId: queryArg.leadId,
          limit: queryArg.limit,
          live: queryArg.live,
          outcome: queryArg.outcome,
          range: queryArg.range,
          search: queryArg.search,
          status: queryArg.status,
        },
      }),
    }),
    startCall: build.mutation({
      query: (queryArg) => ({
        url: `/calls`,
        method: 'POST',
        body: queryArg.newCallRequest,
      }),
    }),
    getCall: build.query({
      query: (queryArg) => ({
        url: `/calls/${encodeURIComponent(String(queryArg.callId))}`,
      }),
    }),
    getCallRecording: build.query({
      query: (queryArg) => ({
        url: `/calls/${encodeURIComponent(String(queryArg.callId))}/recording.mp3`,
        params: {
          token: queryArg.token,
        },
      }),
    }),
    getCallTotals: build.query({
      query: () => ({ url: `/calls/totals` }),
    }),
    getDashboard: build.query({
      query: (queryArg) => ({
        url: `/dashboard`,
        params: {
          range: queryArg.range,
        },
      }),
    }),
    listDoNotCallEntries: build.query({
      query: (queryArg) => ({
        url: `/do-not-call`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
        },
      }),
    }),
    addDoNotCallEntry: build.mutation({
      query: (queryArg) => ({
        url: `/do-not-call`,
        method: 'POST',
        body: queryArg.newDoNotCallEntryRequest,
      }),
    }),
    liftDoNotCallEntry: build.mutation({
      query: (queryArg) => ({
        url: `/do-not-call/${encodeURIComponent(String(queryArg.entryId))}/lift`,
        method: 'POST',
        body: queryArg.doNotCallLiftRequest,
      }),
    }),
    getFormConnection: build.query({
      query: () => ({ url: `/form-connection` }),
    }),
    listDeliveries: build.query({
      query: (queryArg) => ({
        url: `/form-connection/deliveries`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    sendTestLead: build.mutation({
      query: () => ({ url: `/form-connection/test-lead`, method: 'POST' }),
    }),
    submitForm: build.mutation({
      query: (queryArg) => ({
        url: `/intake/${encodeURIComponent(String(queryArg.orgId))}`,
        method: 'POST',
        body: queryArg.formPostRequest,
        params: {
          agent: queryArg.agent,
          requireConsent: queryArg.requireConsent,
          secret: queryArg.secret,
        },
      }),
    }),
    listLeads: build.query({
      query: (queryArg) => ({
        url: `/leads`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          milestone: queryArg.milestone,
          ownerId: queryArg.ownerId,
          range: queryArg.range,
          search: queryArg.search,
          source: queryArg.source,
          stage: queryArg.stage,
        },
      }),
    }),
    createLead: build.mutation({
      query: (queryArg) => ({
        url: `/leads`,
        method: 'POST',
        body: queryArg.newLeadRequest,
      }),
    }),
    getLead: build.query({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}`,
      }),
    }),
    updateLead: build.mutation({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}`,
        method: 'PATCH',
        body: queryArg.patchedLeadChangesRequest,
      }),
    }),
    deleteLead: build.mutation({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}`,
        method: 'DELETE',
      }),
    }),
    scheduleFollowUp: build.mutation({
      query: (queryArg) => ({
        url: `/leads/${encodeURIComponent(String(queryArg.leadId))}/follow-up`,
        method: 'POST',
      }),
    }),
    getLeadCounts: build.query({
      query: (queryArg) => ({
        url: `/leads/counts`,
        params: {
          milestone: queryArg.milestone,
          ownerId: queryArg.ownerId,
          range: queryArg.range,
          search: queryArg.search,
          source: queryArg.source,
        },
      }),
    }),
    exportLeads: build.query({
      query: (queryArg) => ({
        url: `/leads/export`,
        params: {
          milestone: queryArg.milestone,
          ownerId: queryArg.ownerId,
          range: queryArg.range,
          search: queryArg.search,
          source: queryArg.source,
          stage: queryArg.stage,
        },
      }),
    }),
    listImports: build.query({
      query: (queryArg) => ({
        url: `/leads/imports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createImport: build.mutation({
      query: (queryArg) => ({
        url: `/leads/imports`,
        method: 'POST',
        body: queryArg.importUploadRequest,
      }),
    }),
    getImport: build.query({
      query: (queryArg) => ({
        url: `/leads/imports/${encodeURIComponent(String(queryArg.importId))}`,
      }),
    }),
    changeImportColumns: build.mutation({
      query: (queryArg) => ({
        url: `/leads/imports/${encodeURIComponent(String(queryArg.importId))}/columns`,
        method: 'PUT',
        body: queryArg.importColumnsRequest,
      }),
    }),
    confirmImport: build.mutation({
      query: (queryArg) => ({
        url: `/leads/imports/${encodeURIComponent(String(queryArg.importId))}/confirm`,
        method: 'POST',
        body: queryArg.importConfirmationRequest,
      }),
    }),
    listSkippedRows: build.query({
      query: (queryArg) => ({
        url: `/leads/imports/${encodeURIComponent(String(queryArg.importId))}/skipped-rows`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          reason: queryArg.reason,
        },
      }),
    }),
    getProfile: build.query({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.patchedProfileChangeRequest,
      }),
    }),
    listMeetings: build.query({
      query: (queryArg) => ({
        url: `/meetings`,
        params: {
          cursor: queryArg.cursor,
          fromDate: queryArg.fromDate,
          leadId: queryArg.leadId,
          limit: queryArg.limit,
          needsRep: queryArg.needsRep,
          range: queryArg.range,
          repId: queryArg.repId,
          status: queryArg.status,
          toDate: queryArg.toDate,
        },
      }),
    }),
    bookMeeting: build.mutation({
      query: (queryArg) => ({
        url: `/meetings`,
        method: 'POST',
        body: queryArg.bookingRequest,
      }),
    }),
    getMeeting: build.query({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.meetingId))}`,
      }),
    }),
    cancelMeeting: build.mutation({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.meetingId))}/cancel`,
        method: 'POST',
      }),
    }),
    rescheduleMeeting: build.mutation({
      query: (queryArg) => ({
        url: `/meetings/${encodeURIComponent(String(queryArg.meetingId))}/reschedule`,
        method: 'POST',
        body: queryArg.rescheduleRequest,
      }),
    }),
    countMeetingsByDay: build.query({
      query: (queryArg) => ({
        url: `/meetings/days`,
        params: {
          fromDate: queryArg.fromDate,
          repId: queryArg.repId,
          toDate: queryArg.toDate,
        },
      }),
    }),
    listFreeSlots: build.query({
      query: (queryArg) => ({
        url: `/meetings/slots`,
        params: {
          dayCount: queryArg.dayCount,
          fromDate: queryArg.fromDate,
          leadId: queryArg.leadId,
          meetingId: queryArg.meetingId,
          repId: queryArg.repId,
        },
      }),
    }),
    getOrganisation: build.query({
      query: () => ({ url: `/organisation` }),
    }),
    updateOrganisation: build.mutation({
      query: (queryArg) => ({
        url: `/organisation`,
        method: 'PATCH',
        body: queryArg.patchedOrganisationChangeRequest,
      }),
    }),
    rotateIntakeSecret: build.mutation({
      query: () => ({ url: `/organisation/intake-secret`, method: 'POST' }),
    }),
    updateStageLabels: build.mutation({
      query: (queryArg) => ({
        url: `/organisation/stage-labels`,
        method: 'PATCH',
        body: queryArg.patchedStageLabelsRequest,
      }),
    }),
    createOrganisation: build.mutation({
      query: (queryArg) => ({
        url: `/organisations`,
        method: 'POST',
        body: queryArg.newOrganisationRequest,
      }),
    }),
    listPhoneNumbers: build.query({
      query: (queryArg) => ({
        url: `/phone-numbers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listTeam: build.query({
      query: (queryArg) => ({
        url: `/team`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          status: queryArg.status,
        },
      }),
    }),
    inviteMember: build.mutation({
      query: (queryArg) => ({
        url: `/team`,
        method: 'POST',
        body: queryArg.invitationRequest,
      }),
    }),
    getMember: build.query({
      query: (queryArg) => ({
        url: `/team/${encodeURIComponent(String(queryArg.memberId))}`,
      }),
    }),
    updateMember: build.mutation({
      query: (queryArg) => ({
        url: `/team/${encodeURIComponent(String(queryArg.memberId))}`,
        method: 'PATCH',
        body: queryArg.patchedMemberChangeRequest,
      }),
    }),
    removeMember: build.mutation({
      query: (queryArg) => ({
        url: `/team/${encodeURIComponent(String(queryArg.memberId))}`,
        method: 'DELETE',
      }),
    }),
    sendTestMessage: build.mutation({
      query: (queryArg) => ({
        url: `/test-conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
        method: 'POST',
        body: queryArg.testMessageRequest,
      }),
    }),
    previewTransferRules: build.mutation({
      query: (queryArg) => ({
        url: `/transfer-rule-previews`,
        method: 'POST',
        body: queryArg.transferRulesRequest,
      }),
    }),
    listVoices: build.query({
      query: () => ({ url: `/voices` }),
    }),
    getVoiceSample: build.query({
      query: (queryArg) => ({
        url: `/voices/${encodeURIComponent(String(queryArg.voiceId))}/sample`,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
