-- Up Migration

-- A key's work is recorded under a user of its own. With no address and no row in user_centers,
-- that user cannot sign in and is listed nowhere.
ALTER TABLE users ALTER external_subject DROP NOT NULL;

CREATE TABLE api_keys (
  id uuid PRIMARY KEY REFERENCES users,
  position bigint GENERATED ALWAYS AS IDENTITY,
  center_id uuid NOT NULL REFERENCES centers,
  access text NOT NULL CHECK (access IN ('read', 'traffic', 'operations', 'board')),
  token_hash sha256_digest NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  last_used_at timestamptz,
  revoked_at timestamptz
);

CREATE INDEX ON api_keys (center_id);
