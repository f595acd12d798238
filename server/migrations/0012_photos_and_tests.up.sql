-- Photo files that are still to be removed. The trigger covers every way in which a photo's row
-- can go, cascades included, and the queue survives a crash before the removal.
CREATE TABLE deleted_photos (
    id uuid PRIMARY KEY
);

CREATE FUNCTION queue_photo_file_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO deleted_photos (id) VALUES (OLD.id);
    RETURN NULL;
END
$$;

CREATE TRIGGER photo_deleted AFTER DELETE ON commands
    FOR EACH ROW WHEN (OLD.kind = 'photo') EXECUTE FUNCTION queue_photo_file_removal();

-- Bytes that each machine's newest speed test has moved, on any replica.
CREATE TABLE speed_test_transfers (
    machine_id uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    direction text NOT NULL,
    command_id uuid NOT NULL,
    byte_count bigint NOT NULL,
    PRIMARY KEY (machine_id, direction)
);
