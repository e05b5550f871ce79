//! Stores a schedule as the rows of `pharmacy_open_windows`, so that SQL can test "open now".
//!
//! A pharmacy is open while the weights of its windows add up to more than 0.

use std::collections::{BTreeMap, BTreeSet};
use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use sqlx::{MySqlConnection, QueryBuilder};

use super::intervals::{MINUTES_PER_DAY, OpeningInterval, list_weekday_intervals};
use super::opening_hours::{Schedule, get_weekday};
use super::queries::{PharmacyRow, ROWS_PER_STATEMENT};
use crate::error::ApiResult;
use crate::import::Change;

/// The `day_key` of a window that each weekday of a range has, which saves most of the table's rows.
const DAY_GROUPS: [(i32, RangeInclusive<i32>); 3] = [(7, 1..=6), (8, 1..=5), (9, 2..=6)];

#[derive(Clone, Copy, Eq, Ord, PartialEq, PartialOrd)]
struct Window {
    day_key: i32,
    start_minute: u16,
    end_minute: u16,
}

type WindowWeights = BTreeMap<Window, i8>;

/// Returns each `day_key` whose windows apply to `date`.
pub fn list_day_keys(date: NaiveDate) -> Vec<i32> {
    let weekday = get_weekday(date).into();
    let groups = DAY_GROUPS.into_iter().filter(|(_, weekdays)| weekdays.contains(&weekday));
    groups.map(|(day_key, _)| day_key).chain([weekday, date.num_days_from_ce()]).collect()
}

pub async fn update_windows(
    connection: &mut MySqlConnection,
    changes: &[Change<PharmacyRow>],
) -> ApiResult<()> {
    let mut outdated_ids = Vec::new();
    let mut added = Vec::new();
    for Change { previous, current } in changes {
        if previous.as_ref().is_some_and(|previous| previous.has_same_schedule(current)) {
            continue;
        }
        outdated_ids.extend(previous.as_ref().map(|previous| previous.id));
        let weights = build_window_weights(&current.parse_schedule()?);
        added.extend(weights.into_iter().map(|(window, weight)| (current, window, weight)));
    }

    for ids in outdated_ids.chunks(ROWS_PER_STATEMENT) {
        QueryBuilder::new("DELETE FROM pharmacy_open_windows WHERE pharmacy_id IN")
            .push_tuples(ids, |mut tuple, id| {
                tuple.push_bind(id);
            })
            .build()
            .execute(&mut *connection)
            .await?;
    }
    for windows in added.chunks(ROWS_PER_STATEMENT) {
        QueryBuilder::new(
            "INSERT INTO pharmacy_open_windows
                 (pharmacy_id, timezone, day_key, start_minute, end_minute, weight) ",
        )
        .push_values(windows, |mut values, (row, window, weight)| {
            values.push_bind(row.id).push_bind(&row.timezone).push_bind(window.day_key);
            values.push_bind(window.start_minute).push_bind(window.end_minute).push_bind(weight);
        })
        .build()
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

fn build_window_weights(schedule: &Schedule) -> WindowWeights {
    let mut weights = WindowWeights::new();
    for hours in &schedule.week {
        add_interval(&mut weights, hours.weekday.into(), hours.to_interval(), 1);
    }
    merge_day_groups(&mut weights);

    let exception_dates = schedule.exceptions.iter().flat_map(|exception| {
        exception.start_date.iter_days().take_while(|date| *date <= exception.end_date)
    });
    for date in BTreeSet::from_iter(exception_dates) {
        for interval in list_weekday_intervals(&schedule.week, get_weekday(date)) {
            add_interval(&mut weights, date.num_days_from_ce(), interval, -1);
        }
        for interval in schedule.list_intervals(date) {
            add_interval(&mut weights, date.num_days_from_ce(), interval, 1);
        }
    }
    weights.retain(|_, weight| *weight != 0);
    weights
}

/// Splits `interval` at midnight.
fn add_interval(weights: &mut WindowWeights, day_key: i32, interval: OpeningInterval, weight: i8) {
    let mut add_window = |day_key, start_minute, end_minute| {
        *weights.entry(Window { day_key, start_minute, end_minute }).or_default() += weight;
    };
    let minutes = interval.to_minutes();
    add_window(day_key, minutes.start, minutes.end.min(MINUTES_PER_DAY));
    if minutes.end > MINUTES_PER_DAY {
        let next_day_key = if day_key == 6 { 0 } else { day_key + 1 };
        add_window(next_day_key, 0, minutes.end - MINUTES_PER_DAY);
    }
}

fn merge_day_groups(weights: &mut WindowWeights) {
    for window in Vec::from_iter(weights.keys().copied()) {
        for (day_key, weekdays) in DAY_GROUPS {
            let daily_windows = weekdays.map(|day_key| Window { day_key, ..window });
            if daily_windows.clone().all(|window| weights.get(&window) == Some(&1)) {
                weights.extend(daily_windows.map(|window| (window, 0)));
                weights.insert(Window { day_key, ..window }, 1);
            }
        }
    }
}
