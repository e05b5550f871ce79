ALTER TABLE notifications
    ADD COLUMN is_read BOOLEAN NOT NULL DEFAULT FALSE,
    -- NULL once the notification is acknowledged, read or emailed, or if it needs no email.
    ADD COLUMN email_due_at DATETIME(6) NULL,
    ADD KEY notifications_user_read (user_id, is_read),
    ADD KEY notifications_email_due (email_due_at),
    ADD KEY notifications_target (target_id);
