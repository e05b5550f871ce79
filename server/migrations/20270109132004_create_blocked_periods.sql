CREATE TABLE blocked_periods (
    id BINARY(16) NOT NULL PRIMARY KEY,
    pharmacy_id BINARY(16) NOT NULL,
    starts_at DATETIME(6) NOT NULL,
    ends_at DATETIME(6) NOT NULL,
    KEY blocked_periods_pharmacy_end (pharmacy_id, ends_at),
    CONSTRAINT blocked_periods_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
