-- Up Migration

-- Reports count from the trips each time. These tables held nothing that cannot be counted again.
DROP TRIGGER note_late_event ON trip_events;
DROP TRIGGER note_late_closing ON closed_trip_figures;
DROP TRIGGER note_late_reopening ON closed_trip_figures;
DROP FUNCTION note_late_event, note_late_figures;
DROP TABLE month_tallies, late_writes;

-- A report finds its flagged trips among those that it has already read.
DROP INDEX flagged_for_reports;
