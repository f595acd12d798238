CREATE TABLE shares (
    id uuid PRIMARY KEY,
    machine_id uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    guest_id uuid REFERENCES users ON DELETE CASCADE,
    can_view boolean NOT NULL,
    can_run boolean NOT NULL,
    can_photo boolean NOT NULL,
    state text NOT NULL CHECK (state IN ('pending', 'active', 'revoked')),
    code text UNIQUE,
    expires_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK (state <> 'active' OR guest_id IS NOT NULL)
);
CREATE INDEX shares_by_machine ON shares (machine_id);
CREATE INDEX shares_by_guest ON shares (guest_id);
CREATE UNIQUE INDEX shares_one_active ON shares (machine_id, guest_id) WHERE state = 'active';

-- Who may do what on which machine. share_id is null for the owner.
CREATE VIEW machine_grants AS
SELECT owner_id AS user_id, id AS machine_id, NULL::uuid AS share_id,
       true AS can_view, true AS can_run, true AS can_photo
FROM machines
UNION ALL
SELECT guest_id, machine_id, id, can_view, can_run, can_photo
FROM shares
WHERE state = 'active';
