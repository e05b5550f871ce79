use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::SavedReply;
use crate::error::{ApiError, ApiResult};
use crate::http::{Page, PageQuery, SortOrder, TimeCursor};
use crate::infra::database::check_inserted;

pub async fn load_page(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<SavedReply>> {
    let cursor = page.decode_time_cursor(SortOrder::OldestFirst)?;
    let replies = sqlx::query_as!(
        SavedReply,
        "SELECT id, text, created_at FROM saved_replies
         WHERE pharmacy_id = ? AND (created_at > ? OR (created_at = ? AND id > ?))
         ORDER BY created_at, id
         LIMIT ?",
        pharmacy_id,
        cursor.time,
        cursor.time,
        cursor.id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(replies, |reply| TimeCursor::new(reply.created_at, reply.id))?)
}

/// Fails with 404 if the id belongs to another pharmacy.
pub async fn upsert_reply(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    reply_id: Uuid,
    text: &str,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let insertion = sqlx::query!(
        "INSERT INTO saved_replies (id, pharmacy_id, text, created_at) VALUES (?, ?, ?, ?)",
        reply_id,
        pharmacy_id,
        text,
        now,
    );
    if check_inserted(insertion.execute(&mut *connection).await)? {
        return Ok(());
    }
    let update = sqlx::query!(
        "UPDATE saved_replies SET text = ? WHERE id = ? AND pharmacy_id = ?",
        text,
        reply_id,
        pharmacy_id
    );
    let row_count = update.execute(connection).await?.rows_affected();
    (row_count == 1).then_some(()).ok_or(ApiError::NotFound)
}

/// Fails with 404 unless the pharmacy has the reply.
pub async fn delete_reply(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    reply_id: Uuid,
) -> ApiResult<()> {
    let deletion = sqlx::query!(
        "DELETE FROM saved_replies WHERE id = ? AND pharmacy_id = ?",
        reply_id,
        pharmacy_id
    );
    let row_count = deletion.execute(connection).await?.rows_affected();
    (row_count == 1).then_some(()).ok_or(ApiError::NotFound)
}
