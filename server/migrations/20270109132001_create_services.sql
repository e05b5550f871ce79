CREATE TABLE services (
    id BINARY(16) NOT NULL PRIMARY KEY,
    pharmacy_id BINARY(16) NOT NULL,
    name VARCHAR(100) NOT NULL,
    category ENUM('vaccination', 'screening', 'follow_up', 'other') NOT NULL,
    duration_min SMALLINT UNSIGNED NOT NULL,
    preparation_notes VARCHAR(1000) NULL,
    active BOOLEAN NOT NULL,
    KEY services_category (category, active, pharmacy_id),
    CONSTRAINT services_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
