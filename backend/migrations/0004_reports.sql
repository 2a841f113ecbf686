-- Up Migration

-- Whole minutes, rounded down.
CREATE FUNCTION minutes_between(earlier timestamptz, later timestamptz) RETURNS integer
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN floor(date_part('epoch', later - earlier) / 60);

-- Where the clocks go back to midnight it strikes twice, and AT TIME ZONE alone takes the second.
CREATE FUNCTION day_start(day date, zone text) RETURNS timestamptz
  LANGUAGE sql STABLE PARALLEL SAFE
  RETURN least(
    day::timestamp AT TIME ZONE zone,
    (day - interval '1 second') AT TIME ZONE zone + interval '1 second'
  );

-- What a report adds up about a trip. Nothing here depends on a center's zone, thresholds or free
-- time, so changing those leaves it true.
CREATE VIEW trip_figures AS
SELECT
  trips.id, center_id, status_since, amount_minor, stages.*, overrun_minutes,
  minutes_between(planned_load_at, arrived_at) AS arrival_delay,
  minutes_between(arrived_at, departed_at) AS on_site_minutes,
  CASE WHEN arrived_at IS NOT NULL THEN
    minutes_between(greatest(arrived_at, planned_load_at), departed_at)
  END AS held_minutes,
  pallet_count, seal_mismatch, status, currency, carrier, over_limit, overrun_stage
FROM trips
LEFT JOIN billings ON trip_id = trips.id AND NOT voided AND status <> 'cancelled'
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

-- The same, kept ready for departed and cancelled trips, which are nearly all of any report.
CREATE TABLE closed_trip_figures AS
  SELECT * FROM trip_figures WHERE status IN ('departed', 'cancelled');

ALTER TABLE closed_trip_figures ADD PRIMARY KEY (id);

CREATE FUNCTION store_trip_figures() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM closed_trip_figures WHERE id = NEW.id;
  INSERT INTO closed_trip_figures
    SELECT * FROM trip_figures WHERE id = NEW.id AND status IN ('departed', 'cancelled');
  RETURN NULL;
END
$$;

-- A trip starts open, and every later write updates its row, a change to its billing included.
-- Waiting for the commit lets the trigger see the whole write.
CREATE CONSTRAINT TRIGGER store_trip_figures AFTER UPDATE ON trips INITIALLY DEFERRED FOR EACH ROW
  WHEN (OLD.status IN ('departed', 'cancelled') OR NEW.status IN ('departed', 'cancelled'))
  EXECUTE FUNCTION store_trip_figures();

-- Reports are read from these indexes alone, where a center's year lies together. In the
-- tables it is scattered among every other center's.
CREATE INDEX figures_for_reports ON closed_trip_figures (center_id, status_since) INCLUDE (
  id, amount_minor, assigned, arrived, loading, loaded, billed, arrival_delay, on_site_minutes,
  held_minutes, overrun_minutes, pallet_count, status, currency, carrier, over_limit, overrun_stage
);

CREATE INDEX flagged_for_reports ON closed_trip_figures (center_id, status_since, id)
  WHERE seal_mismatch;

CREATE INDEX events_for_reports ON trip_events (center_id, type_key, occurred_at) WHERE NOT voided;

-- An index answers alone only for rows that vacuum has seen, and by default it would leave the
-- newest fifth of each table unseen.
ALTER TABLE closed_trip_figures SET (
  autovacuum_vacuum_insert_scale_factor = 0,
  autovacuum_vacuum_insert_threshold = 10000
);

ALTER TABLE trip_events SET (
  autovacuum_vacuum_insert_scale_factor = 0,
  autovacuum_vacuum_insert_threshold = 50000
);
