-- Home reads an account's few open records through these, however long its history is.
ALTER TABLE prescriptions ADD KEY prescriptions_owner_renewal (owner_id, renewal_due_at);
ALTER TABLE appointments ADD KEY appointments_owner_status (owner_id, status);
ALTER TABLE reservations ADD KEY reservations_user_status (user_id, status);
ALTER TABLE vouchers ADD KEY vouchers_account_used (account_id, used_at);
