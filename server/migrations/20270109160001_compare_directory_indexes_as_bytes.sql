DELETE FROM pharmacy_search_prefixes WHERE LENGTH(prefix) = 1 OR 'pharma' LIKE CONCAT(prefix, '%');

-- The values are ASCII, and InnoDB compares bytes much faster than it applies a collation.
ALTER TABLE pharmacy_search_prefixes
    MODIFY prefix VARBINARY(6) NOT NULL,
    MODIFY sort_key VARBINARY(120) NOT NULL;
ALTER TABLE pharmacy_open_windows MODIFY timezone VARBINARY(64) NOT NULL;
