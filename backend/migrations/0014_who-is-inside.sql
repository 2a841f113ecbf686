-- Up Migration

-- Only a system type's key has a colon, so these keys are free in every center. Their labels may
-- not be, so they are unique apart from the rest.
ALTER TABLE event_types
  DROP CONSTRAINT event_types_key_check,
  ADD CONSTRAINT event_types_key_check CHECK (
    key ~ '^[A-Za-z0-9_.-]+$' OR is_system AND key ~ '^[a-z]+:[a-z]+$'
  );

DROP INDEX event_types_label_key;
CREATE UNIQUE INDEX event_types_label_key ON event_types (center_id, lower(label), (key LIKE '%:%'));

INSERT INTO event_types (center_id, key, label, is_system)
SELECT id, key, label, true
FROM centers, (VALUES
  ('gate:exit', 'Left the yard'), ('gate:entry', 'Came back'), ('dock:left', 'Left the dock')
) added (key, label);

-- The defaults are right for every closed trip: one that was cancelled before now has left.
ALTER TABLE trips
  ADD COLUMN inside boolean NOT NULL DEFAULT false,
  ADD COLUMN at_dock boolean NOT NULL DEFAULT false,
  ADD COLUMN turned_away boolean NOT NULL DEFAULT false,
  ADD COLUMN times_turned_away integer NOT NULL DEFAULT 0,
  ADD COLUMN returned_at timestamptz,
  ADD COLUMN seen jsonb,
  ADD COLUMN cancelled_from text;

UPDATE trips SET inside = true, at_dock = dock_id IS NOT NULL
WHERE center_id = ANY (ARRAY(SELECT id FROM centers))
  AND status IN ('arrived', 'loading', 'loaded', 'billed');

CREATE INDEX trips_turned_away ON trips (center_id, status_since) WHERE times_turned_away > 0;

-- As before, but that a visit starts again when a unit that was turned away comes back. No stored
-- trip was, so `closed_trip_figures` stays true.
CREATE OR REPLACE VIEW trip_figures AS
SELECT
  trips.id, center_id, status_since, amount_minor, stages.*, overrun_minutes,
  minutes_between(planned_load_at, visit_start) AS arrival_delay,
  minutes_between(visit_start, departed_at) AS on_site_minutes,
  CASE WHEN visit_start IS NOT NULL THEN
    minutes_between(greatest(visit_start, planned_load_at), departed_at)
  END AS held_minutes,
  pallet_count, seal_mismatch, status, currency, carrier, over_limit, overrun_stage
FROM trips
LEFT JOIN billings ON trip_id = trips.id AND NOT voided AND status <> 'cancelled'
CROSS JOIN LATERAL (
  SELECT CASE WHEN NOT turned_away THEN coalesce(returned_at, arrived_at) END AS visit_start
) visit
CROSS JOIN LATERAL (
  SELECT
    minutes_between(assigned_at, arrived_at) AS assigned,
    minutes_between(arrived_at, loading_at) AS arrived,
    minutes_between(loading_at, loaded_at) AS loading,
    minutes_between(loaded_at, billed_at) AS loaded,
    minutes_between(billed_at, departed_at) AS billed
) stages
LEFT JOIN LATERAL (
  SELECT overrun_stage, overrun_minutes
  FROM unnest(
    ARRAY['assigned', 'arrived', 'loading', 'loaded', 'billed'],
    ARRAY[assigned, arrived, loading, loaded, billed]
  ) WITH ORDINALITY AS stage (overrun_stage, overrun_minutes, place)
  WHERE overrun_stage = ANY (over_limit)
  ORDER BY overrun_minutes DESC, place LIMIT 1
) longest ON true;
