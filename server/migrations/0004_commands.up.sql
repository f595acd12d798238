-- One row for each run, test, photo and install. No foreign key refers to this table: each would
-- cost a query for every row when a long history is deleted.
CREATE TABLE commands (
    id uuid PRIMARY KEY,
    machine_id uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('run', 'test', 'photo', 'install')),
    script_id uuid REFERENCES scripts ON DELETE SET NULL,
    state text NOT NULL CHECK (state IN ('queued', 'sent', 'running', 'succeeded', 'failed', 'expired')),
    version integer NOT NULL DEFAULT 1,
    requested_by uuid REFERENCES users ON DELETE SET NULL,
    idempotency_key text,
    exclusive_key text,
    message jsonb NOT NULL DEFAULT '{}', -- Command of the contract; empty for a run that the agent started.
    detail jsonb NOT NULL DEFAULT '{}', -- Data that belongs to the kind.
    reason text, -- EndReason or CommandFailure of the contract.
    stop_requested boolean NOT NULL DEFAULT false,
    connection_id uuid, -- Time-ordered id of the agent connection on which the command became running.
    time_limit interval NOT NULL DEFAULT '0',
    created_at timestamptz NOT NULL,
    expires_at timestamptz,
    sent_at timestamptz,
    started_at timestamptz,
    finished_at timestamptz
);
-- Each command leaves dead entries in commands_unfinished. At the default scale factor of 0.2,
-- a long history would let them pile up between vacuums.
ALTER TABLE commands SET (autovacuum_vacuum_scale_factor = 0.01);

CREATE UNIQUE INDEX commands_idempotency ON commands (requested_by, idempotency_key)
    WHERE requested_by IS NOT NULL;
-- Enforces exclusive_key, and serves every query for unfinished commands.
CREATE UNIQUE INDEX commands_unfinished ON commands (machine_id, exclusive_key)
    WHERE finished_at IS NULL;

CREATE INDEX commands_by_machine ON commands (machine_id, kind, created_at, id);
CREATE INDEX commands_by_machine_and_state ON commands (machine_id, kind, state, created_at, id);
CREATE INDEX commands_by_script ON commands (script_id, created_at, id);
CREATE INDEX commands_by_script_and_state ON commands (script_id, state, created_at, id);
CREATE INDEX commands_by_finish ON commands (kind, finished_at) WHERE finished_at IS NOT NULL;
