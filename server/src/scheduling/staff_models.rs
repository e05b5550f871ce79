use chrono::{DateTime, FixedOffset, NaiveDate};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::models::{Service, ServiceCategory};
use crate::http::text::{trim_optional_text, trim_text};
use crate::pharmacies::{OpeningInterval, validate_day};
use crate::years::validate_recent_year;

pub const MAX_SERVICES: usize = 50;
pub const MAX_TEMPLATES: usize = 20;

#[derive(Serialize, ToSchema)]
pub struct StaffService {
    #[serde(flatten)]
    pub service: Service,
    pub templates: Vec<SlotTemplate>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SaveServiceRequest {
    #[garde(length(chars, min = 1, max = 100))]
    #[schema(min_length = 1, max_length = 100)]
    #[serde(deserialize_with = "trim_text")]
    pub name: String,
    pub category: ServiceCategory,
    #[garde(range(min = 5, max = 240))]
    #[schema(minimum = 5, maximum = 240)]
    pub duration_min: u16,
    #[garde(length(chars, max = 1000))]
    #[schema(max_length = 1000)]
    #[serde(default, deserialize_with = "trim_optional_text")]
    pub preparation_notes: Option<String>,
    pub active: bool,
}

#[derive(Serialize, ToSchema)]
pub struct SlotTemplate {
    pub id: Uuid,
    #[serde(flatten)]
    pub rule: TemplateRule,
}

#[derive(Deserialize, Serialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct TemplateRule {
    /// 0 is Sunday.
    #[garde(length(min = 1, max = 7), inner(range(max = 6)))]
    #[schema(min_items = 1, max_items = 7)]
    pub weekdays: Vec<u8>,
    /// Each is cut into slots of the service's duration.
    #[garde(length(min = 1), custom(validate_day))]
    #[schema(min_items = 1, max_items = 6)]
    pub intervals: Vec<OpeningInterval>,
    #[garde(range(min = 1, max = 50))]
    #[schema(minimum = 1, maximum = 50)]
    pub capacity: u16,
    #[garde(custom(validate_recent_year))]
    pub start_date: NaiveDate,
    /// Inclusive. Null for a template without an end.
    #[garde(inner(custom(validate_recent_year), custom(validate_not_before(self.start_date))))]
    pub end_date: Option<NaiveDate>,
}

fn validate_not_before(start_date: NaiveDate) -> impl Fn(&NaiveDate, &()) -> garde::Result {
    move |end_date, _| {
        if *end_date < start_date {
            return Err(garde::Error::new("must not be before startDate"));
        }
        Ok(())
    }
}

/// The slots of a template in its next eight weeks.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TemplatePreview {
    pub slot_count: usize,
    /// The starts of the slots in the seven days from the first, with the pharmacy's offset.
    pub first_week_starts: Vec<DateTime<FixedOffset>>,
    pub outside_opening_hours_count: usize,
    /// The active services, this one included, whose other templates have a slot at the same time.
    pub overlapping_service_names: Vec<String>,
}
