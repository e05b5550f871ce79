use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::models::AppointmentStatus;
use crate::error::{ApiError, ApiResult};
use crate::pharmacies::{Schedule, TimeOfDay};
use crate::scheduling::{BlockedPeriod, Period, resolve_boundary};
use crate::years::validate_recent_year;

#[derive(Deserialize, IntoParams, Validate)]
pub struct AgendaQuery {
    /// A date at the pharmacy.
    #[garde(custom(validate_recent_year))]
    pub date: NaiveDate,
}

#[derive(Serialize, ToSchema)]
pub struct AgendaWeek {
    pub days: Vec<AgendaDay>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AgendaDay {
    pub date: NaiveDate,
    /// Cancelled appointments are not counted.
    pub appointment_count: usize,
    pub blocked_periods: Vec<BlockedPeriod>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClosedDayAppointments {
    pub count: usize,
    /// The date at the pharmacy of the earliest one.
    #[schema(required)]
    pub first_date: Option<NaiveDate>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
pub struct UpdateAppointmentStatusRequest {
    pub status: AppointmentStatus,
}

/// Wall-clock times at the pharmacy.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct BlockPeriodRequest {
    #[garde(custom(validate_recent_year))]
    start_date: NaiveDate,
    start_time: TimeOfDay,
    #[garde(custom(validate_recent_year))]
    end_date: NaiveDate,
    end_time: TimeOfDay,
}

impl BlockPeriodRequest {
    pub fn to_period(&self, schedule: &Schedule, now: DateTime<Utc>) -> ApiResult<Period> {
        let start = resolve_boundary(schedule, self.start_date, self.start_time);
        let end = resolve_boundary(schedule, self.end_date, self.end_time);
        if end <= start.max(now) {
            return Err(ApiError::for_field(
                "endTime",
                "must be after the start and in the future",
            ));
        }
        Ok(start..end)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlockedPeriodEffect {
    pub cancellation_count: usize,
}
