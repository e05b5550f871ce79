CREATE TABLE media_deletions (
    media_file_id BINARY(16) NOT NULL PRIMARY KEY
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
