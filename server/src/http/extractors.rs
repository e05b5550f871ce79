//! Replacements for axum's `Json`, `Query` and `Path` that validate and fail with `ApiError`.

use std::fmt::Display;

use axum::body::Bytes;
use axum::extract::{DefaultBodyLimit, FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use axum::response::{IntoResponse, Response};
use garde::Validate;
use heck::ToLowerCamelCase;
use serde::Serialize;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const MAX_JSON_BYTES: usize = 64 * 1024;

pub struct Json<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequest<AppState> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        let bytes = apply_body_timeout(state, read_body(request)).await?;
        let object = serde_json::from_slice(&bytes).map_err(|error| {
            ApiError::MalformedRequest(format!("The body is not a JSON object: {error}"))
        })?;
        deserialize_valid(serde_json::Value::Object(object)).map(Self)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

/// A handler can take several, since each ignores the parameters of the others.
pub struct Query<T>(pub T);

impl<T: DeserializeOwned + Validate<Context = ()>, S: Sync> FromRequestParts<S> for Query<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        let query = parts.uri.query().unwrap_or_default();
        parse_fields(form_urlencoded::parse(query.as_bytes())).map(Self)
    }
}

pub struct Path<T>(pub T);

impl<T: DeserializeOwned + Send, S: Sync> FromRequestParts<S> for Path<T> {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> ApiResult<Self> {
        axum::extract::Path::from_request_parts(parts, &())
            .await
            .map(|path| Self(path.0))
            .map_err(|rejection| ApiError::MalformedRequest(rejection.body_text()))
    }
}

pub(super) async fn apply_body_timeout<T>(
    state: &AppState,
    read: impl Future<Output = ApiResult<T>>,
) -> ApiResult<T> {
    tokio::time::timeout(state.limits.body_timeout, read)
        .await
        .map_err(|_| ApiError::BodyTimeout)?
}

async fn read_body(mut request: Request) -> ApiResult<Bytes> {
    DefaultBodyLimit::max(MAX_JSON_BYTES).apply(&mut request);
    Bytes::from_request(request, &()).await.map_err(|rejection| match rejection.status() {
        StatusCode::PAYLOAD_TOO_LARGE => ApiError::PayloadTooLarge { max_bytes: MAX_JSON_BYTES },
        _ => ApiError::MalformedRequest(rejection.body_text()),
    })
}

/// Parses the text fields of a query or a form. A field with an empty value counts as absent.
pub(super) fn parse_fields<T, Text>(fields: impl IntoIterator<Item = (Text, Text)>) -> ApiResult<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    Text: AsRef<str>,
{
    let present_fields = fields.into_iter().filter(|(_, value)| !value.as_ref().is_empty());
    let encoded =
        form_urlencoded::Serializer::new(String::new()).extend_pairs(present_fields).finish();
    let pairs = form_urlencoded::parse(encoded.as_bytes());
    deserialize_valid(serde_urlencoded::Deserializer::new(pairs))
}

pub fn deserialize_valid<'de, T>(deserializer: impl serde::Deserializer<'de>) -> ApiResult<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
{
    let value: T = serde_path_to_error::deserialize(deserializer).map_err(convert_serde_error)?;
    value.validate().map_err(convert_report)?;
    Ok(value)
}

fn convert_serde_error(error: serde_path_to_error::Error<impl Display>) -> ApiError {
    let (path, message) = (error.path(), error.inner().to_string());
    // serde reports a missing field at its parent's path and names it only in the message.
    match message.strip_prefix("missing field ") {
        Some(name) => {
            let field = format!("{path}.{}", name.trim_matches('`'));
            ApiError::for_field(field.trim_start_matches('.'), "is required")
        }
        None => ApiError::for_field(&path.to_string(), message),
    }
}

fn convert_report(report: garde::Report) -> ApiError {
    let fields = report.iter().map(|(path, error)| (format_json_path(path), error.to_string()));
    ApiError::Validation(fields.collect())
}

/// Formats `order_lines[0].product_id` as `orderLines[0].productId`.
fn format_json_path(path: &garde::Path) -> String {
    let format_segment = |segment: &str| {
        let (name, indexes) = segment.split_at(segment.find('[').unwrap_or(segment.len()));
        name.to_lower_camel_case() + indexes
    };
    path.to_string().split('.').map(format_segment).collect::<Vec<_>>().join(".")
}
