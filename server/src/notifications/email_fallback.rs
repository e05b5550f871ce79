//! Emails the notifications that no phone has acknowledged, since a closed app cannot be reached.

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::{NotificationKind, queries, settings_queries};
use crate::error::ApiResult;
use crate::infra::email::{EmailContent, queue_email};
use crate::infra::encryption::Cipher;
use crate::infra::language::Language;
use crate::infra::transaction::Transaction;
use crate::state::AppState;

pub const ACKNOWLEDGEMENT_TIMEOUT: TimeDelta = TimeDelta::minutes(2);
/// Notifications that fall due sooner after an email wait, and then share one email.
const MIN_EMAIL_INTERVAL: TimeDelta = TimeDelta::minutes(15);

pub async fn queue_fallback_emails(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let mut connection = state.database.acquire().await?;
    let user_ids = sqlx::query_scalar!(
        "SELECT DISTINCT user_id FROM notifications WHERE email_due_at <= ?",
        now
    )
    .fetch_all(&mut *connection)
    .await?;
    drop(connection);

    state
        .database
        .run_transaction_per_item(user_ids, async |transaction, &user_id| {
            queue_user_email(transaction, &state.cipher, user_id, now).await
        })
        .await
}

async fn queue_user_email(
    transaction: &mut Transaction,
    cipher: &Cipher,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let user = sqlx::query!(
        "SELECT language AS `language: Language`, fallback_email_sent_at,
                is_email_fallback_enabled AND email_verified_at IS NOT NULL
                    AND id NOT IN (SELECT user_id FROM deletion_requests)
                    AND deactivated_at IS NULL AS `accepts_email!: bool`
         FROM users WHERE id = ? FOR UPDATE",
        user_id,
    )
    .fetch_one(&mut **transaction)
    .await?;
    if user.fallback_email_sent_at.is_some_and(|sent_at| now < sent_at + MIN_EMAIL_INTERVAL) {
        return Ok(());
    }

    let muted_categories = settings_queries::list_muted_categories(transaction, user_id).await?;
    let mut kinds = take_due_kinds(transaction, user_id, now).await?;
    kinds.retain(|kind| !muted_categories.contains(&kind.get_category()));
    if kinds.is_empty() || !user.accepts_email {
        return Ok(());
    }
    sqlx::query!("UPDATE users SET fallback_email_sent_at = ? WHERE id = ?", now, user_id)
        .execute(&mut **transaction)
        .await?;
    queue_email(transaction, cipher, user_id, &build_email(&kinds, user.language), now).await
}

/// Returns the kinds of the user's due notifications, which are then no longer due.
async fn take_due_kinds(
    transaction: &mut Transaction,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<NotificationKind>> {
    let rows = sqlx::query!(
        "SELECT id, kind AS `kind: NotificationKind` FROM notifications
         WHERE user_id = ? AND email_due_at <= ?",
        user_id,
        now,
    )
    .fetch_all(&mut **transaction)
    .await?;
    for row in &rows {
        queries::cancel_email(transaction, user_id, row.id).await?;
    }
    Ok(rows.into_iter().map(|row| row.kind).collect())
}

fn build_email(kinds: &[NotificationKind], language: Language) -> EmailContent {
    let mut paragraphs: Vec<_> = kinds.iter().map(|kind| kind.get_text(language)).collect();
    paragraphs.sort_unstable();
    paragraphs.dedup();
    paragraphs.push(language.select_text(
        "Open the Arnica app to see the details.",
        "Ouvrez l’application Arnica pour en savoir plus.",
    ));
    let footnote = language.select_text(
        "You can switch these emails off in the app, under Account, Notification settings.",
        "Pour désactiver ces e-mails, ouvrez Compte, puis Réglages des notifications.",
    );
    EmailContent {
        language,
        subject: language.select_text("Something new in Arnica", "Du nouveau dans Arnica").into(),
        paragraphs: paragraphs.into_iter().map(String::from).collect(),
        code: None,
        footnote: footnote.into(),
    }
}
