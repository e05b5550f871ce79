use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::http::text::trim_text;

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Relationship {
    #[serde(rename = "self")]
    #[sqlx(rename = "self")]
    AccountHolder,
    Child,
    Partner,
    Parent,
    Other,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    pub id: Uuid,
    pub owner_id: Uuid,
    pub first_name: String,
    pub last_name: String,
    pub birth_date: NaiveDate,
    pub relationship: Relationship,
    #[serde(skip)]
    pub created_at: DateTime<Utc>,
}

impl Profile {
    pub fn is_account_holder(&self) -> bool {
        self.relationship == Relationship::AccountHolder
    }

    /// Orders the account holder first, then dependants by creation.
    pub fn get_sort_key(&self) -> (bool, DateTime<Utc>, Uuid) {
        (!self.is_account_holder(), self.created_at, self.id)
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SaveProfileRequest {
    #[garde(length(chars, min = 1, max = 100))]
    #[schema(min_length = 1, max_length = 100)]
    #[serde(deserialize_with = "trim_text")]
    pub first_name: String,
    #[garde(length(chars, min = 1, max = 100))]
    #[schema(min_length = 1, max_length = 100)]
    #[serde(deserialize_with = "trim_text")]
    pub last_name: String,
    /// From 1900-01-01 to today.
    #[garde(skip)]
    pub birth_date: NaiveDate,
    #[garde(skip)]
    pub relationship: Relationship,
}
