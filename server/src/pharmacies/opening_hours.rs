//! The rule that says when a pharmacy is open. It compares wall-clock times in its time zone.

use std::ops::Range;

use chrono::{
    DateTime, Datelike, FixedOffset, NaiveDate, NaiveDateTime, NaiveTime, TimeDelta, TimeZone, Utc,
};
use chrono_tz::Tz;
use serde::Serialize;
use utoipa::ToSchema;

use super::intervals::{OpeningException, OpeningHours, OpeningInterval, list_weekday_intervals};

const ONE_DAY: TimeDelta = TimeDelta::days(1);
/// A later closing is not announced: the pharmacy is "open 24 hours".
const CLOSING_LOOKAHEAD: TimeDelta = TimeDelta::days(6);

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OpeningState {
    Open,
    Closed,
    /// The pharmacy has not provided its hours.
    Unknown,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OpeningStatus {
    pub state: OpeningState,
    /// The next closing or opening, with the pharmacy's offset. Null while open around the clock.
    #[schema(required)]
    pub next_change_at: Option<DateTime<FixedOffset>>,
    /// Calendar days at the pharmacy until `nextChangeAt`; 0 is today.
    #[schema(required)]
    pub next_change_in_days: Option<i64>,
    /// The status is stale from this instant: the next change or the pharmacy's next midnight.
    pub valid_until: DateTime<Utc>,
}

pub struct Schedule {
    pub timezone: Tz,
    pub(super) week: Vec<OpeningHours>,
    pub(super) exceptions: Vec<OpeningException>,
}

impl Schedule {
    #[cfg(test)]
    pub fn without_hours(timezone: Tz) -> Self {
        Self { timezone, week: Vec::new(), exceptions: Vec::new() }
    }

    pub fn to_offset_time(&self, instant: DateTime<Utc>) -> DateTime<FixedOffset> {
        instant.with_timezone(&self.timezone).fixed_offset()
    }

    pub fn get_local_date(&self, now: DateTime<Utc>) -> NaiveDate {
        now.with_timezone(&self.timezone).date_naive()
    }

    /// Returns the disjoint periods that start on `date`, in order; the last can end on the next
    /// day. `None` means that the hours of `date` are not provided, and no period that it is closed.
    pub fn list_open_periods(&self, date: NaiveDate) -> Option<Vec<Range<DateTime<Tz>>>> {
        let resolve = |time| self.resolve_local_time(time, DateTime::<Utc>::MIN_UTC);
        let periods = self.list_local_periods(date).into_iter();
        self.has_hours(date)
            .then(|| periods.map(|period| resolve(period.start)..resolve(period.end)).collect())
    }

    /// A day whose hours are not provided is not closed.
    pub fn is_closed_on(&self, date: NaiveDate) -> bool {
        self.has_hours(date) && self.list_intervals(date).is_empty()
    }

    pub fn get_status(&self, now: DateTime<Utc>) -> OpeningStatus {
        let local_now = now.with_timezone(&self.timezone).naive_local();
        let today = local_now.date();
        let (state, next_change) = self.find_next_change(local_now);
        let midnight = (today + ONE_DAY).and_time(NaiveTime::MIN);
        let valid_until = next_change.map_or(midnight, |time| time.min(midnight));
        OpeningStatus {
            state,
            next_change_at: next_change
                .map(|time| self.resolve_local_time(time, now).fixed_offset()),
            next_change_in_days: next_change.map(|time| (time.date() - today).num_days()),
            valid_until: self.resolve_local_time(valid_until, now).to_utc(),
        }
    }

    fn find_next_change(&self, now: NaiveDateTime) -> (OpeningState, Option<NaiveDateTime>) {
        let mut periods = self.iterate_remaining_periods(now);
        match periods.next() {
            Some(current) if current.start <= now => {
                let lookahead_end = now + CLOSING_LOOKAHEAD;
                let mut closing = current.end;
                for period in periods {
                    if period.start > closing || closing > lookahead_end {
                        break;
                    }
                    closing = closing.max(period.end);
                }
                (OpeningState::Open, (closing <= lookahead_end).then_some(closing))
            }
            _ if !self.has_hours(now.date()) => (OpeningState::Unknown, None),
            next => (OpeningState::Closed, next.map(|period| period.start)),
        }
    }

    /// Starts from yesterday, whose last period can still run, and stops once the weeks repeat.
    fn iterate_remaining_periods(
        &self,
        now: NaiveDateTime,
    ) -> impl Iterator<Item = Range<NaiveDateTime>> {
        let end_dates = self.exceptions.iter().map(|exception| exception.end_date);
        let last_date = end_dates.fold(now.date(), NaiveDate::max) + TimeDelta::weeks(1);
        (now.date() - ONE_DAY)
            .iter_days()
            .take_while(move |date| *date <= last_date)
            .flat_map(|date| self.list_local_periods(date))
            .filter(move |period| period.end > now)
    }

    /// Returns the intervals that start on `date`.
    pub(super) fn list_intervals(&self, date: NaiveDate) -> Vec<OpeningInterval> {
        match self.find_exception(date) {
            Some(exception) => exception.intervals.clone(),
            None => list_weekday_intervals(&self.week, get_weekday(date)),
        }
    }

    fn list_local_periods(&self, date: NaiveDate) -> Vec<Range<NaiveDateTime>> {
        let add_minutes =
            |minutes: u16| date.and_time(NaiveTime::MIN) + TimeDelta::minutes(minutes.into());
        merge_ranges(
            self.list_intervals(date).into_iter().map(OpeningInterval::to_minutes).collect(),
        )
        .into_iter()
        .map(|minutes| add_minutes(minutes.start)..add_minutes(minutes.end))
        .collect()
    }

    fn has_hours(&self, date: NaiveDate) -> bool {
        !self.week.is_empty() || self.find_exception(date).is_some()
    }

    fn find_exception(&self, date: NaiveDate) -> Option<&OpeningException> {
        self.exceptions.iter().find(|item| (item.start_date..=item.end_date).contains(&date))
    }

    /// A time that a clock change repeats becomes its first occurrence after `after`, and a time
    /// that it skips becomes the instant of the change.
    pub fn resolve_local_time(
        &self,
        mut time: NaiveDateTime,
        after: DateTime<Utc>,
    ) -> DateTime<Tz> {
        loop {
            let instants = self.timezone.from_local_datetime(&time);
            match instants.earliest().filter(|instant| *instant > after).or(instants.latest()) {
                Some(instant) => return instant,
                None => time += TimeDelta::minutes(1),
            }
        }
    }
}

/// 0 is Sunday.
pub fn get_weekday(date: NaiveDate) -> u8 {
    date.weekday().num_days_from_sunday() as u8
}

/// Sorts `ranges` and joins those that overlap or touch.
pub fn merge_ranges(mut ranges: Vec<Range<u16>>) -> Vec<Range<u16>> {
    ranges.sort_by_key(|range| range.start);
    let mut merged: Vec<Range<u16>> = Vec::new();
    for range in ranges {
        match merged.last_mut() {
            Some(last) if range.start <= last.end => last.end = last.end.max(range.end),
            _ => merged.push(range),
        }
    }
    merged
}

#[cfg(test)]
mod tests;
