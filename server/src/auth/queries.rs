use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::{EmailAddress, StaffInvitation};
use crate::infra::language::Language;

pub struct Credentials {
    pub user_id: Uuid,
    pub password_hash: Option<String>,
    pub pharmacy_id: Option<Uuid>,
    pub language: Language,
    pub email_verified_at: Option<DateTime<Utc>>,
    pub deactivated_at: Option<DateTime<Utc>>,
}

impl Credentials {
    /// Whether this is a patient's sign-up whose address nobody has proven to own yet.
    pub fn is_pending_sign_up(&self) -> bool {
        self.email_verified_at.is_none() && self.pharmacy_id.is_none()
    }
}

/// Locks the user's row, which serialises all changes to that user's password and codes.
pub async fn lock_credentials(
    connection: &mut MySqlConnection,
    email: &EmailAddress,
) -> sqlx::Result<Option<Credentials>> {
    sqlx::query_as!(
        Credentials,
        "SELECT id AS user_id, password_hash, pharmacy_id, language AS `language: Language`,
                email_verified_at, deactivated_at
         FROM users WHERE email = ? FOR UPDATE",
        email.as_str(),
    )
    .fetch_optional(connection)
    .await
}

/// Like `lock_credentials`, but a deactivated account counts as an unknown address.
pub async fn lock_active_credentials(
    connection: &mut MySqlConnection,
    email: &EmailAddress,
) -> sqlx::Result<Option<Credentials>> {
    let user = lock_credentials(connection, email).await?;
    Ok(user.filter(|user| user.deactivated_at.is_none()))
}

pub async fn find_password_hash(
    connection: &mut MySqlConnection,
    email: &EmailAddress,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT password_hash FROM users WHERE email = ? AND deactivated_at IS NULL",
        email.as_str()
    )
    .fetch_optional(connection)
    .await
    .map(Option::flatten)
}

/// Leaves an existing user with that email unchanged.
pub async fn insert_patient_if_absent(
    connection: &mut MySqlConnection,
    email: &EmailAddress,
    language: Language,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO users (id, email, role, language, created_at) VALUES (?, ?, 'patient', ?, ?)
         ON DUPLICATE KEY UPDATE id = id",
        Uuid::now_v7(),
        email.as_str(),
        language,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_pending_sign_up(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    password_hash: &str,
    language: Language,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = ?, language = ? WHERE id = ?",
        password_hash,
        language,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn record_legal_acceptances(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    version: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO legal_acceptances (user_id, document, version, accepted_at)
         VALUES (?, 'terms', ?, ?), (?, 'health_data_processing', ?, ?)
         ON DUPLICATE KEY UPDATE accepted_at = VALUES(accepted_at)",
        user_id,
        version,
        now,
        user_id,
        version,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Sets the password of a user who has just proven to own the address.
pub async fn set_verified_password(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    password_hash: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = ?, email_verified_at = COALESCE(email_verified_at, ?)
         WHERE id = ?",
        password_hash,
        now,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn insert_pharmacist(
    connection: &mut MySqlConnection,
    invitation: &StaffInvitation,
    pharmacy_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    let user_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO users (id, email, role, language, pharmacy_id, first_name, last_name,
                            created_at)
         VALUES (?, ?, 'pharmacist', ?, ?, ?, ?, ?)",
        user_id,
        invitation.email.as_str(),
        invitation.language,
        pharmacy_id,
        invitation.first_name,
        invitation.last_name,
        now,
    )
    .execute(connection)
    .await?;
    Ok(user_id)
}

pub async fn delete_user(connection: &mut MySqlConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM users WHERE id = ?", user_id).execute(connection).await?;
    Ok(())
}

/// Returns `false` if the password changed after `old_hash` was read.
pub async fn replace_password(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    old_hash: &str,
    new_hash: &str,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE users SET password_hash = ? WHERE id = ? AND password_hash = ?",
        new_hash,
        user_id,
        old_hash,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

/// Leaves the account as a first invitation would: active, and without a password.
pub async fn reactivate_pharmacist(
    connection: &mut MySqlConnection,
    user_id: Uuid,
    invitation: &StaffInvitation,
    pharmacy_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users
         SET deactivated_at = NULL, password_hash = NULL, pharmacy_id = ?, first_name = ?,
             last_name = ?, language = ?
         WHERE id = ?",
        pharmacy_id,
        invitation.first_name,
        invitation.last_name,
        invitation.language,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
