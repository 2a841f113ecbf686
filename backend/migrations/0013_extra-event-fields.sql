-- Up Migration

-- An event's own fields that have no column, by name. With no default and no check to validate,
-- adding it reads and rewrites no row. `only_void_events` compares whole rows, so it guards this too.
ALTER TABLE trip_events ADD COLUMN extra_fields jsonb;
