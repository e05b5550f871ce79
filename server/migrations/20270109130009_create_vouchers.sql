CREATE TABLE vouchers (
    id BINARY(16) NOT NULL PRIMARY KEY,
    account_id BINARY(16) NOT NULL,
    title VARCHAR(120) NOT NULL,
    code VARCHAR(8) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    used_at DATETIME(6) NULL,
    -- Distinguishes a retry of the request that used the voucher from a second use.
    use_request_id BINARY(16) NULL,
    CONSTRAINT vouchers_account FOREIGN KEY (account_id) REFERENCES loyalty_accounts (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
