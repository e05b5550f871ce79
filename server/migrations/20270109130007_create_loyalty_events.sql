CREATE TABLE loyalty_events (
    account_id BINARY(16) NOT NULL,
    id BINARY(16) NOT NULL,
    delta INT NOT NULL,
    reason ENUM('purchase', 'redeem', 'adjust') NOT NULL,
    amount_cents INT NULL,
    reward_title VARCHAR(120) NULL,
    voided_event_id BINARY(16) NULL,
    created_at DATETIME(6) NOT NULL,
    PRIMARY KEY (account_id, id),
    UNIQUE KEY loyalty_events_voided (account_id, voided_event_id),
    KEY loyalty_events_created (account_id, created_at, id),
    CONSTRAINT loyalty_events_account FOREIGN KEY (account_id) REFERENCES loyalty_accounts (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
