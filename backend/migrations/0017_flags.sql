-- Up Migration

ALTER TABLE event_types
  ADD COLUMN raises_flag boolean NOT NULL DEFAULT false,
  ADD COLUMN checklist text[] NOT NULL DEFAULT '{}' CHECK (cardinality(checklist) <= 30);

UPDATE event_types SET raises_flag = true WHERE key = 'incident';

-- A center that renamed it may inspect something else, or in another language.
UPDATE event_types
SET checklist = '{Front wall,Left side,Right side,Floor,Roof,Doors,Undercarriage}'
WHERE key = 'inspection' AND label = 'Inspection';

-- The flags that nobody has cleared.
ALTER TABLE trips ADD COLUMN flags jsonb NOT NULL DEFAULT '[]';

CREATE INDEX trips_flagged ON trips (center_id, planned_load_at, id) WHERE flags <> '[]';

CREATE TABLE flag_clearings (
  event_id uuid PRIMARY KEY REFERENCES trip_events,
  -- The trip, and its revision once the flag was cleared. Null for an event with no trip.
  trip_id uuid REFERENCES trips,
  revision integer,
  cleared_at timestamptz NOT NULL,
  cleared_by uuid NOT NULL REFERENCES users,
  cleared_by_name text NOT NULL,
  title text NOT NULL,
  detail text,
  reason long_text NOT NULL,
  UNIQUE (trip_id, revision)
);

CREATE TRIGGER keep_clearings BEFORE UPDATE OR DELETE OR TRUNCATE ON flag_clearings
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

-- Of what is already stored, only the seal mismatches that are still on Board become flags.
UPDATE trips t
SET flags = jsonb_build_array(jsonb_build_object(
  'event_id', e.id,
  'kind', 'seal_mismatch',
  'title', 'Seal mismatch',
  'detail', null,
  'note', null,
  'raised_at', to_char(e.occurred_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'raised_by_name', e.recorded_by_name
))
FROM trip_events e
WHERE t.center_id = ANY (ARRAY(SELECT id FROM centers))
  AND t.status = 'departed' AND t.status_since >= now() - interval '24 hours' AND t.seal_mismatch
  AND e.trip_id = t.id AND e.type_key = 'departure' AND NOT e.voided;

-- Runs the trigger for those rows now. While it is pending, no later migration can alter trips.
SET CONSTRAINTS store_trip_figures IMMEDIATE;
SET CONSTRAINTS store_trip_figures DEFERRED;

-- With no statistics the planner takes nearly every trip for flagged, and passes the index over.
ANALYZE trips (flags);
