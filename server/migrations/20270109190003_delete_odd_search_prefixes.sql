-- A search reads only the prefixes of 2, 4 and 6 letters.
DELETE FROM pharmacy_search_prefixes WHERE LENGTH(prefix) IN (3, 5);
