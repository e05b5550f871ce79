use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::fields::validate_dose_time;
use crate::pharmacies::TimeOfDay;
use crate::years::validate_year;

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum DoseStatus {
    Taken,
    Skipped,
    /// An earlier `taken` or `skipped` was undone.
    Pending,
}

/// The outcome of one dose, which `treatmentId`, `date` and `time` identify.
#[derive(Clone, Copy, Deserialize, Serialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct DoseLog {
    pub treatment_id: Uuid,
    /// The treatment's profile.
    pub profile_id: Uuid,
    #[garde(custom(validate_year))]
    pub date: NaiveDate,
    #[garde(custom(validate_dose_time))]
    pub time: TimeOfDay,
    pub status: DoseStatus,
    /// When the user set `status`. A future value counts as the current time.
    #[garde(custom(validate_year))]
    pub updated_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct DoseLogList {
    pub items: Vec<DoseLog>,
}
