CREATE TABLE prescription_pages (
    prescription_id BINARY(16) NOT NULL,
    page_order TINYINT UNSIGNED NOT NULL,
    id BINARY(16) NOT NULL,
    media_file_id BINARY(16) NOT NULL,
    PRIMARY KEY (prescription_id, page_order),
    CONSTRAINT prescription_pages_prescription FOREIGN KEY (prescription_id) REFERENCES prescriptions (id) ON DELETE CASCADE,
    CONSTRAINT prescription_pages_media_file FOREIGN KEY (media_file_id) REFERENCES media_files (id) ON DELETE CASCADE,
    CONSTRAINT prescription_pages_order_range CHECK (page_order BETWEEN 1 AND 5)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
