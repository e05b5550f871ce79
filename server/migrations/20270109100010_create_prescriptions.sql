CREATE TABLE prescriptions (
    id BINARY(16) NOT NULL PRIMARY KEY,
    owner_id BINARY(16) NOT NULL,
    profile_id BINARY(16) NOT NULL,
    pharmacy_id BINARY(16) NULL,
    -- The pharmacist who made the latest status change.
    handler_id BINARY(16) NULL,
    status ENUM(
        'stored', 'sent', 'received', 'in_preparation', 'ready', 'collected', 'rejected', 'cancelled'
    ) NOT NULL,
    -- Encrypted: 4 bytes a character, plus 44 bytes of key id, nonce and tag.
    title VARBINARY(524) NULL,
    note VARBINARY(4044) NULL,
    reject_reason VARBINARY(2044) NULL,
    -- Copied from `prescription_pages`, so that lists do not read that table.
    page_count TINYINT UNSIGNED NOT NULL DEFAULT 0,
    first_page_id BINARY(16) NULL,
    -- The timeline. Each status is reached at most once; `closed_at` is the time of the final one.
    created_at DATETIME(6) NOT NULL,
    sent_at DATETIME(6) NULL,
    received_at DATETIME(6) NULL,
    in_preparation_at DATETIME(6) NULL,
    ready_at DATETIME(6) NULL,
    closed_at DATETIME(6) NULL,
    updated_at DATETIME(6) NOT NULL,
    is_closed BOOLEAN AS (closed_at IS NOT NULL) STORED,
    KEY prescriptions_owner_created (owner_id, created_at, id),
    KEY prescriptions_owner_closed (owner_id, closed_at),
    KEY prescriptions_profile_created (profile_id, created_at, id),
    KEY prescriptions_pharmacy_sent (pharmacy_id, is_closed, sent_at, id),
    CONSTRAINT prescriptions_owner FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT prescriptions_profile FOREIGN KEY (profile_id) REFERENCES profiles (id) ON DELETE CASCADE,
    CONSTRAINT prescriptions_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id),
    CONSTRAINT prescriptions_handler FOREIGN KEY (handler_id) REFERENCES users (id) ON DELETE SET NULL,
    -- Staff queries filter on `pharmacy_id`, so this keeps stored prescriptions from staff.
    CONSTRAINT prescriptions_stored_has_no_pharmacy CHECK ((status = 'stored') = (pharmacy_id IS NULL)),
    CONSTRAINT prescriptions_sent_is_complete CHECK (
        status = 'stored' OR (sent_at IS NOT NULL AND page_count > 0)
    )
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
