-- Up Migration

-- As before, but that the caller gives all that the trip's row lacks: its document number, and every
-- trailer and driver that the gate saw.
DROP FUNCTION search_details;

CREATE FUNCTION search_details(t trips, others text[]) RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT name_key(array_to_string(
    ARRAY['', t.carrier, t.destination, t.trailer_no, t.driver_name]::text[] || others || ''::text, chr(1)
  ))
$$;
