use std::ops::{Range, RangeInclusive};

use chrono::{DateTime, NaiveDate, NaiveDateTime, NaiveTime, TimeDelta, Utc};

use crate::pharmacies::{Schedule, TimeOfDay};

pub type Period = Range<DateTime<Utc>>;

pub fn has_overlap(first: &Period, second: &Period) -> bool {
    first.start < second.end && second.start < first.end
}

pub fn add_minutes(date: NaiveDate, minutes: u16) -> NaiveDateTime {
    date.and_time(NaiveTime::MIN) + TimeDelta::minutes(minutes.into())
}

/// Returns the instant of a wall-clock time at the pharmacy, for the start or end of a period.
pub fn resolve_boundary(schedule: &Schedule, date: NaiveDate, time: TimeOfDay) -> DateTime<Utc> {
    schedule.resolve_local_time(add_minutes(date, time.0), DateTime::<Utc>::MIN_UTC).to_utc()
}

/// Returns the period that `dates` cover at the pharmacy.
pub fn get_day_period(schedule: &Schedule, dates: RangeInclusive<NaiveDate>) -> Period {
    let get_midnight = |date| resolve_boundary(schedule, date, TimeOfDay(0));
    get_midnight(*dates.start())..get_midnight(*dates.end() + TimeDelta::days(1))
}
