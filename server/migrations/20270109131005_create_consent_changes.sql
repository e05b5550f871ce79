CREATE TABLE consent_changes (
    id BINARY(16) NOT NULL PRIMARY KEY,
    consent_id BINARY(16) NOT NULL,
    granted BOOLEAN NOT NULL,
    created_at DATETIME(6) NOT NULL,
    CONSTRAINT consent_changes_consent FOREIGN KEY (consent_id) REFERENCES share_consents (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
