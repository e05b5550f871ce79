CREATE TABLE profiles (
    id BINARY(16) NOT NULL PRIMARY KEY,
    owner_id BINARY(16) NOT NULL,
    first_name VARCHAR(100) NOT NULL,
    last_name VARCHAR(100) NOT NULL,
    birth_date DATE NOT NULL,
    relationship ENUM('self', 'child', 'partner', 'parent', 'other') NOT NULL,
    search_text TEXT NOT NULL,
    created_at DATETIME(6) NOT NULL,
    updated_at DATETIME(6) NOT NULL,
    -- NULL for dependants, which the unique key therefore does not limit.
    is_self BOOLEAN AS (IF(relationship = 'self', TRUE, NULL)) STORED,
    UNIQUE KEY profiles_owner_self (owner_id, is_self),
    CONSTRAINT profiles_owner FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
