CREATE TABLE one_time_codes (
    id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    purpose ENUM('email_verification', 'password_reset') NOT NULL,
    code_hash VARBINARY(32) NOT NULL,
    attempt_count TINYINT UNSIGNED NOT NULL DEFAULT 0,
    created_at DATETIME(6) NOT NULL,
    used_at DATETIME(6) NULL,
    KEY one_time_codes_user_purpose (user_id, purpose, id),
    CONSTRAINT one_time_codes_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
