CREATE TABLE access_log (
    id BINARY(16) NOT NULL PRIMARY KEY,
    owner_id BINARY(16) NOT NULL,
    profile_id BINARY(16) NOT NULL,
    pharmacy_id BINARY(16) NOT NULL,
    pharmacist_id BINARY(16) NOT NULL,
    -- Not a foreign key: an entry outlives its prescription.
    prescription_id BINARY(16) NOT NULL,
    subject ENUM('treatments', 'allergies', 'health', 'pages') NOT NULL,
    accessed_at DATETIME(6) NOT NULL,
    KEY access_log_owner_accessed (owner_id, accessed_at, id),
    KEY access_log_prescription (prescription_id, accessed_at),
    KEY access_log_accessed (accessed_at),
    CONSTRAINT access_log_owner FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT access_log_profile FOREIGN KEY (profile_id) REFERENCES profiles (id) ON DELETE CASCADE,
    CONSTRAINT access_log_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id),
    CONSTRAINT access_log_pharmacist FOREIGN KEY (pharmacist_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
