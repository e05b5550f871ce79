-- With `search_text` in the indexes, a search reads only the rows that match.
UPDATE products SET search_text = LEFT(search_text, 2000) WHERE LENGTH(search_text) > 2000;

ALTER TABLE products
    MODIFY search_text VARBINARY(2000) NOT NULL,
    DROP KEY products_name,
    ADD KEY products_name (pharmacy_id, is_archived, name, id, search_text),
    ADD KEY products_category (pharmacy_id, is_archived, category, name, id, search_text);
