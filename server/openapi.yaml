openapi: 3.0.3
info:
  title: Leadline API
  version: 0.1.0
paths:
  /agents:
    get:
      operationId: listAgents
      description: List agents without their configuration. Managers use this to filter
        calls.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - agents
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAgentSummaryList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    post:
      operationId: createAgent
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the first record.
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - agents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AgentInputRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Agent'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /agents/{agent_id}:
    get:
      operationId: getAgent
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agents
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Agent'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    patch:
      operationId: updateAgent
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAgentInputRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Agent'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    delete:
      operationId: archiveAgent
      description: Archive the agent. Its calls stay, and its number becomes free.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agents
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /agents/{agent_id}/files:
    get:
      operationId: listKnowledgeFiles
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - agents
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedKnowledgeFileList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    post:
      operationId: uploadKnowledgeFile
      description: Add one of at most 20 files. A worker reads it; `agent.changed`
        reports the result.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the first record.
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agents
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KnowledgeFile'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /agents/{agent_id}/files/{file_id}:
    delete:
      operationId: deleteKnowledgeFile
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agents
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /agents/{agent_id}/files/{file_id}/retry:
    post:
      operationId: retryKnowledgeFile
      description: Read a failed file again. A file in any other status is returned
        unchanged.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: file_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agents
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/KnowledgeFile'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /agents/{agent_id}/questions:
    put:
      operationId: replaceQuestions
      description: Replace the ordered questions. Stored answers keep their wording.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionnaireRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Agent'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /agents/{agent_id}/test-conversations:
    post:
      operationId: startTestConversation
      description: Start a typed conversation with the agent. It creates no lead,
        call or meeting.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTestConversationRequest'
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TestConversation'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A rate limit was reached.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /agents/{agent_id}/unanswered-questions:
    get:
      operationId: listUnansweredQuestions
      description: List what customers asked and the files did not answer, latest
        first.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - agents
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUnansweredQuestionList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /agents/{agent_id}/unanswered-questions/{question_id}:
    delete:
      operationId: dismissUnansweredQuestion
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: agent_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: question_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - agents
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /auth/code:
    post:
      operationId: sendSignInCode
      description: Email a six-digit code. The reply is the same whether or not the
        address is known.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInCode'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A rate limit was reached.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /auth/session:
    get:
      operationId: getAccount
      description: Return the signed-in user and their memberships, accepting pending
        invitations.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    delete:
      operationId: revokeSession
      description: Revoke the token and close its sockets.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: Exchange a code for a token, accepting pending invitations.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignIn'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A rate limit was reached.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /calls:
    get:
      operationId: listCalls
      description: List calls, newest first. A representative gets those transferred
        to them.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: query
        name: agentId
        schema:
          type: string
          format: uuid
      - in: query
        name: answered
        schema:
          type: boolean
          nullable: true
        description: Completed or transferred; for a representative, accepted by them.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: direction
        schema:
          enum:
          - inbound
          - outbound
          type: string
          minLength: 1
      - in: query
        name: includeMissed
        schema:
          type: boolean
          default: false
        description: For a representative, adds the transfers they did not take.
      - in: query
        name: leadId
        schema:
          type: string
          format: uuid
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: live
        schema:
          type: boolean
          nullable: true
        description: Not yet ended.
      - in: query
        name: outcome
        schema:
          enum:
          - qualified
          - not_qualified
          - meeting_booked
          - transferred
          - callback
          - not_interested
          - opted_out
          - wrong_number
          - voicemail
          - incomplete
          type: string
          minLength: 1
      - in: query
        name: range
        schema:
          enum:
          - today
          - 7d
          - 30d
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          maxLength: 100
      - in: query
        name: status
        schema:
          enum:
          - queued
          - ringing
          - in_progress
          - transferred
          - completed
          - no_answer
          - failed
          type: string
          minLength: 1
      tags:
      - calls
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCallList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    post:
      operationId: startCall
      description: Have the agent call a lead now. A 409 gives the reason why it may
        not.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the first record.
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - calls
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCallRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Call'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /calls/{call_id}:
    get:
      operationId: getCall
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - calls
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /calls/{call_id}/recording.mp3:
    get:
      operationId: getCallRecording
      description: Serve a call's `audioUrl`, honouring Range.
      parameters:
      - in: path
        name: call_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: token
        schema:
          type: string
          minLength: 1
          maxLength: 500
        required: true
      tags:
      - calls
      responses:
        '200':
          content:
            audio/mpeg:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            audio/mpeg:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '416':
          description: No response body
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /calls/totals:
    get:
      operationId: getCallTotals
      description: Count today's calls, in the organisation's time zone.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - calls
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallTotals'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /dashboard:
    get:
      operationId: getDashboard
      description: Return the whole team's figures or, for a representative, their
        own.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: query
        name: range
        schema:
          enum:
          - today
          - 7d
          - 30d
          type: string
          default: 7d
          minLength: 1
      tags:
      - dashboard
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Dashboard'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /do-not-call:
    get:
      operationId: listDoNotCallEntries
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - do-not-call
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDoNotCallEntryList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    post:
      operationId: addDoNotCallEntry
      description: Block calls and SMS to a number. A number that is already listed
        keeps its entry.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - do-not-call
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDoNotCallEntryRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DoNotCallEntry'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /do-not-call/{entry_id}/lift:
    post:
      operationId: liftDoNotCallEntry
      description: Take a number off the list, recording its holder's new consent.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: entry_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - do-not-call
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DoNotCallLiftRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /form-connection:
    get:
      operationId: getFormConnection
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - form-connection
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FormConnection'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /form-connection/deliveries:
    get:
      operationId: listDeliveries
      description: List the form posts of the last 30 days, newest first.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - form-connection
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeliveryList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /form-connection/test-lead:
    post:
      operationId: sendTestLead
      description: Submit a lead that is never dialled. Sending it again updates the
        same lead.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - form-connection
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Delivery'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /intake/{org_id}:
    post:
      operationId: submitForm
      description: Create a lead, or update the one that sent its number in the last
        30 days.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the first record.
      - in: query
        name: agent
        schema:
          type: string
          minLength: 1
        description: An agent's ID or name.
      - in: path
        name: org_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: requireConsent
        schema:
          type: boolean
        description: A post without a consent field counts as a refusal.
      - in: query
        name: secret
        schema:
          type: string
          minLength: 1
        description: Or the X-Intake-Secret header, or `secret` in the body.
      tags:
      - intake
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FormPostRequest'
          application/x-www-form-urlencoded:
            schema:
              $ref: '#/components/schemas/FormPostRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/FormPostRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IntakeResult'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /leads:
    get:
      operationId: listLeads
      description: List leads, newest first. A representative gets only their own.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: milestone
        schema:
          enum:
          - created
          - qualified
          - won
          type: string
          default: created
          minLength: 1
        description: What happened to the lead within `range`.
      - in: query
        name: ownerId
        schema:
          type: string
          minLength: 1
          pattern: ^(none|[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12})$
        description: A member's ID, or `none` for unassigned leads.
      - in: query
        name: range
        schema:
          enum:
          - today
          - 7d
          - 30d
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: source
        schema:
          enum:
          - web_form
          - manual
          - inbound_call
          - import
          type: string
          minLength: 1
      - in: query
        name: stage
        schema:
          enum:
          - new
          - contacted
          - qualified
          - meeting_booked
          - won
          - lost
          type: string
          minLength: 1
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeadList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    post:
      operationId: createLead
      description: Add a lead. A duplicate is refused with the `leadId` that has the
        number, if visible.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the first record.
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - leads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewLeadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /leads/{lead_id}:
    get:
      operationId: getLead
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: lead_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    patch:
      operationId: updateLead
      description: Edit, reassign, pause or resume a lead, change its stage, or record
        its consent.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: lead_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLeadChangesRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    delete:
      operationId: deleteLead
      description: Delete a lead with its calls, recordings and transcripts, and cancel
        its meetings.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: lead_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /leads/{lead_id}/follow-up:
    post:
      operationId: scheduleFollowUp
      description: Plan a call at the next permitted time, with all attempts available
        again.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: lead_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /leads/counts:
    get:
      operationId: getLeadCounts
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: query
        name: milestone
        schema:
          enum:
          - created
          - qualified
          - won
          type: string
          default: created
          minLength: 1
        description: What happened to the lead within `range`.
      - in: query
        name: ownerId
        schema:
          type: string
          minLength: 1
          pattern: ^(none|[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12})$
        description: A member's ID, or `none` for unassigned leads.
      - in: query
        name: range
        schema:
          enum:
          - today
          - 7d
          - 30d
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: source
        schema:
          enum:
          - web_form
          - manual
          - inbound_call
          - import
          type: string
          minLength: 1
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadCounts'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /leads/export:
    get:
      operationId: exportLeads
      description: Download the leads that GET /leads lists for the same filters,
        up to 200,000.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: query
        name: milestone
        schema:
          enum:
          - created
          - qualified
          - won
          type: string
          default: created
          minLength: 1
        description: What happened to the lead within `range`.
      - in: query
        name: ownerId
        schema:
          type: string
          minLength: 1
          pattern: ^(none|[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12})$
        description: A member's ID, or `none` for unassigned leads.
      - in: query
        name: range
        schema:
          enum:
          - today
          - 7d
          - 30d
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 200
      - in: query
        name: source
        schema:
          enum:
          - web_form
          - manual
          - inbound_call
          - import
          type: string
          minLength: 1
      - in: query
        name: stage
        schema:
          enum:
          - new
          - contacted
          - qualified
          - meeting_booked
          - won
          - lost
          type: string
          minLength: 1
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /leads/imports:
    get:
      operationId: listImports
      description: List the confirmed imports of the last seven days, newest first.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLeadImportList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    post:
      operationId: createImport
      description: Read a file into a draft with a preview. No lead exists until the
        draft is confirmed.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - leads
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportUploadRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadImportDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A rate limit was reached.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /leads/imports/{import_id}:
    get:
      operationId: getImport
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadImportDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /leads/imports/{import_id}/columns:
    put:
      operationId: changeImportColumns
      description: Correct what each column of a draft holds.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportColumnsRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadImportDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /leads/imports/{import_id}/confirm:
    post:
      operationId: confirmImport
      description: Start the import. `import.changed` reports its progress.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: import_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportConfirmationRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeadImportDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /leads/imports/{import_id}/skipped-rows:
    get:
      operationId: listSkippedRows
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: path
        name: import_id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: reason
        schema:
          enum:
          - missing_phone
          - invalid_phone
          - rounded_phone
          - extra_cells
          - duplicate_row
          - existing_lead
          type: string
          minLength: 1
      tags:
      - leads
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSkippedRowList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /me:
    get:
      operationId: getProfile
      description: Return the signed-in user's own member record.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - me
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    patch:
      operationId: updateProfile
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileChangeRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /meetings:
    get:
      operationId: listMeetings
      description: List meetings by start time. A representative gets their own.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: fromDate
        schema:
          type: string
          pattern: ^(today|\d{4}-\d{2}-\d{2})$
        description: A date in the organisation's zone.
      - in: query
        name: leadId
        schema:
          type: string
          format: uuid
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: needsRep
        schema:
          type: boolean
      - in: query
        name: range
        schema:
          enum:
          - today
          - 7d
          - 30d
          type: string
          minLength: 1
        description: Lists the bookings made within it, newest first.
      - in: query
        name: repId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - confirmed
          - cancelled
          - completed
          type: string
          minLength: 1
      - in: query
        name: toDate
        schema:
          type: string
          format: date
        description: Inclusive.
      tags:
      - meetings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMeetingList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    post:
      operationId: bookMeeting
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the first record.
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingRefusal'
          description: The time is not free.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A rate limit was reached.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /meetings/{meeting_id}:
    get:
      operationId: getMeeting
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /meetings/{meeting_id}/cancel:
    post:
      operationId: cancelMeeting
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /meetings/{meeting_id}/reschedule:
    post:
      operationId: rescheduleMeeting
      description: Move a meeting to another time and, with `repId`, to another member.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: meeting_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - meetings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RescheduleRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDetail'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingRefusal'
          description: The time is not free.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A rate limit was reached.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /meetings/days:
    get:
      operationId: countMeetingsByDay
      description: Count the meetings of each day, without the cancelled ones.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: query
        name: fromDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: repId
        schema:
          type: string
          format: uuid
      - in: query
        name: toDate
        schema:
          type: string
          format: date
        description: Inclusive; at most 62 days in all.
        required: true
      tags:
      - meetings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeetingDays'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /meetings/slots:
    get:
      operationId: listFreeSlots
      description: List the free slots of each working day. A fully booked day has
        none.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: query
        name: dayCount
        schema:
          type: integer
          maximum: 62
          minimum: 1
          default: 14
      - in: query
        name: fromDate
        schema:
          type: string
          format: date
        description: 'Default: today.'
      - in: query
        name: leadId
        schema:
          type: string
          format: uuid
        description: The lead to book.
      - in: query
        name: meetingId
        schema:
          type: string
          format: uuid
        description: The meeting to reschedule.
      - in: query
        name: repId
        schema:
          type: string
          format: uuid
        description: 'Default: the owner, else anyone.'
      tags:
      - meetings
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FreeSlots'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /organisation:
    get:
      operationId: getOrganisation
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - organisation
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    patch:
      operationId: updateOrganisation
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - organisation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrganisationChangeRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /organisation/intake-secret:
    post:
      operationId: rotateIntakeSecret
      description: Replace the intake secret. Posts with the previous one are refused
        at once.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - organisation
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /organisation/stage-labels:
    patch:
      operationId: updateStageLabels
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - organisation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedStageLabelsRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /organisations:
    post:
      operationId: createOrganisation
      description: Create an organisation whose administrator is the signed-in user.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the first record.
      tags:
      - organisations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewOrganisationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A rate limit was reached.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /phone-numbers:
    get:
      operationId: listPhoneNumbers
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      tags:
      - phone-numbers
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPhoneNumberList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /team:
    get:
      operationId: listTeam
      description: List active and invited members by name.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - name: limit
        in: query
        required: false
        schema:
          type: integer
          minimum: 1
          maximum: 200
      - in: query
        name: search
        schema:
          type: string
          maxLength: 200
      - in: query
        name: status
        schema:
          enum:
          - invited
          - active
          - removed
          type: string
          minLength: 1
      tags:
      - team
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMemberList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    post:
      operationId: inviteMember
      description: Invite an address. Repeating the request sends the invitation again.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - team
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A rate limit was reached.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /team/{member_id}:
    get:
      operationId: getMember
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    patch:
      operationId: updateMember
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMemberChangeRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Member'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
    delete:
      operationId: removeMember
      description: Remove a member or withdraw an invitation, and reassign their leads
        and meetings.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: member_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - team
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Removal'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /test-conversations/{conversation_id}/messages:
    post:
      operationId: sendTestMessage
      description: Speak as the customer. A conversation expires 24 hours after its
        start.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: Repeating a request with the same key returns the first record.
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      - in: path
        name: conversation_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - test-conversations
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TestMessageRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TestConversation'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request conflicts with the current state.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A rate limit was reached.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /transfer-rule-previews:
    post:
      operationId: previewTransferRules
      description: Say how each line would be understood, without saving it.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - transfer-rule-previews
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferRulesRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ParsedRules'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body is larger than the route's limit.
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The body's content type is not supported.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /voices:
    get:
      operationId: listVoices
      description: Sets `member` and enforces `allowed_roles`, which maps each HTTP
        method to its roles.
      parameters:
      - in: header
        name: X-Organisation-Id
        schema:
          type: string
          format: uuid
        description: Selects the membership. Optional for a user who has one.
      tags:
      - voices
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VoiceList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The credential is missing, expired or revoked.
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The member's role does not allow this.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
  /voices/{voice_id}/sample:
    get:
      operationId: getVoiceSample
      description: Return one fixed sentence in the voice. It holds no organisation's
        data.
      parameters:
      - in: path
        name: voice_id
        schema:
          type: string
        required: true
      tags:
      - voices
      responses:
        '200':
          content:
            audio/wav:
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            audio/wav:
              schema:
                type: string
                format: binary
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The request is invalid.
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: The record does not exist or belongs to someone else.
        '416':
          description: No response body
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Refusal'
          description: A service that the request needs is unavailable.
