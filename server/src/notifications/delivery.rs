use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::email_fallback::ACKNOWLEDGEMENT_TIMEOUT;
use super::models::Notification;
use super::queries::{self, NotificationRow, Recipient};
use super::{NotificationKind, events};
use crate::error::ApiResult;
use crate::infra::transaction::Transaction;

pub async fn notify_user(
    transaction: &mut Transaction,
    user_id: Uuid,
    kind: NotificationKind,
    target_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    deliver_to_user(transaction, user_id, NotificationRow::new(kind, target_id, now)).await
}

/// Like `notify_user`, for a caller that has already read `recipient` for the category of `kind`.
pub async fn notify_recipient(
    transaction: &mut Transaction,
    recipient: Recipient,
    kind: NotificationKind,
    target_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    deliver_to_recipient(transaction, recipient, NotificationRow::new(kind, target_id, now)).await
}

/// Notifies a user of their own action. The notification is already read, and is never emailed.
pub async fn notify_acting_user(
    transaction: &mut Transaction,
    user_id: Uuid,
    kind: NotificationKind,
    target_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let row = NotificationRow { is_read: true, ..NotificationRow::new(kind, target_id, now) };
    deliver_to_user(transaction, user_id, row).await
}

pub async fn notify_pharmacy_staff(
    transaction: &mut Transaction,
    pharmacy_id: Uuid,
    kind: NotificationKind,
    target_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    for user_id in queries::list_active_staff_ids(transaction, pharmacy_id).await? {
        notify_user(transaction, user_id, kind, target_id, now).await?;
    }
    Ok(())
}

/// Deletes every user's notifications about a record.
pub async fn delete_target_notifications(
    transaction: &mut Transaction,
    target_id: Uuid,
) -> ApiResult<()> {
    for user_id in queries::list_notified_user_ids(transaction, target_id).await? {
        events::queue_updated_event(transaction, user_id)?;
    }
    Ok(queries::delete_notifications(transaction, target_id).await?)
}

/// Marks every user's notifications of `kind` about a record as read, which cancels their emails.
pub async fn mark_target_read(
    transaction: &mut Transaction,
    kind: NotificationKind,
    target_id: Uuid,
) -> ApiResult<()> {
    for user_id in queries::mark_target_read(transaction, kind, target_id).await? {
        events::queue_updated_event(transaction, user_id)?;
    }
    Ok(())
}

async fn deliver_to_user(
    transaction: &mut Transaction,
    user_id: Uuid,
    row: NotificationRow,
) -> ApiResult<()> {
    match queries::find_recipient(transaction, user_id, row.kind.get_category()).await? {
        Some(recipient) => deliver_to_recipient(transaction, recipient, row).await,
        None => Ok(()),
    }
}

async fn deliver_to_recipient(
    transaction: &mut Transaction,
    Recipient { user_id, language, is_muted }: Recipient,
    row: NotificationRow,
) -> ApiResult<()> {
    let needs_acknowledgement = !is_muted && !row.is_read;
    let email_due_at = needs_acknowledgement.then_some(row.created_at + ACKNOWLEDGEMENT_TIMEOUT);
    queries::insert_notification(transaction, user_id, &row, email_due_at).await?;
    if is_muted {
        return events::queue_updated_event(transaction, user_id);
    }
    events::queue_new_event(transaction, user_id, Notification::from_row(row, language))
}
