openapi: 3.0.3
info:
  title: Hostdeck
  version: 1.0.0
  description: HTTP routes, phone events and agent messages. Ids are UUIDs and instants are UTC. A resource that the caller cannot see gives 404; a guest without the permission gets 403. Invalid fields give 422 validation_failed with fieldErrors.
security: [{ sessionToken: [] }]
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [service]
      summary: Liveness. Touches no database.
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      tags: [service]
      summary: Readiness. 503 while PostgreSQL or the event listener is down.
      security: []
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /server-info:
    get:
      operationId: getServerInfo
      tags: [service]
      summary: Version and operator settings that the app needs before sign-in.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerInfo' }
        default: { $ref: '#/components/responses/Problem' }
  /address:
    get:
      operationId: getClientAddress
      tags: [service]
      summary: The caller's address.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ClientAddress' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/signup:
    post:
      operationId: signUp
      tags: [account]
      summary: Create an account. 409 email_taken, 403 signup_disabled.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/signin:
    post:
      operationId: signIn
      tags: [account]
      summary: Start a session, which lasts until 60 days after its last use. 401 invalid_credentials.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/signout:
    post:
      operationId: signOut
      tags: [account]
      summary: End this session and remove its push token.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [account]
      summary: E-mail a reset code. The answer is the same for an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      tags: [account]
      summary: Set a password by code and end all other sessions. 404 code_not_found.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ResetPasswordRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getUser
      tags: [account]
      summary: The signed-in user.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateUser
      tags: [account]
      summary: Change the display name, push token or chat id.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateUserRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
  /me/password:
    post:
      operationId: changePassword
      tags: [account]
      summary: Change the password and end all other sessions. A wrong password is a field error.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /me/deletion:
    post:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account with its rows and files. A wrong password is a field error.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeleteAccountRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /me/alert-email:
    post:
      operationId: requestAlertEmail
      tags: [account]
      summary: E-mail a confirmation code to an address for alerts. 409 channel_unavailable.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeAlertEmail
      tags: [account]
      summary: Remove the confirmed and the pending address.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
  /me/alert-email/confirm:
    post:
      operationId: confirmAlertEmail
      tags: [account]
      summary: Confirm the pending address. 404 code_not_found.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
  /pair:
    post:
      operationId: pairMachine
      tags: [machines]
      summary: Claim a computer by its pairing code. 404 code_not_found.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Machine' }
        default: { $ref: '#/components/responses/Problem' }
  /machines:
    get:
      operationId: listMachines
      tags: [machines]
      summary: All owned and shared machines, by name.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MachineList' }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}:
    get:
      operationId: getMachine
      tags: [machines]
      summary: One machine.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Machine' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: renameMachine
      tags: [machines]
      summary: Rename. Owner only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RenameMachineRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Machine' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteMachine
      tags: [machines]
      summary: Delete with its data, its shares and the agent's credential. Owner only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}/snapshot:
    get:
      operationId: getSnapshot
      tags: [machines]
      summary: The latest readings. Needs canView. 404 before the first snapshot.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Snapshot' }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}/addresses:
    get:
      operationId: listAddressChanges
      tags: [machines]
      summary: The last 20 WAN addresses, newest first, the current ones included. Needs canView.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddressChangeList' }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}/metrics:
    get:
      operationId: getMetricHistory
      tags: [machines]
      summary: History of one reading. Needs canView.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: metric
          in: query
          schema: { $ref: '#/components/schemas/Metric' }
          required: true
        - name: range
          in: query
          schema: { $ref: '#/components/schemas/MetricRange' }
          required: true
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MetricHistory' }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}/open:
    post:
      operationId: openPanel
      tags: [machines]
      summary: Open a system panel on the computer. Owner only. 409 machine_offline.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OpenPanelRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}/scripts:
    get:
      operationId: listScripts
      tags: [scripts]
      summary: All scripts, by name. Needs canView or canRun.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScriptList' }
        default: { $ref: '#/components/responses/Problem' }
  /scripts/{id}:
    get:
      operationId: getScript
      tags: [scripts]
      summary: One script. Needs canView or canRun.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Script' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateScript
      tags: [scripts]
      summary: Change the settings. Owner only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateScriptRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Script' }
        default: { $ref: '#/components/responses/Problem' }
  /schedules/preview:
    post:
      operationId: previewSchedule
      tags: [scripts]
      summary: The next occurrences strictly after `after` (default now); 3 by default.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SchedulePreviewRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SchedulePreview' }
        default: { $ref: '#/components/responses/Problem' }
  /examples:
    get:
      operationId: listExamples
      tags: [scripts]
      summary: The example library.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExampleList' }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}/installs:
    get:
      operationId: listInstalls
      tags: [scripts]
      summary: The newest install of each example. Owner only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InstallList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: installExample
      tags: [scripts]
      summary: Queue an install. Owner only. 409 agent_too_old.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InstallRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Install' }
        default: { $ref: '#/components/responses/Problem' }
  /scripts/{id}/run:
    post:
      operationId: runScript
      tags: [runs]
      summary: Queue a run. Needs canRun. 409 script_already_running while the script has an unfinished run.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Run' }
        default: { $ref: '#/components/responses/Problem' }
  /runs:
    get:
      operationId: listRuns
      tags: [runs]
      summary: Run history, newest first. One of machineId and scriptId is required. Needs canView or canRun.
      parameters:
        - name: machineId
          in: query
          schema: { type: string }
        - name: scriptId
          in: query
          schema: { type: string }
        - name: state
          in: query
          schema: { $ref: '#/components/schemas/RunState' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RunList' }
        default: { $ref: '#/components/responses/Problem' }
  /runs/{id}:
    get:
      operationId: getRun
      tags: [runs]
      summary: One run. Needs canView or canRun.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Run' }
        default: { $ref: '#/components/responses/Problem' }
  /runs/{id}/stop:
    post:
      operationId: stopRun
      tags: [runs]
      summary: Cancel or stop. Owner or requester. A finished run is returned unchanged.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Run' }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}/runs:
    delete:
      operationId: deleteRuns
      tags: [runs]
      summary: Delete the finished runs. Owner only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}/tests:
    post:
      operationId: startTest
      tags: [tests]
      summary: Queue a test. Owner only. 409 test_already_running.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StartTestRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestReport' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listTests
      tags: [tests]
      summary: Tests, newest first, the unfinished one included. Needs canView.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - name: type
          in: query
          schema: { $ref: '#/components/schemas/TestType' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestReportList' }
        default: { $ref: '#/components/responses/Problem' }
  /tests/{id}/stop:
    post:
      operationId: stopTest
      tags: [tests]
      summary: Cancel or stop. Owner only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestReport' }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}/photo:
    post:
      operationId: requestPhoto
      tags: [photos]
      summary: Queue a photo. Needs canPhoto. 409 photos_disabled.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/IdempotencyKey' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}/photos:
    get:
      operationId: listPhotos
      tags: [photos]
      summary: Photos and requests, newest first. A guest gets their own, and none without canPhoto.
      parameters:
        - { $ref: '#/components/parameters/Id' }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PhotoList' }
        default: { $ref: '#/components/responses/Problem' }
  /photos/{id}/image:
    get:
      operationId: getPhotoImage
      tags: [photos]
      summary: The JPEG. Owner, or the requester with canPhoto.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
  /photos/{id}:
    delete:
      operationId: deletePhoto
      tags: [photos]
      summary: Delete the row and the file, or cancel the request. Owner only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /favorites:
    get:
      operationId: listFavorites
      tags: [favorites]
      summary: All favorites, oldest first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FavoriteList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: addFavorite
      tags: [favorites]
      summary: Add a favorite, or return the one that exists.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddFavoriteRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Favorite' }
        default: { $ref: '#/components/responses/Problem' }
  /favorites/{id}:
    delete:
      operationId: removeFavorite
      tags: [favorites]
      summary: Remove a favorite.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /machines/{id}/shares:
    get:
      operationId: listShares
      tags: [shares]
      summary: Active shares and unexpired invites. Owner only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareList' }
        default: { $ref: '#/components/responses/Problem' }
  /shares:
    post:
      operationId: createShare
      tags: [shares]
      summary: Create an invite. Owner only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateShareRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Share' }
        default: { $ref: '#/components/responses/Problem' }
  /shares/join:
    post:
      operationId: joinShare
      tags: [shares]
      summary: Accept an invite. 404 code_not_found, 409 already_has_access.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Machine' }
        default: { $ref: '#/components/responses/Problem' }
  /shares/{id}:
    put:
      operationId: updateShare
      tags: [shares]
      summary: Change the permissions; at least one must be true. Owner only.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Permissions' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Share' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeShare
      tags: [shares]
      summary: Revoke (owner) or leave (guest).
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /alert-rules:
    get:
      operationId: getAlertSettings
      tags: [alerts]
      summary: One rule for each type, and the state of each channel.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertSettings' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateAlertRules
      tags: [alerts]
      summary: Change rules.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateAlertRulesRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertSettings' }
        default: { $ref: '#/components/responses/Problem' }
  /alert-rules/test:
    post:
      operationId: sendTestAlert
      tags: [alerts]
      summary: Send a test message now. 409 channel_unavailable, 502 delivery_failed with the reason in `detail`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TestChannelRequest' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /alerts:
    get:
      operationId: listAlerts
      tags: [alerts]
      summary: The inbox, newest first.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertList' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: clearAlerts
      tags: [alerts]
      summary: Delete every alert.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /alerts/read:
    post:
      operationId: markAlertsRead
      tags: [alerts]
      summary: Mark every alert as read.
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /agent/pairings:
    post:
      operationId: createPairing
      tags: [agent]
      summary: Get a pairing code, valid for 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MachineInfo' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PairingTicket' }
        default: { $ref: '#/components/responses/Problem' }
  /agent/pairing:
    get:
      operationId: getPairingStatus
      tags: [agent]
      summary: Whether a user has entered the code. 401 once it has expired.
      security: [{ agentToken: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PairingStatus' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unpairAgent
      tags: [agent]
      summary: Delete the agent's machine.
      security: [{ agentToken: [] }]
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /agent/machines:
    get:
      operationId: listPeerMachines
      tags: [agent]
      summary: The owner's other machines.
      security: [{ agentToken: [] }]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PeerMachineList' }
        default: { $ref: '#/components/responses/Problem' }
  /agent/machines/{id}/photo:
    post:
      operationId: requestPeerPhoto
      tags: [agent]
      summary: Queue a photo on another of the owner's machines. 409 photos_disabled.
      security: [{ agentToken: [] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Problem' }
  /agent/tests:
    post:
      operationId: startOwnTest
      tags: [agent]
      summary: Queue a test on the agent's machine. 409 test_already_running.
      security: [{ agentToken: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StartTestRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestReport' }
        default: { $ref: '#/components/responses/Problem' }
  /agent/photos/{id}:
    put:
      operationId: uploadPhoto
      tags: [agent]
      summary: Upload the JPEG of a running photo command, 10 MB at most.
      security: [{ agentToken: [] }]
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [image]
              properties:
                image: { type: string, format: binary, x-go-type: '[]byte' }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /agent/speed-test:
    get:
      operationId: downloadSpeedTestData
      tags: [agent]
      summary: Random bytes, for at most 15 s. Needs a running speed test, which may move 2 GB in each direction.
      security: [{ agentToken: [] }]
      parameters:
        - name: bytes
          in: query
          schema: { type: integer, minimum: 0, maximum: 1000000000 }
          required: true
      responses:
        '200':
          description: OK
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: uploadSpeedTestData
      tags: [agent]
      summary: Discard the body, for at most 15 s. Needs a running speed test.
      security: [{ agentToken: [] }]
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '204': { description: No content }
        default: { $ref: '#/components/responses/Problem' }
  /events:
    get:
      operationId: openPhoneSocket
      tags: [sockets]
      summary: WebSocket of PhoneMessage and PhoneEvent. Close code 4401 means that the session has ended.
      security: []
      responses:
        '101': { description: Switching protocols }
        default: { $ref: '#/components/responses/Problem' }
  /agent/socket:
    get:
      operationId: openAgentSocket
      tags: [sockets]
      summary: WebSocket of AgentMessage and ServerMessage. A 401 or close code 4401 means that the machine is deleted.
      security: [{ agentToken: [] }]
      responses:
        '101': { description: Switching protocols }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    agentToken: { type: http, scheme: bearer }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string }
    Cursor:
      name: cursor
      in: query
      schema: { type: string }
      description: The nextCursor of the previous page.
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100 }
      description: 50 by default.
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A repeated key returns the resource that the first request created.
      schema: { type: string, minLength: 1, maxLength: 128 }
  responses:
    Problem:
      description: Error
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    ProblemCode:
      type: string
      enum:
        [
          invalid_request,
          validation_failed,
          unauthorized,
          invalid_credentials,
          forbidden,
          not_found,
          code_not_found,
          email_taken,
          signup_disabled,
          revision_conflict,
          script_already_running,
          test_already_running,
          machine_offline,
          photos_disabled,
          agent_too_old,
          already_has_access,
          channel_unavailable,
          delivery_failed,
          limit_exceeded,
          payload_too_large,
          rate_limited,
          unavailable,
          internal,
        ]
    FieldError:
      type: object
      required: [field, message]
      properties:
        field: { type: string, description: JSON name of the request field. }
        message: { type: string, description: Text for the user. }
    Problem:
      type: object
      description: RFC 9457 problem details. Clients choose their text by `code`.
      required: [title, status, code]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail: { type: string }
        fieldErrors:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    ServerInfo:
      type: object
      required: [version, signupEnabled, passwordResetAvailable]
      properties:
        version: { type: string }
        signupEnabled: { type: boolean }
        passwordResetAvailable: { type: boolean }
    ClientAddress:
      type: object
      description: The caller's address as the server sees it.
      required: [ip, isPublic]
      properties:
        ip: { type: string }
        isPublic:
          type: boolean
          description: False for loopback, private, link-local and carrier-grade NAT addresses.
    User:
      type: object
      required: [id, email, displayName, pushToken, alertEmail, pendingAlertEmail, botChatId]
      properties:
        id: { type: string }
        email: { type: string, description: Sign-in address. }
        displayName: { type: string }
        pushToken: { type: string, nullable: true }
        alertEmail:
          type: string
          nullable: true
          description: Confirmed address for alerts.
        pendingAlertEmail:
          type: string
          nullable: true
          description: Address that awaits its confirmation code.
        botChatId: { type: string, nullable: true }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    PushPlatform:
      type: string
      enum: [ios, android]
    SignUpRequest:
      type: object
      required: [email, password, displayName]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'min=3,max=254,email' }
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: At most 72 bytes of UTF-8.
          x-oapi-codegen-extra-tags: { validate: 'min=8,max=72' }
        displayName:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=60' }
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'min=3,max=254,email' }
        password:
          type: string
          minLength: 1
          maxLength: 72
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=72' }
    EmailRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'min=3,max=254,email' }
    CodeRequest:
      type: object
      required: [code]
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 32
          description: Letter case, spaces and hyphens are ignored.
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=32' }
    ResetPasswordRequest:
      type: object
      required: [email, code, newPassword]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 254
          x-oapi-codegen-extra-tags: { validate: 'min=3,max=254,email' }
        code:
          type: string
          minLength: 1
          maxLength: 32
          description: Letter case, spaces and hyphens are ignored.
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=32' }
        newPassword:
          type: string
          minLength: 8
          maxLength: 72
          description: At most 72 bytes of UTF-8.
          x-oapi-codegen-extra-tags: { validate: 'min=8,max=72' }
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 72
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=72' }
        newPassword:
          type: string
          minLength: 8
          maxLength: 72
          description: At most 72 bytes of UTF-8.
          x-oapi-codegen-extra-tags: { validate: 'min=8,max=72' }
    DeleteAccountRequest:
      type: object
      required: [password]
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 72
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=72' }
    UpdateUserRequest:
      type: object
      description: An absent field is unchanged; null clears it.
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=60' }
        pushToken:
          type: string
          minLength: 1
          maxLength: 4096
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        pushPlatform: { $ref: '#/components/schemas/PushPlatform' }
        botChatId:
          type: string
          minLength: 1
          maxLength: 64
          pattern: ^(-?\d+|@\w+)$
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
    MachineKind:
      type: string
      enum: [desktop, laptop]
    Chip:
      type: string
      enum: [apple, intel]
    MachineRole:
      type: string
      enum: [owner, guest]
    Permissions:
      type: object
      required: [canView, canRun, canPhoto]
      properties:
        canView: { type: boolean }
        canRun: { type: boolean }
        canPhoto: { type: boolean }
    Addresses:
      type: object
      required: [wanIp, wanIpv6, wanIsPrivate, lanIp, lanPrefixLength, localName]
      properties:
        wanIp:
          type: string
          nullable: true
          description: Public IPv4 address.
        wanIpv6: { type: string, nullable: true }
        wanIsPrivate:
          type: boolean
          description: True when the server sees a private address and no public one is known.
        lanIp: { type: string, nullable: true }
        lanPrefixLength: { type: integer, nullable: true }
        localName:
          type: string
          nullable: true
          description: Bonjour name, such as Studio.local.
    MachineInfo:
      type: object
      description: What an agent reports about its computer.
      required:
        [
          name,
          kind,
          chip,
          coreCount,
          osName,
          timeZone,
          agentVersion,
          addresses,
          vncAvailable,
          helperInstalled,
          photosEnabled,
          exampleIds,
        ]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
          description: Used at pairing only; the owner can rename the machine later.
        kind: { $ref: '#/components/schemas/MachineKind' }
        chip: { $ref: '#/components/schemas/Chip' }
        coreCount: { type: integer }
        osName: { type: string, description: Such as macOS 26.1. }
        timeZone: { type: string, description: IANA name. }
        agentVersion: { type: string }
        addresses: { $ref: '#/components/schemas/Addresses' }
        vncAvailable: { type: boolean }
        helperInstalled: { type: boolean }
        photosEnabled: { type: boolean }
        exampleIds:
          type: array
          items: { type: string }
          description: Examples embedded in this agent.
    MachineSummary:
      type: object
      required: [at, cpuPct, memUsedPct, storageUsedPct, batteryPct, charging, uptimeSec]
      properties:
        at: { type: string, format: date-time }
        cpuPct: { type: number, format: double, nullable: true }
        memUsedPct: { type: number, format: double, nullable: true }
        storageUsedPct: { type: number, format: double, nullable: true }
        batteryPct: { type: integer, nullable: true }
        charging: { type: boolean }
        uptimeSec: { type: integer, nullable: true }
    Machine:
      type: object
      description: For a guest, `vncAvailable` is false. Without `canView`, the addresses and `summary` are null.
      required:
        [
          id,
          ownerId,
          ownerName,
          role,
          shareId,
          permissions,
          name,
          kind,
          chip,
          coreCount,
          osName,
          timeZone,
          agentVersion,
          wanIp,
          wanIpv6,
          wanIsPrivate,
          lanIp,
          lanPrefixLength,
          localName,
          vncAvailable,
          helperInstalled,
          photosEnabled,
          online,
          lastSeenAt,
          summary,
        ]
      properties:
        id: { type: string }
        ownerId: { type: string }
        ownerName: { type: string }
        role: { $ref: '#/components/schemas/MachineRole' }
        shareId:
          type: string
          nullable: true
          description: The caller's share; null for the owner.
        permissions: { $ref: '#/components/schemas/Permissions' }
        name: { type: string }
        kind: { $ref: '#/components/schemas/MachineKind' }
        chip: { $ref: '#/components/schemas/Chip' }
        coreCount: { type: integer }
        osName: { type: string }
        timeZone: { type: string }
        agentVersion: { type: string }
        wanIp: { type: string, nullable: true }
        wanIpv6: { type: string, nullable: true }
        wanIsPrivate: { type: boolean }
        lanIp: { type: string, nullable: true }
        lanPrefixLength: { type: integer, nullable: true }
        localName: { type: string, nullable: true }
        vncAvailable: { type: boolean }
        helperInstalled: { type: boolean }
        photosEnabled: { type: boolean }
        online:
          type: boolean
          description: True while `lastSeenAt` is at most 90 s ago.
        lastSeenAt: { type: string, format: date-time }
        summary:
          allOf: [{ $ref: '#/components/schemas/MachineSummary' }]
          nullable: true
    MachineList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Machine' }
        nextCursor: { type: string, nullable: true }
    RenameMachineRequest:
      type: object
      required: [name]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=60' }
    AddressFamily:
      type: string
      enum: [ipv4, ipv6]
    AddressChange:
      type: object
      required: [ip, family, firstSeenAt]
      properties:
        ip: { type: string }
        family: { $ref: '#/components/schemas/AddressFamily' }
        firstSeenAt: { type: string, format: date-time }
    AddressChangeList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AddressChange' }
        nextCursor: { type: string, nullable: true }
    Panel:
      type: string
      enum: [activity_monitor, storage_settings, system_settings]
    OpenPanelRequest:
      type: object
      required: [panel]
      properties:
        panel: { $ref: '#/components/schemas/Panel' }
    TempLevel:
      type: string
      enum: [fine, fair, hot, critical]
    MemPressure:
      type: string
      enum: [normal, warn, critical]
    AppMemory:
      type: object
      required: [name, memMb]
      properties:
        name: { type: string }
        memMb: { type: number, format: double }
    AppCpu:
      type: object
      required: [name, cpuPct]
      properties:
        name: { type: string }
        cpuPct:
          type: number
          format: double
          description: Share of all cores, 0 to 100.
    Volume:
      type: object
      required: [name, freeGb, totalGb]
      properties:
        name: { type: string }
        freeGb: { type: number, format: double }
        totalGb: { type: number, format: double }
    Battery:
      type: object
      required:
        [pct, charging, externalPower, drainPctPerHour, minutesRemaining, cycleCount, healthPct]
      properties:
        pct: { type: integer }
        charging: { type: boolean }
        externalPower: { type: boolean }
        drainPctPerHour:
          type: number
          format: double
          nullable: true
          description: Smoothed; 0 on external power.
        minutesRemaining: { type: integer, nullable: true }
        cycleCount: { type: integer, nullable: true }
        healthPct: { type: integer, nullable: true }
    UsbC:
      type: object
      required: [volts, watts, maxWatts]
      properties:
        volts: { type: number, format: double }
        watts:
          type: number
          format: double
          description: Measured input where known, otherwise the negotiated maximum.
        maxWatts: { type: number, format: double, nullable: true }
    Snapshot:
      type: object
      description: A reading that cannot be taken is null, never 0. Memory counts in powers of 1024, storage and rates in powers of 1000. The server sets `machineId` and `at`.
      required:
        [
          machineId,
          at,
          cpuPct,
          cpuHistory,
          corePcts,
          tempLevel,
          tempC,
          powerW,
          memUsedGb,
          memTotalGb,
          swapUsedGb,
          memPressure,
          topApps,
          topCpuApps,
          storageFreeGb,
          storageTotalGb,
          volumes,
          diskReadMBs,
          diskWriteMBs,
          netUpKbps,
          netDownKbps,
          gpuPct,
          uptimeSec,
          battery,
          usbc,
        ]
      properties:
        machineId: { type: string }
        at: { type: string, format: date-time }
        cpuPct: { type: number, format: double, nullable: true }
        cpuHistory:
          type: array
          items: { type: number, format: double }
          maxItems: 60
          description: Samples 5 s apart, oldest first.
        corePcts:
          type: array
          items: { type: number, format: double }
          maxItems: 512
        tempLevel:
          allOf: [{ $ref: '#/components/schemas/TempLevel' }]
          nullable: true
        tempC: { type: number, format: double, nullable: true }
        powerW: { type: number, format: double, nullable: true }
        memUsedGb: { type: number, format: double, nullable: true }
        memTotalGb: { type: number, format: double, nullable: true }
        swapUsedGb: { type: number, format: double, nullable: true }
        memPressure:
          allOf: [{ $ref: '#/components/schemas/MemPressure' }]
          nullable: true
        topApps:
          type: array
          items: { $ref: '#/components/schemas/AppMemory' }
          maxItems: 4
        topCpuApps:
          type: array
          items: { $ref: '#/components/schemas/AppCpu' }
          maxItems: 4
        storageFreeGb: { type: number, format: double, nullable: true }
        storageTotalGb: { type: number, format: double, nullable: true }
        volumes:
          type: array
          items: { $ref: '#/components/schemas/Volume' }
          maxItems: 32
        diskReadMBs: { type: number, format: double, nullable: true }
        diskWriteMBs: { type: number, format: double, nullable: true }
        netUpKbps: { type: number, format: double, nullable: true }
        netDownKbps: { type: number, format: double, nullable: true }
        gpuPct: { type: number, format: double, nullable: true }
        uptimeSec: { type: integer, nullable: true }
        battery:
          allOf: [{ $ref: '#/components/schemas/Battery' }]
          nullable: true
        usbc:
          allOf: [{ $ref: '#/components/schemas/UsbC' }]
          nullable: true
    Metric:
      type: string
      enum: [cpu, gpu, memory, storage, disk_read, disk_write, net_down, net_up, power, battery]
      description: 'Units: cpu, gpu, memory, storage and battery in percent (used); disk in MB/s; net in kbit/s; power in watts.'
    MetricRange:
      type: string
      enum: [hour, day, week, month]
    MetricPoint:
      type: object
      required: [at, mean, peak]
      properties:
        at:
          type: string
          format: date-time
          description: Start of the bucket.
        mean: { type: number, format: double }
        peak: { type: number, format: double }
    RunMarker:
      type: object
      required: [runId, scriptName, at, state]
      properties:
        runId: { type: string }
        scriptName: { type: string }
        at: { type: string, format: date-time }
        state: { $ref: '#/components/schemas/RunState' }
    MetricHistory:
      type: object
      description: A bucket without samples has no point.
      required: [from, to, stepSec, points, runs]
      properties:
        from: { type: string, format: date-time }
        to: { type: string, format: date-time }
        stepSec: { type: integer }
        points:
          type: array
          items: { $ref: '#/components/schemas/MetricPoint' }
          maxItems: 300
        runs:
          type: array
          items: { $ref: '#/components/schemas/RunMarker' }
          maxItems: 300
          description: At most one run for each bucket.
    ScriptKind:
      type: string
      enum: [shell, applescript, automator, app, shortcut]
    Trigger:
      type: string
      enum:
        [
          time,
          wake,
          idle,
          ip_changed,
          cpu_high,
          memory_high,
          charge_plugged,
          charge_unplugged,
          manual,
        ]
    MissedRunPolicy:
      type: string
      enum: [catch_up, skip]
    ScriptSettings:
      type: object
      description: A new script is enabled and manual, catches up, and has a time limit of 3600 s.
      required:
        [
          enabled,
          trigger,
          timeOfDay,
          weekdays,
          threshold,
          missedRunPolicy,
          timeLimitSec,
          confirmBeforeRun,
        ]
      properties:
        enabled: { type: boolean }
        trigger: { $ref: '#/components/schemas/Trigger' }
        timeOfDay: { type: string, nullable: true }
        weekdays:
          type: array
          items: { type: integer, minimum: 0, maximum: 6 }
          maxItems: 7
          description: 0 is Sunday.
          nullable: true
        threshold:
          type: integer
          nullable: true
          description: Percent of CPU for cpu_high, percent of memory used for memory_high.
        missedRunPolicy: { $ref: '#/components/schemas/MissedRunPolicy' }
        timeLimitSec: { type: integer }
        confirmBeforeRun:
          type: boolean
          description: The app asks before a manual run.
    Script:
      type: object
      required:
        [
          id,
          machineId,
          name,
          kind,
          exampleId,
          enabled,
          trigger,
          timeOfDay,
          weekdays,
          threshold,
          missedRunPolicy,
          timeLimitSec,
          confirmBeforeRun,
          revision,
          appliedRevision,
          nextRunAt,
          lastRun,
        ]
      properties:
        id: { type: string }
        machineId: { type: string }
        name: { type: string }
        kind: { $ref: '#/components/schemas/ScriptKind' }
        exampleId: { type: string, nullable: true }
        enabled: { type: boolean }
        trigger: { $ref: '#/components/schemas/Trigger' }
        timeOfDay: { type: string, nullable: true }
        weekdays:
          type: array
          items: { type: integer, minimum: 0, maximum: 6 }
          maxItems: 7
          description: 0 is Sunday.
          nullable: true
        threshold:
          type: integer
          nullable: true
          description: Percent of CPU for cpu_high, percent of memory used for memory_high.
        missedRunPolicy: { $ref: '#/components/schemas/MissedRunPolicy' }
        timeLimitSec: { type: integer }
        confirmBeforeRun:
          type: boolean
          description: The app asks before a manual run.
        revision: { type: integer }
        appliedRevision:
          type: integer
          description: Lower than `revision` until the agent has stored the settings.
        nextRunAt: { type: string, format: date-time, nullable: true }
        lastRun:
          allOf: [{ $ref: '#/components/schemas/Run' }]
          nullable: true
          description: The active run if there is one, otherwise the newest. Its `output` is empty.
    ScriptList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Script' }
        nextCursor: { type: string, nullable: true }
    UpdateScriptRequest:
      type: object
      description: The merged result is validated. Fields that the trigger does not use are stored as null.
      properties:
        revision:
          type: integer
          description: The revision that the edit started from; another current revision gives 409 revision_conflict.
        enabled: { type: boolean }
        trigger: { $ref: '#/components/schemas/Trigger' }
        timeOfDay:
          type: string
          pattern: ^([01]\d|2[0-3]):[0-5]\d$
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        weekdays:
          type: array
          items: { type: integer, minimum: 0, maximum: 6 }
          maxItems: 7
          description: 0 is Sunday.
          nullable: true
          x-go-type: nullable.Nullable[[]int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        threshold:
          type: integer
          minimum: 50
          maximum: 100
          nullable: true
          x-go-type: nullable.Nullable[int]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
          x-omitempty: true
        missedRunPolicy: { $ref: '#/components/schemas/MissedRunPolicy' }
        timeLimitSec:
          type: integer
          minimum: 1
          maximum: 86400
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=86400' }
        confirmBeforeRun: { type: boolean }
    SchedulePreviewRequest:
      type: object
      required: [timeOfDay, weekdays, timeZone]
      properties:
        timeOfDay: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
        weekdays:
          type: array
          items: { type: integer, minimum: 0, maximum: 6 }
          minItems: 1
          maxItems: 7
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=7,dive,min=0,max=6' }
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64' }
        after: { type: string, format: date-time }
        count:
          type: integer
          minimum: 1
          maximum: 20
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=20' }
    SchedulePreview:
      type: object
      required: [runs]
      properties:
        runs:
          type: array
          items: { type: string, format: date-time }
    RunState:
      type: string
      enum: [queued, sent, running, succeeded, failed, expired]
      description: The state of a run and of every other command.
    EndReason:
      type: string
      enum:
        [
          exited,
          stopped,
          cancelled,
          timed_out,
          interrupted,
          lost,
          start_failed,
          not_delivered,
          missed_asleep,
          missed_off,
          skipped_overlap,
        ]
      description: 'exited is succeeded or failed by exit code. not_delivered, missed_asleep, missed_off and skipped_overlap are expired. The others are failed: cancelled never started, interrupted met an agent restart, and lost has no result from an agent that stayed away.'
    RunSource:
      type: string
      enum: [phone, computer, schedule, catch_up, trigger]
    Run:
      type: object
      required:
        [
          id,
          version,
          machineId,
          scriptId,
          scriptName,
          source,
          trigger,
          requestedBy,
          requestedByName,
          state,
          endReason,
          stopRequested,
          exitCode,
          output,
          outputTruncated,
          outputHidden,
          scheduledFor,
          missedCount,
          createdAt,
          expiresAt,
          sentAt,
          startedAt,
          finishedAt,
        ]
      properties:
        id: { type: string }
        version:
          type: integer
          description: Grows with every change; clients keep the higher one.
        machineId: { type: string }
        scriptId:
          type: string
          nullable: true
          description: Null once the script is removed.
        scriptName: { type: string }
        source: { $ref: '#/components/schemas/RunSource' }
        trigger:
          allOf: [{ $ref: '#/components/schemas/Trigger' }]
          nullable: true
          description: Set when `source` is trigger.
        requestedBy: { type: string, nullable: true }
        requestedByName: { type: string, nullable: true }
        state: { $ref: '#/components/schemas/RunState' }
        endReason:
          allOf: [{ $ref: '#/components/schemas/EndReason' }]
          nullable: true
        stopRequested: { type: boolean }
        exitCode: { type: integer, nullable: true }
        output: { type: string, description: First 2048 bytes. }
        outputTruncated: { type: boolean }
        outputHidden:
          type: boolean
          description: True for a guest on another person's run.
        scheduledFor:
          type: string
          format: date-time
          nullable: true
          description: The occurrence, or the first of several missed ones.
        missedCount: { type: integer }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time, nullable: true }
        sentAt: { type: string, format: date-time, nullable: true }
        startedAt: { type: string, format: date-time, nullable: true }
        finishedAt: { type: string, format: date-time, nullable: true }
    RunList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Run' }
        nextCursor: { type: string, nullable: true }
    TestType:
      type: string
      enum: [speed, ssd, stress]
    TestPhase:
      type: string
      enum: [ping, download, upload, write, read, load]
    CommandFailure:
      type: string
      enum:
        [
          cancelled,
          interrupted,
          lost,
          not_delivered,
          test_busy,
          low_disk_space,
          photos_disabled,
          notice_failed,
          no_camera,
          no_capture_tool,
          no_permission,
          agent_too_old,
          limit_exceeded,
          error,
        ]
      description: Why a test, photo or install did not succeed.
    TestEnd:
      type: string
      enum: [completed, stopped, overheated]
    TestMeasurements:
      type: object
      required:
        [
          downMbps,
          upMbps,
          pingMs,
          readMBs,
          writeMBs,
          peakTempLevel,
          durationSec,
          phase,
          progressPct,
          endedBy,
        ]
      properties:
        downMbps: { type: number, format: double, nullable: true }
        upMbps: { type: number, format: double, nullable: true }
        pingMs: { type: number, format: double, nullable: true }
        readMBs: { type: number, format: double, nullable: true }
        writeMBs: { type: number, format: double, nullable: true }
        peakTempLevel:
          allOf: [{ $ref: '#/components/schemas/TempLevel' }]
          nullable: true
        durationSec: { type: integer, description: Time that the test has run. }
        phase:
          allOf: [{ $ref: '#/components/schemas/TestPhase' }]
          nullable: true
        progressPct: { type: integer }
        endedBy:
          allOf: [{ $ref: '#/components/schemas/TestEnd' }]
          nullable: true
    TestReport:
      type: object
      description: A test that is stopped after it started succeeds, with the values measured so far.
      required:
        [
          id,
          version,
          machineId,
          type,
          state,
          failure,
          stopRequested,
          plannedDurationSec,
          downMbps,
          upMbps,
          pingMs,
          readMBs,
          writeMBs,
          peakTempLevel,
          durationSec,
          phase,
          progressPct,
          endedBy,
          at,
        ]
      properties:
        id: { type: string }
        version:
          type: integer
          description: Grows with every change; clients keep the higher one.
        machineId: { type: string }
        type: { $ref: '#/components/schemas/TestType' }
        state: { $ref: '#/components/schemas/RunState' }
        failure:
          allOf: [{ $ref: '#/components/schemas/CommandFailure' }]
          nullable: true
        stopRequested: { type: boolean }
        plannedDurationSec: { type: integer, nullable: true }
        downMbps: { type: number, format: double, nullable: true }
        upMbps: { type: number, format: double, nullable: true }
        pingMs: { type: number, format: double, nullable: true }
        readMBs: { type: number, format: double, nullable: true }
        writeMBs: { type: number, format: double, nullable: true }
        peakTempLevel:
          allOf: [{ $ref: '#/components/schemas/TempLevel' }]
          nullable: true
        durationSec: { type: integer, description: Time that the test has run. }
        phase:
          allOf: [{ $ref: '#/components/schemas/TestPhase' }]
          nullable: true
        progressPct: { type: integer }
        endedBy:
          allOf: [{ $ref: '#/components/schemas/TestEnd' }]
          nullable: true
        at: { type: string, format: date-time }
    TestReportList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TestReport' }
        nextCursor: { type: string, nullable: true }
    StartTestRequest:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/TestType' }
        durationSec:
          type: integer
          minimum: 1
          maximum: 300
          description: Stress test only; 60 by default.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=300' }
    Photo:
      type: object
      required: [id, version, machineId, requestedBy, requestedByName, state, failure, at, imageUri]
      properties:
        id: { type: string }
        version:
          type: integer
          description: Grows with every change; clients keep the higher one.
        machineId: { type: string }
        requestedBy: { type: string, nullable: true }
        requestedByName: { type: string }
        state: { $ref: '#/components/schemas/RunState' }
        failure:
          allOf: [{ $ref: '#/components/schemas/CommandFailure' }]
          nullable: true
        at: { type: string, format: date-time }
        imageUri:
          type: string
          nullable: true
          description: Path on this server; needs the Authorization header.
    PhotoList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Photo' }
        nextCursor: { type: string, nullable: true }
    ExampleCategory:
      type: string
      enum: [music, focus, power, reports, network]
    Example:
      type: object
      required: [id, name, category, description, kind, source]
      properties:
        id: { type: string }
        name: { type: string }
        category: { $ref: '#/components/schemas/ExampleCategory' }
        description: { type: string }
        kind: { $ref: '#/components/schemas/ScriptKind' }
        source: { type: string }
    ExampleList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Example' }
        nextCursor: { type: string, nullable: true }
    Install:
      type: object
      required: [id, version, machineId, exampleId, state, failure, createdAt]
      properties:
        id: { type: string }
        version:
          type: integer
          description: Grows with every change; clients keep the higher one.
        machineId: { type: string }
        exampleId: { type: string }
        state: { $ref: '#/components/schemas/RunState' }
        failure:
          allOf: [{ $ref: '#/components/schemas/CommandFailure' }]
          nullable: true
        createdAt: { type: string, format: date-time }
    InstallList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Install' }
        nextCursor: { type: string, nullable: true }
    InstallRequest:
      type: object
      required: [exampleId]
      properties:
        exampleId:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64' }
    FavoriteKind:
      type: string
      enum: [script, wan_ip, lan_ip, vnc]
    Favorite:
      type: object
      required: [id, kind, machineId, script]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/FavoriteKind' }
        machineId: { type: string }
        script:
          allOf: [{ $ref: '#/components/schemas/Script' }]
          nullable: true
    FavoriteList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Favorite' }
        nextCursor: { type: string, nullable: true }
    AddFavoriteRequest:
      type: object
      required: [kind, machineId]
      properties:
        kind: { $ref: '#/components/schemas/FavoriteKind' }
        machineId:
          type: string
          minLength: 1
          maxLength: 36
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=36' }
        scriptId: { type: string, description: Required when `kind` is script. }
    ShareState:
      type: string
      enum: [pending, active, revoked]
    Share:
      type: object
      required:
        [
          id,
          machineId,
          guestId,
          guestName,
          canView,
          canRun,
          canPhoto,
          state,
          code,
          expiresAt,
          createdAt,
        ]
      properties:
        id: { type: string }
        machineId: { type: string }
        guestId: { type: string, nullable: true }
        guestName: { type: string, nullable: true }
        canView: { type: boolean }
        canRun: { type: boolean }
        canPhoto: { type: boolean }
        state: { $ref: '#/components/schemas/ShareState' }
        code:
          type: string
          nullable: true
          description: Single-use invite code, while pending.
        expiresAt:
          type: string
          format: date-time
          nullable: true
          description: 48 hours after the invite, while pending.
        createdAt: { type: string, format: date-time }
    ShareList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Share' }
        nextCursor: { type: string, nullable: true }
    CreateShareRequest:
      type: object
      description: At least one permission must be true.
      required: [machineId, canView, canRun, canPhoto]
      properties:
        machineId:
          type: string
          minLength: 1
          maxLength: 36
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=36' }
        canView: { type: boolean }
        canRun: { type: boolean }
        canPhoto: { type: boolean }
    AlertType:
      type: string
      enum:
        [
          ip_changed,
          cpu_high,
          memory_high,
          low_battery,
          battery_drain,
          machine_offline,
          script_failed,
          storage_low,
        ]
    Channel:
      type: string
      enum: [push, email, bot]
    AlertRule:
      type: object
      required: [type, enabled, channels]
      properties:
        type: { $ref: '#/components/schemas/AlertType' }
        enabled: { type: boolean }
        channels:
          type: array
          items: { $ref: '#/components/schemas/Channel' }
          maxItems: 3
          x-oapi-codegen-extra-tags: { validate: 'max=3,dive' }
        threshold:
          type: integer
          minimum: 50
          maximum: 100
          description: cpu_high only; 90 by default.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=50,max=100' }
        graceMinutes:
          type: integer
          minimum: 2
          maximum: 1440
          description: machine_offline only; 5 by default.
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=2,max=1440' }
        includeLaptops:
          type: boolean
          description: machine_offline only; false by default.
    ChannelFailure:
      type: object
      required: [at, reason]
      properties:
        at: { type: string, format: date-time }
        reason: { type: string, description: Text for the user. }
    ChannelStatus:
      type: object
      required: [channel, available, hasDestination, lastFailure]
      properties:
        channel: { $ref: '#/components/schemas/Channel' }
        available:
          type: boolean
          description: The operator has set the channel up.
        hasDestination:
          type: boolean
          description: The account has a push token, confirmed address or chat id.
        lastFailure:
          allOf: [{ $ref: '#/components/schemas/ChannelFailure' }]
          nullable: true
          description: Last permanent failure; cleared by a delivery or a new destination.
    AlertSettings:
      type: object
      required: [items, channels]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AlertRule' }
        channels:
          type: array
          items: { $ref: '#/components/schemas/ChannelStatus' }
    UpdateAlertRulesRequest:
      type: object
      description: A type that is not listed is unchanged.
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AlertRule' }
          minItems: 1
          maxItems: 8
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=8,dive' }
    TestChannelRequest:
      type: object
      required: [channel]
      properties:
        channel: { $ref: '#/components/schemas/Channel' }
    Alert:
      type: object
      required: [id, type, isRecovery, machineId, runId, title, body, channels, read, at]
      properties:
        id: { type: string }
        type: { $ref: '#/components/schemas/AlertType' }
        isRecovery: { type: boolean, description: True for "back online". }
        machineId: { type: string }
        runId: { type: string, nullable: true }
        title: { type: string }
        body: { type: string }
        channels:
          type: array
          items: { $ref: '#/components/schemas/Channel' }
        read: { type: boolean }
        at: { type: string, format: date-time }
    AlertList:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Alert' }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer }
    PushData:
      type: object
      description: The custom data of a push notification. A test message has no machine.
      required: [alertId]
      properties:
        alertId: { type: string }
        machineId: { type: string }
        runId: { type: string }
    ResourceReference:
      type: object
      required: [id]
      properties:
        id: { type: string }
    MachineReference:
      type: object
      required: [machineId]
      properties:
        machineId: { type: string }
    ServerClock:
      type: object
      required: [now]
      properties:
        now: { type: string, format: date-time }
    PhoneEvent:
      type: object
      description: Server to phone. Exactly one property is set; clients skip an event that they cannot read.
      properties:
        clock:
          allOf: [{ $ref: '#/components/schemas/ServerClock' }]
          description: First event of a connection, then every 25 s.
        resync:
          type: boolean
          description: Events were lost; refetch everything.
        machine: { $ref: '#/components/schemas/Machine' }
        machineRemoved: { $ref: '#/components/schemas/MachineReference' }
        snapshot:
          allOf: [{ $ref: '#/components/schemas/Snapshot' }]
          description: Only for the watched machine.
        script: { $ref: '#/components/schemas/Script' }
        scriptsChanged:
          allOf: [{ $ref: '#/components/schemas/MachineReference' }]
          description: Scripts were added or removed.
        run: { $ref: '#/components/schemas/Run' }
        runsDeleted: { $ref: '#/components/schemas/MachineReference' }
        test: { $ref: '#/components/schemas/TestReport' }
        photo: { $ref: '#/components/schemas/Photo' }
        photoDeleted: { $ref: '#/components/schemas/ResourceReference' }
        install: { $ref: '#/components/schemas/Install' }
        sharesChanged: { $ref: '#/components/schemas/MachineReference' }
        favoritesChanged: { type: boolean }
        alert: { $ref: '#/components/schemas/Alert' }
        alertsChanged: { type: boolean, description: Alerts were read or cleared. }
    WatchRequest:
      type: object
      required: [machineId]
      properties:
        machineId:
          type: string
          nullable: true
          description: The machine on screen, or null for none.
    PhoneMessage:
      type: object
      description: Phone to server. Exactly one property is set.
      properties:
        token:
          type: string
          description: Session token; must be the first message, within 5 s.
        watch: { $ref: '#/components/schemas/WatchRequest' }
    PairingTicket:
      type: object
      required: [code, expiresAt, token]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
        token:
          type: string
          description: Becomes the agent's credential when a user enters the code.
    PairingOwner:
      type: object
      required: [machineId, machineName, ownerName, ownerEmail]
      properties:
        machineId: { type: string }
        machineName: { type: string }
        ownerName: { type: string }
        ownerEmail: { type: string }
    PairingStatus:
      type: object
      required: [owner]
      properties:
        owner:
          allOf: [{ $ref: '#/components/schemas/PairingOwner' }]
          nullable: true
          description: Null until a user enters the code.
    PeerMachine:
      type: object
      description: Another machine of the agent's owner.
      required: [id, name, online, wanIp, wanIpv6, lanIp, vncAvailable, photosEnabled]
      properties:
        id: { type: string }
        name: { type: string }
        online: { type: boolean }
        wanIp: { type: string, nullable: true }
        wanIpv6: { type: string, nullable: true }
        lanIp: { type: string, nullable: true }
        vncAvailable: { type: boolean }
        photosEnabled: { type: boolean }
    PeerMachineList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/PeerMachine' }
        nextCursor: { type: string, nullable: true }
    AgentScript:
      type: object
      required: [key, name, kind, exampleId, appliedRevision, settings]
      properties:
        key:
          type: string
          minLength: 1
          maxLength: 64
          description: The agent's own id for the script.
        name: { type: string, minLength: 1, maxLength: 120 }
        kind: { $ref: '#/components/schemas/ScriptKind' }
        exampleId: { type: string, nullable: true }
        appliedRevision:
          type: integer
          description: 0 for a script that this server has not seen.
        settings:
          allOf: [{ $ref: '#/components/schemas/ScriptSettings' }]
          description: Adopted only when the server does not know `key`, or holds a lower revision.
    AgentScriptList:
      type: object
      description: The complete list; a script that is absent is removed.
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AgentScript' }
          maxItems: 500
    AgentHello:
      type: object
      required: [info, scripts, openIds]
      properties:
        info: { $ref: '#/components/schemas/MachineInfo' }
        scripts: { $ref: '#/components/schemas/AgentScriptList' }
        openIds:
          type: array
          items: { type: string }
          description: Commands and local runs that are being claimed, are running, or have an unacknowledged result.
    RunReport:
      type: object
      description: The whole state of a run so far. A local run has an id (UUID) that the agent chose.
      required:
        [
          id,
          scriptKey,
          scriptName,
          source,
          trigger,
          state,
          endReason,
          exitCode,
          output,
          outputTruncated,
          scheduledFor,
          missedCount,
          startedAt,
          finishedAt,
        ]
      properties:
        id: { type: string }
        scriptKey: { type: string }
        scriptName: { type: string }
        source: { $ref: '#/components/schemas/RunSource' }
        trigger:
          allOf: [{ $ref: '#/components/schemas/Trigger' }]
          nullable: true
        state: { $ref: '#/components/schemas/RunState' }
        endReason:
          allOf: [{ $ref: '#/components/schemas/EndReason' }]
          nullable: true
        exitCode: { type: integer, nullable: true }
        output: { type: string }
        outputTruncated: { type: boolean }
        scheduledFor: { type: string, format: date-time, nullable: true }
        missedCount: { type: integer }
        startedAt: { type: string, format: date-time, nullable: true }
        finishedAt: { type: string, format: date-time, nullable: true }
    TestProgress:
      type: object
      required: [id, measurements]
      properties:
        id: { type: string }
        measurements: { $ref: '#/components/schemas/TestMeasurements' }
    CommandResult:
      type: object
      description: The end of a test, photo or install.
      required: [id, failure]
      properties:
        id: { type: string }
        failure:
          allOf: [{ $ref: '#/components/schemas/CommandFailure' }]
          nullable: true
          description: Null on success.
        measurements: { $ref: '#/components/schemas/TestMeasurements' }
    AlertReport:
      type: object
      required: [id, type, at, detail]
      properties:
        id: { type: string, description: UUID; a repeated id is ignored. }
        type: { $ref: '#/components/schemas/AlertType' }
        at: { type: string, format: date-time }
        detail:
          type: string
          minLength: 1
          maxLength: 500
          description: One or two sentences for the user, without the machine name.
    AgentMessage:
      type: object
      description: Agent to server. Exactly one property is set.
      properties:
        hello: { $ref: '#/components/schemas/AgentHello' }
        info: { $ref: '#/components/schemas/MachineInfo' }
        scripts: { $ref: '#/components/schemas/AgentScriptList' }
        snapshot: { $ref: '#/components/schemas/Snapshot' }
        claim: { $ref: '#/components/schemas/ResourceReference' }
        run: { $ref: '#/components/schemas/RunReport' }
        testProgress: { $ref: '#/components/schemas/TestProgress' }
        result: { $ref: '#/components/schemas/CommandResult' }
        alert: { $ref: '#/components/schemas/AlertReport' }
    RunCommand:
      type: object
      required: [scriptKey]
      properties:
        scriptKey: { type: string }
    TestCommand:
      type: object
      required: [type, durationSec]
      properties:
        type: { $ref: '#/components/schemas/TestType' }
        durationSec: { type: integer, nullable: true }
    PhotoCommand:
      type: object
      required: [requesterName]
      properties:
        requesterName: { type: string }
    InstallCommand:
      type: object
      required: [exampleId]
      properties:
        exampleId: { type: string }
    Command:
      type: object
      description: One of run, test, photo and install is set.
      required: [id]
      properties:
        id: { type: string }
        run: { $ref: '#/components/schemas/RunCommand' }
        test: { $ref: '#/components/schemas/TestCommand' }
        photo: { $ref: '#/components/schemas/PhotoCommand' }
        install: { $ref: '#/components/schemas/InstallCommand' }
    ClaimAnswer:
      type: object
      required: [id, granted]
      properties:
        id: { type: string }
        granted: { type: boolean }
    ScriptSettingsUpdate:
      type: object
      required: [key, revision, settings]
      properties:
        key: { type: string }
        revision: { type: integer }
        settings: { $ref: '#/components/schemas/ScriptSettings' }
    ScriptSettingsUpdateList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/ScriptSettingsUpdate' }
    AgentAlertSettings:
      type: object
      required: [enabledTypes, cpuThreshold]
      properties:
        enabledTypes:
          type: array
          items: { $ref: '#/components/schemas/AlertType' }
        cpuThreshold: { type: integer }
    ServerMessage:
      type: object
      description: Server to agent. Exactly one property is set; agents skip a message that has none they know.
      properties:
        welcome: { $ref: '#/components/schemas/PairingOwner' }
        watched:
          type: boolean
          description: True while a phone shows this machine; false at the start of a connection.
        scriptSettings: { $ref: '#/components/schemas/ScriptSettingsUpdateList' }
        alertSettings: { $ref: '#/components/schemas/AgentAlertSettings' }
        command: { $ref: '#/components/schemas/Command' }
        claimAnswer: { $ref: '#/components/schemas/ClaimAnswer' }
        stop: { $ref: '#/components/schemas/ResourceReference' }
        ack:
          allOf: [{ $ref: '#/components/schemas/ResourceReference' }]
          description: A final run report, result or alert is stored, or is refused for good.
        openPanel: { $ref: '#/components/schemas/Panel' }
