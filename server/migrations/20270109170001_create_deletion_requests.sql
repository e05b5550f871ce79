-- An account is frozen while it has a row here. Every staff query excludes the records of these
-- users with `NOT IN (SELECT user_id FROM deletion_requests)`.
CREATE TABLE deletion_requests (
    user_id BINARY(16) NOT NULL PRIMARY KEY,
    requested_at DATETIME(6) NOT NULL,
    CONSTRAINT deletion_requests_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
