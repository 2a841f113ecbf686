-- Up Migration

-- The domain's nameKey: without case, accents, spaces, hyphens, dots, commas and apostrophes.
CREATE FUNCTION name_key(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT regexp_replace(
    upper(replace(normalize($1, NFD), 'ß', 'ss')),
    '[\s\u00a0\u2010-\u2015\u0300-\u036f.,''’-]+', '', 'g'
  )
$$;

-- What a trip is found by besides its code and plates, carrier first. The fields stand between
-- control characters, which nobody can type, so no match runs from one into the next.
CREATE FUNCTION search_details(t trips, document_no text) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT name_key(concat_ws(
    chr(1), '', t.carrier, t.destination, t.trailer_no, t.seen ->> 'trailer_no',
    t.driver_name, t.seen ->> 'driver_name', document_no, ''
  ))
$$;

-- Making the table anew is much quicker than an UPDATE, and leaves no dead rows in its indexes.
ALTER TABLE trip_search RENAME TO former_trip_search;

CREATE TABLE trip_search AS
SELECT s.*, search_details(t, b.document_no) AS details
FROM former_trip_search s JOIN trips t USING (id)
LEFT JOIN billings b ON b.trip_id = t.id AND NOT b.voided
ORDER BY s.planned_load_at;

DROP TABLE former_trip_search;

-- With the usual sample, a rare text that happens to be in it looks common, and gets a slow plan.
ALTER TABLE trip_search
  ADD PRIMARY KEY (id),
  ADD FOREIGN KEY (id) REFERENCES trips,
  ALTER center_id SET NOT NULL,
  ALTER planned_load_at SET NOT NULL,
  ALTER terms SET NOT NULL,
  ALTER details SET NOT NULL,
  ALTER terms SET STATISTICS 1000,
  ALTER details SET STATISTICS 1000;

CREATE INDEX trip_search_by_plan ON trip_search (center_id, planned_load_at, id) INCLUDE (terms);
-- Every search reads the whole of the pending lists, so they are kept short.
CREATE INDEX trip_search_by_terms ON trip_search USING gin (center_id, terms gin_trgm_ops)
  WITH (gin_pending_list_limit = 64);
CREATE INDEX trip_search_by_details ON trip_search USING gin (center_id, details gin_trgm_ops)
  WITH (gin_pending_list_limit = 256);

ANALYZE trip_search;

-- The letters and digits of a seal field: first all together, then each of the seals that it lists.
-- Restricted, or the planner, which expects thousands of matches, starts workers to read two rows.
CREATE FUNCTION seal_keys(seals text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL RESTRICTED AS $$
DECLARE
  list text := translate(
    upper(regexp_replace(normalize(seals, NFKD), '[^[:alnum:],;/]|ß', '', 'g')), ';/', ',,'
  );
BEGIN
  RETURN array_remove(replace(list, ',', '') || string_to_array(list, ','), '');
END
$$;

CREATE INDEX trip_events_by_seal ON trip_events USING gin (seal_keys(seal_no))
  WITH (fastupdate = off) WHERE seal_no IS NOT NULL AND NOT voided;
