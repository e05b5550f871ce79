use chrono::{DateTime, FixedOffset, NaiveDate};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::years::validate_recent_year;

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ServiceCategory {
    Vaccination,
    Screening,
    FollowUp,
    Other,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Service {
    pub id: Uuid,
    pub pharmacy_id: Uuid,
    pub name: String,
    pub category: ServiceCategory,
    pub duration_min: u16,
    #[schema(required)]
    pub preparation_notes: Option<String>,
    pub active: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookableService {
    #[serde(flatten)]
    pub service: Service,
    /// The start of the first slot that can be booked, with the pharmacy's offset.
    #[schema(required)]
    pub next_free_at: Option<DateTime<FixedOffset>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Slot {
    pub id: Uuid,
    pub service_id: Uuid,
    /// With the pharmacy's offset, like `cancelUntil`.
    pub starts_at: DateTime<FixedOffset>,
    /// The last instant at which a patient can cancel an appointment in this slot.
    pub cancel_until: DateTime<FixedOffset>,
    pub capacity: u16,
    pub booked: u16,
}

#[derive(Serialize, ToSchema)]
pub struct ServiceAvailability {
    /// The dates that have slots more than an hour from now, in order.
    pub days: Vec<DayAvailability>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DayAvailability {
    pub date: NaiveDate,
    pub free_slot_count: u32,
}

#[derive(Deserialize, IntoParams, Validate)]
pub struct SlotFilter {
    /// The first date at the pharmacy; defaults to today.
    #[garde(inner(custom(validate_recent_year)))]
    pub from: Option<NaiveDate>,
    /// The last date, inclusive; defaults to the last that has slots.
    #[garde(inner(custom(validate_recent_year)))]
    pub to: Option<NaiveDate>,
}
