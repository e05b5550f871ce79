CREATE TABLE threads (
    id BINARY(16) NOT NULL PRIMARY KEY,
    patient_id BINARY(16) NOT NULL,
    pharmacy_id BINARY(16) NOT NULL,
    chat_ref BINARY(16) NOT NULL,
    -- Also the sequence number of the last message.
    message_count INT UNSIGNED NOT NULL DEFAULT 0,
    -- The creation time, until the first message.
    last_message_at DATETIME(6) NOT NULL,
    patient_read_count INT UNSIGNED NOT NULL DEFAULT 0,
    staff_read_count INT UNSIGNED NOT NULL DEFAULT 0,
    needs_reply BOOLEAN NOT NULL DEFAULT FALSE,
    UNIQUE KEY threads_participants (patient_id, pharmacy_id),
    UNIQUE KEY threads_chat_ref (chat_ref),
    KEY threads_inbox (pharmacy_id, last_message_at, id),
    KEY threads_needs_reply (pharmacy_id, needs_reply, last_message_at, id),
    CONSTRAINT threads_patient FOREIGN KEY (patient_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT threads_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
