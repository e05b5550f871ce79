-- Tombstones of deleted sessions, linked to no user. A phone that comes back online with one of
-- these tokens is still told to wipe its data.
CREATE TABLE revoked_refresh_tokens (
    token_hash VARBINARY(32) NOT NULL PRIMARY KEY
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;
