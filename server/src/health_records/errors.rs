use axum::http::StatusCode;
use serde_json::json;

use super::edits::MAX_RECORDS;
use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum HealthRecordError {
    #[error("An account has at most {MAX_RECORDS} health records")]
    TooManyRecords,
}

impl HealthRecordError {
    pub fn to_body(&self) -> ErrorBody {
        match self {
            Self::TooManyRecords => {
                ErrorBody::new(StatusCode::UNPROCESSABLE_ENTITY, "too_many_health_records", self)
                    .with_details(json!({ "maxRecords": MAX_RECORDS }))
            }
        }
    }
}
