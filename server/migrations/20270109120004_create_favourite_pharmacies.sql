CREATE TABLE favourite_pharmacies (
    user_id BINARY(16) NOT NULL PRIMARY KEY,
    pharmacy_id BINARY(16) NOT NULL,
    CONSTRAINT favourite_pharmacies_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT favourite_pharmacies_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