components:
  schemas:
    Account:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        email:
          type: string
          format: email
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
          description: In the order joined.
      required:
      - email
      - memberships
    Agent:
      type: object
      description: Serialises a row of selectors.list_agent_summaries.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        voice:
          type: string
        voiceName:
          type: string
          readOnly: true
        phoneNumber:
          type: string
          nullable: true
        active:
          type: boolean
        fileCount:
          type: integer
        readyFileCount:
          type: integer
        failedFileCount:
          type: integer
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/Warning'
          readOnly: true
          description: None of them blocks activation.
        greeting:
          type: string
        instructions:
          type: string
        transferRules:
          type: string
        followUpDelayMin:
          type: integer
        maxAttempts:
          type: integer
        callWindowRespect:
          type: boolean
        questions:
          type: array
          items:
            $ref: '#/components/schemas/Question'
        parsedTransferRules:
          type: array
          items:
            $ref: '#/components/schemas/ParsedRule'
          readOnly: true
        hasLanguageModel:
          type: boolean
          readOnly: true
          description: Free-form instructions and rules apply only with a language
            model.
        waitingLeadCount:
          type: integer
          readOnly: true
          description: The leads that activating this agent will call. 0 for an active
            agent.
      required:
      - active
      - callWindowRespect
      - failedFileCount
      - fileCount
      - followUpDelayMin
      - greeting
      - hasLanguageModel
      - id
      - instructions
      - maxAttempts
      - name
      - parsedTransferRules
      - phoneNumber
      - questions
      - readyFileCount
      - transferRules
      - voice
      - voiceName
      - waitingLeadCount
      - warnings
    AgentInputRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        voice:
          type: string
          minLength: 1
          maxLength: 64
        greeting:
          type: string
          maxLength: 300
        instructions:
          type: string
          maxLength: 4000
        transferRules:
          type: string
          maxLength: 2000
        phoneNumber:
          type: string
          nullable: true
          minLength: 1
          maxLength: 40
        followUpDelayMin:
          type: integer
          maximum: 10080
          minimum: 0
        maxAttempts:
          type: integer
          maximum: 5
          minimum: 1
        callWindowRespect:
          type: boolean
        active:
          type: boolean
      required:
      - name
    AgentSummary:
      type: object
      description: Serialises a row of selectors.list_agent_summaries.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        voice:
          type: string
        voiceName:
          type: string
          readOnly: true
        phoneNumber:
          type: string
          nullable: true
        active:
          type: boolean
        fileCount:
          type: integer
        readyFileCount:
          type: integer
        failedFileCount:
          type: integer
        warnings:
          type: array
          items:
            $ref: '#/components/schemas/Warning'
          readOnly: true
          description: None of them blocks activation.
      required:
      - active
      - failedFileCount
      - fileCount
      - id
      - name
      - phoneNumber
      - readyFileCount
      - voice
      - voiceName
      - warnings
    AnswerTypeEnum:
      enum:
      - yes_no
      - number
      - text
      type: string
    BlankEnum:
      enum:
      - ''
    BlockerCodeEnum:
      enum:
      - test_lead
      - superseded
      - do_not_call
      - no_consent
      - call_in_progress
      - no_agent
      - agent_inactive
      - no_phone_number
      - stage_closed
      - paused
      - attempts_exhausted
      - not_scheduled
      - no_common_hours
      - outside_calling_window
      - outside_business_hours
      - number_limit
      - concurrency_limit
      - daily_limit
      type: string
    BookingRefusal:
      type: object
      description: '`error` is a stable code and `message` is a sentence for the user.'
      properties:
        error:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
          description: A message by field path.
        nextFreeSlot:
          type: string
          format: date-time
          nullable: true
      required:
      - error
      - message
    BookingRequest:
      type: object
      description: Without `repId`, the lead's owner or anyone else who is free takes
        the meeting.
      properties:
        startsAt:
          type: string
          format: date-time
        repId:
          type: string
          format: uuid
        leadId:
          type: string
          format: uuid
      required:
      - leadId
      - startsAt
    Call:
      type: object
      description: A list row. A representative's missed transfer has `canOpen` false
        and no content.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        leadId:
          type: string
          format: uuid
          nullable: true
        agentId:
          type: string
          format: uuid
        lead:
          allOf:
          - $ref: '#/components/schemas/CallLead'
          nullable: true
        agent:
          $ref: '#/components/schemas/CallParty'
        rep:
          allOf:
          - $ref: '#/components/schemas/CallParty'
          nullable: true
          description: The representative whose phone is ringing, or who accepted.
        phone:
          type: string
          readOnly: true
          description: Empty when it is withheld.
        direction:
          allOf:
          - $ref: '#/components/schemas/DirectionEnum'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/CallStatusEnum'
          readOnly: true
        outcome:
          nullable: true
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/CallOutcomeEnum'
          - $ref: '#/components/schemas/NullEnum'
        failureMessage:
          type: string
          nullable: true
          readOnly: true
        isLive:
          type: boolean
        startedAt:
          type: string
          format: date-time
          readOnly: true
        answeredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        durationSec:
          type: integer
          readOnly: true
        transferredTo:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: Set once they have accepted.
        qualified:
          type: boolean
          readOnly: true
          nullable: true
        score:
          type: integer
          readOnly: true
        transcriptStatus:
          allOf:
          - $ref: '#/components/schemas/TranscriptStatusEnum'
          readOnly: true
        latestLine:
          type: string
          nullable: true
          readOnly: true
          description: Set while the call is live.
        nextAttemptAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        canOpen:
          type: boolean
          readOnly: true
      required:
      - agent
      - agentId
      - answeredAt
      - canOpen
      - direction
      - durationSec
      - failureMessage
      - id
      - isLive
      - latestLine
      - lead
      - leadId
      - nextAttemptAt
      - outcome
      - phone
      - qualified
      - rep
      - score
      - startedAt
      - status
      - transcriptStatus
      - transferredTo
    CallAnswer:
      type: object
      description: One question of the call, answered or not.
      properties:
        questionId:
          type: string
          format: uuid
        questionText:
          type: string
        qualifying:
          type: boolean
        acceptedAnswer:
          type: string
        value:
          type: string
          nullable: true
        isAccepted:
          type: boolean
          nullable: true
        atSec:
          type: integer
          nullable: true
          description: Null unless given in this call.
      required:
      - acceptedAnswer
      - atSec
      - isAccepted
      - qualifying
      - questionId
      - questionText
      - value
    CallBlocker:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        code:
          $ref: '#/components/schemas/BlockerCodeEnum'
        message:
          type: string
      required:
      - code
      - message
    CallDetail:
      type: object
      description: Lines and markers interleave in the order of (`atSec`, `position`).
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        leadId:
          type: string
          format: uuid
          nullable: true
        agentId:
          type: string
          format: uuid
        lead:
          allOf:
          - $ref: '#/components/schemas/CallLead'
          nullable: true
        agent:
          $ref: '#/components/schemas/CallParty'
        rep:
          allOf:
          - $ref: '#/components/schemas/CallParty'
          nullable: true
          description: The representative whose phone is ringing, or who accepted.
        phone:
          type: string
          readOnly: true
          description: Empty when it is withheld.
        direction:
          allOf:
          - $ref: '#/components/schemas/DirectionEnum'
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/CallStatusEnum'
          readOnly: true
        outcome:
          nullable: true
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/CallOutcomeEnum'
          - $ref: '#/components/schemas/NullEnum'
        failureMessage:
          type: string
          nullable: true
          readOnly: true
        isLive:
          type: boolean
        startedAt:
          type: string
          format: date-time
          readOnly: true
        answeredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        durationSec:
          type: integer
          readOnly: true
        transferredTo:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: Set once they have accepted.
        qualified:
          type: boolean
          readOnly: true
          nullable: true
        score:
          type: integer
          readOnly: true
        transcriptStatus:
          allOf:
          - $ref: '#/components/schemas/TranscriptStatusEnum'
          readOnly: true
        latestLine:
          type: string
          nullable: true
          readOnly: true
          description: Set while the call is live.
        nextAttemptAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        canOpen:
          type: boolean
          readOnly: true
        highlights:
          type: array
          items:
            type: string
          readOnly: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/TranscriptLine'
          readOnly: true
        markers:
          type: array
          items:
            $ref: '#/components/schemas/CallMarker'
        answers:
          type: array
          items:
            $ref: '#/components/schemas/CallAnswer'
          readOnly: true
        transfer:
          allOf:
          - $ref: '#/components/schemas/Transfer'
          nullable: true
          readOnly: true
          description: The latest offer.
        recordingStatus:
          allOf:
          - $ref: '#/components/schemas/RecordingStatusEnum'
          readOnly: true
        peaks:
          type: array
          items:
            type: number
            format: double
          readOnly: true
        audioUrl:
          type: string
          nullable: true
          readOnly: true
          description: Signed anew in every response.
        audioUrlExpiresAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
      required:
      - agent
      - agentId
      - answeredAt
      - answers
      - audioUrl
      - audioUrlExpiresAt
      - canOpen
      - direction
      - durationSec
      - failureMessage
      - highlights
      - id
      - isLive
      - latestLine
      - lead
      - leadId
      - lines
      - markers
      - nextAttemptAt
      - outcome
      - peaks
      - phone
      - qualified
      - recordingStatus
      - rep
      - score
      - startedAt
      - status
      - transcriptStatus
      - transfer
      - transferredTo
    CallLead:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
        source:
          allOf:
          - $ref: '#/components/schemas/LeadSourceEnum'
          readOnly: true
        stage:
          allOf:
          - $ref: '#/components/schemas/StageEnum'
          readOnly: true
        score:
          type: integer
          readOnly: true
        canOpen:
          type: boolean
          readOnly: true
      required:
      - canOpen
      - id
      - name
      - phone
      - score
      - source
      - stage
    CallMarker:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        position:
          type: integer
          readOnly: true
        atSec:
          type: integer
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/MarkerTypeEnum'
          readOnly: true
        detail:
          type: string
          readOnly: true
      required:
      - atSec
      - detail
      - position
      - type
    CallOutcomeEnum:
      enum:
      - qualified
      - not_qualified
      - meeting_booked
      - transferred
      - callback
      - not_interested
      - opted_out
      - wrong_number
      - voicemail
      - incomplete
      type: string
    CallParty:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    CallStatusEnum:
      enum:
      - queued
      - ringing
      - in_progress
      - transferred
      - completed
      - no_answer
      - failed
      type: string
    CallTotals:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        callCount:
          type: integer
        answeredCount:
          type: integer
      required:
      - answeredCount
      - callCount
    ChannelEnum:
      enum:
      - email
      - sms
      - push
      type: string
    Checklist:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        agentId:
          type: string
          format: uuid
          nullable: true
        hasActiveAgent:
          type: boolean
        hasPhoneNumber:
          type: boolean
        hasFormLead:
          type: boolean
      required:
      - agentId
      - hasActiveAgent
      - hasFormLead
      - hasPhoneNumber
    Consent:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        source:
          $ref: '#/components/schemas/ConsentSourceEnum'
        wording:
          type: string
      required:
      - source
      - wording
    ConsentSourceEnum:
      enum:
      - web_form
      - hosted_form
      - callback_request
      - manual
      - import
      type: string
    Counters:
      type: object
      description: Each count equals the length of the list that it names, requested
        with the same `range`.
      properties:
        newLeads:
          type: integer
          description: GET /leads
        calls:
          type: integer
          description: GET /calls?includeMissed=true. For a representative, the transfers
            offered.
        answeredCalls:
          type: integer
          description: GET /calls?answered=true, with direction=outbound except for
            a representative.
        answeredRate:
          type: integer
          description: Percentage of finished outbound calls, or of a representative's
            transfers.
        qualifiedLeads:
          type: integer
          description: GET /leads?milestone=qualified
        meetingsBooked:
          type: integer
          description: GET /meetings
        dealsWon:
          type: integer
          description: GET /leads?milestone=won
        medianTimeToFirstCallSec:
          type: integer
          nullable: true
          description: Over the new web-form leads that were dialled.
      required:
      - answeredCalls
      - answeredRate
      - calls
      - dealsWon
      - medianTimeToFirstCallSec
      - meetingsBooked
      - newLeads
      - qualifiedLeads
    CreatedByEnum:
      enum:
      - agent
      - user
      type: string
    DailyCalls:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        date:
          type: string
          format: date
        total:
          type: integer
        answered:
          type: integer
      required:
      - answered
      - date
      - total
    Dashboard:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        range:
          $ref: '#/components/schemas/RangeEnum'
        counters:
          $ref: '#/components/schemas/Counters'
        previousCounters:
          allOf:
          - $ref: '#/components/schemas/Counters'
          description: The period before, up to the same time of day.
        callsPerDay:
          type: array
          items:
            $ref: '#/components/schemas/DailyCalls'
          description: At least seven days.
        funnel:
          allOf:
          - $ref: '#/components/schemas/StageCounts'
          description: The range's new leads, by their current stage.
        liveCallCount:
          type: integer
        latestLiveCall:
          allOf:
          - $ref: '#/components/schemas/LiveCallSummary'
          nullable: true
        nextMeetings:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        teamActivity:
          type: array
          items:
            $ref: '#/components/schemas/MemberActivity'
          nullable: true
          description: Null for a representative.
        checklist:
          allOf:
          - $ref: '#/components/schemas/Checklist'
          nullable: true
          description: Null except for administrators.
      required:
      - callsPerDay
      - checklist
      - counters
      - funnel
      - latestLiveCall
      - liveCallCount
      - nextMeetings
      - previousCounters
      - range
      - teamActivity
    Delivery:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        tool:
          $ref: '#/components/schemas/ToolEnum'
        toolName:
          type: string
        result:
          $ref: '#/components/schemas/DeliveryResultEnum'
        lead:
          allOf:
          - $ref: '#/components/schemas/DeliveryLead'
          nullable: true
          description: Null when refused or deleted.
        hasConsent:
          type: boolean
        isTest:
          type: boolean
        error:
          type: string
          description: The code of a refusal.
        message:
          type: string
          description: The reason for a refusal.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - error
      - hasConsent
      - id
      - isTest
      - lead
      - message
      - result
      - tool
      - toolName
    DeliveryLead:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
      required:
      - id
      - name
      - phone
    DeliveryResultEnum:
      enum:
      - created
      - updated
      - refused
      type: string
    DirectionEnum:
      enum:
      - inbound
      - outbound
      type: string
    DoNotCallEntry:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        phone:
          type: string
        reason:
          $ref: '#/components/schemas/DoNotCallReasonEnum'
        addedBy:
          allOf:
          - $ref: '#/components/schemas/MemberSummary'
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - addedBy
      - createdAt
      - id
      - phone
      - reason
    DoNotCallLiftRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        consentWording:
          type: string
          minLength: 1
          description: How the number's holder agreed to automated calls again.
          maxLength: 500
      required:
      - consentWording
    DoNotCallReasonEnum:
      enum:
      - opted_out
      - wrong_number
      - manual
      - import
      type: string
    FailureReasonEnum:
      enum:
      - rejected
      - expired
      - superseded
      - do_not_call
      - no_sender
      type: string
    FormConnection:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        hostedFormUrl:
          type: string
        embedCode:
          type: string
        consentWording:
          type: string
      required:
      - consentWording
      - embedCode
      - hostedFormUrl
    FormPostRequest:
      type: object
      description: A flat post. Other field names, and the payloads of form tools,
        are read too.
      properties:
        phone:
          type: string
          minLength: 1
        name:
          type: string
          minLength: 1
        email:
          type: string
          minLength: 1
        consent:
          type: string
          minLength: 1
          description: Empty or `no` gives no consent.
        timezone:
          type: string
          minLength: 1
          description: Such as America/Denver.
        agent:
          type: string
          minLength: 1
          description: An agent's ID or name.
        isTest:
          type: boolean
          description: A test lead is never dialled.
      required:
      - phone
    FreeSlots:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/SlotDay'
      required:
      - days
    ImportColumn:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        heading:
          type: string
        leadField:
          $ref: '#/components/schemas/LeadFieldEnum'
        samples:
          type: array
          items:
            type: string
      required:
      - heading
      - leadField
      - samples
    ImportColumnsRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        leadFields:
          type: array
          items:
            $ref: '#/components/schemas/LeadFieldEnum'
          description: One for each column.
      required:
      - leadFields
    ImportConfirmationRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        hasConsent:
          type: boolean
          default: false
          description: The people in the file agreed to an automated call.
        shouldCall:
          type: boolean
          default: false
          description: Needs `hasConsent`.
    ImportStatusEnum:
      enum:
      - draft
      - running
      - completed
      - failed
      type: string
    ImportUploadRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        file:
          type: string
          format: binary
          description: CSV or XLSX, at most 50 MB and 200,000 rows.
      required:
      - file
    IntakeResult:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        leadId:
          type: string
          format: uuid
          nullable: true
          description: Null for a redelivery whose lead was deleted.
      required:
      - leadId
    InvitationRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        role:
          $ref: '#/components/schemas/RoleEnum'
      required:
      - email
      - role
    KnowledgeFile:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        agentId:
          type: string
          format: uuid
        fileName:
          type: string
        sizeBytes:
          type: integer
        status:
          $ref: '#/components/schemas/KnowledgeFileStatusEnum'
        error:
          type: string
          description: Why a failed file was not read.
        createdAt:
          type: string
          format: date-time
      required:
      - agentId
      - createdAt
      - error
      - fileName
      - id
      - sizeBytes
      - status
    KnowledgeFileStatusEnum:
      enum:
      - uploaded
      - processing
      - ready
      - failed
      type: string
    Lead:
      type: object
      description: A list row. It holds what Lead Detail needs to render offline.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        email:
          type: string
          nullable: true
          readOnly: true
        timezone:
          type: string
        source:
          $ref: '#/components/schemas/LeadSourceEnum'
        stage:
          $ref: '#/components/schemas/StageEnum'
        score:
          type: integer
        ownerId:
          type: string
          format: uuid
          nullable: true
        owner:
          allOf:
          - $ref: '#/components/schemas/MemberSummary'
          nullable: true
        agentId:
          type: string
          format: uuid
          nullable: true
        agent:
          allOf:
          - $ref: '#/components/schemas/LeadAgent'
          nullable: true
        attempts:
          type: integer
        nextCallAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
          description: Null without an active agent.
        followUpPaused:
          type: boolean
        callbackRequested:
          type: boolean
        hasConsent:
          type: boolean
          readOnly: true
        isTest:
          type: boolean
        isOnCall:
          type: boolean
        extraFields:
          type: object
          additionalProperties:
            type: string
        lastContactAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - agent
      - agentId
      - attempts
      - callbackRequested
      - createdAt
      - email
      - extraFields
      - followUpPaused
      - hasConsent
      - id
      - isOnCall
      - isTest
      - lastContactAt
      - name
      - nextCallAt
      - owner
      - ownerId
      - phone
      - score
      - source
      - stage
      - timezone
    LeadAgent:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        active:
          type: boolean
        maxAttempts:
          type: integer
      required:
      - active
      - id
      - maxAttempts
      - name
    LeadAnswer:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        questionId:
          type: string
          format: uuid
        question:
          type: string
        qualifying:
          type: boolean
        value:
          type: string
          nullable: true
        isAccepted:
          type: boolean
          nullable: true
        acceptedAnswer:
          type: string
          nullable: true
        atSec:
          type: integer
          nullable: true
        callId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
          description: Null unless the member may open it.
      required:
      - acceptedAnswer
      - atSec
      - callId
      - isAccepted
      - qualifying
      - question
      - questionId
      - value
    LeadCounts:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        total:
          type: integer
        stages:
          allOf:
          - $ref: '#/components/schemas/StageCounts'
          nullable: true
          description: Null if a search reaches `limit`.
        limit:
          type: integer
          description: A count that equals this means at least as many.
        addedToday:
          type: integer
          description: Exact, and regardless of the filters.
      required:
      - addedToday
      - limit
      - stages
      - total
    LeadDetail:
      type: object
      description: A list row. It holds what Lead Detail needs to render offline.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        email:
          type: string
          nullable: true
          readOnly: true
        timezone:
          type: string
        source:
          $ref: '#/components/schemas/LeadSourceEnum'
        stage:
          $ref: '#/components/schemas/StageEnum'
        score:
          type: integer
        ownerId:
          type: string
          format: uuid
          nullable: true
        owner:
          allOf:
          - $ref: '#/components/schemas/MemberSummary'
          nullable: true
        agentId:
          type: string
          format: uuid
          nullable: true
        agent:
          allOf:
          - $ref: '#/components/schemas/LeadAgent'
          nullable: true
        attempts:
          type: integer
        nextCallAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
          description: Null without an active agent.
        followUpPaused:
          type: boolean
        callbackRequested:
          type: boolean
        hasConsent:
          type: boolean
          readOnly: true
        isTest:
          type: boolean
        isOnCall:
          type: boolean
        extraFields:
          type: object
          additionalProperties:
            type: string
        lastContactAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
        pauseReason:
          oneOf:
          - $ref: '#/components/schemas/PauseReasonEnum'
          - $ref: '#/components/schemas/BlankEnum'
        followUpBlocker:
          allOf:
          - $ref: '#/components/schemas/CallBlocker'
          nullable: true
          readOnly: true
          description: Why follow-up does not dial.
        callBlocker:
          allOf:
          - $ref: '#/components/schemas/CallBlocker'
          nullable: true
          readOnly: true
          description: Why "Call now" would be refused.
        answers:
          type: array
          items:
            $ref: '#/components/schemas/LeadAnswer'
          readOnly: true
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEntry'
          readOnly: true
      required:
      - agent
      - agentId
      - answers
      - attempts
      - callBlocker
      - callbackRequested
      - createdAt
      - email
      - extraFields
      - followUpBlocker
      - followUpPaused
      - hasConsent
      - id
      - isOnCall
      - isTest
      - lastContactAt
      - name
      - nextCallAt
      - owner
      - ownerId
      - pauseReason
      - phone
      - score
      - source
      - stage
      - timeline
      - timezone
    LeadFieldEnum:
      enum:
      - name
      - first_name
      - last_name
      - phone
      - email
      - consent
      - do_not_call
      - timezone
      - stage
      - extra
      - ignored
      type: string
    LeadImport:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        status:
          $ref: '#/components/schemas/ImportStatusEnum'
        hasConsent:
          type: boolean
        shouldCall:
          type: boolean
        rowCount:
          type: integer
        processedCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
          description: Existing leads that had blanks filled.
        skippedCount:
          type: integer
        doNotCallCount:
          type: integer
          description: Rows that the file marks do-not-call.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - createdCount
      - doNotCallCount
      - fileName
      - hasConsent
      - id
      - processedCount
      - rowCount
      - shouldCall
      - skippedCount
      - status
      - updatedCount
    LeadImportDetail:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        status:
          $ref: '#/components/schemas/ImportStatusEnum'
        hasConsent:
          type: boolean
        shouldCall:
          type: boolean
        rowCount:
          type: integer
        processedCount:
          type: integer
        createdCount:
          type: integer
        updatedCount:
          type: integer
          description: Existing leads that had blanks filled.
        skippedCount:
          type: integer
        doNotCallCount:
          type: integer
          description: Rows that the file marks do-not-call.
        createdAt:
          type: string
          format: date-time
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
          readOnly: true
        rows:
          type: array
          items:
            $ref: '#/components/schemas/PreviewRow'
          readOnly: true
          description: The first rows of a draft.
        skipCounts:
          type: array
          items:
            $ref: '#/components/schemas/SkipCount'
          readOnly: true
          description: Empty until the import has ended.
      required:
      - columns
      - createdAt
      - createdCount
      - doNotCallCount
      - fileName
      - hasConsent
      - id
      - processedCount
      - rowCount
      - rows
      - shouldCall
      - skipCounts
      - skippedCount
      - status
      - updatedCount
    LeadSourceEnum:
      enum:
      - web_form
      - manual
      - inbound_call
      - import
      type: string
    LiveCallSummary:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/CallStatusEnum'
        agentName:
          type: string
        leadName:
          type: string
          nullable: true
        phone:
          type: string
        answeredAt:
          type: string
          format: date-time
          nullable: true
      required:
      - agentName
      - answeredAt
      - id
      - leadName
      - phone
      - status
    MarkerTypeEnum:
      enum:
      - answer_saved
      - knowledge_cited
      - transfer_requested
      - meeting_booked
      - callback_scheduled
      - opted_out
      - call_ended
      type: string
    Meeting:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        leadId:
          type: string
          format: uuid
        repId:
          type: string
          format: uuid
        lead:
          $ref: '#/components/schemas/MeetingLead'
        rep:
          $ref: '#/components/schemas/MemberSummary'
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/MeetingStatusEnum'
        createdBy:
          $ref: '#/components/schemas/CreatedByEnum'
        createdAt:
          type: string
          format: date-time
        needsRep:
          type: boolean
          description: Its representative was removed.
      required:
      - createdAt
      - createdBy
      - endsAt
      - id
      - lead
      - leadId
      - needsRep
      - rep
      - repId
      - startsAt
      - status
    MeetingAnswer:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        questionText:
          type: string
        value:
          type: string
      required:
      - questionText
      - value
    MeetingDay:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        date:
          type: string
          format: date
        meetingCount:
          type: integer
      required:
      - date
      - meetingCount
    MeetingDays:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/MeetingDay'
      required:
      - days
    MeetingDetail:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        leadId:
          type: string
          format: uuid
        repId:
          type: string
          format: uuid
        lead:
          $ref: '#/components/schemas/MeetingLead'
        rep:
          $ref: '#/components/schemas/MemberSummary'
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/MeetingStatusEnum'
        createdBy:
          $ref: '#/components/schemas/CreatedByEnum'
        createdAt:
          type: string
          format: date-time
        needsRep:
          type: boolean
          description: Its representative was removed.
        clientNotice:
          allOf:
          - $ref: '#/components/schemas/MeetingNotice'
          nullable: true
        repNotice:
          allOf:
          - $ref: '#/components/schemas/MeetingNotice'
          nullable: true
        answers:
          type: array
          items:
            $ref: '#/components/schemas/MeetingAnswer'
          readOnly: true
        canChange:
          type: boolean
          readOnly: true
        canOpenLead:
          type: boolean
          readOnly: true
      required:
      - answers
      - canChange
      - canOpenLead
      - clientNotice
      - createdAt
      - createdBy
      - endsAt
      - id
      - lead
      - leadId
      - needsRep
      - rep
      - repId
      - repNotice
      - startsAt
      - status
    MeetingLead:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        email:
          type: string
        stage:
          $ref: '#/components/schemas/StageEnum'
        score:
          type: integer
      required:
      - email
      - id
      - name
      - phone
      - score
      - stage
    MeetingNotice:
      type: object
      description: The delivery of the latest confirmation, change or cancellation.
      properties:
        channel:
          $ref: '#/components/schemas/ChannelEnum'
        state:
          allOf:
          - $ref: '#/components/schemas/NoticeStateEnum'
          readOnly: true
        failureReason:
          nullable: true
          readOnly: true
          oneOf:
          - $ref: '#/components/schemas/FailureReasonEnum'
          - $ref: '#/components/schemas/NullEnum'
      required:
      - channel
      - failureReason
      - state
    MeetingStatusEnum:
      enum:
      - confirmed
      - cancelled
      - completed
      type: string
    Member:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
          format: email
        role:
          $ref: '#/components/schemas/RoleEnum'
        status:
          $ref: '#/components/schemas/MemberStatusEnum'
        transferPhone:
          type: string
        availability:
          $ref: '#/components/schemas/WeeklyHours'
        away:
          type: boolean
        notificationsEnabled:
          type: boolean
        joinedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - availability
      - away
      - email
      - id
      - joinedAt
      - name
      - notificationsEnabled
      - role
      - status
      - transferPhone
    MemberActivity:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        member:
          $ref: '#/components/schemas/MemberSummary'
        transfers:
          type: integer
        meetingsBooked:
          type: integer
        dealsWon:
          type: integer
      required:
      - dealsWon
      - meetingsBooked
      - member
      - transfers
    MemberStatusEnum:
      enum:
      - invited
      - active
      - removed
      type: string
    MemberSummary:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    Membership:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
          description: The member's ID.
        orgId:
          type: string
          format: uuid
        organisationName:
          type: string
        name:
          type: string
        role:
          $ref: '#/components/schemas/RoleEnum'
      required:
      - id
      - name
      - orgId
      - organisationName
      - role
    NewCallRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        leadId:
          type: string
          format: uuid
      required:
      - leadId
    NewDoNotCallEntryRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - phone
    NewLeadRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        name:
          type: string
          default: ''
          maxLength: 200
        phone:
          type: string
          minLength: 1
          description: Read in the organisation's country.
          maxLength: 64
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        hasConsent:
          type: boolean
          default: false
          description: The lead agreed to an automated call.
      required:
      - phone
    NewOrganisationRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        timezone:
          type: string
          minLength: 1
        businessHours:
          $ref: '#/components/schemas/WeeklyHoursRequest'
      required:
      - businessHours
      - name
      - timezone
    NewTestConversationRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        direction:
          allOf:
          - $ref: '#/components/schemas/DirectionEnum'
          default: outbound
    NoticeStateEnum:
      enum:
      - pending
      - retrying
      - sent
      - failed
      type: string
    NullEnum:
      enum:
      - null
    Organisation:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        name:
          type: string
          maxLength: 120
        timezone:
          type: string
        businessHours:
          $ref: '#/components/schemas/WeeklyHours'
        id:
          type: string
          format: uuid
        country:
          type: string
        stageLabels:
          allOf:
          - $ref: '#/components/schemas/StageLabels'
          readOnly: true
        intakeUrl:
          type: string
          readOnly: true
        intakeSecret:
          type: string
          nullable: true
          readOnly: true
          description: Null except for administrators.
        createdAt:
          type: string
          format: date-time
      required:
      - businessHours
      - country
      - createdAt
      - id
      - intakeSecret
      - intakeUrl
      - name
      - stageLabels
      - timezone
    PaginatedAgentSummaryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AgentSummary'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    PaginatedCallList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Call'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    PaginatedDeliveryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Delivery'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    PaginatedDoNotCallEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DoNotCallEntry'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    PaginatedKnowledgeFileList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/KnowledgeFile'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    PaginatedLeadImportList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LeadImport'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    PaginatedLeadList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Lead'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    PaginatedMeetingList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Meeting'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    PaginatedMemberList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Member'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    PaginatedPhoneNumberList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PhoneNumber'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    PaginatedSkippedRowList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    PaginatedUnansweredQuestionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UnansweredQuestion'
        next:
          type: string
          nullable: true
          description: The `cursor` of the next page, or null on the last page.
    ParsedRule:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        line:
          type: string
        kind:
          $ref: '#/components/schemas/ParsedRuleKindEnum'
        description:
          type: string
          description: How the line was understood.
      required:
      - description
      - kind
      - line
    ParsedRuleKindEnum:
      enum:
      - when_qualified
      - topic
      - on_request
      - needs_model
      type: string
    ParsedRules:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        rules:
          type: array
          items:
            $ref: '#/components/schemas/ParsedRule'
      required:
      - rules
    PatchedAgentInputRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        voice:
          type: string
          minLength: 1
          maxLength: 64
        greeting:
          type: string
          maxLength: 300
        instructions:
          type: string
          maxLength: 4000
        transferRules:
          type: string
          maxLength: 2000
        phoneNumber:
          type: string
          nullable: true
          minLength: 1
          maxLength: 40
        followUpDelayMin:
          type: integer
          maximum: 10080
          minimum: 0
        maxAttempts:
          type: integer
          maximum: 5
          minimum: 1
        callWindowRespect:
          type: boolean
        active:
          type: boolean
    PatchedLeadChangesRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        name:
          type: string
          default: ''
          maxLength: 200
        phone:
          type: string
          minLength: 1
          description: Read in the organisation's country.
          maxLength: 64
        email:
          nullable: true
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        hasConsent:
          type: boolean
          default: false
          description: The lead agreed to an automated call.
        timezone:
          type: string
          description: Empty uses the number's time zones.
        stage:
          $ref: '#/components/schemas/StageEnum'
        ownerId:
          type: string
          format: uuid
          nullable: true
        followUpPaused:
          type: boolean
    PatchedMemberChangeRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        transferPhone:
          type: string
          maxLength: 40
        availability:
          $ref: '#/components/schemas/WeeklyHoursRequest'
        away:
          type: boolean
          description: Stops transfers. Meetings can still be booked.
        role:
          $ref: '#/components/schemas/RoleEnum'
    PatchedOrganisationChangeRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        timezone:
          type: string
          minLength: 1
        businessHours:
          $ref: '#/components/schemas/WeeklyHoursRequest'
        country:
          type: string
          minLength: 1
          description: An ISO 3166 code such as US.
    PatchedProfileChangeRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 120
        transferPhone:
          type: string
          maxLength: 40
        availability:
          $ref: '#/components/schemas/WeeklyHoursRequest'
        away:
          type: boolean
          description: Stops transfers. Meetings can still be booked.
        notificationsEnabled:
          type: boolean
    PatchedStageLabelsRequest:
      type: object
      description: The label of each stage, by its fixed key.
      properties:
        new:
          type: string
          minLength: 1
          maxLength: 24
        contacted:
          type: string
          minLength: 1
          maxLength: 24
        qualified:
          type: string
          minLength: 1
          maxLength: 24
        meeting_booked:
          type: string
          minLength: 1
          maxLength: 24
        won:
          type: string
          minLength: 1
          maxLength: 24
        lost:
          type: string
          minLength: 1
          maxLength: 24
    PauseReasonEnum:
      enum:
      - user
      - not_interested
      - number_rejected
      type: string
    PhoneNumber:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        number:
          type: string
        agentId:
          type: string
          format: uuid
          nullable: true
        agentName:
          type: string
          nullable: true
      required:
      - agentId
      - agentName
      - id
      - number
    PreviewRow:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        rowNumber:
          type: integer
        name:
          type: string
        phone:
          type: string
          description: E.164; empty when unusable.
        email:
          type: string
        isDoNotCall:
          type: boolean
        problem:
          type: string
          description: Why it will be skipped.
      required:
      - email
      - isDoNotCall
      - name
      - phone
      - problem
      - rowNumber
    Question:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
          description: Keeps an existing question.
        position:
          type: integer
          readOnly: true
        text:
          type: string
          maxLength: 300
        answerType:
          allOf:
          - $ref: '#/components/schemas/AnswerTypeEnum'
          default: text
        acceptedAnswer:
          type: string
          default: ''
          maxLength: 100
        required:
          type: boolean
          default: true
        qualifying:
          type: boolean
          default: true
      required:
      - position
      - text
    QuestionRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
          description: Keeps an existing question.
        text:
          type: string
          minLength: 1
          maxLength: 300
        answerType:
          allOf:
          - $ref: '#/components/schemas/AnswerTypeEnum'
          default: text
        acceptedAnswer:
          type: string
          default: ''
          maxLength: 100
        required:
          type: boolean
          default: true
        qualifying:
          type: boolean
          default: true
      required:
      - text
    QuestionnaireRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        questions:
          type: array
          items:
            $ref: '#/components/schemas/QuestionRequest'
          maxItems: 20
      required:
      - questions
    RangeEnum:
      enum:
      - today
      - 7d
      - 30d
      type: string
    RecordingStatusEnum:
      enum:
      - none
      - pending
      - ready
      - failed
      - discarded
      type: string
    Refusal:
      type: object
      description: '`error` is a stable code and `message` is a sentence for the user.'
      properties:
        error:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
          description: A message by field path.
      required:
      - error
      - message
    Removal:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        reassignedLeadCount:
          type: integer
        movedMeetingCount:
          type: integer
        flaggedMeetingCount:
          type: integer
          description: Nobody was free to take these.
      required:
      - flaggedMeetingCount
      - movedMeetingCount
      - reassignedLeadCount
    RescheduleRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        startsAt:
          type: string
          format: date-time
        repId:
          type: string
          format: uuid
      required:
      - startsAt
    RoleEnum:
      enum:
      - admin
      - manager
      - rep
      type: string
    SignIn:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        email:
          type: string
          format: email
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/Membership'
          description: In the order joined.
        token:
          type: string
      required:
      - email
      - memberships
      - token
    SignInCode:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    SignInCodeRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SkipCount:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        reason:
          $ref: '#/components/schemas/SkipReasonEnum'
        rowCount:
          type: integer
      required:
      - reason
      - rowCount
    SkipReasonEnum:
      enum:
      - missing_phone
      - invalid_phone
      - rounded_phone
      - extra_cells
      - duplicate_row
      - existing_lead
      type: string
    SkippedRow:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: integer
        rowNumber:
          type: integer
        reason:
          $ref: '#/components/schemas/SkipReasonEnum'
        message:
          type: string
          readOnly: true
        name:
          type: string
        phone:
          type: string
          description: E.164, or the unusable text.
        leadId:
          type: string
          format: uuid
          nullable: true
          description: The lead that has the number.
      required:
      - id
      - leadId
      - message
      - name
      - phone
      - reason
      - rowNumber
    SlotDay:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        date:
          type: string
          format: date
        slots:
          type: array
          items:
            type: string
            format: date-time
      required:
      - date
      - slots
    SpeakerEnum:
      enum:
      - agent
      - customer
      - rep
      type: string
    StageCounts:
      type: object
      description: A number of leads for each stage, by its fixed key.
      properties:
        new:
          type: integer
        contacted:
          type: integer
        qualified:
          type: integer
        meeting_booked:
          type: integer
        won:
          type: integer
        lost:
          type: integer
      required:
      - contacted
      - lost
      - meeting_booked
      - new
      - qualified
      - won
    StageEnum:
      enum:
      - new
      - contacted
      - qualified
      - meeting_booked
      - won
      - lost
      type: string
    StageLabels:
      type: object
      description: The label of each stage, by its fixed key.
      properties:
        new:
          type: string
          maxLength: 24
        contacted:
          type: string
          maxLength: 24
        qualified:
          type: string
          maxLength: 24
        meeting_booked:
          type: string
          maxLength: 24
        won:
          type: string
          maxLength: 24
        lost:
          type: string
          maxLength: 24
      required:
      - contacted
      - lost
      - meeting_booked
      - new
      - qualified
      - won
    TestConversation:
      type: object
      description: The agent's latest reply, and the events of that turn.
      properties:
        id:
          type: string
          format: uuid
        reply:
          type: string
          description: Empty when the agent says nothing, as to voicemail.
        events:
          type: array
          items:
            $ref: '#/components/schemas/TestEvent'
        qualification:
          $ref: '#/components/schemas/TestQualification'
        suggestedReplies:
          type: array
          items:
            type: string
        ended:
          type: boolean
      required:
      - ended
      - events
      - id
      - qualification
      - reply
      - suggestedReplies
    TestEvent:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        type:
          $ref: '#/components/schemas/MarkerTypeEnum'
        questionId:
          type: string
          format: uuid
          description: For answer_saved.
        questionText:
          type: string
          description: For answer_saved.
        questionLabel:
          type: string
          description: 'For answer_saved: a short form of the question, if it has
            one.'
        value:
          type: string
          description: For answer_saved.
        isAccepted:
          type: boolean
          description: For answer_saved.
        fileName:
          type: string
          description: For knowledge_cited.
        reason:
          type: string
          description: For transfer_requested.
        time:
          type: string
          description: 'For meeting_booked and callback_scheduled: “Thursday, January
            14 at 2 PM”.'
        outcome:
          type: string
          description: For call_ended.
      required:
      - type
    TestMessageRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - text
    TestQualification:
      type: object
      description: The counts cover qualifying questions only.
      properties:
        score:
          type: integer
        isQualified:
          type: boolean
        answeredCount:
          type: integer
        questionCount:
          type: integer
        missedCount:
          type: integer
          readOnly: true
      required:
      - answeredCount
      - isQualified
      - missedCount
      - questionCount
      - score
    TimelineCall:
      type: object
      description: Of a call that the member may not open, only the time and outcome
        are given.
      properties:
        canOpen:
          type: boolean
          readOnly: true
        direction:
          $ref: '#/components/schemas/DirectionEnum'
        status:
          $ref: '#/components/schemas/CallStatusEnum'
        outcome:
          oneOf:
          - $ref: '#/components/schemas/CallOutcomeEnum'
          - $ref: '#/components/schemas/BlankEnum'
        isLive:
          type: boolean
        agentName:
          type: string
          nullable: true
          readOnly: true
        durationSec:
          type: integer
          nullable: true
          readOnly: true
      required:
      - agentName
      - canOpen
      - direction
      - durationSec
      - isLive
      - outcome
      - status
    TimelineEntry:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
          description: For a call or meeting, its ID.
        kind:
          $ref: '#/components/schemas/TimelineEntryKindEnum'
        at:
          type: string
          format: date-time
        actor:
          allOf:
          - $ref: '#/components/schemas/MemberSummary'
          nullable: true
        oldValues:
          type: object
          additionalProperties:
            type: string
        newValues:
          type: object
          additionalProperties:
            type: string
        consent:
          allOf:
          - $ref: '#/components/schemas/Consent'
          nullable: true
        call:
          allOf:
          - $ref: '#/components/schemas/TimelineCall'
          nullable: true
        meeting:
          allOf:
          - $ref: '#/components/schemas/TimelineMeeting'
          nullable: true
      required:
      - actor
      - at
      - call
      - consent
      - id
      - kind
      - meeting
      - newValues
      - oldValues
    TimelineEntryKindEnum:
      enum:
      - created
      - consent_recorded
      - resubmitted
      - edited
      - stage_changed
      - owner_changed
      - paused
      - resumed
      - consent_withdrawn
      - call
      - meeting
      type: string
    TimelineMeeting:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        startsAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/MeetingStatusEnum'
        rep:
          $ref: '#/components/schemas/MemberSummary'
      required:
      - rep
      - startsAt
      - status
    ToolEnum:
      enum:
      - other
      - hosted_form
      - app
      - webflow
      - typeform
      - tally
      - jotform
      - elementor
      - gravity_forms
      - framer
      - google_ads
      type: string
    TranscriptLine:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        position:
          type: integer
          readOnly: true
        atSec:
          type: integer
          readOnly: true
        speaker:
          allOf:
          - $ref: '#/components/schemas/SpeakerEnum'
          readOnly: true
        text:
          type: string
          readOnly: true
      required:
      - atSec
      - position
      - speaker
      - text
    TranscriptStatusEnum:
      enum:
      - pending
      - ready
      - failed
      type: string
    Transfer:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        rep:
          $ref: '#/components/schemas/CallParty'
        status:
          allOf:
          - $ref: '#/components/schemas/TransferStatusEnum'
          readOnly: true
        reason:
          type: string
          readOnly: true
        acceptedAtSec:
          type: integer
          readOnly: true
          nullable: true
      required:
      - acceptedAtSec
      - reason
      - rep
      - status
    TransferRulesRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        transferRules:
          type: string
          maxLength: 2000
      required:
      - transferRules
    TransferStatusEnum:
      enum:
      - ringing
      - accepted
      - missed
      - cancelled
      type: string
    UnansweredQuestion:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        askCount:
          type: integer
        lastAskedAt:
          type: string
          format: date-time
      required:
      - askCount
      - id
      - lastAskedAt
      - text
    UploadRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        file:
          type: string
          format: binary
          description: PDF, TXT or DOCX, at most 10 MB.
      required:
      - file
    VerificationRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Voice:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        id:
          type: string
        name:
          type: string
        description:
          type: string
        sampleUrl:
          type: string
          readOnly: true
      required:
      - description
      - id
      - name
      - sampleUrl
    VoiceList:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Voice'
      required:
      - results
    Warning:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        code:
          type: string
          description: '`files_not_ready` or `no_phone_number`.'
        title:
          type: string
        message:
          type: string
      required:
      - code
      - message
      - title
    WeeklyHours:
      type: object
      description: Opening and closing time by day. A missing day is closed; "24:00"
        may end a day.
      properties:
        mon:
          type: array
          items:
            type: string
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        tue:
          type: array
          items:
            type: string
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        wed:
          type: array
          items:
            type: string
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        thu:
          type: array
          items:
            type: string
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        fri:
          type: array
          items:
            type: string
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        sat:
          type: array
          items:
            type: string
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        sun:
          type: array
          items:
            type: string
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
    WeeklyHoursRequest:
      type: object
      description: Opening and closing time by day. A missing day is closed; "24:00"
        may end a day.
      properties:
        mon:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        tue:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        wed:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        thu:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        fri:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        sat:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
        sun:
          type: array
          items:
            type: string
            minLength: 1
            pattern: ^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$
          maxItems: 2
          minItems: 2
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
