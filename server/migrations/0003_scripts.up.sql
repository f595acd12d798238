CREATE TABLE scripts (
    id uuid PRIMARY KEY,
    machine_id uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    key text NOT NULL, -- The agent's id for the script.
    name text NOT NULL,
    kind text NOT NULL,
    example_id text,
    settings jsonb NOT NULL, -- ScriptSettings of the contract.
    revision bigint NOT NULL,
    applied_revision bigint NOT NULL,
    UNIQUE (machine_id, key)
);
