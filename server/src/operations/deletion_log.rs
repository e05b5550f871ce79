//! The record from which a restore repeats a deletion request. See `docs/operations.md`.

use base64::prelude::{BASE64_STANDARD, Engine};
use sha2::{Digest, Sha256};
use uuid::Uuid;

/// The log outlives the account, so it holds a hash, which only a backup can match to a user.
pub fn log_deletion_request(user_id: Uuid) {
    let user_hash = BASE64_STANDARD.encode(Sha256::digest(user_id));
    // As a warning, it also passes a filter that drops the request lines.
    tracing::warn!(user_hash, "account deletion requested");
}
