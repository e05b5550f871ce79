use chrono::{DateTime, TimeDelta, Utc};

use super::AppointmentError;
use crate::scheduling::{BOOKING_NOTICE, CANCELLATION_NOTICE};

const REMINDER_LEAD_TIME: TimeDelta = TimeDelta::days(1);

pub fn check_booking_notice(
    starts_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Result<(), AppointmentError> {
    (starts_at - now > BOOKING_NOTICE).then_some(()).ok_or(AppointmentError::SlotTooSoon)
}

pub fn check_cancellation_notice(
    starts_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Result<(), AppointmentError> {
    (starts_at - now >= CANCELLATION_NOTICE).then_some(()).ok_or(AppointmentError::DeadlinePassed)
}

/// An appointment that is made less than a day ahead gets no reminder.
pub fn get_reminder_time(starts_at: DateTime<Utc>, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
    Some(starts_at - REMINDER_LEAD_TIME).filter(|time| *time > now)
}

#[cfg(test)]
mod tests {
    use super::*;

    const NOW: DateTime<Utc> = DateTime::UNIX_EPOCH;
    const SECOND: TimeDelta = TimeDelta::seconds(1);

    #[test]
    fn booking_needs_more_than_60_minutes() {
        let starts_at = NOW + TimeDelta::minutes(60);

        assert_eq!(check_booking_notice(starts_at, NOW), Err(AppointmentError::SlotTooSoon));
        assert_eq!(check_booking_notice(starts_at + SECOND, NOW), Ok(()));
    }

    #[test]
    fn cancelling_needs_at_least_120_minutes() {
        let starts_at = NOW + TimeDelta::minutes(120);

        assert_eq!(check_cancellation_notice(starts_at, NOW), Ok(()));
        assert_eq!(
            check_cancellation_notice(starts_at - SECOND, NOW),
            Err(AppointmentError::DeadlinePassed)
        );
    }

    #[test]
    fn booking_within_a_day_gets_no_reminder() {
        assert_eq!(get_reminder_time(NOW + TimeDelta::hours(23), NOW), None);
    }
}
