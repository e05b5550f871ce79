CREATE TABLE slot_templates (
    id BINARY(16) NOT NULL PRIMARY KEY,
    service_id BINARY(16) NOT NULL,
    -- JSON arrays.
    weekdays TEXT NOT NULL,
    intervals TEXT NOT NULL,
    capacity SMALLINT UNSIGNED NOT NULL,
    start_date DATE NOT NULL,
    end_date DATE NULL,
    CONSTRAINT slot_templates_service FOREIGN KEY (service_id) REFERENCES services (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
