-- Up Migration

-- A form refuses to date a move before these, often with nothing but a saved Board to go by.
ALTER TABLE trips
  ADD COLUMN gate_crossed_at timestamptz,
  ADD COLUMN dock_changed_at timestamptz;

UPDATE trips
SET (gate_crossed_at, dock_changed_at) = (
  SELECT max(occurred_at) FILTER (WHERE type_key IN ('gate:exit', 'gate:entry')),
    max(occurred_at) FILTER (WHERE type_key IN ('gate:exit', 'dock_assigned', 'dock:left'))
  FROM trip_events WHERE trip_id = trips.id AND NOT voided
)
WHERE center_id = ANY (ARRAY(SELECT id FROM centers))
  AND status IN ('assigned', 'arrived', 'loading', 'loaded', 'billed');
