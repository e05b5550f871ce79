CREATE TABLE messages (
    thread_id BINARY(16) NOT NULL,
    -- Counts from 1 in each thread. Unlike `created_at`, it has no ties and follows commit order.
    sequence_number INT UNSIGNED NOT NULL,
    id BINARY(16) NOT NULL,
    is_from_staff BOOLEAN NOT NULL,
    author_id BINARY(16) NULL,
    text BLOB NULL,
    media_file_id BINARY(16) NULL,
    prescription_id BINARY(16) NULL,
    created_at DATETIME(6) NOT NULL,
    PRIMARY KEY (thread_id, sequence_number),
    UNIQUE KEY messages_id (id),
    CONSTRAINT messages_thread FOREIGN KEY (thread_id) REFERENCES threads (id) ON DELETE CASCADE,
    CONSTRAINT messages_author FOREIGN KEY (author_id) REFERENCES users (id) ON DELETE SET NULL,
    CONSTRAINT messages_media_file FOREIGN KEY (media_file_id) REFERENCES media_files (id) ON DELETE SET NULL,
    CONSTRAINT messages_prescription FOREIGN KEY (prescription_id) REFERENCES prescriptions (id) ON DELETE SET NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
