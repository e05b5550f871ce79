//! The one error type of handlers, transactions and jobs.

use axum::http::StatusCode;

use crate::http::{ErrorBody, FieldErrors};

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("One or more fields are invalid")]
    Validation(FieldErrors),
    #[error("{0}")]
    MalformedRequest(String),
    #[error("Not found")]
    NotFound,
    #[error("The caller's role may not use this route")]
    Forbidden,
    #[error("The route does not support this method")]
    MethodNotAllowed,
    #[error("The request body exceeds {max_bytes} bytes")]
    PayloadTooLarge { max_bytes: usize },
    #[error("The request body did not arrive in time")]
    BodyTimeout,
    #[error("Too many requests; retry after {retry_after_seconds} seconds")]
    RateLimited { retry_after_seconds: u64 },
    #[error(transparent)]
    Unavailable(anyhow::Error),
    #[error(transparent)]
    Internal(#[from] anyhow::Error),

    #[error(transparent)]
    Appointment(#[from] crate::appointments::AppointmentError),
    #[error(transparent)]
    Auth(#[from] crate::auth::AuthError),
    #[error(transparent)]
    HealthRecord(#[from] crate::health_records::HealthRecordError),
    #[error(transparent)]
    Code(#[from] crate::codes::CodeError),
    #[error(transparent)]
    Image(#[from] crate::infra::media::ImageError),
    #[error(transparent)]
    Loyalty(#[from] crate::loyalty::LoyaltyError),
    #[error(transparent)]
    Pharmacy(#[from] crate::pharmacies::PharmacyError),
    #[error(transparent)]
    Prescription(#[from] crate::prescriptions::PrescriptionError),
    #[error(transparent)]
    Product(#[from] crate::products::ProductError),
    #[error(transparent)]
    Profile(#[from] crate::profiles::ProfileError),
    #[error(transparent)]
    Scheduling(#[from] crate::scheduling::SchedulingError),
    #[error(transparent)]
    Reservation(#[from] crate::reservations::ReservationError),
}

impl ApiError {
    /// A validation error for one field, named as in the JSON.
    pub fn for_field(field: &str, message: impl Into<String>) -> Self {
        Self::Validation(FieldErrors::from([(field.to_owned(), message.into())]))
    }

    pub fn to_body(&self) -> ErrorBody {
        let build_body = |status, code| ErrorBody::new(status, code, self);
        match self {
            Self::Validation(fields) => {
                build_body(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed")
                    .with_fields(fields)
            }
            Self::MalformedRequest(_) => build_body(StatusCode::BAD_REQUEST, "malformed_request"),
            Self::NotFound => build_body(StatusCode::NOT_FOUND, "not_found"),
            Self::Forbidden => build_body(StatusCode::FORBIDDEN, "forbidden"),
            Self::MethodNotAllowed => {
                build_body(StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed")
            }
            Self::PayloadTooLarge { .. } => {
                build_body(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large")
            }
            Self::BodyTimeout => build_body(StatusCode::REQUEST_TIMEOUT, "timeout"),
            Self::RateLimited { retry_after_seconds } => {
                build_body(StatusCode::TOO_MANY_REQUESTS, "rate_limited")
                    .with_details(serde_json::json!({ "retryAfterSeconds": retry_after_seconds }))
            }
            Self::Unavailable(_) => {
                ErrorBody::from_status(StatusCode::SERVICE_UNAVAILABLE, "service_unavailable")
            }
            Self::Internal(_) => {
                ErrorBody::from_status(StatusCode::INTERNAL_SERVER_ERROR, "internal_error")
            }

            Self::Appointment(error) => error.to_body(),
            Self::Auth(error) => error.to_body(),
            Self::HealthRecord(error) => error.to_body(),
            Self::Code(error) => error.to_body(),
            Self::Image(error) => error.to_body(),
            Self::Loyalty(error) => error.to_body(),
            Self::Pharmacy(error) => error.to_body(),
            Self::Prescription(error) => error.to_body(),
            Self::Product(error) => error.to_body(),
            Self::Profile(error) => error.to_body(),
            Self::Scheduling(error) => error.to_body(),
            Self::Reservation(error) => error.to_body(),
        }
    }
}
