CREATE TABLE reservations (
    id BINARY(16) NOT NULL PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    pharmacy_id BINARY(16) NOT NULL,
    status ENUM('requested', 'preparing', 'ready', 'collected', 'expired', 'cancelled') NOT NULL,
    pickup_code VARCHAR(8) NOT NULL,
    cancel_reason BLOB NULL,
    is_reminder_sent BOOLEAN NOT NULL DEFAULT FALSE,
    created_at DATETIME(6) NOT NULL,
    ready_at DATETIME(6) NULL,
    updated_at DATETIME(6) NOT NULL,
    KEY reservations_user_created (user_id, created_at, id),
    KEY reservations_pharmacy_created (pharmacy_id, created_at, id),
    KEY reservations_pharmacy_status (pharmacy_id, status, ready_at),
    KEY reservations_expiry (status, ready_at),
    CONSTRAINT reservations_user FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT reservations_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
