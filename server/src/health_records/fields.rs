//! The content of each type of record. It is stored as this JSON, encrypted, so a field that is
//! added later needs `#[serde(default)]`.

use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::entry_values::HealthEntryKind;
use crate::http::text::{trim_optional_text, trim_text};
use crate::pharmacies::TimeOfDay;
use crate::years::validate_year;

const LAST_DOSE_TIME: TimeOfDay = TimeOfDay(23 * 60 + 59);

#[derive(Clone, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum HealthRecordContent {
    Treatment(TreatmentFields),
    Allergy(AllergyFields),
    HealthEntry(HealthEntryFields),
    Tombstone,
}

#[derive(Clone, PartialEq, Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct TreatmentFields {
    #[garde(length(chars, min = 1, max = 200))]
    #[schema(min_length = 1, max_length = 200)]
    #[serde(deserialize_with = "trim_text")]
    name: String,
    #[garde(length(chars, min = 1, max = 500))]
    #[schema(min_length = 1, max_length = 500)]
    #[serde(deserialize_with = "trim_text")]
    dosage: String,
    #[garde(custom(validate_year))]
    start_date: NaiveDate,
    /// Inclusive, and not before `startDate`.
    #[garde(inner(custom(validate_year), custom(|date, _| self.validate_end_date(date))))]
    end_date: Option<NaiveDate>,
    #[garde(dive)]
    #[serde(default)]
    reminder: Option<DoseReminder>,
}

impl TreatmentFields {
    fn validate_end_date(&self, end_date: &NaiveDate) -> garde::Result {
        if *end_date < self.start_date {
            return Err(garde::Error::new("must not be before startDate"));
        }
        Ok(())
    }
}

/// When the doses of a treatment are due, in the local time of each phone.
#[derive(Clone, PartialEq, Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct DoseReminder {
    #[garde(
        length(min = 1, max = 12),
        inner(custom(validate_dose_time)),
        custom(validate_ascending)
    )]
    #[schema(min_items = 1, max_items = 12)]
    times: Vec<TimeOfDay>,
    /// 0 is Sunday.
    #[garde(length(min = 1, max = 7), inner(range(max = 6)), custom(validate_ascending))]
    #[schema(value_type = Vec<u16>, min_items = 1, max_items = 7)]
    weekdays: Vec<u8>,
    /// The first day with these `times` and `weekdays`.
    #[garde(custom(validate_year))]
    effective_date: NaiveDate,
}

#[derive(Clone, Copy, PartialEq, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AllergySeverity {
    Mild,
    Moderate,
    Severe,
}

#[derive(Clone, PartialEq, Deserialize, Serialize, ToSchema, Validate)]
pub struct AllergyFields {
    #[garde(length(chars, min = 1, max = 200))]
    #[schema(min_length = 1, max_length = 200)]
    #[serde(deserialize_with = "trim_text")]
    substance: String,
    #[garde(skip)]
    severity: AllergySeverity,
    #[garde(length(chars, max = 2000))]
    #[schema(max_length = 2000)]
    #[serde(default, deserialize_with = "trim_optional_text")]
    notes: Option<String>,
}

#[derive(Clone, PartialEq, Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct HealthEntryFields {
    #[garde(skip)]
    kind: HealthEntryKind,
    /// A number in the kind's unit (`64.2` or `64,2`), `128/79` for blood pressure, or text for a
    /// vaccination or a note.
    #[garde(length(chars, min = 1, max = 2000))]
    #[garde(custom(|value: &str, _| self.kind.validate_value(value)))]
    #[schema(min_length = 1, max_length = 2000)]
    #[serde(deserialize_with = "trim_text")]
    value: String,
    #[garde(custom(validate_year))]
    recorded_at: DateTime<Utc>,
}

fn validate_ascending(values: &[impl Ord], _: &()) -> garde::Result {
    if !values.is_sorted_by(|first, second| first < second) {
        return Err(garde::Error::new("must be ascending, without duplicates"));
    }
    Ok(())
}

pub fn validate_dose_time(time: &TimeOfDay, _: &()) -> garde::Result {
    if *time > LAST_DOSE_TIME {
        return Err(garde::Error::new("must be from 00:00 to 23:59"));
    }
    Ok(())
}
