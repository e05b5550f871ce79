//! The rule that turns templates into slots. Stored slots and the preview both come from it.

use std::cmp::Reverse;

use chrono::{DateTime, NaiveDate, TimeDelta, TimeZone, Utc};

use super::local_time::{Period, add_minutes, has_overlap};
use super::staff_models::TemplateRule;
use crate::pharmacies::{Schedule, get_weekday};

pub const HORIZON: TimeDelta = TimeDelta::weeks(8);

pub struct PlannedSlot {
    pub period: Period,
    pub capacity: u16,
}

pub struct SlotPlanner<'a> {
    pub schedule: &'a Schedule,
    pub blocked_periods: Vec<Period>,
    /// Slots are planned from this instant to the end of the day that is `HORIZON` later.
    pub after: DateTime<Utc>,
}

impl SlotPlanner<'_> {
    /// Returns disjoint slots in order. Where `rules` overlap, the earlier slot is kept, and at the
    /// same start the one with the greater capacity.
    pub fn plan_slots<'rule>(
        &self,
        rules: impl IntoIterator<Item = &'rule TemplateRule>,
        duration_min: u16,
    ) -> Vec<PlannedSlot> {
        let mut slots = Vec::new();
        for rule in rules {
            for date in self.iterate_dates(rule) {
                let periods = self.iterate_periods(rule, date, duration_min);
                slots.extend(periods.map(|period| PlannedSlot { period, capacity: rule.capacity }));
            }
        }
        slots.retain(|slot| slot.period.start > self.after && !self.is_blocked(&slot.period));
        slots.sort_by_key(|slot| (slot.period.start, Reverse(slot.capacity)));
        slots.dedup_by(|slot, previous| has_overlap(&slot.period, &previous.period));
        slots
    }

    /// Starts a day early, since an interval can run past midnight.
    fn iterate_dates(&self, rule: &TemplateRule) -> impl Iterator<Item = NaiveDate> {
        let current_date = self.schedule.get_local_date(self.after);
        let first_date = rule.start_date.max(current_date - TimeDelta::days(1));
        let last_date = rule.end_date.unwrap_or(NaiveDate::MAX).min(current_date + HORIZON);
        first_date.iter_days().take_while(move |date| *date <= last_date).filter(|date| {
            rule.weekdays.contains(&get_weekday(*date)) && !self.schedule.is_closed_on(*date)
        })
    }

    /// A start that a clock change skips gives no slot, and one that it repeats gives the first.
    fn iterate_periods(
        &self,
        rule: &TemplateRule,
        date: NaiveDate,
        duration_min: u16,
    ) -> impl Iterator<Item = Period> {
        rule.intervals
            .iter()
            .flat_map(move |interval| {
                let minutes = interval.to_minutes();
                let end = minutes.end;
                minutes
                    .step_by(duration_min.into())
                    .filter(move |start| start + duration_min <= end)
            })
            .filter_map(move |start| {
                self.schedule.timezone.from_local_datetime(&add_minutes(date, start)).earliest()
            })
            .map(move |start| {
                start.to_utc()..start.to_utc() + TimeDelta::minutes(duration_min.into())
            })
    }

    fn is_blocked(&self, period: &Period) -> bool {
        self.blocked_periods.iter().any(|blocked| has_overlap(blocked, period))
    }
}

#[cfg(test)]
mod tests;
