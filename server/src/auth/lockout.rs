//! Counts consecutive wrong passwords for an address, whether or not it has an account.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::MySqlConnection;
use tokio::sync::Mutex;

use super::{AuthError, EmailAddress};
use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::state::AppState;

const MAX_ATTEMPTS: u8 = 5;
/// Also how long a failure is remembered when no other follows.
const LOCKOUT_DURATION: TimeDelta = TimeDelta::minutes(15);

/// Serialises the checks of one address, striped by the first byte of its hash. An attempt counts
/// as a failure until it succeeds, so concurrent correct passwords would otherwise cause a lockout.
pub struct PasswordCheckMutexes([Mutex<()>; 256]);

impl Default for PasswordCheckMutexes {
    fn default() -> Self {
        Self([const { Mutex::const_new(()) }; 256])
    }
}

/// Returns whether `password` matches `password_hash`. Fails with `AccountLocked` on the last
/// allowed failure, and during the lockout without checking `password`.
pub async fn attempt_password(
    state: &AppState,
    email: &EmailAddress,
    password: &str,
    password_hash: Option<&str>,
) -> ApiResult<bool> {
    let email_hash = state.signing_key.hash_email(email);
    let _guard = state.password_check_mutexes.0[usize::from(email_hash[0])].lock().await;
    let now = state.clock.now();
    let attempt_count = state
        .database
        .run_transaction(async |transaction| record_attempt(transaction, &email_hash, now).await)
        .await?;

    let is_correct = state.password_hasher.verify_password(password, password_hash).await?;
    if is_correct {
        let mut connection = state.database.acquire().await?;
        clear_attempts(&mut connection, &email_hash).await?;
    } else if attempt_count == MAX_ATTEMPTS {
        return Err(AuthError::AccountLocked { retry_after: LOCKOUT_DURATION }.into());
    }
    Ok(is_correct)
}

pub async fn clear_attempts(
    connection: &mut MySqlConnection,
    email_hash: &[u8],
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM password_attempts WHERE email_hash = ?", email_hash)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn delete_expired_lockouts(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let mut connection = state.database.acquire().await?;
    sqlx::query!("DELETE FROM password_attempts WHERE expires_at <= ?", now)
        .execute(&mut *connection)
        .await?;
    Ok(())
}

/// Returns the number of attempts, this one included.
async fn record_attempt(
    transaction: &mut Transaction,
    email_hash: &[u8],
    now: DateTime<Utc>,
) -> ApiResult<u8> {
    // Inserting or updating locks the row until the commit.
    sqlx::query!(
        "INSERT INTO password_attempts (email_hash, attempt_count, expires_at) VALUES (?, 0, ?)
         ON DUPLICATE KEY UPDATE attempt_count = IF(expires_at <= ?, 0, attempt_count)",
        email_hash,
        now,
        now,
    )
    .execute(&mut **transaction)
    .await?;
    let previous = sqlx::query!(
        "SELECT attempt_count, expires_at FROM password_attempts WHERE email_hash = ?",
        email_hash
    )
    .fetch_one(&mut **transaction)
    .await?;
    if previous.attempt_count >= MAX_ATTEMPTS {
        return Err(AuthError::AccountLocked { retry_after: previous.expires_at - now }.into());
    }

    let attempt_count = previous.attempt_count + 1;
    sqlx::query!(
        "UPDATE password_attempts SET attempt_count = ?, expires_at = ? WHERE email_hash = ?",
        attempt_count,
        now + LOCKOUT_DURATION,
        email_hash,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(attempt_count)
}
