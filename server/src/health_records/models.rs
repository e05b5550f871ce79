use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::fields::HealthRecordContent;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum HealthCategory {
    Treatments,
    Allergies,
    Health,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HealthRecord {
    pub id: Uuid,
    pub profile_id: Uuid,
    /// The position of the record's latest change among all changes of the account.
    pub revision: u32,
    pub updated_at: DateTime<Utc>,
    #[serde(flatten)]
    pub content: HealthRecordContent,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HealthEditResult {
    /// The edit changed nothing because the record has a more recent version, which is returned.
    pub is_superseded: bool,
    #[serde(flatten)]
    pub record: HealthRecord,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HealthRecordChanges {
    /// Records and tombstones, in the order of `revision`.
    pub items: Vec<HealthRecord>,
    /// Their records are gone and have no tombstones.
    pub deleted_profile_ids: Vec<Uuid>,
    /// Lets a phone correct `updatedAt` for the offset of its clock.
    pub server_time: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
pub struct DeletionQuery {
    /// When the user deleted the record.
    #[garde(skip)]
    pub updated_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
pub struct RecordFilter {
    /// Defaults to every profile of the account.
    #[garde(skip)]
    pub profile_id: Option<Uuid>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ChangesQuery {
    /// The highest `revision` that this route has returned to the caller so far.
    #[garde(skip)]
    pub after_revision: Option<u32>,
}
