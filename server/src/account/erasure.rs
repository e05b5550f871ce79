//! Removes the accounts whose deletion request is past its grace period.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::{deletion, queries};
use crate::auth;
use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::state::AppState;

/// With backups kept for 21 days, no copy is left 30 days after a request.
pub const GRACE_PERIOD: TimeDelta = TimeDelta::days(7);
/// Two runs of the hourly job.
const OVERDUE_MARGIN: TimeDelta = TimeDelta::hours(2);

/// Each account is one transaction, so a run can stop anywhere, and a failure delays no other.
pub async fn erase_due_accounts(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let user_ids = sqlx::query_scalar!(
        "SELECT user_id FROM deletion_requests WHERE requested_at <= ? ORDER BY requested_at",
        now - GRACE_PERIOD,
    )
    .fetch_all(&mut *state.database.acquire().await?)
    .await?;

    state
        .database
        .run_transaction_per_item(user_ids, async |transaction, &user_id| {
            erase_account(transaction, &state, user_id, now).await
        })
        .await
}

pub async fn count_overdue_erasures(
    connection: &mut MySqlConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "SELECT COUNT(*) FROM deletion_requests WHERE requested_at <= ?",
        now - GRACE_PERIOD - OVERDUE_MARGIN,
    )
    .fetch_one(connection)
    .await
}

async fn erase_account(
    transaction: &mut Transaction,
    state: &AppState,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let request_deletion = sqlx::query!(
        "DELETE FROM deletion_requests WHERE user_id = ? AND requested_at <= ?",
        user_id,
        now - GRACE_PERIOD,
    );
    // The operator may have restored the account since it was listed.
    if request_deletion.execute(&mut **transaction).await?.rows_affected() == 0 {
        return Ok(());
    }
    // A booking or a reservation that was in flight can have committed after the freeze.
    deletion::release_slots_and_stock(transaction, user_id, now).await?;
    deletion::delete_record_notifications(transaction, user_id).await?;

    sqlx::query!(
        "INSERT INTO media_deletions (media_file_id) SELECT id FROM media_files WHERE user_id = ?",
        user_id,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.wake_workers_on_commit();

    // Threads go first, so that the user's cascade does not both update and delete a message.
    sqlx::query!("DELETE FROM threads WHERE patient_id = ?", user_id)
        .execute(&mut **transaction)
        .await?;
    let email = queries::get_user(transaction, user_id).await?.email.into();
    Ok(auth::erase_user(transaction, &state.signing_key, user_id, &email).await?)
}
