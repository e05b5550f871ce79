//! The HTTP plumbing that every feature's handlers use.

mod error_body;
mod extractors;
mod images;
pub mod listener;
mod middleware;
pub mod openapi;
mod pagination;
mod rate_limits;
pub mod server;
pub mod text;

pub use self::error_body::{ErrorBody, FieldErrors};
pub use self::extractors::{Json, Path, Query, deserialize_valid};
pub use self::images::{ImageQuery, ImageUpload, Jpeg, store_upload};
pub use self::middleware::detach_request;
pub use self::pagination::{Page, PageQuery, SortOrder, TimeCursor};
pub use self::rate_limits::RateLimits;
