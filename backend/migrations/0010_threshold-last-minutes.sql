-- The minutes that a threshold had when it was turned off, to offer when it is turned on again.
ALTER TABLE thresholds ADD COLUMN last_minutes integer CHECK (last_minutes > 0);

UPDATE thresholds t SET last_minutes = (
  SELECT (before ->> 'max_minutes')::integer FROM admin_log
  WHERE center_id = t.center_id AND subject = 'threshold' AND subject_name = t.status
  ORDER BY id DESC LIMIT 1
)
WHERE max_minutes IS NULL;
