CREATE TABLE saved_replies (
    pharmacy_id BINARY(16) NOT NULL,
    id BINARY(16) NOT NULL PRIMARY KEY,
    text VARCHAR(1000) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    KEY saved_replies_list (pharmacy_id, created_at, id),
    CONSTRAINT saved_replies_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
