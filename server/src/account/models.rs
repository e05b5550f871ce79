use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::infra::language::Language;

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Role {
    Patient,
    Pharmacist,
}

/// An account. The pharmacy and the names are null for a patient, whose name is in a profile.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub role: Role,
    pub language: Language,
    #[schema(required)]
    pub pharmacy_id: Option<Uuid>,
    #[schema(required)]
    pub pharmacy_name: Option<String>,
    #[schema(required)]
    pub first_name: Option<String>,
    #[schema(required)]
    pub last_name: Option<String>,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct UpdateAccountRequest {
    #[garde(skip)]
    pub language: Option<Language>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExportEstimate {
    pub image_count: i64,
    /// The approximate size of the encoded images, which make up nearly all of a large export.
    pub estimated_bytes: u64,
}

/// Formats a pharmacist's name as others see it: "Sarah B.".
pub fn format_staff_name(first_name: Option<String>, last_name: Option<String>) -> Option<String> {
    let initial = last_name?.chars().next()?.to_uppercase();
    Some(format!("{} {initial}.", first_name?))
}
