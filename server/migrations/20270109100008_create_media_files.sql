-- A stored image exists as long as its row: the orphan sweep removes files that have none.
CREATE TABLE media_files (
    id BINARY(16) NOT NULL PRIMARY KEY,
    user_id BINARY(16) NULL,
    profile_id BINARY(16) NULL,
    byte_count BIGINT UNSIGNED NOT NULL,
    created_at DATETIME(6) NOT NULL,
    CONSTRAINT media_files_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT media_files_profile FOREIGN KEY (profile_id) REFERENCES profiles (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
