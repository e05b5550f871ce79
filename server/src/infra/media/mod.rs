//! Encrypted images on disk, each owned by a `media_files` row.
//!
//! A feature calls `http::store_upload`, then `register_file` in the transaction that
//! references the file, and `queue_file_deletion` in the one that deletes that reference. Files
//! whose row never committed, or went with its user, are removed by the orphan sweep.

mod errors;
mod jpeg;
mod lifecycle;
mod store;

pub use self::errors::ImageError;
pub use self::jpeg::MAX_IMAGE_BYTES;
pub use self::lifecycle::{
    MediaOwner, check_quota, delete_queued_files, queue_file_deletion,
    queue_profile_file_deletions, register_file, sweep_orphan_files,
};
pub use self::store::{ImageSize, MediaStore, StoredFile};
