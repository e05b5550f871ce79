-- Tombstones, which keep an edit queued on another phone from recreating a deleted profile.
CREATE TABLE deleted_profiles (
    owner_id BINARY(16) NOT NULL,
    profile_id BINARY(16) NOT NULL,
    PRIMARY KEY (owner_id, profile_id),
    CONSTRAINT deleted_profiles_owner FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
