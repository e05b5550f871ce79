use axum::http::StatusCode;
use serde_json::json;

use super::jpeg::{MAX_IMAGE_BYTES, MAX_IMAGE_SIDE};
use super::lifecycle::STORAGE_QUOTA_BYTES;
use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum ImageError {
    #[error("`file` exceeds {MAX_IMAGE_BYTES} bytes")]
    TooLarge,
    #[error("`file` is not a valid JPEG image")]
    NotJpeg,
    #[error("The longest side of `file` exceeds {MAX_IMAGE_SIDE} pixels")]
    DimensionsExceeded,
    #[error("The account's images have reached the quota of {STORAGE_QUOTA_BYTES} bytes")]
    QuotaExceeded,
}

impl ImageError {
    pub fn to_body(&self) -> ErrorBody {
        let build_body = |status, code| ErrorBody::new(status, code, self);
        match self {
            Self::TooLarge => build_body(StatusCode::PAYLOAD_TOO_LARGE, "image_too_large")
                .with_details(json!({ "maxBytes": MAX_IMAGE_BYTES })),
            Self::QuotaExceeded => build_body(StatusCode::CONFLICT, "storage_quota_exceeded")
                .with_details(json!({ "maxBytes": STORAGE_QUOTA_BYTES })),
            Self::NotJpeg => build_body(StatusCode::UNSUPPORTED_MEDIA_TYPE, "image_not_jpeg"),
            Self::DimensionsExceeded => {
                build_body(StatusCode::UNPROCESSABLE_ENTITY, "image_dimensions_exceeded")
                    .with_details(json!({ "maxPixels": MAX_IMAGE_SIDE }))
            }
        }
    }
}
