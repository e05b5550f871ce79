CREATE TABLE products (
    id BINARY(16) NOT NULL PRIMARY KEY,
    pharmacy_id BINARY(16) NOT NULL,
    -- NULL for a product that staff created in the app.
    external_id VARCHAR(64) COLLATE utf8mb4_bin NULL,
    name VARCHAR(200) NOT NULL,
    description TEXT NOT NULL,
    category VARCHAR(32) NOT NULL,
    price_cents INT NOT NULL,
    stock INT NOT NULL,
    loyalty_eligible BOOLEAN NOT NULL,
    is_archived BOOLEAN NOT NULL,
    photo_id BINARY(16) NULL,
    search_text TEXT NOT NULL,
    UNIQUE KEY products_external_id (pharmacy_id, external_id),
    KEY products_name (pharmacy_id, is_archived, name, id),
    CONSTRAINT products_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id),
    CONSTRAINT products_photo FOREIGN KEY (photo_id) REFERENCES media_files (id) ON DELETE SET NULL,
    CONSTRAINT products_price_range CHECK (price_cents > 0),
    CONSTRAINT products_stock_range CHECK (stock >= 0)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
