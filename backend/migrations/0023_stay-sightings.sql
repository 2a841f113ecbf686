-- Up Migration

-- These find what may have ended a stay, however old it is. Planned plates are in trip_search.

CREATE INDEX loading_starts_by_dock ON trip_events (dock_id, captured_at)
  WHERE type_key = 'loading_start' AND NOT voided;

CREATE FUNCTION seen_plate(extra_fields jsonb) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN replace(extra_fields #>> '{seen,unit_plate}', '-', '');

CREATE INDEX events_by_seen_plate ON trip_events (seen_plate(extra_fields))
  WHERE extra_fields ? 'seen';

-- The plate that an edit replaced.
CREATE FUNCTION former_plate(fields jsonb) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN replace(jsonb_path_query_first(fields, '$[*] ? (@.field == "unit_plate").from') #>> '{}', '-', '');

CREATE INDEX trip_changes_by_former_plate ON trip_changes (former_plate(fields)) WHERE kind = 'edit';
