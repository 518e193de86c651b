openapi: 3.0.3
info:
  title: Offramp API
  version: 1.0.0
  description: |
    Requests carry `Authorization: Bearer <token>` and `X-Device-Id` (at most 64 characters).
    A record outside the caller's scope answers 404; an operation outside the caller's role answers 403.
    String lengths count Unicode code points. A request body is at most 1 MiB, a CSV import 5 MiB.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is serving. Also answers HEAD.
      security: []
      responses:
        "204": { description: The process is serving. }
        default: { $ref: "#/components/responses/Failure" }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report dependency status. Answers 503 without PostgreSQL; Redis is optional.
      security: []
      responses:
        "200":
          description: The instance can take traffic.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Readiness" } },
            }
        default: { $ref: "#/components/responses/Failure" }

  /auth/login:
    post:
      operationId: createChallenge
      summary: Check a password and start a second-factor challenge.
      security: []
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/Credentials" } },
          }
      responses:
        "200":
          description: The challenge to answer with a 6-digit code.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Challenge" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /auth/verify:
    post:
      operationId: verifyChallenge
      summary: Answer a sign-in or enrollment challenge and start a 12-hour session.
      security: []
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/ChallengeAnswer" } },
          }
      responses:
        "200":
          description: The new session.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Session" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /auth/resend:
    post:
      operationId: resendChallengeCode
      summary: Replace the code of an SMS challenge and send it.
      security: []
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/ChallengeReference" } },
          }
      responses:
        "204": { description: The code was sent. }
        default: { $ref: "#/components/responses/Failure" }
  /auth/logout:
    post:
      operationId: revokeSession
      summary: Revoke the caller's session and delete its push registration. Any role.
      responses:
        "204": { description: The session is revoked. }
        default: { $ref: "#/components/responses/Failure" }
  /auth/invitations/lookup:
    post:
      operationId: getInvitation
      summary: Describe the account that an invitation code belongs to.
      security: []
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/InvitationReference" } },
          }
      responses:
        "200":
          description: The invitation.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Invitation" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /auth/invitations/accept:
    post:
      operationId: acceptInvitation
      summary: Choose a password and a second factor. Both take effect at /auth/verify.
      security: []
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/InvitationAcceptance" } },
          }
      responses:
        "200":
          description: The enrollment challenge.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Challenge" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code. The response is the same for an unknown email.
      security: []
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/PasswordResetRequest" } },
          }
      responses:
        "204": { description: The request was accepted. }
        default: { $ref: "#/components/responses/Failure" }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a password with a reset code and revoke all sessions.
      security: []
      requestBody:
        required: true
        content:
          {
            application/json:
              {
                schema:
                  { $ref: "#/components/schemas/PasswordResetConfirmation" },
              },
          }
      responses:
        "204": { description: The password is set. }
        default: { $ref: "#/components/responses/Failure" }
  /auth/password:
    post:
      operationId: changePassword
      summary: Change the caller's password and revoke their other sessions. Any role.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/PasswordChange" } },
          }
      responses:
        "204": { description: The password is changed. }
        default: { $ref: "#/components/responses/Failure" }
  /me:
    get:
      operationId: getProfile
      summary: Read the caller's profile. Any role.
      responses:
        "200":
          description: The profile.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Profile" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /devices:
    put:
      operationId: registerDevice
      summary: Replace the push registration of the session's device. Any role.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/DeviceRegistration" } },
          }
      responses:
        "204": { description: The device is registered. }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: unregisterDevice
      summary: Delete the push registration of the session's device. Any role.
      responses:
        "204": { description: The device has no registration. }
        default: { $ref: "#/components/responses/Failure" }

  /outbox:
    post:
      operationId: applyOutbox
      summary: Apply queued writes in order. Any role; each item is authorized separately.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/OutboxBatch" } },
          }
      responses:
        "200":
          description: One result per item, in request order.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/OutboxBatchResult" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /sync:
    get:
      operationId: getSyncPage
      summary: Read the caller's own cases changed after a cursor. Any role; only responders receive cases.
      parameters:
        - { name: since, in: query, schema: { type: string } }
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of changes.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/SyncPage" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /websocket:
    get:
      operationId: openWebSocket
      summary: Receive a signal whenever the caller should sync. Any role.
      description: |
        Authenticate with the Authorization header, or with the subprotocols `bearer, <token>`.
        Each message is `{"type":"sync"}`. The socket closes when the session ends.
      responses:
        "101": { description: The connection is upgraded. }
        default: { $ref: "#/components/responses/Failure" }

  /cases:
    get:
      operationId: listCases
      summary: Page through the queue, oldest first. Coordinator.
      parameters:
        - $ref: "#/components/parameters/StatusFilter"
        - $ref: "#/components/parameters/TeamFilter"
        - {
            name: minRiskScore,
            in: query,
            schema: { $ref: "#/components/schemas/RiskScore" },
          }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of the queue.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/CaseSummaryPage" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /cases/counts:
    get:
      operationId: countCases
      summary: Count the queue. Coordinator.
      parameters:
        - $ref: "#/components/parameters/StatusFilter"
        - $ref: "#/components/parameters/TeamFilter"
      responses:
        "200":
          description: The counts.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/CaseCounts" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /cases/search:
    post:
      operationId: searchCases
      summary: Find cases by case number, incident number or subject name, newest first. Coordinator.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/CaseSearch" } },
          }
      responses:
        "200":
          description: One page of matches.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/CaseSummaryPage" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /cases/{id}:
    get:
      operationId: getCase
      summary: Read a case and log the view. Coordinator, or the responder who created it.
      parameters:
        - $ref: "#/components/parameters/RecordId"
      responses:
        "200":
          description: The case.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Case" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /cases/{id}/status:
    post:
      operationId: changeCaseStatus
      summary: Move a case to a following status. Coordinator.
      parameters:
        - $ref: "#/components/parameters/RecordId"
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/StatusEventPayload" } },
          }
      responses:
        "200":
          description: The updated case.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Case" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /cases/{id}/addenda:
    post:
      operationId: createAddendum
      summary: Append an addendum. Coordinator, or the responder who created the case.
      parameters:
        - $ref: "#/components/parameters/RecordId"
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/AddendumPayload" } },
          }
      responses:
        "200":
          description: The updated case.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Case" } },
            }
        default: { $ref: "#/components/responses/Failure" }

  /notifications:
    get:
      operationId: listNotifications
      summary: Page through the caller's inbox, newest first. Responder.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of the inbox, without cases that ended over 30 days ago.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/NotificationPage" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark notifications read. Responder.
      requestBody:
        required: true
        content:
          {
            application/json:
              {
                schema: { $ref: "#/components/schemas/NotificationSelection" },
              },
          }
      responses:
        "204": { description: The notifications are read. }
        default: { $ref: "#/components/responses/Failure" }

  /services:
    get:
      operationId: listServices
      summary: Read the whole directory, by name. Any role; only admins receive inactive services.
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        "200":
          description: The directory.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/ServiceList" } },
            }
        "304": { description: The directory matches If-None-Match. }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createService
      summary: Add a service. Admin.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/ServiceInput" } },
          }
      responses:
        "201":
          description: The new service.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Service" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /services/import:
    post:
      operationId: importServices
      summary: Create and update services from a CSV file. Admin.
      parameters:
        - $ref: "#/components/parameters/DryRun"
      requestBody: { $ref: "#/components/requestBodies/CsvFile" }
      responses:
        "200":
          description: What was written, or with dryRun what would be.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/ImportResult" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /services/{id}:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    patch:
      operationId: updateService
      summary: Change the given fields of a service. Admin.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/ServiceInput" } },
          }
      responses:
        "200":
          description: The updated service.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Service" } },
            }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteService
      summary: Hide a service. Its referrals keep it. Admin.
      responses:
        "204": { description: The service is hidden. }
        default: { $ref: "#/components/responses/Failure" }

  /agency:
    get:
      operationId: getAgency
      summary: Read the caller's agency and its set-up progress. Admin.
      responses:
        "200":
          description: The agency.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Agency" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /teams:
    get:
      operationId: listTeams
      summary: Read all teams, by name. Coordinator or admin.
      responses:
        "200":
          description: The teams.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/TeamList" } },
            }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createTeam
      summary: Add a team. Admin.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/TeamInput" } },
          }
      responses:
        "201":
          description: The new team.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Team" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /teams/{id}:
    patch:
      operationId: updateTeam
      summary: Change the given fields of a team. Admin.
      parameters:
        - $ref: "#/components/parameters/RecordId"
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/TeamInput" } },
          }
      responses:
        "200":
          description: The updated team.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Team" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /users:
    get:
      operationId: listUsers
      summary: Page through users, by name. Admin.
      parameters:
        - {
            name: search,
            in: query,
            description: Part of a staff name or email.,
            schema: { type: string, maxLength: 200 },
          }
        - {
            name: role,
            in: query,
            schema: { $ref: "#/components/schemas/Role" },
          }
        - {
            name: status,
            in: query,
            schema: { $ref: "#/components/schemas/UserStatus" },
          }
        - $ref: "#/components/parameters/TeamFilter"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of users.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/UserPage" } },
            }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: inviteUser
      summary: Create a user and mail their invitation. Admin.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/UserInvitation" } },
          }
      responses:
        "201":
          description: The new user.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/User" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /users/import:
    post:
      operationId: importUsers
      summary: Invite users from a CSV file. Existing users are never changed. Admin.
      parameters:
        - $ref: "#/components/parameters/DryRun"
      requestBody: { $ref: "#/components/requestBodies/CsvFile" }
      responses:
        "200":
          description: What was written, or with dryRun what would be.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/ImportResult" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /users/{id}:
    parameters:
      - $ref: "#/components/parameters/RecordId"
    get:
      operationId: getUser
      summary: Read a user. Admin.
      responses:
        "200":
          description: The user.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/User" } },
            }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: updateUser
      summary: Change the given fields of a user. Admin.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/UserUpdate" } },
          }
      responses:
        "200":
          description: The updated user.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/User" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /users/{id}/invitation:
    post:
      operationId: resendInvitation
      summary: Replace an invited user's invitation and mail it. Admin.
      parameters:
        - $ref: "#/components/parameters/RecordId"
      responses:
        "204": { description: The invitation is queued. }
        default: { $ref: "#/components/responses/Failure" }
  /users/{id}/unlock:
    post:
      operationId: releaseLockout
      summary: Clear a user's sign-in failures. Admin.
      parameters:
        - $ref: "#/components/parameters/RecordId"
      responses:
        "204": { description: The user can sign in. }
        default: { $ref: "#/components/responses/Failure" }
  /users/{id}/reset-credentials:
    post:
      operationId: resetCredentials
      summary: Revoke sessions, clear the password and second factor, and mail a new invitation. Admin.
      parameters:
        - $ref: "#/components/parameters/RecordId"
      responses:
        "204": { description: The credentials are cleared. }
        default: { $ref: "#/components/responses/Failure" }

  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: Read rankings, and the caller's streak and badges. Responder or coordinator.
      parameters:
        - {
            name: period,
            in: query,
            description: Defaults to week.,
            schema: { $ref: "#/components/schemas/LeaderboardPeriod" },
          }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: The leaderboard. cursor and limit page through users.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Leaderboard" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /outcomes:
    get:
      operationId: getOutcomes
      summary: Read outcome figures, by default for the last 30 days. Admin.
      parameters:
        - $ref: "#/components/parameters/FromDate"
        - $ref: "#/components/parameters/ToDate"
        - $ref: "#/components/parameters/TeamFilter"
      responses:
        "200":
          description: The figures. With teamId, every figure covers that team alone.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/Outcomes" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /outcomes/export:
    get:
      operationId: exportOutcomes
      summary: Export outcome figures as CSV. Admin.
      parameters:
        - $ref: "#/components/parameters/FromDate"
        - $ref: "#/components/parameters/ToDate"
        - $ref: "#/components/parameters/TeamFilter"
      responses:
        "200": { $ref: "#/components/responses/CsvExport" }
        default: { $ref: "#/components/responses/Failure" }
  /audit:
    get:
      operationId: listAuditEntries
      summary: Page through the audit log, newest first. Admin.
      parameters:
        - $ref: "#/components/parameters/UserFilter"
        - $ref: "#/components/parameters/CaseFilter"
        - $ref: "#/components/parameters/CaseNumberFilter"
        - $ref: "#/components/parameters/IncludeLists"
        - $ref: "#/components/parameters/FromDate"
        - $ref: "#/components/parameters/ToDate"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of entries.
          content:
            {
              application/json:
                { schema: { $ref: "#/components/schemas/AuditEntryPage" } },
            }
        default: { $ref: "#/components/responses/Failure" }
  /audit/export:
    get:
      operationId: exportAuditEntries
      summary: Stream the audit log as CSV. Admin.
      parameters:
        - $ref: "#/components/parameters/UserFilter"
        - $ref: "#/components/parameters/CaseFilter"
        - $ref: "#/components/parameters/CaseNumberFilter"
        - $ref: "#/components/parameters/IncludeLists"
        - $ref: "#/components/parameters/FromDate"
        - $ref: "#/components/parameters/ToDate"
      responses:
        "200": { $ref: "#/components/responses/CsvExport" }
        default: { $ref: "#/components/responses/Failure" }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    RecordId:
      {
        name: id,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    Cursor:
      {
        name: cursor,
        in: query,
        description: The nextCursor of the previous page.,
        schema: { type: string },
      }
    Limit:
      {
        name: limit,
        in: query,
        schema: { type: integer, minimum: 1, maximum: 200, default: 50 },
      }
    DryRun:
      {
        name: dryRun,
        in: query,
        description: Preview without writing.,
        schema: { type: boolean },
      }
    StatusFilter:
      name: status
      in: query
      description: Repeatable. Defaults to all non-final statuses.
      schema:
        { type: array, items: { $ref: "#/components/schemas/CaseStatus" } }
    TeamFilter:
      { name: teamId, in: query, schema: { type: string, format: uuid } }
    UserFilter:
      { name: userId, in: query, schema: { type: string, format: uuid } }
    CaseFilter:
      { name: caseId, in: query, schema: { type: string, format: uuid } }
    CaseNumberFilter:
      {
        name: caseNumber,
        in: query,
        description: The first 8 hex digits of a case ID.,
        schema: { type: string, example: 7F3A-91C2 },
      }
    IncludeLists:
      {
        name: includeLists,
        in: query,
        description: "With a case filter, add the queue pages, searches and sync pages that returned the case.",
        schema: { type: boolean },
      }
    FromDate:
      {
        name: from,
        in: query,
        description: "Inclusive, in the agency's time zone.",
        schema: { type: string, format: date },
      }
    ToDate:
      {
        name: to,
        in: query,
        description: "Inclusive, in the agency's time zone.",
        schema: { type: string, format: date },
      }

  requestBodies:
    CsvFile:
      required: true
      content: { text/csv: { schema: { type: string, format: binary } } }

  responses:
    Failure:
      description: The request failed.
      content:
        { application/json: { schema: { $ref: "#/components/schemas/Error" } } }
    CsvExport:
      description: A CSV file with one line per row. A failure during the stream aborts the connection.
      headers:
        Content-Disposition: { required: true, schema: { type: string } }
        X-Row-Count:
          {
            required: true,
            description: The number of rows after the header.,
            schema: { type: integer },
          }
      content: { text/csv: { schema: { type: string, format: binary } } }

  schemas:
    Error:
      type: object
      required: [code, message, fieldErrors]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message:
          {
            type: string,
            description: For developers. Never holds case contents or secrets.,
          }
        fieldErrors:
          { type: array, items: { $ref: "#/components/schemas/FieldError" } }
        line:
          {
            type: integer,
            description: The line of a CSV file that could not be read.,
          }
        retryAfterSeconds:
          {
            type: integer,
            description: Set with sign_in_locked and rate_limited.,
          }
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          validation_failed,
          payload_too_large,
          rate_limited,
          unauthenticated,
          session_expired,
          session_revoked,
          user_deactivated,
          invalid_credentials,
          invalid_code,
          challenge_expired,
          sign_in_locked,
          sms_unavailable,
          forbidden,
          not_found,
          conflict,
          invalid_transition,
          consent_required,
          referral_limit_reached,
          duplicate_referral,
          dependency_failed,
          last_admin,
          csv_empty,
          csv_invalid_encoding,
          csv_malformed,
          csv_missing_column,
          service_unavailable,
          internal_error,
        ]
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        field:
          {
            type: string,
            description: "A JSON path, such as policeDetails.weaponType.",
          }
        code: { $ref: "#/components/schemas/FieldErrorCode" }
        message: { type: string }
    FieldErrorCode:
      type: string
      enum:
        [
          required,
          invalid,
          too_short,
          too_long,
          too_common,
          incorrect,
          duplicate,
          not_found,
        ]
    Readiness:
      type: object
      required: [redisReachable]
      properties:
        redisReachable:
          {
            type: boolean,
            description: "While false, mail and push deliveries wait in PostgreSQL.",
          }

    Role: { type: string, enum: [responder, coordinator, admin] }
    Discipline: { type: string, enum: [police, fire] }
    MfaMethod: { type: string, enum: [sms, totp] }
    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    NewPassword:
      {
        type: string,
        minLength: 10,
        description: At most 72 bytes. Common passwords are rejected.,
      }
    Challenge:
      type: object
      required: [challengeId, mfaMethod]
      properties:
        challengeId: { type: string, format: uuid }
        mfaMethod: { $ref: "#/components/schemas/MfaMethod" }
        phoneSuffix:
          {
            type: string,
            description: The last 4 digits of the number that received the code.,
          }
        totpUri:
          {
            type: string,
            description: "The otpauth:// link, during authenticator enrollment.",
          }
        totpSecret:
          {
            type: string,
            description: "The base32 key, during authenticator enrollment.",
          }
    ChallengeReference:
      type: object
      required: [challengeId]
      properties:
        challengeId: { type: string, format: uuid }
    ChallengeAnswer:
      type: object
      required: [challengeId, code]
      properties:
        challengeId: { type: string, format: uuid }
        code: { type: string }
    Session:
      type: object
      required: [token, expiresInSeconds, user]
      properties:
        token: { type: string }
        expiresInSeconds: { type: integer }
        user: { $ref: "#/components/schemas/Profile" }
    Profile:
      type: object
      required:
        [
          id,
          agencyId,
          agencyName,
          timeZone,
          teamId,
          teamName,
          role,
          discipline,
          displayName,
          email,
          phone,
          mfaEnabled,
          active,
        ]
      properties:
        id: { type: string, format: uuid }
        agencyId: { type: string, format: uuid }
        agencyName: { type: string }
        timeZone: { type: string }
        teamId: { type: string, format: uuid, nullable: true }
        teamName: { type: string, nullable: true }
        role: { $ref: "#/components/schemas/Role" }
        discipline:
          {
            nullable: true,
            allOf: [{ $ref: "#/components/schemas/Discipline" }],
          }
        displayName: { type: string }
        email: { type: string }
        phone: { type: string }
        mfaEnabled: { type: boolean }
        active: { type: boolean }
    InvitationReference:
      type: object
      required: [code]
      properties:
        code:
          {
            type: string,
            description: "Letter case, spaces and hyphens are ignored.",
          }
    Invitation:
      type: object
      required: [email, displayName, agencyName, phone, mfaMethods]
      properties:
        email: { type: string }
        displayName: { type: string }
        agencyName: { type: string }
        phone: { type: string }
        mfaMethods:
          { type: array, items: { $ref: "#/components/schemas/MfaMethod" } }
    InvitationAcceptance:
      type: object
      required: [code, password, mfaMethod]
      properties:
        code: { type: string }
        password: { $ref: "#/components/schemas/NewPassword" }
        mfaMethod: { $ref: "#/components/schemas/MfaMethod" }
        phone: { type: string, description: E.164. Required with sms. }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string }
    PasswordResetConfirmation:
      type: object
      required: [code, password]
      properties:
        code: { type: string }
        password: { $ref: "#/components/schemas/NewPassword" }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string }
        newPassword: { $ref: "#/components/schemas/NewPassword" }
    DeviceRegistration:
      type: object
      properties:
        pushToken:
          {
            type: string,
            maxLength: 4096,
            description: Absent when the OS provides no token.,
          }
        platform: { $ref: "#/components/schemas/DevicePlatform" }
    DevicePlatform: { type: string, enum: [ios, android] }

    CaseStatus:
      type: string
      enum:
        [
          draft,
          queued,
          submitted,
          under_review,
          referred,
          in_progress,
          resolved,
          closed_no_contact,
        ]
    Need:
      {
        type: string,
        enum: [mental_health, substance_use, housing, medical, food, other],
      }
    Disposition:
      { type: string, enum: [diverted, arrested, transported, declined] }
    AgeRange:
      type: string
      enum:
        [
          under_12,
          "12_17",
          "18_24",
          "25_34",
          "35_44",
          "45_54",
          "55_64",
          65_plus,
          unknown,
        ]
    RiskScore: { type: integer, minimum: 0, maximum: 3 }
    ReferralOutcome:
      { type: string, enum: [pending, accepted, declined, no_show, completed] }
    Specialist:
      { type: string, enum: [cit_officer, co_responder, mobile_crisis_team] }
    WeaponType: { type: string, enum: [none, firearm, knife, other] }
    OffenseLevel: { type: string, enum: [none, misdemeanor, felony] }
    ForceLevel: { type: string, enum: [none, handcuffs, reportable_force] }
    CommitmentType: { type: string, enum: [none, voluntary, involuntary] }
    IncidentType:
      {
        type: string,
        enum:
          [
            behavioral,
            overdose,
            altered_mental_status,
            welfare_check,
            lift_assist,
            other,
          ],
      }
    ResponsivenessLevel:
      { type: string, enum: [alert, verbal, painful, unresponsive] }
    NaloxoneResponse:
      { type: string, enum: [not_administered, improved, unchanged, worse] }
    TransportDestination:
      {
        type: string,
        enum:
          [
            none,
            emergency_department,
            mental_health_facility,
            substance_use_facility,
            other,
          ],
      }
    PoliceDetails:
      type: object
      properties:
        specialistsOnScene:
          { type: array, items: { $ref: "#/components/schemas/Specialist" } }
        weaponType: { $ref: "#/components/schemas/WeaponType" }
        arrestableOffense: { $ref: "#/components/schemas/OffenseLevel" }
        forceLevel: { $ref: "#/components/schemas/ForceLevel" }
        commitmentType: { $ref: "#/components/schemas/CommitmentType" }
    FireDetails:
      type: object
      properties:
        incidentType: { $ref: "#/components/schemas/IncidentType" }
        responsivenessLevel:
          { $ref: "#/components/schemas/ResponsivenessLevel" }
        naloxoneResponse: { $ref: "#/components/schemas/NaloxoneResponse" }
        transportDestination:
          { $ref: "#/components/schemas/TransportDestination" }
    CasePayload:
      type: object
      description: A submitted assessment. Needs lat and lng, or locationNote. The details must match discipline.
      required:
        [
          id,
          discipline,
          queuedAt,
          encounterAt,
          riskSuicide,
          riskViolence,
          riskMedical,
          needs,
          disposition,
        ]
      properties:
        id: { type: string, format: uuid }
        discipline: { $ref: "#/components/schemas/Discipline" }
        queuedAt:
          {
            type: string,
            format: date-time,
            description: A time in the future or over 30 days old counts as the arrival time.,
          }
        encounterAt: { type: string, format: date-time }
        lat:
          {
            type: number,
            format: double,
            minimum: -90,
            maximum: 90,
            nullable: true,
          }
        lng:
          {
            type: number,
            format: double,
            minimum: -180,
            maximum: 180,
            nullable: true,
          }
        locationNote:
          {
            type: string,
            maxLength: 500,
            x-go-type-skip-optional-pointer: true,
          }
        incidentNumber: { type: string, maxLength: 200, nullable: true }
        subjectName: { type: string, maxLength: 200, nullable: true }
        subjectAgeRange: { $ref: "#/components/schemas/AgeRange" }
        subjectContact: { type: string, maxLength: 200, nullable: true }
        consent: { type: boolean, x-go-type-skip-optional-pointer: true }
        # Pointers in Go, so that an absent score differs from 0.
        riskSuicide:
          { type: integer, minimum: 0, maximum: 3, x-go-type: "*int" }
        riskViolence:
          { type: integer, minimum: 0, maximum: 3, x-go-type: "*int" }
        riskMedical:
          { type: integer, minimum: 0, maximum: 3, x-go-type: "*int" }
        needs:
          {
            type: array,
            minItems: 1,
            items: { $ref: "#/components/schemas/Need" },
          }
        disposition: { $ref: "#/components/schemas/Disposition" }
        narrative:
          {
            type: string,
            maxLength: 4000,
            x-go-type-skip-optional-pointer: true,
          }
        policeDetails: { $ref: "#/components/schemas/PoliceDetails" }
        fireDetails: { $ref: "#/components/schemas/FireDetails" }
    ReferralPayload:
      type: object
      required: [id, caseId, serviceId]
      properties:
        id: { type: string, format: uuid }
        caseId: { type: string, format: uuid }
        serviceId: { type: string, format: uuid }
        note:
          {
            type: string,
            maxLength: 500,
            x-go-type-skip-optional-pointer: true,
          }
    AddendumPayload:
      type: object
      required: [id, text]
      properties:
        id: { type: string, format: uuid }
        caseId:
          {
            type: string,
            format: uuid,
            description: Required in the outbox.,
            x-go-type-skip-optional-pointer: true,
          }
        text: { type: string, maxLength: 4000 }
        at:
          {
            type: string,
            format: date-time,
            x-go-type-skip-optional-pointer: true,
          }
    StatusEventPayload:
      type: object
      required: [from, to]
      properties:
        caseId:
          {
            type: string,
            format: uuid,
            description: Required in the outbox.,
            x-go-type-skip-optional-pointer: true,
          }
        from: { $ref: "#/components/schemas/CaseStatus" }
        to: { $ref: "#/components/schemas/CaseStatus" }
        note:
          {
            type: string,
            maxLength: 500,
            x-go-type-skip-optional-pointer: true,
          }
    ReferralOutcomePayload:
      type: object
      required: [caseId, referralId, from, to]
      properties:
        caseId: { type: string, format: uuid }
        referralId: { type: string, format: uuid }
        from: { $ref: "#/components/schemas/ReferralOutcome" }
        to: { $ref: "#/components/schemas/ReferralOutcome" }
    CaseViewPayload:
      type: object
      required: [caseId, at]
      properties:
        caseId: { type: string, format: uuid }
        at: { type: string, format: date-time }
    OutboxEntity:
      {
        type: string,
        enum:
          [case, referral, addendum, status_event, referral_outcome, case_view],
      }
    OutboxItem:
      type: object
      required: [id, entity, payload]
      properties:
        id:
          {
            type: string,
            minLength: 1,
            maxLength: 64,
            description: "The idempotency key, unique per user.",
          }
        entity: { $ref: "#/components/schemas/OutboxEntity" }
        payload:
          description: Decoded per item, so an invalid payload rejects that item alone.
          x-go-type: json.RawMessage
          anyOf:
            - $ref: "#/components/schemas/CasePayload"
            - $ref: "#/components/schemas/ReferralPayload"
            - $ref: "#/components/schemas/AddendumPayload"
            - $ref: "#/components/schemas/StatusEventPayload"
            - $ref: "#/components/schemas/ReferralOutcomePayload"
            - $ref: "#/components/schemas/CaseViewPayload"
    OutboxBatch:
      type: object
      required: [items]
      properties:
        items:
          {
            type: array,
            maxItems: 50,
            items: { $ref: "#/components/schemas/OutboxItem" },
          }
    OutboxItemStatus:
      type: string
      description: rejected is permanent; failed can be retried.
      enum: [applied, duplicate, rejected, failed]
    OutboxItemResult:
      type: object
      required: [id, status]
      properties:
        id: { type: string }
        status: { $ref: "#/components/schemas/OutboxItemStatus" }
        error: { $ref: "#/components/schemas/Error" }
    OutboxBatchResult:
      type: object
      required: [results, cases]
      properties:
        results:
          {
            type: array,
            items: { $ref: "#/components/schemas/OutboxItemResult" },
          }
        cases:
          type: array
          description: The current copy of each case that an applied or duplicate item changed, if the caller may read it.
          items: { $ref: "#/components/schemas/Case" }
    SyncPage:
      type: object
      required:
        [
          cases,
          expiredCaseIds,
          cursor,
          hasMore,
          profileRevision,
          servicesRevision,
        ]
      properties:
        cases: { type: array, items: { $ref: "#/components/schemas/Case" } }
        expiredCaseIds:
          {
            type: array,
            description: Cases that ended over 30 days ago.,
            items: { type: string, format: uuid },
          }
        cursor: { type: string }
        hasMore: { type: boolean }
        profileRevision:
          { type: string, description: Changes when GET /me does. }
        servicesRevision:
          { type: string, description: Changes when GET /services does. }
    Case:
      type: object
      required:
        [
          id,
          agencyId,
          teamId,
          teamName,
          createdBy,
          createdByName,
          discipline,
          status,
          encounterAt,
          lat,
          lng,
          locationNote,
          incidentNumber,
          subjectName,
          subjectAgeRange,
          subjectContact,
          consent,
          riskSuicide,
          riskViolence,
          riskMedical,
          needs,
          disposition,
          narrative,
          queuedAt,
          submittedAt,
          resolvedAt,
          endedAt,
          updatedAt,
          version,
          referrals,
          statusEvents,
          addenda,
        ]
      properties:
        id: { type: string, format: uuid }
        agencyId: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        teamName: { type: string }
        createdBy: { type: string, format: uuid }
        createdByName: { type: string }
        discipline: { $ref: "#/components/schemas/Discipline" }
        status: { $ref: "#/components/schemas/CaseStatus" }
        encounterAt: { type: string, format: date-time }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        locationNote: { type: string }
        incidentNumber: { type: string, nullable: true }
        subjectName: { type: string, nullable: true }
        subjectAgeRange: { $ref: "#/components/schemas/AgeRange" }
        subjectContact: { type: string, nullable: true }
        consent: { type: boolean }
        riskSuicide: { $ref: "#/components/schemas/RiskScore" }
        riskViolence: { $ref: "#/components/schemas/RiskScore" }
        riskMedical: { $ref: "#/components/schemas/RiskScore" }
        needs: { type: array, items: { $ref: "#/components/schemas/Need" } }
        disposition: { $ref: "#/components/schemas/Disposition" }
        narrative: { type: string }
        policeDetails: { $ref: "#/components/schemas/PoliceDetails" }
        fireDetails: { $ref: "#/components/schemas/FireDetails" }
        queuedAt: { type: string, format: date-time }
        submittedAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time, nullable: true }
        endedAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: When the case reached resolved or closed_no_contact.,
          }
        updatedAt: { type: string, format: date-time }
        version: { type: integer }
        referrals:
          { type: array, items: { $ref: "#/components/schemas/Referral" } }
        statusEvents:
          { type: array, items: { $ref: "#/components/schemas/StatusEvent" } }
        addenda:
          { type: array, items: { $ref: "#/components/schemas/Addendum" } }
    Referral:
      type: object
      required:
        [
          id,
          caseId,
          serviceId,
          serviceName,
          servicePhone,
          note,
          outcome,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        caseId: { type: string, format: uuid }
        serviceId: { type: string, format: uuid }
        serviceName: { type: string }
        servicePhone: { type: string }
        note: { type: string }
        outcome: { $ref: "#/components/schemas/ReferralOutcome" }
        updatedAt: { type: string, format: date-time }
    StatusEvent:
      type: object
      required: [id, caseId, from, to, byUserId, byUserName, at, note]
      properties:
        id: { type: string, format: uuid }
        caseId: { type: string, format: uuid }
        from: { $ref: "#/components/schemas/CaseStatus" }
        to: { $ref: "#/components/schemas/CaseStatus" }
        byUserId: { type: string, format: uuid }
        byUserName: { type: string }
        at: { type: string, format: date-time }
        note: { type: string }
    Addendum:
      type: object
      required: [id, caseId, byUserId, byUserName, text, at]
      properties:
        id: { type: string, format: uuid }
        caseId: { type: string, format: uuid }
        byUserId: { type: string, format: uuid }
        byUserName: { type: string }
        text: { type: string }
        at: { type: string, format: date-time }
    CaseSummary:
      type: object
      description: A queue row. Holds no name, contact, location or narrative.
      required:
        [
          id,
          teamId,
          teamName,
          discipline,
          status,
          submittedAt,
          riskSuicide,
          riskViolence,
          riskMedical,
          needs,
          disposition,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        teamName: { type: string }
        discipline: { $ref: "#/components/schemas/Discipline" }
        status: { $ref: "#/components/schemas/CaseStatus" }
        submittedAt: { type: string, format: date-time }
        riskSuicide: { $ref: "#/components/schemas/RiskScore" }
        riskViolence: { $ref: "#/components/schemas/RiskScore" }
        riskMedical: { $ref: "#/components/schemas/RiskScore" }
        needs: { type: array, items: { $ref: "#/components/schemas/Need" } }
        disposition: { $ref: "#/components/schemas/Disposition" }
        version: { type: integer }
    CaseSummaryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: "#/components/schemas/CaseSummary" } }
        nextCursor: { type: string, nullable: true }
    CaseCounts:
      type: object
      description: Each count stops at 1000.
      required: [caseCount, highRiskCount]
      properties:
        caseCount: { type: integer }
        highRiskCount: { type: integer }
    CaseSearch:
      type: object
      required: [query]
      properties:
        query: { type: string, minLength: 2, maxLength: 200 }
        cursor: { type: string }
        limit: { type: integer, minimum: 1, maximum: 200 }

    Notification:
      type: object
      required: [id, caseId, status, at, readAt]
      properties:
        id: { type: string, format: uuid }
        caseId: { type: string, format: uuid }
        status: { $ref: "#/components/schemas/CaseStatus" }
        at: { type: string, format: date-time }
        readAt: { type: string, format: date-time, nullable: true }
    NotificationPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items:
          { type: array, items: { $ref: "#/components/schemas/Notification" } }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer }
    NotificationSelection:
      type: object
      description: Without ids and caseId, selects all of the caller's notifications.
      properties:
        ids:
          { type: array, maxItems: 200, items: { type: string, format: uuid } }
        caseId: { type: string, format: uuid }

    Service:
      type: object
      required: [id, agencyId, name, categories, phone, hours, address, active]
      properties:
        id: { type: string, format: uuid }
        agencyId: { type: string, format: uuid }
        name: { type: string }
        categories:
          { type: array, items: { $ref: "#/components/schemas/Need" } }
        phone: { type: string }
        hours: { type: string }
        address: { type: string }
        active: { type: boolean }
    ServiceInput:
      type: object
      description: A new service needs name and categories.
      properties:
        name: { type: string, maxLength: 200 }
        categories:
          {
            type: array,
            minItems: 1,
            items: { $ref: "#/components/schemas/Need" },
          }
        phone: { type: string, maxLength: 200 }
        hours: { type: string, maxLength: 500 }
        address: { type: string, maxLength: 500 }
        active: { type: boolean }
    ServiceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Service" } }
        nextCursor: { type: string, nullable: true, description: Always null. }

    Agency:
      type: object
      required:
        [id, name, timeZone, createdAt, teamCount, serviceCount, userCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timeZone: { type: string }
        createdAt: { type: string, format: date-time }
        teamCount: { type: integer }
        serviceCount: { type: integer }
        userCount: { type: integer }
    Team:
      type: object
      required:
        [id, agencyId, name, discipline, streakResetGapDays, memberCount]
      properties:
        id: { type: string, format: uuid }
        agencyId: { type: string, format: uuid }
        name: { type: string }
        discipline: { $ref: "#/components/schemas/Discipline" }
        streakResetGapDays: { type: integer }
        memberCount: { type: integer }
    TeamInput:
      type: object
      description: A new team needs name and discipline.
      properties:
        name: { type: string, maxLength: 200 }
        discipline: { $ref: "#/components/schemas/Discipline" }
        streakResetGapDays:
          {
            type: integer,
            minimum: 1,
            maximum: 14,
            description: Whole shift days without a submission that reset a streak. Defaults to 2.,
          }
    TeamList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Team" } }
        nextCursor: { type: string, nullable: true, description: Always null. }
    UserStatus: { type: string, enum: [active, invited, locked, deactivated] }
    User:
      type: object
      required:
        [
          id,
          agencyId,
          teamId,
          teamName,
          role,
          discipline,
          displayName,
          email,
          phone,
          mfaEnabled,
          active,
          status,
        ]
      properties:
        id: { type: string, format: uuid }
        agencyId: { type: string, format: uuid }
        teamId: { type: string, format: uuid, nullable: true }
        teamName: { type: string, nullable: true }
        role: { $ref: "#/components/schemas/Role" }
        discipline:
          {
            nullable: true,
            allOf: [{ $ref: "#/components/schemas/Discipline" }],
          }
        displayName: { type: string }
        email: { type: string }
        phone: { type: string }
        mfaEnabled: { type: boolean }
        active: { type: boolean }
        status: { $ref: "#/components/schemas/UserStatus" }
    UserInvitation:
      type: object
      required: [displayName, email, role]
      properties:
        displayName: { type: string, maxLength: 200 }
        email: { type: string, maxLength: 254 }
        role: { $ref: "#/components/schemas/Role" }
        teamId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: Required for a responder.,
          }
        phone:
          {
            type: string,
            maxLength: 200,
            x-go-type-skip-optional-pointer: true,
          }
    UserUpdate:
      type: object
      properties:
        displayName: { type: string, maxLength: 200 }
        role: { $ref: "#/components/schemas/Role" }
        teamId:
          type: string
          format: uuid
          nullable: true
          description: null removes a coordinator or an admin from their team.
          x-go-type: nullable.Nullable[openapi_types.UUID]
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        active: { type: boolean }
    UserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/User" } }
        nextCursor: { type: string, nullable: true }

    ImportResult:
      type: object
      required: [createdCount, updatedCount, unchangedCount, rows, rowErrors]
      properties:
        createdCount: { type: integer }
        updatedCount: { type: integer }
        unchangedCount: { type: integer }
        rows: { type: array, items: { $ref: "#/components/schemas/ImportRow" } }
        rowErrors:
          {
            type: array,
            items: { $ref: "#/components/schemas/ImportRowError" },
          }
    ImportAction: { type: string, enum: [create, update, unchanged] }
    ImportRow:
      type: object
      description: A service row has categories, phone, hours and address. A user row has email, role and teamName.
      required: [line, action, name]
      properties:
        line: { type: integer }
        action: { $ref: "#/components/schemas/ImportAction" }
        name: { type: string }
        categories:
          { type: array, items: { $ref: "#/components/schemas/Need" } }
        phone: { type: string }
        hours: { type: string }
        address: { type: string }
        email: { type: string }
        role: { $ref: "#/components/schemas/Role" }
        teamName: { type: string }
    ImportRowError:
      type: object
      description: A skipped row and its first invalid field.
      required: [line, name, field, code, message]
      properties:
        line: { type: integer }
        name:
          {
            type: string,
            description: "The row's name cell, which can be empty.",
          }
        field: { type: string }
        code: { $ref: "#/components/schemas/FieldErrorCode" }
        message: { type: string }

    LeaderboardPeriod: { type: string, enum: [week, month] }
    Leaderboard:
      type: object
      required:
        [
          period,
          users,
          nextCursor,
          userCount,
          currentUser,
          teams,
          streak,
          badges,
        ]
      properties:
        period: { $ref: "#/components/schemas/LeaderboardPeriod" }
        users:
          { type: array, items: { $ref: "#/components/schemas/UserRanking" } }
        nextCursor: { type: string, nullable: true }
        userCount:
          { type: integer, description: The number of ranked responders. }
        currentUser:
          {
            nullable: true,
            description: The caller's row; null for a coordinator.,
            allOf: [{ $ref: "#/components/schemas/UserRanking" }],
          }
        teams:
          { type: array, items: { $ref: "#/components/schemas/TeamRanking" } }
        streak: { $ref: "#/components/schemas/Streak" }
        badges: { type: array, items: { $ref: "#/components/schemas/Badge" } }
    UserRanking:
      type: object
      required: [userId, displayName, teamName, rank, points]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        teamName: { type: string }
        rank: { type: integer }
        points: { type: integer }
    TeamRanking:
      type: object
      required: [teamId, name, discipline, rank, points]
      properties:
        teamId: { type: string, format: uuid }
        name: { type: string }
        discipline: { $ref: "#/components/schemas/Discipline" }
        rank: { type: integer }
        points: { type: integer }
    Streak:
      type: object
      required: [current, best, lastActiveDate]
      properties:
        current: { type: integer }
        best: { type: integer }
        lastActiveDate: { type: string, format: date, nullable: true }
    BadgeCode:
      {
        type: string,
        enum:
          [first_assessment, diversions_10, streak_7, completed_referrals_5],
      }
    Badge:
      type: object
      required: [code, earnedAt, progress, target]
      properties:
        code: { $ref: "#/components/schemas/BadgeCode" }
        earnedAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: null until the badge is earned.,
          }
        progress: { type: integer }
        target: { type: integer }

    Outcomes:
      type: object
      required:
        [
          from,
          to,
          agencyTotals,
          previousTotals,
          teams,
          months,
          arrestableOffense,
          dispositions,
          needs,
          services,
        ]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        agencyTotals: { $ref: "#/components/schemas/OutcomeTotals" }
        previousTotals:
          {
            description: The period of equal length that ends the day before from.,
            allOf: [{ $ref: "#/components/schemas/OutcomeTotals" }],
          }
        teams:
          { type: array, items: { $ref: "#/components/schemas/TeamOutcomes" } }
        months:
          {
            type: array,
            description: "The calendar months of the period, oldest first, extended back to at least 6.",
            items: { $ref: "#/components/schemas/MonthOutcomes" },
          }
        arrestableOffense:
          {
            description: Police cases with a misdemeanor or felony.,
            allOf: [{ $ref: "#/components/schemas/DiversionTotals" }],
          }
        dispositions:
          {
            type: array,
            items: { $ref: "#/components/schemas/DispositionCount" },
          }
        needs:
          { type: array, items: { $ref: "#/components/schemas/NeedCount" } }
        services:
          {
            type: array,
            description: "Referrals of the period's cases, by referralCount descending.",
            items: { $ref: "#/components/schemas/ServiceOutcomes" },
          }
    DiversionTotals:
      type: object
      required: [caseCount, divertedCount, diversionRate]
      properties:
        caseCount: { type: integer }
        divertedCount: { type: integer }
        diversionRate:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 1,
            nullable: true,
          }
    OutcomeTotals:
      allOf:
        - $ref: "#/components/schemas/DiversionTotals"
        - type: object
          required: [resolvedCount, medianResolutionDays]
          properties:
            resolvedCount: { type: integer }
            medianResolutionDays:
              { type: number, format: double, nullable: true }
    TeamOutcomes:
      allOf:
        - $ref: "#/components/schemas/OutcomeTotals"
        - type: object
          required: [teamId, name, discipline]
          properties:
            teamId: { type: string, format: uuid }
            name: { type: string }
            discipline: { $ref: "#/components/schemas/Discipline" }
    MonthOutcomes:
      allOf:
        - $ref: "#/components/schemas/DiversionTotals"
        - type: object
          required: [month]
          properties:
            month: { type: string, example: 2027-01 }
    DispositionCount:
      type: object
      required: [disposition, caseCount]
      properties:
        disposition: { $ref: "#/components/schemas/Disposition" }
        caseCount: { type: integer }
    NeedCount:
      type: object
      required: [need, caseCount]
      properties:
        need: { $ref: "#/components/schemas/Need" }
        caseCount: { type: integer }
    ServiceOutcomes:
      type: object
      required:
        [
          serviceId,
          name,
          referralCount,
          pendingCount,
          acceptedCount,
          declinedCount,
          noShowCount,
          completedCount,
        ]
      properties:
        serviceId: { type: string, format: uuid }
        name: { type: string }
        referralCount: { type: integer }
        pendingCount: { type: integer }
        acceptedCount: { type: integer }
        declinedCount: { type: integer }
        noShowCount: { type: integer }
        completedCount: { type: integer }

    AuditAction:
      {
        type: string,
        enum: [view, create, update, export, login, failed_login],
      }
    AuditEventType:
      type: string
      enum:
        [
          signed_in,
          sign_in_failed,
          signed_out,
          invitation_accepted,
          password_changed,
          password_reset,
          case_created,
          case_viewed,
          status_changed,
          addendum_added,
          referral_added,
          referral_outcome_recorded,
          queue_listed,
          cases_searched,
          cases_downloaded,
          agency_created,
          user_invited,
          invitation_resent,
          user_updated,
          user_role_changed,
          user_deactivated,
          user_reactivated,
          lockout_released,
          credentials_reset,
          users_imported,
          team_created,
          team_updated,
          service_created,
          service_updated,
          service_deleted,
          services_imported,
          audit_log_read,
          audit_log_exported,
          outcomes_exported,
        ]
    AuditEntry:
      type: object
      required:
        [
          id,
          agencyId,
          userId,
          userName,
          action,
          eventType,
          caseId,
          caseIds,
          targetId,
          targetName,
          at,
          receivedAt,
          deviceId,
          ipAddress,
        ]
      properties:
        id: { type: string }
        agencyId: { type: string, format: uuid }
        userId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: null for a command run on the server.,
          }
        userName: { type: string, nullable: true }
        action: { $ref: "#/components/schemas/AuditAction" }
        eventType: { $ref: "#/components/schemas/AuditEventType" }
        caseId: { type: string, format: uuid, nullable: true }
        caseIds:
          {
            type: array,
            description: The cases that a list returned.,
            items: { type: string, format: uuid },
          }
        targetId: { type: string, format: uuid, nullable: true }
        targetName:
          {
            type: string,
            nullable: true,
            description: "The name of the user, team or service that an admin changed.",
          }
        at: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
        deviceId: { type: string }
        ipAddress: { type: string }
    AuditEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          { type: array, items: { $ref: "#/components/schemas/AuditEntry" } }
        nextCursor: { type: string, nullable: true }
