use chrono::{DateTime, FixedOffset, NaiveDate};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::scheduling::ServiceCategory;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum AppointmentStatus {
    Booked,
    Cancelled,
    Attended,
    NoShow,
}

/// Its times have the pharmacy's offset.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Appointment {
    pub id: Uuid,
    pub slot_id: Uuid,
    pub profile_id: Uuid,
    pub status: AppointmentStatus,
    pub is_cancelled_by_pharmacy: bool,
    pub starts_at: DateTime<FixedOffset>,
    pub ends_at: DateTime<FixedOffset>,
    /// The last instant at which the patient can cancel or reschedule.
    pub cancel_until: DateTime<FixedOffset>,
    pub profile: AppointmentProfile,
    pub service: AppointmentService,
    pub pharmacy: AppointmentPharmacy,
    #[serde(skip)]
    pub owner_id: Uuid,
    #[serde(skip)]
    pub reschedule_count: u32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppointmentProfile {
    pub first_name: String,
    pub last_name: String,
    pub birth_date: NaiveDate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AppointmentService {
    pub id: Uuid,
    pub name: String,
    pub category: ServiceCategory,
    #[schema(required)]
    pub preparation_notes: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct AppointmentPharmacy {
    pub id: Uuid,
    pub name: String,
    pub street: String,
    pub postcode: String,
    pub city: String,
    #[schema(required)]
    pub phone: Option<String>,
}

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AppointmentPeriod {
    #[default]
    Upcoming,
    Past,
}

#[derive(Deserialize, IntoParams, Validate)]
#[garde(allow_unvalidated)]
pub struct AppointmentFilter {
    /// `upcoming`, the default, is those that are booked and have not ended, soonest first. `past`
    /// is all others, latest first.
    #[param(inline)]
    #[serde(default)]
    pub period: AppointmentPeriod,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct BookAppointmentRequest {
    pub id: Uuid,
    pub slot_id: Uuid,
    pub profile_id: Uuid,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RescheduleAppointmentRequest {
    /// A slot of the same service.
    pub slot_id: Uuid,
}
