-- Up Migration

-- The transaction that last wrote each trip, for the feed of changes. A trip that has not been
-- written since this table was made needs no row, since a reader starts by reading every trip.
CREATE TABLE trip_writes (
  trip_id uuid PRIMARY KEY,
  center_id uuid NOT NULL,
  transaction_id bigint NOT NULL
);

CREATE INDEX trip_writes_in_order ON trip_writes (center_id, transaction_id, trip_id);

-- Only a writer that holds the trip's row writes its row here, so this never waits.
CREATE FUNCTION note_trip_write() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO trip_writes VALUES (NEW.id, NEW.center_id, pg_current_xact_id()::text::bigint)
  ON CONFLICT (trip_id) DO UPDATE SET transaction_id = excluded.transaction_id;
  RETURN NULL;
END
$$;

-- Every change to a trip's record raises the revision in its row.
CREATE TRIGGER note_trip_write AFTER INSERT OR UPDATE ON trips
  FOR EACH ROW EXECUTE FUNCTION note_trip_write();
