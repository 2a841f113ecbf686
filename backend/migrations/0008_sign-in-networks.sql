-- The network that asked for a code. The code and its wrong tries count against that network.
ALTER TABLE sign_in_codes ADD network text NOT NULL DEFAULT '';

-- The networks from which somebody has signed in lately. It does not say who.
CREATE TABLE sign_in_networks (
  network text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
