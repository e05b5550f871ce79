CREATE TABLE loyalty_accounts (
    id BINARY(16) NOT NULL PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    pharmacy_id BINARY(16) NOT NULL,
    points INT NOT NULL DEFAULT 0,
    member_code VARCHAR(8) NOT NULL,
    UNIQUE KEY loyalty_accounts_user_pharmacy (user_id, pharmacy_id),
    CONSTRAINT loyalty_accounts_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT loyalty_accounts_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
