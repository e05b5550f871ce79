CREATE TABLE share_consents (
    id BINARY(16) NOT NULL PRIMARY KEY,
    owner_id BINARY(16) NOT NULL,
    pharmacy_id BINARY(16) NOT NULL,
    category ENUM('treatments', 'allergies', 'health') NOT NULL,
    granted BOOLEAN NOT NULL,
    updated_at DATETIME(6) NOT NULL,
    UNIQUE KEY share_consents_scope (owner_id, pharmacy_id, category),
    CONSTRAINT share_consents_owner FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT share_consents_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
