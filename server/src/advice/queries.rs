use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use crate::auth::Pharmacist;
use crate::error::{ApiError, ApiResult};
use crate::http::TimeCursor;
use crate::infra::database::check_inserted;

pub struct AdviceRow {
    pub id: Uuid,
    pub pharmacy_id: Uuid,
    pub title: String,
    pub body: String,
    pub published_at: DateTime<Utc>,
    pub expires_at: Option<DateTime<Utc>>,
}

/// With `visible_at`, leaves out the articles that are scheduled or expired at that instant.
pub async fn list_advice(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    visible_at: Option<DateTime<Utc>>,
    cursor: TimeCursor,
    row_limit: u32,
) -> sqlx::Result<Vec<AdviceRow>> {
    sqlx::query_as!(
        AdviceRow,
        "SELECT id, pharmacy_id, title, body, published_at, expires_at
         FROM advice
         WHERE pharmacy_id = ?
           AND (? OR (published_at <= ? AND (expires_at IS NULL OR expires_at > ?)))
           AND (published_at < ? OR (published_at = ? AND id < ?))
         ORDER BY published_at DESC, id DESC
         LIMIT ?",
        pharmacy_id,
        visible_at.is_none(),
        visible_at,
        visible_at,
        cursor.time,
        cursor.time,
        cursor.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_advice(
    connection: &mut MySqlConnection,
    advice_id: Uuid,
) -> sqlx::Result<Option<AdviceRow>> {
    sqlx::query_as!(
        AdviceRow,
        "SELECT id, pharmacy_id, title, body, published_at, expires_at FROM advice WHERE id = ?",
        advice_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_staff_advice(
    connection: &mut MySqlConnection,
    pharmacist: Pharmacist,
    advice_id: Uuid,
) -> sqlx::Result<Option<AdviceRow>> {
    let row = find_advice(connection, advice_id).await?;
    Ok(row.filter(|row| row.pharmacy_id == pharmacist.pharmacy_id))
}

/// Fails with 404 if the id belongs to an article of another pharmacy.
pub async fn upsert_advice(connection: &mut MySqlConnection, row: &AdviceRow) -> ApiResult<()> {
    let published_at = row.published_at.naive_utc();
    let expires_at = row.expires_at.map(|time| time.naive_utc());
    let insertion = sqlx::query!(
        "INSERT INTO advice (id, pharmacy_id, title, body, published_at, expires_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        row.id,
        row.pharmacy_id,
        row.title,
        row.body,
        published_at,
        expires_at,
    );
    if check_inserted(insertion.execute(&mut *connection).await)? {
        return Ok(());
    }
    let update = sqlx::query!(
        "UPDATE advice SET title = ?, body = ?, published_at = ?, expires_at = ?
         WHERE id = ? AND pharmacy_id = ?",
        row.title,
        row.body,
        published_at,
        expires_at,
        row.id,
        row.pharmacy_id,
    );
    let row_count = update.execute(connection).await?.rows_affected();
    (row_count == 1).then_some(()).ok_or(ApiError::NotFound)
}

/// Fails with 404 unless the pharmacist's pharmacy has the article.
pub async fn delete_advice(
    connection: &mut MySqlConnection,
    pharmacist: Pharmacist,
    advice_id: Uuid,
) -> ApiResult<()> {
    let deletion = sqlx::query!(
        "DELETE FROM advice WHERE id = ? AND pharmacy_id = ?",
        advice_id,
        pharmacist.pharmacy_id,
    );
    let row_count = deletion.execute(connection).await?.rows_affected();
    (row_count == 1).then_some(()).ok_or(ApiError::NotFound)
}
