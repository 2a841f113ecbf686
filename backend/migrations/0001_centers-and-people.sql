-- Up Migration

CREATE DOMAIN short_text AS text CHECK (btrim(VALUE) <> '' AND char_length(VALUE) <= 200);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is a permanent record: % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;

CREATE TABLE centers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE CHECK (code ~ '^[A-Z0-9-]{2,8}$'),
  name short_text NOT NULL,
  timezone short_text NOT NULL,
  free_minutes integer NOT NULL CHECK (free_minutes >= 0),
  active boolean NOT NULL DEFAULT true
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_subject short_text NOT NULL UNIQUE CHECK (external_subject !~ '[A-Z\s]'),
  name short_text NOT NULL,
  role text NOT NULL CHECK (role IN ('traffic', 'operations', 'supervisor')),
  active boolean NOT NULL DEFAULT true
);

CREATE TABLE user_centers (
  user_id uuid NOT NULL REFERENCES users,
  center_id uuid NOT NULL REFERENCES centers,
  PRIMARY KEY (user_id, center_id)
);

CREATE INDEX ON user_centers (center_id);

CREATE TABLE docks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  center_id uuid NOT NULL REFERENCES centers,
  label short_text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  deactivated_at timestamptz,
  CHECK (active = (deactivated_at IS NULL)),
  -- Lets a trip's foreign key insist on a dock of its own center.
  UNIQUE (center_id, id)
);

CREATE UNIQUE INDEX docks_label_key ON docks (center_id, lower(label));

CREATE TABLE event_types (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  center_id uuid NOT NULL REFERENCES centers,
  key short_text NOT NULL CHECK (key ~ '^[A-Za-z0-9_.-]+$'),
  label short_text NOT NULL,
  is_system boolean NOT NULL DEFAULT false,
  requires_photo boolean NOT NULL DEFAULT false,
  photo_required_at timestamptz,
  active boolean NOT NULL DEFAULT true,
  deactivated_at timestamptz,
  CHECK (active = (deactivated_at IS NULL)),
  CHECK (active OR NOT is_system),
  CHECK (requires_photo OR (photo_required_at IS NULL AND key <> 'departure')),
  UNIQUE (center_id, key)
);

CREATE UNIQUE INDEX event_types_label_key ON event_types (center_id, lower(label));

CREATE TABLE thresholds (
  center_id uuid NOT NULL REFERENCES centers,
  status text NOT NULL CHECK (status IN ('assigned', 'arrived', 'loading', 'loaded', 'billed')),
  max_minutes integer CHECK (max_minutes > 0),
  PRIMARY KEY (center_id, status)
);

CREATE TABLE admin_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  center_id uuid NOT NULL REFERENCES centers,
  made_at timestamptz NOT NULL,
  -- Both are null for the operator's command. The name is kept as it was at the time.
  made_by uuid REFERENCES users,
  made_by_name text CHECK ((made_by IS NULL) = (made_by_name IS NULL)),
  subject text NOT NULL CHECK (subject IN ('center', 'dock', 'event_type', 'threshold', 'user')),
  subject_name text NOT NULL,
  action text NOT NULL
    CHECK (action IN ('added', 'changed', 'sessions_ended', 'sign_in_limits_cleared')),
  before jsonb,
  after jsonb
);

CREATE INDEX ON admin_log (center_id, id);

CREATE TRIGGER keep_admin_log BEFORE UPDATE OR DELETE OR TRUNCATE ON admin_log
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
