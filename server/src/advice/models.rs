use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::AdviceRow;
use crate::http::TimeCursor;
use crate::http::text::trim_text;
use crate::years::validate_recent_year;

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AdviceStatus {
    Scheduled,
    Published,
    Expired,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Advice {
    pub id: Uuid,
    pub pharmacy_id: Uuid,
    pub title: String,
    /// Plain text.
    pub body: String,
    pub published_at: DateTime<Utc>,
    #[schema(required)]
    pub expires_at: Option<DateTime<Utc>>,
    pub status: AdviceStatus,
}

impl Advice {
    pub fn from_row(row: AdviceRow, now: DateTime<Utc>) -> Self {
        let AdviceRow { id, pharmacy_id, title, body, published_at, expires_at } = row;
        let status = if published_at > now {
            AdviceStatus::Scheduled
        } else if expires_at.is_some_and(|expires_at| expires_at <= now) {
            AdviceStatus::Expired
        } else {
            AdviceStatus::Published
        };
        Self { id, pharmacy_id, title, body, published_at, expires_at, status }
    }

    pub fn get_cursor(&self) -> TimeCursor {
        TimeCursor::new(self.published_at, self.id)
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SaveAdviceRequest {
    #[garde(length(chars, min = 1, max = 120))]
    #[schema(min_length = 1, max_length = 120)]
    #[serde(deserialize_with = "trim_text")]
    pub title: String,
    #[garde(length(chars, min = 1, max = 10000))]
    #[schema(min_length = 1, max_length = 10000)]
    #[serde(deserialize_with = "trim_text")]
    pub body: String,
    /// Defaults to now; an article that is already published keeps its date.
    #[garde(inner(custom(validate_recent_year)))]
    pub published_at: Option<DateTime<Utc>>,
    #[garde(inner(custom(validate_recent_year)))]
    pub expires_at: Option<DateTime<Utc>>,
}
