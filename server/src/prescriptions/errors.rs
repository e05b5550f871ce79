use axum::http::StatusCode;
use serde_json::json;

use super::models::MAX_PAGES;
use super::status::PrescriptionStatus;
use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum PrescriptionError {
    #[error("The prescription's current status, `{0}`, does not allow this change")]
    StatusConflict(PrescriptionStatus),
    #[error("The uploaded pages are not exactly those from 1 to `pageCount`")]
    PagesIncomplete,
    #[error("A prescription cannot be deleted while its status is `{0}`")]
    InProgress(PrescriptionStatus),
    #[error("A prescription has at most {MAX_PAGES} pages")]
    TooManyPages,
    #[error("The prescription has already been collected")]
    AlreadyCollected,
}

impl PrescriptionError {
    pub fn to_body(&self) -> ErrorBody {
        let build_body = |status, code| ErrorBody::new(status, code, self);
        match self {
            Self::StatusConflict(status) => build_body(StatusCode::CONFLICT, "status_conflict")
                .with_details(json!({ "currentStatus": status })),
            Self::AlreadyCollected => build_body(StatusCode::CONFLICT, "prescription_collected"),
            Self::PagesIncomplete => build_body(StatusCode::CONFLICT, "pages_incomplete"),
            Self::InProgress(status) => {
                build_body(StatusCode::CONFLICT, "prescription_in_progress")
                    .with_details(json!({ "currentStatus": status }))
            }
            Self::TooManyPages => build_body(StatusCode::UNPROCESSABLE_ENTITY, "too_many_pages")
                .with_details(json!({ "maxPages": MAX_PAGES })),
        }
    }
}
