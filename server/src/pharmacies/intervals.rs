//! Wall-clock opening intervals, as they are stored and sent.

use std::ops::Range;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub const MINUTES_PER_DAY: u16 = 24 * 60;
const MAX_INTERVALS_PER_DAY: usize = 6;

/// `HH:MM`, from `00:00` to `24:00`.
#[derive(Clone, Copy, Debug, Deserialize, Eq, Ord, PartialEq, PartialOrd, Serialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String)]
pub struct TimeOfDay(pub u16);

impl TryFrom<String> for TimeOfDay {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        parse_minutes(&text).map(Self).ok_or("must be HH:MM, from 00:00 to 24:00")
    }
}

impl From<TimeOfDay> for String {
    fn from(TimeOfDay(minutes): TimeOfDay) -> Self {
        format!("{:02}:{:02}", minutes / 60, minutes % 60)
    }
}

fn parse_minutes(text: &str) -> Option<u16> {
    let (hour, minute) = text.split_once(':').filter(|(_, minute)| minute.len() == 2)?;
    let (hour, minute): (u8, u8) = (hour.parse().ok()?, minute.parse().ok()?);
    let total = u16::from(hour) * 60 + u16::from(minute);
    (minute < 60 && total <= MINUTES_PER_DAY).then_some(total)
}

/// `opens` is inclusive and `closes` exclusive. A `closes` before `opens` is on the next day.
#[derive(Clone, Copy, Deserialize, Eq, Ord, PartialEq, PartialOrd, Serialize, ToSchema)]
pub struct OpeningInterval {
    pub opens: TimeOfDay,
    pub closes: TimeOfDay,
}

impl OpeningInterval {
    /// Returns minutes since the midnight before `opens`.
    pub fn to_minutes(self) -> Range<u16> {
        let overnight_minutes = if self.closes < self.opens { MINUTES_PER_DAY } else { 0 };
        self.opens.0..self.closes.0 + overnight_minutes
    }
}

/// An interval that starts on `weekday` in every week.
#[derive(Clone, Copy, Deserialize, Eq, Ord, PartialEq, PartialOrd, Serialize, ToSchema)]
pub struct OpeningHours {
    /// 0 is Sunday.
    #[schema(maximum = 6)]
    pub weekday: u8,
    pub opens: TimeOfDay,
    pub closes: TimeOfDay,
}

impl OpeningHours {
    pub fn to_interval(self) -> OpeningInterval {
        OpeningInterval { opens: self.opens, closes: self.closes }
    }
}

/// Replaces the weekly intervals that start on each date from `startDate` to `endDate` inclusive.
#[derive(Clone, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpeningException {
    pub id: Uuid,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    #[schema(required)]
    pub label: Option<String>,
    /// Empty for a closure.
    pub intervals: Vec<OpeningInterval>,
}

pub fn list_weekday_intervals(week: &[OpeningHours], weekday: u8) -> Vec<OpeningInterval> {
    week.iter().filter(|hours| hours.weekday == weekday).map(|hours| hours.to_interval()).collect()
}

pub fn check_day(intervals: &[OpeningInterval]) -> Result<(), String> {
    if intervals.len() > MAX_INTERVALS_PER_DAY {
        return Err(format!("must have at most {MAX_INTERVALS_PER_DAY} intervals a day"));
    }
    let is_valid = |interval: &OpeningInterval| {
        interval.opens.0 < MINUTES_PER_DAY && interval.opens != interval.closes
    };
    if !intervals.iter().all(is_valid) {
        return Err("must have each `opens` before 24:00 and different from `closes`".to_owned());
    }
    Ok(())
}

pub fn check_week(week: &[OpeningHours]) -> Result<(), String> {
    if week.iter().any(|hours| hours.weekday > 6) {
        return Err("must have each `weekday` between 0 and 6".to_owned());
    }
    (0..7).try_for_each(|weekday| check_day(&list_weekday_intervals(week, weekday)))
}
