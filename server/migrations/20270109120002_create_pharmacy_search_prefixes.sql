-- An index of `pharmacies.search_text`. Its primary key lists the matches of a prefix by name.
-- A foreign key would add a second index, and double the cost of an import.
CREATE TABLE pharmacy_search_prefixes (
    prefix VARCHAR(6) NOT NULL,
    sort_key VARCHAR(120) NOT NULL,
    pharmacy_id BINARY(16) NOT NULL,
    PRIMARY KEY (prefix, sort_key)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
