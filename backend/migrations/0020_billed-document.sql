-- Up Migration

-- The gate checks it against the driver's papers, often with nothing but a saved Board to go by.
ALTER TABLE trips ADD COLUMN billed_document_no text;

UPDATE trips
SET billed_document_no = (SELECT document_no FROM billings WHERE trip_id = trips.id AND NOT voided)
WHERE center_id = ANY (ARRAY(SELECT id FROM centers)) AND status = 'billed';
