use serde::Serialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::format::generate_code;
use crate::infra::database::check_inserted;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum CodeKind {
    Pickup,
    Prescription,
    Member,
    Voucher,
}

pub struct CodeTarget {
    pub kind: CodeKind,
    pub target_id: Uuid,
    pub pharmacy_id: Uuid,
    pub user_id: Uuid,
}

/// Registers and returns a random code that no other record has.
pub async fn issue_code(
    connection: &mut MySqlConnection,
    target: CodeTarget,
) -> sqlx::Result<String> {
    loop {
        let code = generate_code();
        let insertion = sqlx::query!(
            "INSERT INTO counter_codes (code, kind, target_id, pharmacy_id, user_id)
             VALUES (?, ?, ?, ?, ?)",
            code,
            target.kind,
            target.target_id,
            target.pharmacy_id,
            target.user_id,
        );
        if check_inserted(insertion.execute(&mut *connection).await)? {
            return Ok(code);
        }
    }
}

pub async fn find_target(
    connection: &mut MySqlConnection,
    code: &str,
) -> sqlx::Result<Option<CodeTarget>> {
    sqlx::query_as!(
        CodeTarget,
        "SELECT kind AS `kind: CodeKind`, target_id, pharmacy_id, user_id
         FROM counter_codes
         WHERE code = ? AND user_id NOT IN (SELECT user_id FROM deletion_requests)",
        code,
    )
    .fetch_optional(connection)
    .await
}

pub async fn delete_code(connection: &mut MySqlConnection, code: &str) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM counter_codes WHERE code = ?", code).execute(connection).await?;
    Ok(())
}
