-- Up Migration

INSERT INTO event_types (center_id, key, label, is_system)
SELECT id, 'yard:present', 'Still here', true FROM centers;

UPDATE trips SET stay = stay || '{"confirmed_at": null}' WHERE stay IS NOT NULL;
UPDATE yard_events SET stay = stay || '{"confirmed_at": null}' WHERE stay IS NOT NULL;

-- Runs the trigger for those trips now. While it is pending, no later migration can alter trips.
SET CONSTRAINTS store_trip_figures IMMEDIATE;
SET CONSTRAINTS store_trip_figures DEFERRED;
