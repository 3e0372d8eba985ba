openapi: 3.0.3
info:
  title: Leadline API
  version: 0.1.0
paths:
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
      required:
      - availability
      - away
      - email
      - id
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
      required:
      - error
      - message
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
