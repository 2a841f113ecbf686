-- Up Migration

-- An event or a photo may have no trip. Every stored row meets these checks, so none is read.
ALTER TABLE trip_events
  ALTER trip_id DROP NOT NULL,
  ALTER trip_version DROP NOT NULL,
  ALTER revision DROP NOT NULL,
  ADD CONSTRAINT trip_events_trip_check
    CHECK (num_nulls(trip_id, trip_version, revision) IN (0, 3)) NOT VALID;

ALTER TABLE photos
  ALTER trip_id DROP NOT NULL,
  ADD COLUMN center_id uuid REFERENCES centers,
  ADD CONSTRAINT photos_owner_check CHECK (num_nonnulls(trip_id, center_id) = 1) NOT VALID;

-- What can change about an event with no trip. Its row in trip_events can only be voided.
CREATE TABLE yard_events (
  id uuid PRIMARY KEY REFERENCES trip_events,
  center_id uuid NOT NULL,
  revision integer NOT NULL,
  inside boolean NOT NULL,
  stay jsonb,
  flags jsonb NOT NULL
) WITH (
  -- Every dead row was on Board, so it lies in Board's way however large the table has grown.
  autovacuum_vacuum_scale_factor = 0,
  autovacuum_vacuum_threshold = 1000,
  vacuum_index_cleanup = on
);

CREATE TRIGGER keep_yard_events BEFORE DELETE OR TRUNCATE OR UPDATE OF id, center_id ON yard_events
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

ALTER TABLE trips ADD COLUMN stay jsonb;

CREATE INDEX yard_events_flagged ON yard_events (center_id) WHERE flags <> '[]';
CREATE INDEX yard_events_staying ON yard_events (center_id) WHERE inside AND stay IS NOT NULL;
CREATE INDEX trips_staying ON trips (center_id) WHERE inside AND stay IS NOT NULL;

-- A void finds the stays that its record had ended.
CREATE INDEX yard_events_by_stay_end ON yard_events ((stay->>'ended_by')) WHERE stay IS NOT NULL;
CREATE INDEX trips_by_stay_end ON trips ((stay->>'ended_by')) WHERE stay IS NOT NULL;

-- A partial index gives the planner no statistics. Without these it expects each record to have
-- ended hundreds of stays, and starts parallel workers for every gate event.
CREATE STATISTICS yard_events_stay_ends ON (stay->>'ended_by') FROM yard_events;
CREATE STATISTICS trips_stay_ends ON (stay->>'ended_by') FROM trips;

-- Until it knows that few trips have a stay, the planner would read them all.
ANALYZE trips (inside, stay);
