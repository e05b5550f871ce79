use sqlx::MySqlConnection;
use uuid::Uuid;

use super::kinds::NotificationCategory;
use super::models::NotificationCategorySetting;
use crate::account::Role;

pub struct UserSettings {
    pub role: Role,
    pub is_email_fallback_enabled: bool,
}

pub async fn get_user_settings(
    connection: &mut MySqlConnection,
    user_id: Uuid,
) -> sqlx::Result<UserSettings> {
    sqlx::query_as!(
        UserSettings,
        "SELECT role AS `role: Role`, is_email_fallback_enabled FROM users WHERE id = ?",
        user_id
    )
    .fetch_one(connection)
    .await
}

pub async fn list_muted_categories(
    connection: &mut MySqlConnection,
    user_id: Uuid,
) -> sqlx::Result<Vec<NotificationCategory>> {
    sqlx::query!(
        "SELECT category AS `category: NotificationCategory` FROM muted_notification_categories
         WHERE user_id = ?",
        user_id
    )
    .map(|row| row.category)
    .fetch_all(connection)
    .await
}

pub async fn set_email_fallback(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    is_enabled: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET is_email_fallback_enabled = ? WHERE id = ?",
        is_enabled,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn set_category(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    setting: &NotificationCategorySetting,
) -> sqlx::Result<()> {
    let query = if setting.is_enabled {
        sqlx::query!(
            "DELETE FROM muted_notification_categories WHERE user_id = ? AND category = ?",
            user_id,
            setting.category,
        )
    } else {
        sqlx::query!(
            "INSERT INTO muted_notification_categories (user_id, category) VALUES (?, ?)
             ON DUPLICATE KEY UPDATE user_id = user_id",
            user_id,
            setting.category,
        )
    };
    query.execute(connection).await?;
    Ok(())
}
