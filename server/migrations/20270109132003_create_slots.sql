CREATE TABLE slots (
    id BINARY(16) NOT NULL PRIMARY KEY,
    service_id BINARY(16) NOT NULL,
    starts_at DATETIME(6) NOT NULL,
    ends_at DATETIME(6) NOT NULL,
    -- The template's capacity, or 0 for a slot that is kept only because appointments refer to it.
    planned_capacity SMALLINT UNSIGNED NOT NULL,
    -- The greater of `planned_capacity` and `booked`.
    capacity SMALLINT UNSIGNED NOT NULL,
    booked SMALLINT UNSIGNED NOT NULL DEFAULT 0,
    UNIQUE KEY slots_service_start (service_id, starts_at),
    CONSTRAINT slots_within_capacity CHECK (booked <= capacity),
    CONSTRAINT slots_service FOREIGN KEY (service_id) REFERENCES services (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
