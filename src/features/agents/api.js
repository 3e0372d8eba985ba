import {
  api,
  buildCursorListQuery,
  buildUploadRequest,
  dispatchOnSuccess,
  getChangeTags,
  getItemTag,
  getListTag,
  TAGS,
} from '../../api';

const listTags = [getListTag(TAGS.AGENT)];
const readsAgent = {
  providesTags: (_result, _error, { agentId }) => [getItemTag(TAGS.AGENT, agentId)],
};
const changesAgent = {
  invalidatesTags: (_result, error, { agentId }) =>
    error ? [] : getChangeTags(TAGS.AGENT, agentId),
};

// The response is cached, so that the editor shows the change before its refetch ends.
const returnsAgent = {
  ...changesAgent,
  onQueryStarted: dispatchOnSuccess((agent) =>
    api.util.upsertQueryEntries([
      { endpointName: 'getAgent', arg: { agentId: agent.id }, value: agent },
    ]),
  ),
};

const cacheUploadedFile = dispatchOnSuccess((file, { agentId }) =>
  api.util.updateQueryData('listKnowledgeFiles', { agentId }, (page) => {
    page.results = [file, ...page.results.filter(({ id }) => id !== file.id)];
  }),
);

export const {
  useArchiveAgentMutation,
  useCreateAgentMutation,
  useDeleteKnowledgeFileMutation,
  useDismissUnansweredQuestionMutation,
  useGetAgentQuery,
  useGetTransferRulePreviewQuery,
  useListAgentPagesInfiniteQuery,
  useListAgentsQuery,
  useListKnowledgeFilesQuery,
  useListPhoneNumbersQuery,
  useListUnansweredQuestionsQuery,
  useListVoicesQuery,
  useReplaceQuestionsMutation,
  useRetryKnowledgeFileMutation,
  useSendTestMessageMutation,
  useStartTestConversationMutation,
  useUpdateAgentMutation,
  useUploadKnowledgeDocumentMutation,
} = api
  .enhanceEndpoints({
    endpoints: {
      listAgents: { providesTags: listTags },
      listPhoneNumbers: { providesTags: listTags },
      getAgent: readsAgent,
      listKnowledgeFiles: readsAgent,
      listUnansweredQuestions: readsAgent,
      createAgent: returnsAgent,
      updateAgent: returnsAgent,
      replaceQuestions: returnsAgent,
      archiveAgent: changesAgent,
      deleteKnowledgeFile: changesAgent,
      retryKnowledgeFile: changesAgent,
      dismissUnansweredQuestion: changesAgent,
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAgentPages: buildCursorListQuery(build, { url: '/agents', providesTags: listTags }),
      // A POST that changes nothing. As a query, it always reports on the latest text.
      getTransferRulePreview: build.query({
        query: (transferRules) => ({
          url: '/transfer-rule-previews',
          method: 'POST',
          body: { transferRules },
        }),
        keepUnusedDataFor: 0,
      }),
      uploadKnowledgeDocument: build.mutation({
        query: ({ agentId, document, idempotencyKey, onProgress }) => ({
          ...buildUploadRequest({ url: `/agents/${agentId}/files`, document, onProgress }),
          headers: { 'Idempotency-Key': idempotencyKey },
        }),
        onQueryStarted: cacheUploadedFile,
        ...changesAgent,
      }),
    }),
  });
