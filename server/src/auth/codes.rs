//! Six-digit one-time codes, which prove that the caller reads an address's email.

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::queries::{self, Credentials};
use super::{EmailAddress, emails};
use crate::error::ApiResult;
use crate::infra::email::queue_email;
use crate::infra::transaction::Transaction;
use crate::state::AppState;

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPTS: u8 = 5;
/// Each new code brings new attempts, so without this limit `MAX_ATTEMPTS` would bound nothing.
const MAX_CODES_PER_HOUR: i64 = 5;

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(rename_all = "snake_case")]
pub enum CodePurpose {
    EmailVerification,
    PasswordReset,
}

/// Emails a new code, which replaces the previous one. Past the hourly limit it does nothing,
/// because an error would reveal that the address has an account.
pub async fn send_code(
    transaction: &mut Transaction,
    state: &AppState,
    user: &Credentials,
    purpose: CodePurpose,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let recent_count = sqlx::query_scalar!(
        "SELECT COUNT(*) FROM one_time_codes WHERE user_id = ? AND purpose = ? AND created_at > ?",
        user.user_id,
        purpose,
        now - TimeDelta::hours(1),
    )
    .fetch_one(&mut **transaction)
    .await?;
    if recent_count >= MAX_CODES_PER_HOUR {
        return Ok(());
    }

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    sqlx::query!(
        "INSERT INTO one_time_codes (user_id, purpose, code_hash, created_at) VALUES (?, ?, ?, ?)",
        user.user_id,
        purpose,
        state.signing_key.hash_code(user.user_id, &code),
        now,
    )
    .execute(&mut **transaction)
    .await?;
    let content = emails::build_code_email(user.language, purpose, code);
    queue_email(transaction, &state.cipher, user.user_id, &content, now).await
}

/// Spends one attempt on the address's latest code, and returns the user's id if `code` is that
/// code. On `None` the transaction must still commit, or the attempt would not count.
pub async fn redeem_code(
    transaction: &mut Transaction,
    state: &AppState,
    email: &EmailAddress,
    purpose: CodePurpose,
    code: &str,
    now: DateTime<Utc>,
) -> ApiResult<Option<Uuid>> {
    let Some(Credentials { user_id, .. }) = queries::lock_credentials(transaction, email).await?
    else {
        return Ok(None);
    };
    let usable_code = sqlx::query!(
        "SELECT id, code_hash, attempt_count, created_at, used_at FROM one_time_codes
         WHERE user_id = ? AND purpose = ? ORDER BY id DESC LIMIT 1",
        user_id,
        purpose,
    )
    .fetch_optional(&mut **transaction)
    .await?
    .filter(|row| {
        row.used_at.is_none()
            && row.attempt_count < MAX_ATTEMPTS
            && now < row.created_at + CODE_LIFETIME
    });
    let Some(row) = usable_code else {
        return Ok(None);
    };

    let is_correct = state.signing_key.verify_code(user_id, code, &row.code_hash);
    sqlx::query!(
        "UPDATE one_time_codes SET attempt_count = attempt_count + 1, used_at = ? WHERE id = ?",
        is_correct.then_some(now),
        row.id,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(is_correct.then_some(user_id))
}
