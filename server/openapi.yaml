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
      description: Return the signed-in user and their current memberships.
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
  /intake/{org_id}:
    post:
      operationId: submitForm
      description: |-
        A route that takes no bearer token and answers whatever the Accept header says.

        Its clients are form tools and audio players, whose headers are not ours to choose.
      parameters:
      - in: path
        name: org_id
        schema:
          type: string
          format: uuid
        required: true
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
      - in: query
        name: bookedAfter
        schema:
          type: string
          format: date-time
        description: Lists the bookings made since then, newest first.
      - name: cursor
        in: query
        required: false
        schema:
          type: string
      - in: query
        name: fromDate
        schema:
          type: string
          format: date
        description: In the organisation's zone.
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
    ChannelEnum:
      enum:
      - email
      - sms
      - push
      type: string
    CreatedByEnum:
      enum:
      - agent
      - user
      type: string
    DirectionEnum:
      enum:
      - inbound
      - outbound
      type: string
    FailureReasonEnum:
      enum:
      - rejected
      - expired
      - superseded
      - do_not_call
      - no_sender
      type: string
    FormPostRequest:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 100
        name:
          type: string
          default: ''
          maxLength: 200
        email:
          oneOf:
          - type: string
            format: email
            default: ''
            maxLength: 254
          - type: string
            maxLength: 0
        consent:
          type: boolean
          default: true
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
    IntakeResult:
      type: object
      description: Declared and validated in snake_case; camelCase on the wire and
        in the schema.
      properties:
        leadId:
          type: string
          format: uuid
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
    KindEnum:
      enum:
      - when_qualified
      - topic
      - on_request
      - needs_model
      type: string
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
          $ref: '#/components/schemas/KindEnum'
        description:
          type: string
          description: How the line was understood.
      required:
      - description
      - kind
      - line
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
          $ref: '#/components/schemas/TestEventTypeEnum'
        questionId:
          type: string
          format: uuid
          description: For answer_saved.
        questionText:
          type: string
          description: For answer_saved.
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
    TestEventTypeEnum:
      enum:
      - answer_saved
      - knowledge_cited
      - transfer_requested
      - meeting_booked
      - callback_scheduled
      - opted_out
      - call_ended
      type: string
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
