-- Treatments, allergies and health entries. Only their encrypted content differs.
CREATE TABLE health_records (
    id BINARY(16) NOT NULL PRIMARY KEY,
    owner_id BINARY(16) NOT NULL,
    profile_id BINARY(16) NOT NULL,
    category ENUM('treatments', 'allergies', 'health') NOT NULL,
    -- Encrypted JSON; NULL in a tombstone.
    content BLOB NULL,
    revision INT UNSIGNED NOT NULL,
    updated_at DATETIME(6) NOT NULL,
    UNIQUE KEY health_records_owner_revision (owner_id, revision),
    KEY health_records_profile_category (profile_id, category),
    CONSTRAINT health_records_owner FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT health_records_profile FOREIGN KEY (profile_id) REFERENCES profiles (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
