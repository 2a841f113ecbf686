-- Up Migration

-- Both are trusted extensions: the database's owner may add them without being a superuser.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE DOMAIN long_text AS text CHECK (btrim(VALUE) <> '' AND char_length(VALUE) <= 2000);

-- A row is a Trip, field for field: its plan, and the summary of its events.
CREATE TABLE trips (
  id uuid PRIMARY KEY,
  center_id uuid NOT NULL REFERENCES centers,
  planned_load_at timestamptz NOT NULL,
  status_since timestamptz NOT NULL,
  version integer NOT NULL,
  revision integer NOT NULL,
  status text NOT NULL CHECK (
    status = ANY ('{assigned,arrived,loading,loaded,billed,departed,cancelled}')
  ),
  assigned_at timestamptz,
  arrived_at timestamptz,
  loading_at timestamptz,
  loaded_at timestamptz,
  billed_at timestamptz,
  departed_at timestamptz,
  cancelled_at timestamptz,
  seal_mismatch boolean NOT NULL,
  over_limit text[] NOT NULL CHECK (over_limit <@ '{assigned,arrived,loading,loaded,billed}'),
  carrier short_text NOT NULL,
  code text NOT NULL CHECK (char_length(code) BETWEEN 4 AND 20),
  destination short_text NOT NULL,
  unit_plate text NOT NULL CHECK (unit_plate ~ '^[A-Z0-9-]{5,10}$'),
  trailer_no short_text,
  driver_name short_text NOT NULL,
  notes long_text,
  dock_id uuid,
  dock_label short_text,
  seal_no short_text,
  expected_seal short_text,
  pallet_count integer CHECK (pallet_count BETWEEN 1 AND 9999),
  cancel_reason long_text,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CONSTRAINT trips_version_check CHECK (version BETWEEN 1 AND revision),
  CONSTRAINT trips_cancellation_check CHECK (
    num_nonnulls(cancelled_at, cancel_reason) = CASE status WHEN 'cancelled' THEN 2 ELSE 0 END
  ),
  FOREIGN KEY (center_id, dock_id) REFERENCES docks (center_id, id),
  UNIQUE (center_id, code)
) WITH (
  -- Every dead row was an open trip, so it lies in Board's way however large the table has grown.
  autovacuum_vacuum_scale_factor = 0,
  autovacuum_vacuum_threshold = 5000,
  vacuum_index_cleanup = on
);

CREATE INDEX trips_by_status_since ON trips (center_id, status, status_since);
CREATE INDEX trips_by_plan ON trips (center_id, planned_load_at, id);
CREATE INDEX trips_by_status_and_plan ON trips (center_id, status, planned_load_at, id);
CREATE INDEX trips_by_creation ON trips (center_id, created_at);

-- Kept apart from trips, so that recording an event never has to touch a trigram index.
CREATE TABLE trip_search (
  id uuid PRIMARY KEY REFERENCES trips,
  center_id uuid NOT NULL,
  planned_load_at timestamptz NOT NULL,
  terms text NOT NULL
);

-- With the usual sample, a rare text that happens to be in it looks common, and gets a slow plan.
ALTER TABLE trip_search ALTER terms SET STATISTICS 1000;

CREATE INDEX trip_search_by_plan ON trip_search (center_id, planned_load_at, id) INCLUDE (terms);
-- Every search reads the whole of the pending list, so it is kept short.
CREATE INDEX trip_search_by_terms ON trip_search USING gin (center_id, terms gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);

CREATE TABLE trip_code_counters (
  center_id uuid PRIMARY KEY REFERENCES centers,
  last_number integer NOT NULL
);

