//! Keeps the media directory in step with the `media_files` table.

use std::collections::HashSet;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::StoredFile;
use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::state::AppState;

pub const STORAGE_QUOTA_BYTES: u64 = 2 * 1024 * 1024 * 1024;
/// A younger file may belong to a transaction that has not committed yet.
const MIN_ORPHAN_AGE: TimeDelta = TimeDelta::hours(1);

/// The user and the profile whose deletion also deletes a file.
#[derive(Clone, Copy)]
pub struct MediaOwner {
    pub user_id: Option<Uuid>,
    pub profile_id: Option<Uuid>,
}

/// Fails once the user's images have reached the quota. Locks the user until the commit.
pub async fn check_quota(connection: &mut MySqlConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM users WHERE id = ? FOR UPDATE", user_id)
        .fetch_optional(&mut *connection)
        .await?;
    let used_bytes = sqlx::query_scalar!(
        "SELECT CAST(SUM(byte_count) AS UNSIGNED) FROM media_files WHERE user_id = ?",
        user_id
    )
    .fetch_one(connection)
    .await?;
    if used_bytes.unwrap_or(0) >= STORAGE_QUOTA_BYTES {
        return Err(super::ImageError::QuotaExceeded.into());
    }
    Ok(())
}

pub async fn register_file(
    connection: &mut MySqlConnection,
    file: &StoredFile,
    owner: MediaOwner,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if let Some(user_id) = owner.user_id {
        check_quota(connection, user_id).await?;
    }
    sqlx::query!(
        "INSERT INTO media_files (id, user_id, profile_id, byte_count, created_at)
         VALUES (?, ?, ?, ?, ?)",
        file.id,
        owner.user_id,
        owner.profile_id,
        file.byte_count,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the file's row now, and the file right after the commit.
pub async fn queue_file_deletion(transaction: &mut Transaction, file_id: Uuid) -> sqlx::Result<()> {
    let result = sqlx::query!("DELETE FROM media_files WHERE id = ?", file_id)
        .execute(&mut **transaction)
        .await?;
    if result.rows_affected() == 1 {
        sqlx::query!("INSERT INTO media_deletions (media_file_id) VALUES (?)", file_id)
            .execute(&mut **transaction)
            .await?;
        transaction.wake_workers_on_commit();
    }
    Ok(())
}

pub async fn queue_profile_file_deletions(
    transaction: &mut Transaction,
    profile_id: Uuid,
) -> sqlx::Result<()> {
    let file_ids =
        sqlx::query_scalar!("SELECT id FROM media_files WHERE profile_id = ?", profile_id)
            .fetch_all(&mut **transaction)
            .await?;
    for file_id in file_ids {
        queue_file_deletion(transaction, file_id).await?;
    }
    Ok(())
}

pub async fn delete_queued_files(state: AppState, _now: DateTime<Utc>) -> ApiResult<()> {
    let mut connection = state.database.acquire().await?;
    let file_ids = sqlx::query_scalar!("SELECT media_file_id FROM media_deletions")
        .fetch_all(&mut *connection)
        .await?;
    for file_id in file_ids {
        state.media_store.remove_image(file_id).await?;
        sqlx::query!("DELETE FROM media_deletions WHERE media_file_id = ?", file_id)
            .execute(&mut *connection)
            .await?;
    }
    Ok(())
}

/// Removes the files that have no `media_files` row.
pub async fn sweep_orphan_files(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let mut connection = state.database.acquire().await?;
    for shard in 0..=u8::MAX {
        let file_ids = state.media_store.list_file_ids(shard, now - MIN_ORPHAN_AGE).await?;
        let registered_ids = list_registered_ids(&mut connection, shard).await?;
        for file_id in file_ids {
            if !registered_ids.contains(&file_id) {
                state.media_store.remove_image(file_id).await?;
            }
        }
    }
    Ok(())
}

async fn list_registered_ids(
    connection: &mut MySqlConnection,
    shard: u8,
) -> sqlx::Result<HashSet<Uuid>> {
    let (mut first_id, mut last_id) = ([u8::MIN; 16], [u8::MAX; 16]);
    (first_id[0], last_id[0]) = (shard, shard);
    let ids = sqlx::query_scalar!(
        "SELECT id FROM media_files WHERE id BETWEEN ? AND ?",
        Uuid::from_bytes(first_id),
        Uuid::from_bytes(last_id),
    )
    .fetch_all(connection)
    .await?;
    Ok(ids.into_iter().collect())
}
