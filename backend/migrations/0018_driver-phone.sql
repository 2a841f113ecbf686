-- Up Migration

ALTER TABLE trips ADD driver_phone text;

-- A column of a checked type such as short_text would rewrite every trip. This reads none.
ALTER TABLE trips ADD CHECK (btrim(driver_phone) <> '' AND char_length(driver_phone) <= 200) NOT VALID;
