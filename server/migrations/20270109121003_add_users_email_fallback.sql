ALTER TABLE users
    ADD COLUMN is_email_fallback_enabled BOOLEAN NOT NULL DEFAULT TRUE,
    ADD COLUMN fallback_email_sent_at DATETIME(6) NULL;
