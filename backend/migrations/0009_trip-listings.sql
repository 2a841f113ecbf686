-- Up Migration

-- What imported lists have called each trip, so that a later list finds it again.
CREATE TABLE trip_listings (
  trip_id uuid NOT NULL REFERENCES trips,
  position bigint GENERATED ALWAYS AS IDENTITY,
  center_id uuid NOT NULL,
  import_id uuid NOT NULL,
  planned_load_at timestamptz NOT NULL,
  -- The trip's revision that the import wrote: 1 if it made the trip, null if it changed nothing.
  revision integer,
  code text,
  destination text NOT NULL,
  unit_plate text NOT NULL,
  PRIMARY KEY (trip_id, position)
);

CREATE INDEX trip_listings_by_code ON trip_listings (center_id, code) WHERE code IS NOT NULL;
CREATE INDEX trip_listings_by_plan ON trip_listings (center_id, planned_load_at);

-- The minute that an edit moved a trip's planned time from, like 2027-01-08T13:00.
CREATE FUNCTION former_planned_minute(fields jsonb) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT left(jsonb_path_query_first(fields, '$[*] ? (@.field == "planned_load_at").from') #>> '{}', 16)
$$;

CREATE INDEX trip_changes_by_former_plan ON trip_changes (former_planned_minute(fields))
  WHERE kind = 'edit';
