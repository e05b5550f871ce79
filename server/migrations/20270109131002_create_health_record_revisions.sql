-- One counter an account. The maximum over its records would decrease when a profile is deleted.
CREATE TABLE health_record_revisions (
    owner_id BINARY(16) NOT NULL PRIMARY KEY,
    revision INT UNSIGNED NOT NULL,
    CONSTRAINT health_record_revisions_owner FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
