CREATE TABLE legal_acceptances (
    user_id BINARY(16) NOT NULL,
    document ENUM('terms', 'health_data_processing') NOT NULL,
    version VARCHAR(16) NOT NULL,
    accepted_at DATETIME(6) NOT NULL,
    PRIMARY KEY (user_id, document, version),
    CONSTRAINT legal_acceptances_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
