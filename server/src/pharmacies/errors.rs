use axum::http::StatusCode;

use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum PharmacyError {
    #[error("The pharmacy does not offer the app")]
    Unavailable,
}

impl PharmacyError {
    pub fn to_body(&self) -> ErrorBody {
        match self {
            Self::Unavailable => ErrorBody::new(StatusCode::CONFLICT, "pharmacy_unavailable", self),
        }
    }
}
