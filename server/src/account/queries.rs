use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{Role, User};
use crate::infra::language::Language;

pub async fn get_user(connection: &mut MySqlConnection, user_id: Uuid) -> sqlx::Result<User> {
    sqlx::query_as!(
        User,
        "SELECT users.id, email, role AS `role: Role`, language AS `language: Language`,
                pharmacy_id, pharmacies.name AS `pharmacy_name?`, first_name, last_name,
                users.created_at
         FROM users
         LEFT JOIN pharmacies ON pharmacies.id = users.pharmacy_id
         WHERE users.id = ?",
        user_id,
    )
    .fetch_one(connection)
    .await
}

/// Locks the user's row, for a check across that user's records, such as a quota.
pub async fn lock_user(connection: &mut MySqlConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT id FROM users WHERE id = ? FOR UPDATE", user_id)
        .fetch_one(connection)
        .await?;
    Ok(())
}

/// Returns whether the user has a pending deletion request.
pub async fn is_frozen(connection: &mut MySqlConnection, user_id: Uuid) -> sqlx::Result<bool> {
    let query = sqlx::query!("SELECT user_id FROM deletion_requests WHERE user_id = ?", user_id);
    Ok(query.fetch_optional(connection).await?.is_some())
}

pub async fn update_language(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    language: Language,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE users SET language = ? WHERE id = ?", language, user_id)
        .execute(connection)
        .await?;
    Ok(())
}
