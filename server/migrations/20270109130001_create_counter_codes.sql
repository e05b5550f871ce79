-- One table for every kind, so that a code identifies a single record across the network.
CREATE TABLE counter_codes (
    code VARCHAR(8) NOT NULL PRIMARY KEY,
    kind VARCHAR(32) NOT NULL,
    target_id BINARY(16) NOT NULL,
    pharmacy_id BINARY(16) NOT NULL,
    user_id BINARY(16) NOT NULL,
    CONSTRAINT counter_codes_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
