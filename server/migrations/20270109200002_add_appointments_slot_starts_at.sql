-- Copied from `slots`, where it never changes, so that an index orders an account's history.
ALTER TABLE appointments ADD slot_starts_at DATETIME(6) NULL;

UPDATE appointments JOIN slots ON slots.id = slot_id SET slot_starts_at = starts_at;

ALTER TABLE appointments
    MODIFY slot_starts_at DATETIME(6) NOT NULL,
    ADD KEY appointments_owner_start (owner_id, slot_starts_at, id);
