use std::collections::BTreeMap;

use axum::http::StatusCode;
use axum::http::header::RETRY_AFTER;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::ApiError;

/// Maps a camelCase field name to what is wrong with its value.
pub type FieldErrors = BTreeMap<String, String>;

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    #[serde(skip)]
    pub status: StatusCode,
    /// A stable identifier, by which the app chooses its text.
    pub code: &'static str,
    message: String,
    /// What is wrong with each invalid field.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<BTreeMap<String, String>>, nullable = false)]
    fields: Option<FieldErrors>,
    /// Values that the app's text needs, such as `currentStatus`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<BTreeMap<String, serde_json::Value>>, nullable = false)]
    details: Option<serde_json::Value>,
}

impl ErrorBody {
    pub fn new(status: StatusCode, code: &'static str, message: impl ToString) -> Self {
        Self { status, code, message: message.to_string(), fields: None, details: None }
    }

    /// For an error whose cause must not reach the client.
    pub fn from_status(status: StatusCode, code: &'static str) -> Self {
        Self::new(status, code, status.canonical_reason().unwrap_or(code))
    }

    pub fn with_fields(self, fields: &FieldErrors) -> Self {
        Self { fields: Some(fields.clone()), ..self }
    }

    pub fn with_details(self, details: serde_json::Value) -> Self {
        Self { details: Some(details), ..self }
    }
}

impl ApiError {
    /// Returns what the client may see, and logs the cause of a server error.
    pub fn report_error(&self) -> ErrorBody {
        let body = self.to_body();
        if body.status.is_server_error() {
            tracing::error!("{self:#}");
        }
        body
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let body = self.report_error();
        let delay = body.details.as_ref().and_then(|details| details["retryAfterSeconds"].as_u64());
        (body.status, delay.map(|seconds| [(RETRY_AFTER, seconds)]), axum::Json(body))
            .into_response()
    }
}
