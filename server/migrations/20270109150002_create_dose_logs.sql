CREATE TABLE dose_logs (
    treatment_id BINARY(16) NOT NULL,
    -- The wall-clock date and minute of the day for which the dose was scheduled.
    dose_date DATE NOT NULL,
    dose_minute SMALLINT UNSIGNED NOT NULL,
    owner_id BINARY(16) NOT NULL,
    profile_id BINARY(16) NOT NULL,
    status ENUM('taken', 'skipped', 'pending') NOT NULL,
    updated_at DATETIME(6) NOT NULL,
    PRIMARY KEY (treatment_id, dose_date, dose_minute),
    KEY dose_logs_owner_date (owner_id, dose_date),
    CONSTRAINT dose_logs_treatment FOREIGN KEY (treatment_id) REFERENCES health_records (id) ON DELETE CASCADE,
    CONSTRAINT dose_logs_owner FOREIGN KEY (owner_id) REFERENCES users (id) ON DELETE CASCADE,
    CONSTRAINT dose_logs_profile FOREIGN KEY (profile_id) REFERENCES profiles (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
