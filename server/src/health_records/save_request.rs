use axum::extract::{FromRequest, Request};
use chrono::{DateTime, Utc};
use garde::Validate;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::http::{Json, deserialize_valid};
use crate::state::AppState;

#[derive(Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
#[serde(rename_all = "camelCase")]
pub struct SaveHealthRecordRequest<Fields> {
    pub profile_id: Uuid,
    /// When the user made the edit. A future value counts as the time of its first arrival.
    pub updated_at: DateTime<Utc>,
    #[serde(flatten)]
    pub fields: Fields,
}

/// Parses `fields` in a second step, because serde does not name an invalid flattened field.
impl<Fields> FromRequest<AppState> for SaveHealthRecordRequest<Fields>
where
    Fields: DeserializeOwned + Validate<Context = ()>,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let Json(SaveHealthRecordRequest::<serde_json::Value> { profile_id, updated_at, fields }) =
            Json::from_request(request, state).await?;
        Ok(Self { profile_id, updated_at, fields: deserialize_valid(fields)? })
    }
}
