-- A pharmacy is open while the weights of its windows add up to more than 0. A dated exception
-- cancels each weekly interval that it replaces with a window of weight -1.
-- A pharmacy is never deleted, and a foreign key would slow an import.
DROP TABLE pharmacy_open_windows;

CREATE TABLE pharmacy_open_windows (
    pharmacy_id BINARY(16) NOT NULL,
    -- A weekday from 0 to 6, a group of weekdays from 7 to 9, or a date in days since the year 1.
    day_key INT NOT NULL,
    start_minute SMALLINT UNSIGNED NOT NULL,
    end_minute SMALLINT UNSIGNED NOT NULL,
    timezone VARBINARY(64) NOT NULL,
    weight TINYINT NOT NULL,
    PRIMARY KEY (pharmacy_id, day_key, start_minute, end_minute),
    -- The first is selective in the early morning, the second in the evening.
    KEY pharmacy_open_windows_start (timezone, day_key, start_minute, weight),
    KEY pharmacy_open_windows_end (timezone, day_key, end_minute, weight)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

INSERT INTO pharmacy_open_windows (pharmacy_id, day_key, start_minute, end_minute, timezone, weight)
WITH RECURSIVE day_offsets (day_offset) AS (
    SELECT 0 UNION ALL SELECT day_offset + 1 FROM day_offsets WHERE day_offset < 92
),
weekly_hours AS (
    SELECT p.id, h.weekday, h.opens, h.closes
    FROM pharmacies p, JSON_TABLE(p.opening_hours, '$[*]' COLUMNS (
        weekday INT PATH '$.weekday', opens CHAR(5) PATH '$.opens', closes CHAR(5) PATH '$.closes'
    )) h
),
-- A closure gives one row a date, without times.
exception_hours AS (
    SELECT p.id, TO_DAYS(e.start_date) - 365 + day_offset AS day_key, e.opens, e.closes
    FROM pharmacies p, JSON_TABLE(p.opening_exceptions, '$[*]' COLUMNS (
        start_date DATE PATH '$.startDate', end_date DATE PATH '$.endDate',
        NESTED PATH '$.intervals[*]' COLUMNS (opens CHAR(5) PATH '$.opens', closes CHAR(5) PATH '$.closes')
    )) e, day_offsets
    WHERE day_offset <= DATEDIFF(e.end_date, e.start_date)
),
intervals AS (
    SELECT id, day_key, TIME_TO_SEC(opens) DIV 60 AS opens, TIME_TO_SEC(closes) DIV 60 AS closes, weight
    FROM (
        SELECT id, weekday AS day_key, opens, closes, 1 AS weight FROM weekly_hours
        UNION ALL
        SELECT id, day_key, opens, closes, 1 FROM exception_hours WHERE opens IS NOT NULL
        UNION ALL
        SELECT d.id, d.day_key, h.opens, h.closes, -1
        FROM (SELECT DISTINCT id, day_key FROM exception_hours) d
        JOIN weekly_hours h ON h.id = d.id AND h.weekday = d.day_key % 7
    ) hours
)
SELECT w.id, day_key, start_minute, end_minute, p.timezone, SUM(weight) AS total_weight
FROM (
    SELECT id, day_key, opens AS start_minute, IF(closes < opens, 1440, closes) AS end_minute, weight
    FROM intervals
    UNION ALL
    SELECT id, IF(day_key = 6, 0, day_key + 1), 0, closes, weight
    FROM intervals WHERE closes BETWEEN 1 AND opens
) w
JOIN pharmacies p ON p.id = w.id
GROUP BY w.id, day_key, start_minute, end_minute, p.timezone
HAVING total_weight <> 0;
