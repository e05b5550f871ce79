//! The operator's view of pharmacists' accounts.

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;

use crate::auth::EmailAddress;
use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::pharmacies::find_pharmacy_by_external_id;

pub struct StaffMember {
    pub pharmacy_external_id: String,
    pub email: String,
    pub first_name: Option<String>,
    pub last_name: Option<String>,
    has_password: bool,
    deactivated_at: Option<DateTime<Utc>>,
}

impl StaffMember {
    pub fn get_status(&self) -> &'static str {
        match (self.deactivated_at, self.has_password) {
            (Some(_), _) => "deactivated",
            (None, true) => "active",
            (None, false) => "invited",
        }
    }
}

/// Lists the pharmacists of one pharmacy, or of all, by pharmacy and email.
pub async fn list_staff(
    connection: &mut MySqlConnection,
    pharmacy_external_id: Option<&str>,
) -> anyhow::Result<Vec<StaffMember>> {
    if let Some(external_id) = pharmacy_external_id {
        find_pharmacy_by_external_id(connection, external_id)
            .await?
            .with_context(|| format!("no pharmacy has the external_id {external_id:?}"))?;
    }
    let query = sqlx::query_as!(
        StaffMember,
        "SELECT external_id AS pharmacy_external_id, email, first_name, last_name,
                password_hash IS NOT NULL AS `has_password!: bool`, deactivated_at
         FROM users
         JOIN pharmacies ON pharmacies.id = users.pharmacy_id
         WHERE ? OR external_id = ?
         ORDER BY external_id, email",
        pharmacy_external_id.is_none(),
        pharmacy_external_id,
    );
    Ok(query.fetch_all(connection).await?)
}

/// Marks the pharmacist as deactivated, which sign-in and password reset refuse, and revokes their
/// sessions. Repeating it changes nothing.
pub async fn deactivate_staff(
    transaction: &mut Transaction,
    email: &EmailAddress,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = ? AND role = 'pharmacist' FOR UPDATE",
        email.as_str(),
    )
    .fetch_optional(&mut **transaction)
    .await?
    .context("no pharmacist has this email")?;
    sqlx::query!(
        "UPDATE users SET deactivated_at = ? WHERE id = ? AND deactivated_at IS NULL",
        now,
        user_id,
    )
    .execute(&mut **transaction)
    .await?;
    sqlx::query!(
        "UPDATE sessions SET ended_at = ?, end_reason = 'revoked'
         WHERE user_id = ? AND ended_at IS NULL",
        now,
        user_id,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}
