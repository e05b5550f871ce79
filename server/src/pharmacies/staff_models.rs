use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;

use super::intervals::{OpeningHours, OpeningInterval, check_day, check_week};
use crate::http::text::trim_optional_text;

/// An absent field stays as it is.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdatePharmacyRequest {
    /// An empty text removes the number.
    #[garde(length(chars, max = 32))]
    #[schema(max_length = 32)]
    pub phone: Option<String>,
    pub offers_app: Option<bool>,
    pub loyalty_enabled: Option<bool>,
    /// Replaces the whole week; at most 6 intervals a day.
    #[garde(inner(custom(validate_week)))]
    #[schema(max_items = 42)]
    pub opening_hours: Option<Vec<OpeningHours>>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SaveOpeningExceptionRequest {
    pub start_date: NaiveDate,
    /// Inclusive.
    pub end_date: NaiveDate,
    #[garde(length(chars, max = 60))]
    #[schema(max_length = 60)]
    #[serde(default, deserialize_with = "trim_optional_text")]
    pub label: Option<String>,
    /// Empty for a closure.
    #[garde(custom(validate_day))]
    #[schema(max_items = 6)]
    pub intervals: Vec<OpeningInterval>,
}

fn validate_week(week: &[OpeningHours], _: &()) -> garde::Result {
    check_week(week).map_err(garde::Error::new)
}

pub fn validate_day(intervals: &[OpeningInterval], _: &()) -> garde::Result {
    check_day(intervals).map_err(garde::Error::new)
}
