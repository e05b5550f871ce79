-- The time given to each edit that was dated in the future, so that its replay gets the same one.
CREATE TABLE clamped_edits (
    record_id BINARY(16) NOT NULL,
    requested_unix_micros BIGINT NOT NULL,
    clamped_at DATETIME(6) NOT NULL,
    PRIMARY KEY (record_id, requested_unix_micros),
    CONSTRAINT clamped_edits_record FOREIGN KEY (record_id) REFERENCES health_records (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
