-- The sign-in page, opened again, looks for the code that its attempt is waiting for.
CREATE INDEX ON sign_in_codes (attempt_hash);
