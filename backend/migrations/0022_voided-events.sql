-- Up Migration

-- The log finds live events in events_for_reports, and the rest here. Recording one adds nothing to it.
CREATE INDEX voided_events_by_time ON trip_events (center_id, occurred_at) WHERE voided;
