CREATE TABLE rewards (
    pharmacy_id BINARY(16) NOT NULL,
    id BINARY(16) NOT NULL,
    title VARCHAR(120) NOT NULL,
    cost_points INT NOT NULL,
    PRIMARY KEY (pharmacy_id, id),
    CONSTRAINT rewards_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id),
    CONSTRAINT rewards_cost_range CHECK (cost_points > 0)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
