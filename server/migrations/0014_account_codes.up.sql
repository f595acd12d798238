-- The newest e-mailed code of each purpose. A used code keeps its row for the hourly limit.
CREATE TABLE account_codes (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    purpose text NOT NULL,
    code_hash bytea, -- Null once used.
    expires_at timestamptz NOT NULL,
    attempt_count integer NOT NULL,
    window_started_at timestamptz NOT NULL,
    window_issue_count integer NOT NULL,
    PRIMARY KEY (user_id, purpose)
);
