use axum::http::StatusCode;
use serde_json::json;

use super::staff_models::{MAX_SERVICES, MAX_TEMPLATES};
use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum SchedulingError {
    #[error("A pharmacy has at most {MAX_SERVICES} services")]
    TooManyServices,
    #[error("A service has at most {MAX_TEMPLATES} templates")]
    TooManyTemplates,
}

impl SchedulingError {
    pub fn to_body(&self) -> ErrorBody {
        let (code, max_count) = match self {
            Self::TooManyServices => ("too_many_services", MAX_SERVICES),
            Self::TooManyTemplates => ("too_many_templates", MAX_TEMPLATES),
        };
        ErrorBody::new(StatusCode::UNPROCESSABLE_ENTITY, code, self)
            .with_details(json!({ "maxCount": max_count }))
    }
}
