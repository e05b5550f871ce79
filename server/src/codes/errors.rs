use axum::http::StatusCode;

use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum CodeError {
    #[error("No record has this code")]
    Unknown,
    #[error("The code belongs to another pharmacy")]
    OtherPharmacy,
}

impl CodeError {
    pub fn to_body(&self) -> ErrorBody {
        let code = match self {
            Self::Unknown => "code_unknown",
            Self::OtherPharmacy => "code_of_other_pharmacy",
        };
        ErrorBody::new(StatusCode::NOT_FOUND, code, self)
    }
}
