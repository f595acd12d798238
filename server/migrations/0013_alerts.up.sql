-- A type without a row has the default rule.
CREATE TABLE alert_rules (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    type text NOT NULL,
    enabled boolean NOT NULL,
    channels text[] NOT NULL,
    threshold integer,
    grace_minutes integer,
    include_laptops boolean,
    PRIMARY KEY (user_id, type)
);

-- The inbox.
CREATE TABLE alerts (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    machine_id uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    run_id uuid, -- The run may have been deleted.
    type text NOT NULL,
    is_recovery boolean NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    channels text[] NOT NULL,
    read boolean NOT NULL DEFAULT false,
    at timestamptz NOT NULL
);
CREATE INDEX alerts_by_user ON alerts (user_id, at, id);
CREATE INDEX alerts_unread ON alerts (user_id) WHERE NOT read;
CREATE INDEX alerts_by_machine ON alerts (machine_id);
CREATE INDEX alerts_by_time ON alerts (at);

-- What deduplication and rate limits need. It outlives a cleared inbox, and holds no text.
CREATE TABLE alert_occurrences (
    machine_id uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    id uuid NOT NULL,
    type text NOT NULL,
    script_id uuid,
    at timestamptz NOT NULL,
    received_at timestamptz NOT NULL,
    PRIMARY KEY (machine_id, id)
);
CREATE INDEX alert_occurrences_by_type ON alert_occurrences (machine_id, type, received_at);
CREATE INDEX alert_occurrences_by_time ON alert_occurrences (received_at);

-- Machines whose offline alert has been raised.
CREATE TABLE offline_episodes (
    machine_id uuid PRIMARY KEY REFERENCES machines ON DELETE CASCADE,
    last_seen_at timestamptz NOT NULL,
    is_muted boolean NOT NULL DEFAULT false -- The alert went to the inbox only.
);

-- Scripts whose failure or missed run has been raised, and that have not succeeded since.
CREATE TABLE script_episodes (
    machine_id uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    -- No foreign key: removing a script locks its runs, which would deadlock with a finishing run.
    script_id uuid NOT NULL,
    run_state text NOT NULL,
    PRIMARY KEY (machine_id, script_id, run_state)
);

CREATE VIEW alert_destinations AS
SELECT id AS user_id, 'email' AS channel, alert_email AS address, '' AS platform
FROM users WHERE alert_email IS NOT NULL
UNION ALL
SELECT id, 'bot', bot_chat_id, ''
FROM users WHERE bot_chat_id IS NOT NULL
UNION ALL
SELECT user_id, 'push', push_token, push_platform
FROM sessions WHERE push_token IS NOT NULL;

-- The outbox. A row holds its own content, so that clearing the inbox cancels no delivery.
CREATE TABLE alert_deliveries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    machine_id uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    channel text NOT NULL,
    address text NOT NULL,
    platform text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    push_data jsonb NOT NULL, -- PushData of the contract.
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX alert_deliveries_due ON alert_deliveries (channel, next_attempt_at);
CREATE INDEX alert_deliveries_by_user ON alert_deliveries (user_id, channel, id);
CREATE INDEX alert_deliveries_by_machine ON alert_deliveries (machine_id);

-- The last permanent failure of each channel. It counts only while address is a destination.
CREATE TABLE channel_failures (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    channel text NOT NULL,
    address text NOT NULL,
    reason text NOT NULL,
    at timestamptz NOT NULL,
    PRIMARY KEY (user_id, channel)
);
