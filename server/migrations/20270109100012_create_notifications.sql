CREATE TABLE notifications (
    id BINARY(16) NOT NULL PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    kind VARCHAR(64) NOT NULL,
    target_id BINARY(16) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    KEY notifications_user_created (user_id, created_at, id),
    CONSTRAINT notifications_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
