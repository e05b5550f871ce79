use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::health_records::{HealthCategory, HealthRecord, HealthRecordContent};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShareConsent {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub pharmacy_id: Uuid,
    pub pharmacy_name: String,
    pub category: HealthCategory,
    pub granted: bool,
    pub updated_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct SaveConsentRequest {
    pub pharmacy_id: Uuid,
    pub category: HealthCategory,
    pub granted: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConsentChange {
    pub id: Uuid,
    pub pharmacy_name: String,
    pub category: HealthCategory,
    pub granted: bool,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum AccessSubject {
    Treatments,
    Allergies,
    Health,
    Pages,
}

impl From<HealthCategory> for AccessSubject {
    fn from(category: HealthCategory) -> Self {
        match category {
            HealthCategory::Treatments => Self::Treatments,
            HealthCategory::Allergies => Self::Allergies,
            HealthCategory::Health => Self::Health,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccessLogEntry {
    pub id: Uuid,
    /// The first name and the initial of the last name.
    pub pharmacist_name: String,
    pub pharmacy_name: String,
    pub profile_id: Uuid,
    pub profile_first_name: String,
    pub subject: AccessSubject,
    pub accessed_at: DateTime<Utc>,
}

/// A category is null when it is not shared, whether or not it has records.
#[derive(Default, Serialize, ToSchema)]
pub struct SharedRecord {
    #[schema(required)]
    pub treatments: Option<Vec<SharedItem>>,
    #[schema(required)]
    pub allergies: Option<Vec<SharedItem>>,
    #[schema(required)]
    pub health: Option<Vec<SharedItem>>,
}

/// A record without its `revision`, whose gaps would reveal that unshared records exist.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SharedItem {
    id: Uuid,
    updated_at: DateTime<Utc>,
    #[serde(flatten)]
    content: HealthRecordContent,
}

impl From<HealthRecord> for SharedItem {
    fn from(HealthRecord { id, updated_at, content, .. }: HealthRecord) -> Self {
        Self { id, updated_at, content }
    }
}
