CREATE TABLE users (
    id BINARY(16) NOT NULL PRIMARY KEY,
    -- Stored in lower case. The table's collation would treat `é` and `e` as one address.
    email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL,
    -- NULL until an invited pharmacist sets a password.
    password_hash VARCHAR(255) NULL,
    role ENUM('patient', 'pharmacist') NOT NULL,
    language VARCHAR(8) NOT NULL,
    pharmacy_id BINARY(16) NULL,
    first_name VARCHAR(100) NULL,
    last_name VARCHAR(100) NULL,
    email_verified_at DATETIME(6) NULL,
    created_at DATETIME(6) NOT NULL,
    UNIQUE KEY users_email (email),
    CONSTRAINT users_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id),
    CONSTRAINT users_only_staff_have_pharmacy CHECK ((role = 'pharmacist') = (pharmacy_id IS NOT NULL))
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
