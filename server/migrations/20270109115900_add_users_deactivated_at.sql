-- Set when a staff account is withdrawn. The row stays because prescriptions refer to it.
ALTER TABLE users ADD COLUMN deactivated_at DATETIME(6) NULL;
