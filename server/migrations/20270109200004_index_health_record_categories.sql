ALTER TABLE health_records ADD KEY health_records_owner_category (owner_id, category, id);
