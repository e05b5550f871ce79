CREATE TABLE muted_notification_categories (
    user_id BINARY(16) NOT NULL,
    category VARCHAR(32) NOT NULL,
    PRIMARY KEY (user_id, category),
    CONSTRAINT muted_notification_categories_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
