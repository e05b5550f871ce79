-- Keyed by address rather than by user, so that an unknown address locks like a known one.
CREATE TABLE password_attempts (
    email_hash VARBINARY(32) NOT NULL PRIMARY KEY,
    attempt_count TINYINT UNSIGNED NOT NULL,
    expires_at DATETIME(6) NOT NULL,
    KEY password_attempts_expiry (expires_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
