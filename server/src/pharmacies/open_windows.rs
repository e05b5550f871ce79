//! Narrows "open now" to candidates through an index. `Schedule::get_status` has the last word.

use std::collections::BTreeSet;

use chrono::{DateTime, Datelike, Timelike, Utc};
use chrono_tz::Tz;
use sqlx::{MySql, MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::intervals::{MINUTES_PER_DAY, OpeningInterval};
use super::opening_hours::{Schedule, get_weekday};
use super::queries::PharmacyRow;
use crate::error::ApiResult;
use crate::import::Change;

const MAX_LISTED_CANDIDATES: usize = 500;
const ROWS_PER_STATEMENT: usize = 1000;

#[derive(Eq, Ord, PartialEq, PartialOrd)]
struct Window {
    day_key: i32,
    start_minute: u16,
    end_minute: u16,
}

/// The pharmacies that may be open at one instant.
pub enum OpenCandidates {
    /// So few, as at night, that a search reads just these.
    Few(Vec<Uuid>),
    /// So many that a search soon fills its page by testing the rows in its own order.
    Many { local_times: Vec<DateTime<Tz>> },
}

impl OpenCandidates {
    pub async fn load(connection: &mut MySqlConnection, now: DateTime<Utc>) -> ApiResult<Self> {
        let timezones = sqlx::query_scalar!("SELECT DISTINCT timezone FROM pharmacy_open_windows")
            .fetch_all(&mut *connection)
            .await?;
        let local_times = timezones
            .iter()
            .map(|name| Ok(now.with_timezone(&str::from_utf8(name)?.parse::<Tz>()?)))
            .collect::<anyhow::Result<Vec<_>>>()?;

        let mut query = QueryBuilder::new("SELECT pharmacy_id FROM pharmacy_open_windows w WHERE ");
        push_window_condition(&mut query, &local_times);
        query.push(" LIMIT ").push(MAX_LISTED_CANDIDATES + 1);
        let ids = query.build_query_scalar().fetch_all(connection).await?;
        Ok(if ids.len() > MAX_LISTED_CANDIDATES {
            Self::Many { local_times }
        } else {
            Self::Few(ids)
        })
    }

    /// Appends a condition on `pharmacies`, whose alias must be `p`.
    pub fn push_condition(&self, query: &mut QueryBuilder<MySql>) {
        match self {
            Self::Few(ids) => push_id_condition(query, "p.id", ids),
            Self::Many { local_times } => {
                // MySQL would turn EXISTS into a join that reads and sorts every candidate.
                query.push(
                    "(SELECT COUNT(*) > 0 FROM pharmacy_open_windows w FORCE INDEX (PRIMARY)
                      WHERE w.pharmacy_id = p.id AND ",
                );
                push_window_condition(query, local_times);
                query.push(")");
            }
        }
    }
}

fn push_id_condition(query: &mut QueryBuilder<MySql>, column: &str, ids: &[Uuid]) {
    if ids.is_empty() {
        query.push("FALSE");
        return;
    }
    query.push(column).push(" IN").push_tuples(ids, |mut tuple, id| {
        tuple.push_bind(id);
    });
}

fn push_window_condition(query: &mut QueryBuilder<MySql>, local_times: &[DateTime<Tz>]) {
    query.push("(FALSE");
    for time in local_times {
        let minute = time.num_seconds_from_midnight() / 60;
        query.push(" OR w.timezone = ").push_bind(time.timezone().name());
        query.push(" AND w.day_key IN (").push_bind(get_weekday(time.date_naive()));
        query.push(", ").push_bind(time.num_days_from_ce());
        query.push(") AND w.start_minute <= ").push_bind(minute);
        query.push(" AND w.end_minute > ").push_bind(minute);
    }
    query.push(")");
}

pub async fn update_windows(
    connection: &mut MySqlConnection,
    changes: &[Change<PharmacyRow>],
) -> ApiResult<()> {
    let mut outdated_ids = Vec::new();
    let mut added = Vec::new();
    for Change { previous, current } in changes {
        let windows = list_windows(&current.parse_schedule()?);
        if let Some(previous) = previous {
            let previous_windows = list_windows(&previous.parse_schedule()?);
            if previous.timezone == current.timezone && previous_windows == windows {
                continue;
            }
            outdated_ids.push(previous.id);
        }
        added.extend(windows.into_iter().map(|window| (current, window)));
    }

    let mut deletion = QueryBuilder::new("DELETE FROM pharmacy_open_windows WHERE ");
    push_id_condition(&mut deletion, "pharmacy_id", &outdated_ids);
    deletion.build().execute(&mut *connection).await?;
    for windows in added.chunks(ROWS_PER_STATEMENT) {
        QueryBuilder::new(
            "INSERT INTO pharmacy_open_windows
                 (pharmacy_id, timezone, day_key, start_minute, end_minute) ",
        )
        .push_values(windows, |mut values, (row, window)| {
            values.push_bind(row.id).push_bind(&row.timezone).push_bind(window.day_key);
            values.push_bind(window.start_minute).push_bind(window.end_minute);
        })
        .build()
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Returns the weekly and the dated intervals, split at midnight.
fn list_windows(schedule: &Schedule) -> BTreeSet<Window> {
    let mut windows = BTreeSet::new();
    let mut add_interval = |interval: OpeningInterval, day_key, next_day_key| {
        let minutes = interval.to_minutes();
        let end_minute = minutes.end.min(MINUTES_PER_DAY);
        windows.insert(Window { day_key, start_minute: minutes.start, end_minute });
        if minutes.end > MINUTES_PER_DAY {
            let end_minute = minutes.end - MINUTES_PER_DAY;
            windows.insert(Window { day_key: next_day_key, start_minute: 0, end_minute });
        }
    };
    for hours in &schedule.week {
        let weekday = i32::from(hours.weekday);
        add_interval(hours.to_interval(), weekday, (weekday + 1) % 7);
    }
    for exception in &schedule.exceptions {
        for day in exception.start_date.num_days_from_ce()..=exception.end_date.num_days_from_ce() {
            for interval in &exception.intervals {
                add_interval(*interval, day, day + 1);
            }
        }
    }
    windows
}
