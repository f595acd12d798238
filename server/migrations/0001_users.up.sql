CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE, -- Lower case.
    display_name text NOT NULL,
    password_hash text NOT NULL,
    alert_email text,
    pending_alert_email text,
    bot_chat_id text,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    push_token text,
    push_platform text,
    CHECK ((push_token IS NULL) = (push_platform IS NULL)),
    -- A hash index, because a token can exceed the size of a B-tree entry.
    EXCLUDE USING hash (push_token WITH =)
);
CREATE INDEX sessions_by_user ON sessions (user_id);
