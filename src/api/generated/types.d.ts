// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.

export interface paths {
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
    /** @description Return the signed-in user and their current memberships. */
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
    patch?: never;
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
    };
    /** @enum {string} */
    MemberStatusEnum: 'invited' | 'active' | 'removed';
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
    NewOrganisationRequest: {
      name: string;
      timezone: string;
      businessHours: components['schemas']['WeeklyHoursRequest'];
    };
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
    PaginatedKnowledgeFileList: {
      results: components['schemas']['KnowledgeFile'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    PaginatedUnansweredQuestionList: {
      results: components['schemas']['UnansweredQuestion'][];
      /** @description The `cursor` of the next page, or null on the last page. */
      next: string | null;
    };
    /** @description `error` is a stable code and `message` is a sentence for the user. */
    Refusal: {
      error: string;
      message: string;
      fields?: {
        [key: string]: string;
      };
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
    /** @description The label of each stage, by its fixed key. */
    StageLabels: {
      new: string;
      contacted: string;
      qualified: string;
      meeting_booked: string;
      won: string;
      lost: string;
    };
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
}
