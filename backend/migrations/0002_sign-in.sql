-- Up Migration

CREATE DOMAIN sha256_digest AS bytea CHECK (octet_length(VALUE) = 32);

-- A row outlives its code by a day, because the limits on an address are counted from these rows.
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  address short_text NOT NULL,
  -- Null for a stranger, whose code is never sent but meets the same limits as anyone's.
  user_id uuid REFERENCES users,
  attempt_hash sha256_digest NOT NULL,
  code_hash sha256_digest NOT NULL,
  issued_at timestamptz NOT NULL,
  wrong_tries smallint NOT NULL DEFAULT 0 CHECK (wrong_tries >= 0),
  used boolean NOT NULL DEFAULT false
);

CREATE INDEX ON sign_in_codes (address, issued_at);

CREATE TABLE sign_in_grants (
  grant_hash sha256_digest PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash sha256_digest PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (user_id);
