-- Up Migration

-- The terms become just the code and the plate. Rewriting the table is much quicker than an UPDATE,
-- and leaves no dead rows in its indexes.
ALTER TABLE trip_search ALTER terms TYPE text
  USING split_part(terms, ' ', 1) || ' ' || split_part(terms, ' ', 3);

ANALYZE trip_search;
