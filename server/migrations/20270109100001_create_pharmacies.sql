CREATE TABLE pharmacies (
    id BINARY(16) NOT NULL PRIMARY KEY,
    external_id VARCHAR(64) COLLATE utf8mb4_bin NOT NULL,
    name VARCHAR(200) NOT NULL,
    street VARCHAR(200) NOT NULL,
    postcode VARCHAR(16) NOT NULL,
    city VARCHAR(100) NOT NULL,
    phone VARCHAR(32) NOT NULL,
    lat DOUBLE NOT NULL,
    lng DOUBLE NOT NULL,
    timezone VARCHAR(64) NOT NULL,
    offers_app BOOLEAN NOT NULL,
    loyalty_enabled BOOLEAN NOT NULL,
    search_text TEXT NOT NULL,
    UNIQUE KEY pharmacies_external_id (external_id),
    KEY pharmacies_name (name, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
