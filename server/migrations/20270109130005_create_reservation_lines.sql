-- `name` and `price_cents` are those of the product at the time of the reservation.
CREATE TABLE reservation_lines (
    reservation_id BINARY(16) NOT NULL,
    product_id BINARY(16) NOT NULL,
    name VARCHAR(200) NOT NULL,
    price_cents INT NOT NULL,
    qty INT NOT NULL,
    PRIMARY KEY (reservation_id, product_id),
    CONSTRAINT reservation_lines_reservation FOREIGN KEY (reservation_id) REFERENCES reservations (id) ON DELETE CASCADE,
    CONSTRAINT reservation_lines_product FOREIGN KEY (product_id) REFERENCES products (id),
    CONSTRAINT reservation_lines_qty_range CHECK (qty BETWEEN 1 AND 10)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
