CREATE TABLE appointments (
    id BINARY(16) NOT NULL PRIMARY KEY,
    owner_id BINARY(16) NOT NULL,
    profile_id BINARY(16) NOT NULL,
    pharmacy_id BINARY(16) NOT NULL,
    slot_id BINARY(16) NOT NULL,
    status ENUM('booked', 'cancelled', 'attended', 'no_show') NOT NULL,
    is_cancelled_by_pharmacy BOOLEAN NOT NULL DEFAULT FALSE,
    reschedule_count INT UNSIGNED NOT NULL DEFAULT 0,
    -- NULL once the reminder is sent, or if none is needed.
    remind_at DATETIME(6) NULL,
    created_at DATETIME(6) NOT NULL,
    KEY appointments_remind_at (remind_at),
    CONSTRAINT appointments_owner FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT appointments_profile FOREIGN KEY (profile_id) REFERENCES profiles (id) ON DELETE CASCADE,
    CONSTRAINT appointments_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id),
    CONSTRAINT appointments_slot FOREIGN KEY (slot_id) REFERENCES slots (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
