-- One row for each restore from a backup. Whatever was handed out before the latest one (an ETag, a
-- cursor) may describe lost writes. The id is random, so two restores of one backup differ.
CREATE TABLE restores (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  restored_at timestamptz NOT NULL DEFAULT now()
);
