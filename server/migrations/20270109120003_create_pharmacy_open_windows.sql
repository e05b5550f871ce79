-- An index of the local times at which a pharmacy may be open. It ignores dated closures.
CREATE TABLE pharmacy_open_windows (
    pharmacy_id BINARY(16) NOT NULL,
    -- A weekday from 0 to 6, or the date of an exception in days since the year 1.
    day_key INT NOT NULL,
    start_minute SMALLINT UNSIGNED NOT NULL,
    end_minute SMALLINT UNSIGNED NOT NULL,
    timezone VARCHAR(64) NOT NULL,
    PRIMARY KEY (pharmacy_id, day_key, start_minute, end_minute),
    -- The first is selective in the early morning, the second in the evening.
    KEY pharmacy_open_windows_start (timezone, day_key, start_minute),
    KEY pharmacy_open_windows_end (timezone, day_key, end_minute),
    CONSTRAINT pharmacy_open_windows_pharmacy FOREIGN KEY (pharmacy_id) REFERENCES pharmacies (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
