use chrono::{NaiveDate, TimeDelta};

use super::PharmacyError;
use super::intervals::OpeningException;
use crate::error::{ApiError, ApiResult};

pub const MAX_EXCEPTIONS: usize = 50;
const MAX_DURATION_DAYS: i64 = 92;
const MAX_DAYS_AHEAD: i64 = 731;

/// Adds `exception`, or replaces the one with its id, and drops those that no longer have an effect.
pub fn put_exception(
    exceptions: &mut Vec<OpeningException>,
    exception: OpeningException,
    today: NaiveDate,
) -> ApiResult<()> {
    check_dates(&exception, today).map_err(|message| ApiError::for_field("endDate", message))?;
    // An overnight interval of yesterday's exception can still be running.
    let yesterday = today - TimeDelta::days(1);
    exceptions.retain(|other| other.id != exception.id && other.end_date >= yesterday);

    let mut upcoming = exceptions.iter().filter(|other| other.end_date >= today);
    if upcoming.clone().count() >= MAX_EXCEPTIONS {
        return Err(PharmacyError::TooManyExceptions.into());
    }
    if upcoming.any(|other| {
        other.start_date <= exception.end_date && exception.start_date <= other.end_date
    }) {
        return Err(PharmacyError::ExceptionOverlap.into());
    }
    exceptions.push(exception);
    exceptions.sort_by_key(|exception| exception.end_date);
    Ok(())
}

fn check_dates(exception: &OpeningException, today: NaiveDate) -> Result<(), String> {
    let end_date = exception.end_date;
    if end_date < exception.start_date.max(today) {
        Err("must not be before startDate or in the past".to_owned())
    } else if (end_date - exception.start_date).num_days() >= MAX_DURATION_DAYS {
        Err(format!("must give a duration of at most {MAX_DURATION_DAYS} days"))
    } else if (end_date - today).num_days() > MAX_DAYS_AHEAD {
        Err(format!("must be at most {MAX_DAYS_AHEAD} days ahead"))
    } else {
        Ok(())
    }
}
