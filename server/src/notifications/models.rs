use chrono::{DateTime, Utc};
use serde::Serialize;
use uuid::Uuid;

use super::NotificationKind;
use crate::infra::language::Language;

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub id: Uuid,
    pub kind: NotificationKind,
    pub target_id: Uuid,
    pub text: &'static str,
    pub created_at: DateTime<Utc>,
}

pub struct Recipient {
    pub user_id: Uuid,
    pub language: Language,
}
