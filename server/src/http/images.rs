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
use uuid::Uuid;

use super::extractors::{apply_body_timeout, parse_fields};
use crate::error::{ApiError, ApiResult};
use crate::infra::media::{ImageError, ImageSize, MAX_IMAGE_BYTES, StoredFile, check_quota};
use crate::state::AppState;

/// An image somewhat over its limit is read to the end: a client that is still sending would see a
/// connection reset instead of the refusal, and retry.
const MAX_UPLOAD_BYTES: usize = 2 * MAX_IMAGE_BYTES;

/// A multipart body with one image in `file` and the text fields of `T`.
pub struct ImageUpload<T> {
    pub fields: T,
    pub file: Bytes,
}

impl<T: DeserializeOwned + Validate<Context = ()>> FromRequest<AppState> for ImageUpload<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &AppState) -> ApiResult<Self> {
        apply_body_timeout(state, Self::read_form(request)).await
    }
}

impl<T: DeserializeOwned + Validate<Context = ()>> ImageUpload<T> {
    async fn read_form(mut request: Request) -> ApiResult<Self> {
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

/// Stores an upload, unless it is past the uploader's rate limit or the quota of `owner_id`.
pub async fn store_upload(
    state: &AppState,
    uploader_id: Uuid,
    owner_id: Option<Uuid>,
    image: Bytes,
) -> ApiResult<StoredFile> {
    state.rate_limits.uploads.count_request(uploader_id)?;
    if let Some(owner_id) = owner_id {
        check_quota(&mut *state.database.acquire().await?, owner_id).await?;
    }
    state.media_store.store_image(image).await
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
