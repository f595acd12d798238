CREATE TABLE pairings (
    code text PRIMARY KEY,
    token_hash bytea NOT NULL UNIQUE,
    info jsonb NOT NULL, -- MachineInfo of the contract.
    expires_at timestamptz NOT NULL
);

CREATE TABLE machines (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash bytea NOT NULL UNIQUE,
    name text NOT NULL,
    info jsonb NOT NULL, -- MachineInfo of the contract.
    created_at timestamptz NOT NULL
);
CREATE INDEX machines_by_owner ON machines (owner_id);

-- Every row is rewritten twice a minute. Free page space and the absence of
-- secondary indexes keep those updates heap-only.
CREATE TABLE machine_statuses (
    machine_id uuid PRIMARY KEY REFERENCES machines ON DELETE CASCADE,
    last_seen_at timestamptz NOT NULL,
    summary json, -- MachineSummary of the contract.
    snapshot json -- Snapshot of the contract.
) WITH (fillfactor = 50, toast_tuple_target = 4080);

CREATE TABLE address_changes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    machine_id uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    family text NOT NULL,
    ip inet NOT NULL,
    first_seen_at timestamptz NOT NULL
);
CREATE INDEX address_changes_by_machine ON address_changes (machine_id, id);
