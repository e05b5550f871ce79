CREATE TABLE stock_adjustments (
    product_id BINARY(16) NOT NULL,
    id BINARY(16) NOT NULL,
    delta INT NOT NULL,
    created_at DATETIME(6) NOT NULL,
    PRIMARY KEY (product_id, id),
    CONSTRAINT stock_adjustments_product FOREIGN KEY (product_id) REFERENCES products (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
