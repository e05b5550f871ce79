use axum::http::StatusCode;
use serde_json::json;

use super::exception_rules::MAX_EXCEPTIONS;
use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum PharmacyError {
    #[error("The pharmacy does not offer the app")]
    Unavailable,
    #[error("Another exception covers one of these dates")]
    ExceptionOverlap,
    #[error("A pharmacy has at most {MAX_EXCEPTIONS} current and future exceptions")]
    TooManyExceptions,
}

impl PharmacyError {
    pub fn to_body(&self) -> ErrorBody {
        let build_body = |status, code| ErrorBody::new(status, code, self);
        match self {
            Self::Unavailable => build_body(StatusCode::CONFLICT, "pharmacy_unavailable"),
            Self::ExceptionOverlap => build_body(StatusCode::CONFLICT, "exception_overlap"),
            Self::TooManyExceptions => {
                build_body(StatusCode::UNPROCESSABLE_ENTITY, "too_many_exceptions")
                    .with_details(json!({ "maxExceptions": MAX_EXCEPTIONS }))
            }
        }
    }
}
