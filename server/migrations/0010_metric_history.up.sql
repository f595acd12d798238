-- One ring buffer for each machine and step: a new bucket overwrites the slot of the bucket that
-- has left the chart's range. No indexed column ever changes, so with the free space that
-- fillfactor leaves, an update touches no index.
CREATE TABLE metric_buckets (
    machine_id uuid NOT NULL REFERENCES machines ON DELETE CASCADE,
    step_sec integer NOT NULL,
    slot integer NOT NULL,
    start_at timestamptz NOT NULL,
    -- Each array has one element for each metric. The mean is sums[i] / weights[i].
    sums real[] NOT NULL,
    weights real[] NOT NULL,
    peaks real[] NOT NULL,
    PRIMARY KEY (machine_id, step_sec, slot)
) WITH (fillfactor = 80);
