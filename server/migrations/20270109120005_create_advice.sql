CREATE TABLE advice (
    id BINARY(16) NOT NULL PRIMARY KEY,
    pharmacy_id BINARY(16) NOT NULL,
    title VARCHAR(120) NOT NULL,
    body TEXT NOT NULL,
    published_at DATETIME(6) NOT NULL,
    expires_at DATETIME(6) NULL,
    KEY advice_pharmacy_published (pharmacy_id, published_at, id),
    CONSTRAINT advice_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id) ON DELETE CASCADE,
    CONSTRAINT advice_expires_after_publication CHECK (expires_at > published_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
