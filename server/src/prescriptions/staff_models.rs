use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::models::{
    PrescriptionNotice, PrescriptionNoticeKind, PrescriptionPage, PrescriptionTimelineEvent,
};
use super::status::PrescriptionStatus;
use crate::http::SortOrder;
use crate::http::text::{split_commas, trim_optional_text};

/// All that staff see of a profile.
#[derive(Clone, Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct PatientIdentity {
    pub first_name: String,
    pub last_name: String,
    pub birth_date: NaiveDate,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffPrescriptionSummary {
    pub id: Uuid,
    pub status: PrescriptionStatus,
    pub patient: PatientIdentity,
    #[schema(required)]
    pub note: Option<String>,
    pub is_repeat: bool,
    pub page_count: u8,
    #[schema(required)]
    pub first_page_id: Option<Uuid>,
    /// Who made the latest status change, such as "Sarah B.".
    #[schema(required)]
    pub handler_name: Option<String>,
    pub sent_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffPrescriptionDetail {
    pub id: Uuid,
    pub status: PrescriptionStatus,
    pub patient: PatientIdentity,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub reject_reason: Option<String>,
    /// Empty once the patient has cancelled.
    pub pages: Vec<PrescriptionPage>,
    /// Every status reached so far, oldest first, starting with `sent`.
    pub events: Vec<PrescriptionTimelineEvent>,
    pub notices: Vec<PrescriptionNotice>,
    /// The time that staff gave, until the prescription is ready.
    #[schema(required)]
    pub ready_by: Option<DateTime<Utc>>,
    /// The patient has sent these pages to this pharmacy before.
    pub is_repeat: bool,
    #[schema(required)]
    pub handler_name: Option<String>,
    /// The statuses that staff may set next.
    pub allowed_statuses: Vec<PrescriptionStatus>,
    pub sent_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffPrescriptionCounts {
    pub sent: i64,
    pub received: i64,
    pub in_preparation: i64,
    pub ready: i64,
}

#[derive(Deserialize, IntoParams, Validate)]
pub struct StaffPrescriptionFilter {
    /// Comma-separated statuses.
    #[garde(length(max = 8))]
    #[param(value_type = Option<String>)]
    #[serde(default, deserialize_with = "split_commas")]
    pub status: Vec<PrescriptionStatus>,
    /// Words of the patient's name.
    #[garde(length(chars, max = 100))]
    #[param(max_length = 100)]
    #[serde(default)]
    pub search: String,
}

impl StaffPrescriptionFilter {
    /// Open work is a queue, and closed work is a history.
    pub fn get_sort_order(&self) -> SortOrder {
        if !self.status.is_empty() && self.status.iter().all(|status| status.is_closed()) {
            SortOrder::NewestFirst
        } else {
            SortOrder::OldestFirst
        }
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdatePrescriptionStatusRequest {
    #[garde(skip)]
    pub status: PrescriptionStatus,
    /// Required when `status` is `rejected`, and ignored otherwise.
    #[garde(length(chars, max = 500))]
    #[garde(if(cond = self.status == PrescriptionStatus::Rejected, required))]
    #[schema(max_length = 500)]
    #[serde(default, deserialize_with = "trim_optional_text")]
    pub reject_reason: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SetReadyByRequest {
    /// Within the next 30 days.
    #[garde(skip)]
    pub ready_by: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct AddNoticeRequest {
    #[garde(skip)]
    pub kind: PrescriptionNoticeKind,
}
