use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::kinds::{NotificationCategory, NotificationKind};
use super::queries::NotificationRow;
use crate::infra::language::Language;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub kind: NotificationKind,
    pub category: NotificationCategory,
    pub target_id: Uuid,
    /// A fixed sentence in the account's language.
    pub text: &'static str,
    pub is_read: bool,
    pub created_at: DateTime<Utc>,
}

impl Notification {
    pub fn from_row(row: NotificationRow, language: Language) -> Self {
        Self {
            id: row.id,
            kind: row.kind,
            category: row.kind.get_category(),
            target_id: row.target_id,
            text: row.kind.get_text(language),
            is_read: row.is_read,
            created_at: row.created_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct UnreadNotificationCount {
    pub count: i64,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationCategorySetting {
    pub category: NotificationCategory,
    /// When false, notifications are still listed, but raise no system notification or email.
    pub is_enabled: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationSettings {
    /// The categories of the caller's role.
    pub categories: Vec<NotificationCategorySetting>,
    pub is_email_fallback_enabled: bool,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateNotificationSettingsRequest {
    #[garde(length(max = 20))]
    #[schema(max_items = 20)]
    #[serde(default)]
    pub categories: Vec<NotificationCategorySetting>,
    #[garde(skip)]
    pub is_email_fallback_enabled: Option<bool>,
}
