use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::email_fallback::ACKNOWLEDGEMENT_TIMEOUT;
use super::models::Notification;
use super::queries::{self, NewNotification, NotificationRow};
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
    notify_users(transaction, kind, &[(user_id, target_id)], now).await
}

/// Like `notify_user` for each `(user_id, target_id)`, in as many statements as for one.
pub async fn notify_users(
    transaction: &mut Transaction,
    kind: NotificationKind,
    targets: &[(Uuid, Uuid)],
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let build_row = |&(user_id, target_id)| (user_id, NotificationRow::new(kind, target_id, now));
    deliver_rows(transaction, kind, targets.iter().map(build_row).collect()).await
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
    deliver_rows(transaction, kind, vec![(user_id, row)]).await
}

pub async fn notify_pharmacy_staff(
    transaction: &mut Transaction,
    pharmacy_id: Uuid,
    kind: NotificationKind,
    target_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let user_ids = queries::list_active_staff_ids(transaction, pharmacy_id).await?;
    let targets = Vec::from_iter(user_ids.into_iter().map(|user_id| (user_id, target_id)));
    notify_users(transaction, kind, &targets, now).await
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

/// Stores and publishes each row, which has `kind`, for the user whose id precedes it.
async fn deliver_rows(
    transaction: &mut Transaction,
    kind: NotificationKind,
    rows: Vec<(Uuid, NotificationRow)>,
) -> ApiResult<()> {
    if rows.is_empty() {
        return Ok(());
    }
    let user_ids = Vec::from_iter(rows.iter().map(|(user_id, _)| *user_id));
    let recipients = queries::list_recipients(transaction, &user_ids, kind.get_category()).await?;
    let notifications = Vec::from_iter(rows.into_iter().filter_map(|(user_id, row)| {
        let recipient = *recipients.iter().find(|recipient| recipient.user_id == user_id)?;
        let needs_acknowledgement = !recipient.is_muted && !row.is_read;
        let email_due_at =
            needs_acknowledgement.then_some(row.created_at + ACKNOWLEDGEMENT_TIMEOUT);
        Some(NewNotification { recipient, row, email_due_at })
    }));
    queries::insert_notifications(transaction, &notifications).await?;

    for NewNotification { recipient, row, .. } in notifications {
        if recipient.is_muted {
            events::queue_updated_event(transaction, recipient.user_id)?;
        } else {
            let notification = Notification::from_row(row, recipient.language);
            events::queue_new_event(transaction, recipient.user_id, notification)?;
        }
    }
    Ok(())
}
