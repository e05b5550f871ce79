use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{Notification, Recipient};
use crate::infra::language::Language;

pub async fn get_recipient(
    connection: &mut MySqlConnection,
    user_id: Uuid,
) -> sqlx::Result<Recipient> {
    sqlx::query_as!(
        Recipient,
        "SELECT id AS user_id, language AS `language: Language` FROM users WHERE id = ?",
        user_id
    )
    .fetch_one(connection)
    .await
}

pub async fn list_staff_recipients(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> sqlx::Result<Vec<Recipient>> {
    sqlx::query_as!(
        Recipient,
        "SELECT id AS user_id, language AS `language: Language` FROM users WHERE pharmacy_id = ?",
        pharmacy_id
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_notification(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    notification: &Notification,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO notifications (id, user_id, kind, target_id, created_at)
         VALUES (?, ?, ?, ?, ?)",
        notification.id,
        user_id,
        notification.kind,
        notification.target_id,
        notification.created_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
