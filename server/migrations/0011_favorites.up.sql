CREATE TABLE favorites (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    machine_id uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    share_id uuid REFERENCES shares ON DELETE CASCADE, -- Null for the owner.
    script_id uuid REFERENCES scripts ON DELETE CASCADE,
    kind text NOT NULL,
    CHECK ((kind = 'script') = (script_id IS NOT NULL))
);
CREATE UNIQUE INDEX favorites_one_per_target ON favorites (user_id, machine_id, kind, coalesce(script_id, machine_id));
CREATE INDEX favorites_by_machine ON favorites (machine_id);
CREATE INDEX favorites_by_share ON favorites (share_id);
CREATE INDEX favorites_by_script ON favorites (script_id);
