CREATE TABLE sessions (
    id BINARY(16) NOT NULL PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    refresh_token_hash VARBINARY(32) NOT NULL,
    device_name VARCHAR(100) NULL,
    created_at DATETIME(6) NOT NULL,
    refreshed_at DATETIME(6) NOT NULL,
    ended_at DATETIME(6) NULL,
    end_reason ENUM('expired', 'revoked') NULL,
    UNIQUE KEY sessions_refresh_token_hash (refresh_token_hash),
    CONSTRAINT sessions_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT sessions_end_has_reason CHECK ((ended_at IS NULL) = (end_reason IS NULL))
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
