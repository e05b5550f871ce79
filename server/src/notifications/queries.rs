use chrono::{DateTime, Utc};
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::kinds::{NotificationCategory, NotificationKind};
use crate::http::TimeCursor;
use crate::infra::language::Language;

pub struct NotificationRow {
    pub id: Uuid,
    pub kind: NotificationKind,
    pub target_id: Uuid,
    pub is_read: bool,
    pub created_at: DateTime<Utc>,
}

impl NotificationRow {
    pub fn new(kind: NotificationKind, target_id: Uuid, now: DateTime<Utc>) -> Self {
        Self { id: Uuid::now_v7(), kind, target_id, is_read: false, created_at: now }
    }
}

#[derive(Clone, Copy, sqlx::FromRow)]
pub struct Recipient {
    pub user_id: Uuid,
    pub language: Language,
    /// Applies to the category for which the recipient was read.
    pub is_muted: bool,
}

pub struct NewNotification {
    pub recipient: Recipient,
    pub row: NotificationRow,
    pub email_due_at: Option<DateTime<Utc>>,
}

/// Omits the users who have requested deletion. `user_ids` must not be empty.
pub async fn list_recipients(
    connection: &mut MySqlConnection,
    user_ids: &[Uuid],
    category: NotificationCategory,
) -> sqlx::Result<Vec<Recipient>> {
    QueryBuilder::new(
        "SELECT users.id AS user_id, language, muted.user_id IS NOT NULL AS is_muted
         FROM users
         LEFT JOIN deletion_requests ON deletion_requests.user_id = users.id
         LEFT JOIN muted_notification_categories muted
                ON muted.user_id = users.id AND muted.category = ",
    )
    .push_bind(category)
    .push(" WHERE deletion_requests.user_id IS NULL AND users.id IN")
    .push_tuples(user_ids, |mut tuple, user_id| {
        tuple.push_bind(user_id);
    })
    .build_query_as()
    .fetch_all(connection)
    .await
}

pub async fn list_active_staff_ids(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE pharmacy_id = ? AND deactivated_at IS NULL",
        pharmacy_id
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_notifications(
    connection: &mut MySqlConnection,
    notifications: &[NewNotification],
) -> sqlx::Result<()> {
    if notifications.is_empty() {
        return Ok(());
    }
    QueryBuilder::new(
        "INSERT INTO notifications (id, user_id, kind, target_id, is_read, email_due_at, created_at) ",
    )
    .push_values(notifications, |mut values, NewNotification { recipient, row, email_due_at }| {
        values
            .push_bind(row.id)
            .push_bind(recipient.user_id)
            .push_bind(row.kind)
            .push_bind(row.target_id)
            .push_bind(row.is_read)
            .push_bind(email_due_at)
            .push_bind(row.created_at);
    })
    .build()
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_notifications(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    cursor: TimeCursor,
    row_limit: u32,
) -> sqlx::Result<Vec<NotificationRow>> {
    sqlx::query_as!(
        NotificationRow,
        "SELECT id, kind AS `kind: NotificationKind`, target_id, is_read, created_at
         FROM notifications
         WHERE user_id = ? AND (created_at < ? OR (created_at = ? AND id < ?))
         ORDER BY created_at DESC, id DESC
         LIMIT ?",
        user_id,
        cursor.time,
        cursor.time,
        cursor.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn count_unread(connection: &mut MySqlConnection, user_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "SELECT COUNT(*) FROM notifications WHERE user_id = ? AND is_read = FALSE",
        user_id
    )
    .fetch_one(connection)
    .await
}

pub async fn mark_all_read(connection: &mut MySqlConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE notifications SET is_read = TRUE, email_due_at = NULL
         WHERE user_id = ? AND is_read = FALSE",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns `false` if the user has no such notification.
pub async fn mark_read(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    notification_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE notifications SET is_read = TRUE, email_due_at = NULL WHERE id = ? AND user_id = ?",
        notification_id,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Returns `false` if the user has no such notification.
pub async fn cancel_email(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    notification_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE notifications SET email_due_at = NULL WHERE id = ? AND user_id = ?",
        notification_id,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn list_notified_user_ids(
    connection: &mut MySqlConnection,
    target_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT DISTINCT user_id FROM notifications WHERE target_id = ?", target_id)
        .fetch_all(connection)
        .await
}

pub async fn delete_notifications(
    connection: &mut MySqlConnection,
    target_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM notifications WHERE target_id = ?", target_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the users who had an unread one.
pub async fn mark_target_read(
    connection: &mut MySqlConnection,
    kind: NotificationKind,
    target_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    let user_ids = sqlx::query_scalar!(
        "SELECT DISTINCT user_id FROM notifications
         WHERE target_id = ? AND kind = ? AND is_read = FALSE",
        target_id,
        kind,
    )
    .fetch_all(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE notifications SET is_read = TRUE, email_due_at = NULL
         WHERE target_id = ? AND kind = ? AND is_read = FALSE",
        target_id,
        kind,
    )
    .execute(connection)
    .await?;
    Ok(user_ids)
}
