// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

import { baseApi as api } from '../baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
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
    getProfile: build.query({
      query: () => ({ url: `/me` }),
    }),
    getOrganisation: build.query({
      query: () => ({ url: `/organisation` }),
    }),
    createOrganisation: build.mutation({
      query: (queryArg) => ({
        url: `/organisations`,
        method: 'POST',
        body: queryArg.newOrganisationRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
