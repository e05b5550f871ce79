use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use uuid::Uuid;

use super::ProfileError;
use super::models::{Profile, Relationship};
use crate::error::{ApiError, ApiResult};

pub const MAX_PROFILES: usize = 20;
const MIN_BIRTH_DATE: NaiveDate = NaiveDate::from_ymd_opt(1900, 1, 1).unwrap();
/// The caller's time zone is unknown, so "today" is the date in the zone that is furthest ahead.
const MAX_UTC_OFFSET: TimeDelta = TimeDelta::hours(14);

pub fn check_birth_date(birth_date: NaiveDate, now: DateTime<Utc>) -> ApiResult<()> {
    let today = (now + MAX_UTC_OFFSET).date_naive();
    if !(MIN_BIRTH_DATE..=today).contains(&birth_date) {
        let message = format!("must be between {MIN_BIRTH_DATE} and today");
        return Err(ApiError::for_field("birthDate", message));
    }
    Ok(())
}

/// An account has one `self` profile, and that profile stays `self`.
pub fn check_relationship(
    profiles: &[Profile],
    profile_id: Uuid,
    relationship: Relationship,
) -> ApiResult<()> {
    let Some(holder) = profiles.iter().find(|profile| profile.is_account_holder()) else {
        return Ok(());
    };
    let is_saved_as_holder = relationship == Relationship::AccountHolder;
    if holder.id != profile_id && is_saved_as_holder {
        return Err(ProfileError::SelfProfileExists.into());
    }
    if holder.id == profile_id && !is_saved_as_holder {
        return Err(ApiError::for_field("relationship", "must stay `self`"));
    }
    Ok(())
}
