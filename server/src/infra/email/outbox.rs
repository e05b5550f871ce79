use chrono::{DateTime, TimeDelta, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::{DeliveryError, EmailContent};
use crate::error::ApiResult;
use crate::infra::encryption::Cipher;
use crate::infra::transaction::Transaction;
use crate::state::AppState;

const CONTENT_LABEL: &str = "email_outbox.content";
/// Longer than the SMTP timeout, so that no other worker takes an email that is being sent.
const RETRY_DELAY_STEP: TimeDelta = TimeDelta::seconds(30);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::minutes(10);
const MAX_EMAIL_AGE: TimeDelta = TimeDelta::days(3);

struct QueuedEmail {
    id: Uuid,
    recipient: String,
    content: Vec<u8>,
    attempt_count: u32,
    created_at: DateTime<Utc>,
}

/// Queues an email to the user's address. It is sent only if the transaction commits.
pub async fn queue_email(
    transaction: &mut Transaction,
    cipher: &Cipher,
    user_id: Uuid,
    content: &EmailContent,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let id = Uuid::now_v7();
    let json = serde_json::to_vec(content).map_err(anyhow::Error::from)?;
    sqlx::query!(
        "INSERT INTO email_outbox (id, user_id, content, next_attempt_at, created_at)
         VALUES (?, ?, ?, ?, ?)",
        id,
        user_id,
        cipher.encrypt_bytes(CONTENT_LABEL, id, &json),
        now,
        now,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.wake_workers_on_commit();
    Ok(())
}

/// Makes one attempt for every email that is due. Delivery is at least once.
pub async fn deliver_due_emails(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    loop {
        let mut connection = state.database.acquire().await?;
        let Some(email) = find_due_email(&mut connection, now).await? else {
            return Ok(());
        };
        // The delay starts at the current time, because earlier attempts of this run can be slow.
        let is_claimed = claim_email(&mut connection, &email, state.clock.now()).await?;
        drop(connection);
        if is_claimed {
            deliver_email(&state, email, now).await?;
        }
    }
}

async fn deliver_email(state: &AppState, email: QueuedEmail, now: DateTime<Utc>) -> ApiResult<()> {
    let json = state.cipher.decrypt_bytes(CONTENT_LABEL, email.id, &email.content)?;
    let content = serde_json::from_slice(&json).map_err(anyhow::Error::from)?;
    match state.mailer.send_email(email.recipient, content).await {
        Ok(()) => {}
        Err(DeliveryError::Transient(reason)) if now - email.created_at < MAX_EMAIL_AGE => {
            tracing::warn!(email_id = %email.id, "email will be retried: {reason}");
            return Ok(());
        }
        Err(error) => tracing::error!(email_id = %email.id, "email is discarded: {error}"),
    }
    let mut connection = state.database.acquire().await?;
    sqlx::query!("DELETE FROM email_outbox WHERE id = ?", email.id)
        .execute(&mut *connection)
        .await?;
    Ok(())
}

async fn find_due_email(
    connection: &mut MySqlConnection,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<QueuedEmail>> {
    sqlx::query_as!(
        QueuedEmail,
        "SELECT outbox.id, users.email AS recipient, outbox.content, outbox.attempt_count,
                outbox.created_at
         FROM email_outbox outbox
         JOIN users ON users.id = outbox.user_id
         WHERE outbox.next_attempt_at <= ?
         ORDER BY outbox.next_attempt_at, outbox.id
         LIMIT 1",
        now,
    )
    .fetch_optional(connection)
    .await
}

/// Schedules the next attempt before this one starts. Returns `false` if another worker did.
async fn claim_email(
    connection: &mut MySqlConnection,
    email: &QueuedEmail,
    now: DateTime<Utc>,
) -> sqlx::Result<bool> {
    let attempt_count = email.attempt_count + 1;
    let retry_delay = MAX_RETRY_DELAY.min(RETRY_DELAY_STEP * attempt_count.cast_signed());
    let result = sqlx::query!(
        "UPDATE email_outbox SET attempt_count = ?, next_attempt_at = ?
         WHERE id = ? AND attempt_count = ?",
        attempt_count,
        now + retry_delay,
        email.id,
        email.attempt_count,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}
