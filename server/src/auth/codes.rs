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

pub struct MatchedCode {
    id: u64,
    user_id: Uuid,
}

/// Compares `code` with the address's latest code. A mismatch spends one attempt, so on `None` the
/// transaction must still commit.
pub async fn match_code(
    transaction: &mut Transaction,
    state: &AppState,
    email: &EmailAddress,
    purpose: CodePurpose,
    code: &str,
    now: DateTime<Utc>,
) -> ApiResult<Option<MatchedCode>> {
    let Some(Credentials { user_id, .. }) =
        queries::lock_active_credentials(transaction, email).await?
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

    if state.signing_key.verify_code(user_id, code, &row.code_hash) {
        return Ok(Some(MatchedCode { id: row.id, user_id }));
    }
    sqlx::query!(
        "UPDATE one_time_codes SET attempt_count = attempt_count + 1 WHERE id = ?",
        row.id
    )
    .execute(&mut **transaction)
    .await?;
    Ok(None)
}

/// Like `match_code`, but marks a matching code as used and returns its user's id.
pub async fn redeem_code(
    transaction: &mut Transaction,
    state: &AppState,
    email: &EmailAddress,
    purpose: CodePurpose,
    code: &str,
    now: DateTime<Utc>,
) -> ApiResult<Option<Uuid>> {
    let Some(matched) = match_code(transaction, state, email, purpose, code, now).await? else {
        return Ok(None);
    };
    sqlx::query!("UPDATE one_time_codes SET used_at = ? WHERE id = ?", now, matched.id)
        .execute(&mut **transaction)
        .await?;
    Ok(Some(matched.user_id))
}
