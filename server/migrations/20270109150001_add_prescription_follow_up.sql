ALTER TABLE prescriptions
    ADD ready_by DATETIME(6) NULL,
    -- When staff added each notice to the timeline.
    ADD item_on_order_at DATETIME(6) NULL,
    ADD question_at DATETIME(6) NULL,
    -- Issued on sending, and shown only while the status is `ready`.
    ADD pickup_code VARCHAR(8) NULL,
    ADD is_pickup_reminded BOOLEAN NOT NULL DEFAULT FALSE,
    ADD unreminded_ready_at DATETIME(6)
        AS (IF(closed_at IS NULL AND NOT is_pickup_reminded, ready_at, NULL)) STORED,
    ADD is_repeat BOOLEAN NOT NULL DEFAULT FALSE,
    ADD valid_until DATE NULL,
    ADD renewal_weeks TINYINT UNSIGNED NULL,
    ADD renewal_due_at DATETIME(6) NULL,
    -- `renewal_due_at` until its notification is sent.
    ADD renewal_remind_at DATETIME(6) NULL,
    ADD KEY prescriptions_unreminded_ready (unreminded_ready_at),
    ADD KEY prescriptions_renewal_remind (renewal_remind_at),
    ADD CONSTRAINT prescriptions_renewal_is_complete CHECK (
        (renewal_weeks IS NULL) = (renewal_due_at IS NULL)
    );
