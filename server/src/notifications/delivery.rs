use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::events::NotificationEvent;
use super::models::{Notification, Recipient};
use super::{NotificationKind, queries};
use crate::error::ApiResult;
use crate::infra::event_bus::Room;
use crate::infra::transaction::Transaction;

pub async fn notify_user(
    transaction: &mut Transaction,
    user_id: Uuid,
    kind: NotificationKind,
    target_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let recipient = queries::get_recipient(transaction, user_id).await?;
    notify_recipient(transaction, recipient, kind, target_id, now).await
}

pub async fn notify_pharmacy_staff(
    transaction: &mut Transaction,
    pharmacy_id: Uuid,
    kind: NotificationKind,
    target_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    for recipient in queries::list_staff_recipients(transaction, pharmacy_id).await? {
        notify_recipient(transaction, recipient, kind, target_id, now).await?;
    }
    Ok(())
}

async fn notify_recipient(
    transaction: &mut Transaction,
    recipient: Recipient,
    kind: NotificationKind,
    target_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let notification = Notification {
        id: Uuid::now_v7(),
        kind,
        target_id,
        text: kind.get_text(recipient.language),
        created_at: now,
    };
    queries::insert_notification(transaction, recipient.user_id, &notification).await?;
    let event = NotificationEvent::New { notification };
    transaction.queue_event([Room::for_user(recipient.user_id)], &event)
}
