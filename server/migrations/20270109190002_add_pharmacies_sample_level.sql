-- A hash assigns each level about twice as many pharmacies as the one before. In any area, the
-- first rows of this index are therefore a sample of the whole area.
ALTER TABLE pharmacies
    ADD sample_level TINYINT UNSIGNED AS (LENGTH(BIN(CRC32(external_id) % 1024))) STORED INVISIBLE,
    ADD KEY pharmacies_pins (sample_level, lat, id, lng, offers_app, loyalty_enabled);
