//! Validators that keep the dates of a request within plausible years.

use chrono::Datelike;

const MAX_YEAR: i32 = 2100;

/// For a date in a person's life.
pub fn validate_year(date: &impl Datelike, _: &()) -> garde::Result {
    check_year(date.year(), 1900)
}

/// For a date that a pharmacy schedules.
pub fn validate_recent_year(date: &impl Datelike, _: &()) -> garde::Result {
    check_year(date.year(), 2000)
}

fn check_year(year: i32, min_year: i32) -> garde::Result {
    if !(min_year..=MAX_YEAR).contains(&year) {
        return Err(garde::Error::new(format!("must be in the years {min_year} to {MAX_YEAR}")));
    }
    Ok(())
}
