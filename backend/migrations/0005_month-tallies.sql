-- Up Migration

-- A finished month's counts, kept so that a long report adds up months rather than trips. They can
-- always be counted again, so a release that changes their shape just empties the table.
CREATE TABLE month_tallies (
  center_id uuid NOT NULL REFERENCES centers,
  first_day date NOT NULL,
  -- All that the counts depend on. Once that differs, they are out of date.
  basis text NOT NULL,
  tallies json NOT NULL,
  PRIMARY KEY (center_id, first_day)
);

-- A row for each write to a moment more than a day past. Rows are only ever added, so their number
-- in a month says whether it has changed, and no write waits for a report or for another write.
CREATE TABLE late_writes (
  center_id uuid NOT NULL,
  moment timestamptz NOT NULL
);

CREATE INDEX ON late_writes (center_id, moment);

CREATE FUNCTION note_late_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO late_writes VALUES (NEW.center_id, NEW.occurred_at);
  RETURN NULL;
END
$$;

CREATE TRIGGER note_late_event AFTER INSERT OR UPDATE ON trip_events FOR EACH ROW
  WHEN (NEW.occurred_at < now() - interval '1 day')
  EXECUTE FUNCTION note_late_event();

CREATE FUNCTION note_late_figures() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO late_writes
    VALUES (coalesce(NEW.center_id, OLD.center_id), coalesce(NEW.status_since, OLD.status_since));
  RETURN NULL;
END
$$;

CREATE TRIGGER note_late_closing AFTER INSERT ON closed_trip_figures FOR EACH ROW
  WHEN (NEW.status_since < now() - interval '1 day')
  EXECUTE FUNCTION note_late_figures();

CREATE TRIGGER note_late_reopening AFTER DELETE ON closed_trip_figures FOR EACH ROW
  WHEN (OLD.status_since < now() - interval '1 day')
  EXECUTE FUNCTION note_late_figures();
