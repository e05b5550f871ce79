//! Deletes sign-ups, codes and sessions that can no longer be used.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::sessions::SESSION_IDLE_TIMEOUT;
use super::{EmailAddress, SigningKey, lockout, queries};
use crate::error::ApiResult;
use crate::state::AppState;

const SIGN_UP_RETENTION: TimeDelta = TimeDelta::days(7);
/// Must exceed one hour, since used codes count towards `MAX_CODES_PER_HOUR`.
const CODE_RETENTION: TimeDelta = TimeDelta::days(1);
const ENDED_SESSION_RETENTION: TimeDelta = TimeDelta::days(30);

/// Keeps an old sign-up that has a recent code, since its owner is completing it.
pub async fn purge_unverified_accounts(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM users
         WHERE role = 'patient' AND email_verified_at IS NULL AND created_at <= ?
           AND id NOT IN (SELECT user_id FROM one_time_codes codes WHERE codes.created_at > ?)",
        now - SIGN_UP_RETENTION,
        now - CODE_RETENTION,
    )
    .execute(&mut *state.database.acquire().await?)
    .await?;
    Ok(())
}

pub async fn purge_old_codes(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!("DELETE FROM one_time_codes WHERE created_at <= ?", now - CODE_RETENTION)
        .execute(&mut *state.database.acquire().await?)
        .await?;
    Ok(())
}

pub async fn purge_ended_sessions(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let cutoff = now - ENDED_SESSION_RETENTION;
    let mut connection = state.database.acquire().await?;
    sqlx::query!(
        "INSERT IGNORE INTO revoked_refresh_tokens (token_hash)
         SELECT refresh_token_hash FROM sessions WHERE end_reason = 'revoked' AND ended_at <= ?",
        cutoff,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM sessions WHERE ended_at <= ? OR (ended_at IS NULL AND refreshed_at <= ?)",
        cutoff,
        cutoff - SESSION_IDLE_TIMEOUT,
    )
    .execute(&mut *connection)
    .await?;
    Ok(())
}

/// Deletes the user, and with it every row that cascades. Its sessions leave tombstones.
pub async fn erase_user(
    connection: &mut MySqlConnection,
    signing_key: &SigningKey,
    user_id: Uuid,
    email: &EmailAddress,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT IGNORE INTO revoked_refresh_tokens (token_hash)
         SELECT refresh_token_hash FROM sessions WHERE user_id = ?",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    lockout::clear_attempts(connection, &signing_key.hash_email(email)).await?;
    queries::delete_user(connection, user_id).await
}
