//! The SQL that selects the pharmacies which are open at one instant.

use chrono::{DateTime, Timelike, Utc};
use chrono_tz::Tz;
use sqlx::{MySql, MySqlConnection, QueryBuilder};

use super::open_windows::list_day_keys;
use crate::error::ApiResult;

const MAX_SELECTIVE_WINDOW_COUNT: u32 = 500;
const HAS_STARTED: &str = "w.start_minute <=";
const HAS_NOT_ENDED: &str = "w.end_minute >";

pub struct OpenFilter {
    /// The instant in each time zone of the network.
    local_times: Vec<DateTime<Tz>>,
    /// So few are open, as at night, that a search should start from `push_table`. Otherwise it
    /// soon fills its page by applying `push_condition` to the rows in its own order.
    pub is_selective: bool,
}

impl OpenFilter {
    pub async fn load(connection: &mut MySqlConnection, now: DateTime<Utc>) -> ApiResult<Self> {
        let timezones = sqlx::query_scalar!("SELECT DISTINCT timezone FROM pharmacy_open_windows")
            .fetch_all(&mut *connection)
            .await?;
        let local_times = timezones
            .iter()
            .map(|name| Ok(now.with_timezone(&str::from_utf8(name)?.parse::<Tz>()?)))
            .collect::<anyhow::Result<Vec<_>>>()?;

        // With the index of its comparison, each subquery reads no more rows than it skips.
        let mut query = QueryBuilder::new("SELECT FALSE");
        for (index, comparison) in [("start", HAS_STARTED), ("end", HAS_NOT_ENDED)] {
            query.push(" OR (SELECT 1 FROM pharmacy_open_windows w");
            query.push(format_args!(" FORCE INDEX (pharmacy_open_windows_{index}) WHERE "));
            push_window_condition(&mut query, &local_times, &[comparison]);
            query.push(format_args!(" LIMIT 1 OFFSET {MAX_SELECTIVE_WINDOW_COUNT}) IS NULL"));
        }
        let is_selective = query.build_query_scalar().fetch_one(connection).await?;
        Ok(Self { local_times, is_selective })
    }

    /// Appends a derived table with the `pharmacy_id` of each open pharmacy.
    pub fn push_table(&self, query: &mut QueryBuilder<MySql>) {
        query.push("(SELECT w.pharmacy_id FROM pharmacy_open_windows w WHERE ");
        push_window_condition(query, &self.local_times, &[HAS_STARTED, HAS_NOT_ENDED]);
        query.push(" GROUP BY w.pharmacy_id HAVING SUM(w.weight) > 0)");
    }

    /// Appends a condition on `pharmacies`, whose alias must be `p`.
    pub fn push_condition(&self, query: &mut QueryBuilder<MySql>) {
        query.push(
            "(SELECT SUM(w.weight) > 0 FROM pharmacy_open_windows w FORCE INDEX (PRIMARY)
              WHERE w.pharmacy_id = p.id AND ",
        );
        push_window_condition(query, &self.local_times, &[HAS_STARTED, HAS_NOT_ENDED]);
        query.push(")");
    }
}

/// Keeps the windows of the local date for which each of `comparisons` holds with the local minute.
fn push_window_condition(
    query: &mut QueryBuilder<MySql>,
    local_times: &[DateTime<Tz>],
    comparisons: &[&str],
) {
    query.push("(FALSE");
    for time in local_times {
        query.push(" OR w.timezone = ").push_bind(time.timezone().name());
        let day_keys = list_day_keys(time.date_naive());
        query.push(" AND w.day_key IN").push_tuples(day_keys, |mut tuple, day_key| {
            tuple.push_bind(day_key);
        });
        for comparison in comparisons {
            query.push(format_args!(" AND {comparison} "));
            query.push_bind(time.num_seconds_from_midnight() / 60);
        }
    }
    query.push(")");
}
