ALTER TABLE threads
    -- The other side's messages after each read marker. Counting them would read the whole thread.
    ADD patient_unread_count INT UNSIGNED NOT NULL DEFAULT 0,
    ADD staff_unread_count INT UNSIGNED NOT NULL DEFAULT 0,
    DROP KEY threads_needs_reply,
    ADD KEY threads_needs_reply (pharmacy_id, needs_reply, last_message_at, id, patient_id);

UPDATE threads t
SET patient_unread_count = (
        SELECT COUNT(*) FROM messages
        WHERE thread_id = t.id AND is_from_staff AND sequence_number > t.patient_read_count
    ),
    staff_unread_count = (
        SELECT COUNT(*) FROM messages
        WHERE thread_id = t.id AND NOT is_from_staff AND sequence_number > t.staff_read_count
    );