-- Names and labels are kept as they were at the time.
CREATE TABLE trip_events (
  id uuid PRIMARY KEY,
  trip_id uuid NOT NULL REFERENCES trips,
  -- The trip's, repeated so that a report can count events without reading trips.
  center_id uuid NOT NULL,
  occurred_at timestamptz NOT NULL,
  captured_at timestamptz NOT NULL,
  synced_at timestamptz NOT NULL,
  trip_version integer NOT NULL,
  revision integer NOT NULL,
  recorded_by uuid NOT NULL REFERENCES users,
  voided boolean NOT NULL DEFAULT false,
  type_key text NOT NULL,
  recorded_by_name text NOT NULL,
  note long_text,
  seal_no short_text,
  pallet_count integer CHECK (pallet_count BETWEEN 1 AND 9999),
  dock_id uuid,
  dock_label text,
  photo_paths text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_paths) <= 3),
  limit_minutes integer,
  void_reason long_text,
  voided_at timestamptz,
  voided_by uuid REFERENCES users,
  voided_by_name text,
  CONSTRAINT trip_events_void_check CHECK (
    num_nonnulls(void_reason, voided_at, voided_by, voided_by_name)
      = CASE WHEN voided THEN 4 ELSE 0 END
  ),
  CONSTRAINT trip_events_evidence_check CHECK (
    CASE type_key
      WHEN 'loading_start' THEN dock_id IS NOT NULL
      WHEN 'loading_end' THEN seal_no IS NOT NULL AND pallet_count IS NOT NULL
      WHEN 'departure' THEN seal_no IS NOT NULL AND photo_paths <> '{}'
    END
  ),
  FOREIGN KEY (center_id, type_key) REFERENCES event_types (center_id, key),
  FOREIGN KEY (center_id, dock_id) REFERENCES docks (center_id, id),
  UNIQUE (trip_id, revision)
);

-- The figures of a `billing` event, voided along with it.
CREATE TABLE billings (
  id uuid PRIMARY KEY REFERENCES trip_events,
  trip_id uuid NOT NULL REFERENCES trips,
  recorded_by uuid NOT NULL REFERENCES users,
  -- The upper bound is the largest whole number that JSON carries exactly.
  amount_minor bigint NOT NULL CHECK (amount_minor BETWEEN 1 AND 9007199254740991),
  document_date date NOT NULL,
  voided boolean NOT NULL DEFAULT false,
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  document_no short_text NOT NULL
);

CREATE UNIQUE INDEX billings_one_live_per_trip ON billings (trip_id) WHERE NOT voided;

CREATE TABLE trip_changes (
  trip_id uuid NOT NULL REFERENCES trips,
  revision integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('edit', 'cancellation', 'billing_correction')),
  made_at timestamptz NOT NULL,
  made_by uuid NOT NULL REFERENCES users,
  made_by_name text NOT NULL,
  reason long_text,
  fields jsonb NOT NULL CHECK (jsonb_typeof(fields) = 'array'),
  CONSTRAINT trip_changes_reason_check CHECK (kind = 'edit' OR reason IS NOT NULL),
  PRIMARY KEY (trip_id, revision)
);

-- A row is written only once its file is safely on disk.
CREATE TABLE photos (
  id uuid PRIMARY KEY,
  trip_id uuid NOT NULL REFERENCES trips,
  uploaded_by uuid NOT NULL REFERENCES users,
  uploaded_at timestamptz NOT NULL,
  file text NOT NULL
);

CREATE INDEX ON photos (trip_id);

CREATE TRIGGER keep_trips
  BEFORE DELETE OR TRUNCATE OR UPDATE OF id, center_id, code, created_by, created_at ON trips
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TRIGGER keep_events BEFORE DELETE OR TRUNCATE ON trip_events
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TRIGGER only_void_events BEFORE UPDATE ON trip_events FOR EACH ROW
  WHEN (
    OLD.voided OR
    to_jsonb(OLD) - '{voided,void_reason,voided_at,voided_by,voided_by_name}'::text[] <>
    to_jsonb(NEW) - '{voided,void_reason,voided_at,voided_by,voided_by_name}'::text[]
  )
  EXECUTE FUNCTION refuse_change();

CREATE TRIGGER keep_billings
  BEFORE DELETE OR TRUNCATE OR UPDATE OF id, trip_id, recorded_by ON billings
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TRIGGER keep_voided_billings BEFORE UPDATE ON billings
  FOR EACH ROW WHEN (OLD.voided) EXECUTE FUNCTION refuse_change();

CREATE TRIGGER keep_changes BEFORE UPDATE OR DELETE OR TRUNCATE ON trip_changes
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TRIGGER keep_photos BEFORE UPDATE OR DELETE OR TRUNCATE ON photos
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
