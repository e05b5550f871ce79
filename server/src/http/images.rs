//! Image uploads and downloads.

use axum::body::Bytes;
use axum::extract::multipart::MultipartError;
use axum::extract::{DefaultBodyLimit, FromRequest, Multipart, Request};
use axum::http::StatusCode;
use axum::http::header::CONTENT_TYPE;
use axum::response::{IntoResponse, Response};
use garde::Validate;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use utoipa::{IntoParams, ToSchema};

use super::extractors::parse_fields;
use crate::error::{ApiError, ApiResult};
use crate::infra::database::Database;
use crate::infra::media::{ImageError, ImageSize, MAX_IMAGE_BYTES};

/// An image somewhat over its limit is read to the end: a client that is still sending would see a
/// connection reset instead of the refusal, and retry.
const MAX_UPLOAD_BYTES: usize = 2 * MAX_IMAGE_BYTES;

/// A multipart body with one image in `file` and the text fields of `T`.
pub struct ImageUpload<T> {
    pub fields: T,
    pub file: Bytes,
}

impl<T: DeserializeOwned + Validate<Context = ()>, S: Sync> FromRequest<S> for ImageUpload<T> {
    type Rejection = ApiError;

    async fn from_request(mut request: Request, _: &S) -> ApiResult<Self> {
        // A slow upload must not occupy the connection of the session check.
        if let Some(database) = request.extensions().get::<Database>() {
            database.release_connection();
        }
        DefaultBodyLimit::max(MAX_UPLOAD_BYTES).apply(&mut request);
        let mut multipart = Multipart::from_request(request, &())
            .await
            .map_err(|rejection| ApiError::MalformedRequest(rejection.body_text()))?;

        let mut file = None;
        let mut text_fields = Vec::new();
        while let Some(field) = multipart.next_field().await? {
            match field.name().unwrap_or_default().to_owned() {
                name if name == "file" => file = Some(field.bytes().await?),
                name => text_fields.push((name, field.text().await?)),
            }
        }
        Ok(Self {
            fields: parse_fields(text_fields)?,
            file: file.ok_or_else(|| ApiError::for_field("file", "is required"))?,
        })
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => ImageError::TooLarge.into(),
            _ => Self::MalformedRequest(error.body_text()),
        }
    }
}

#[derive(Deserialize, IntoParams, Validate)]
pub struct ImageQuery {
    /// Defaults to `full`.
    #[garde(skip)]
    #[param(inline)]
    #[serde(default)]
    pub size: ImageSize,
}

/// A JPEG image.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct Jpeg(pub Vec<u8>);

impl IntoResponse for Jpeg {
    fn into_response(self) -> Response {
        ([(CONTENT_TYPE, "image/jpeg")], self.0).into_response()
    }
}
