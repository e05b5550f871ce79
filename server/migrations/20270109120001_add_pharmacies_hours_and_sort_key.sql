-- The hours are JSON in the pharmacy's row, so a page of the directory needs no second table.
ALTER TABLE pharmacies
    MODIFY phone VARCHAR(32) NULL,
    ADD opening_hours TEXT NOT NULL,
    ADD opening_exceptions TEXT NOT NULL,
    ADD sort_key VARCHAR(120) COLLATE utf8mb4_bin NOT NULL,
    DROP KEY pharmacies_name,
    ADD KEY pharmacies_sort_key (sort_key),
    ADD KEY pharmacies_loyalty_sort_key (loyalty_enabled, sort_key),
    ADD KEY pharmacies_position (lat, lng);

UPDATE pharmacies
SET opening_hours = '[]', opening_exceptions = '[]', sort_key = CONCAT(LEFT(search_text, 80), HEX(id));
