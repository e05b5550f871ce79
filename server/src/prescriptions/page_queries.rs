//! Each function takes the prescription's row, which only an authorised caller can have.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::PrescriptionPage;
use super::rows::PrescriptionRow;

/// Also adds the page to `row`.
pub async fn insert_page(
    connection: &mut MySqlConnection,
    row: &mut PrescriptionRow,
    order: u8,
    media_file_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<PrescriptionPage> {
    let id = Uuid::new_v4();
    sqlx::query!(
        "INSERT INTO prescription_pages (prescription_id, page_order, id, media_file_id)
         VALUES (?, ?, ?, ?)",
        row.id,
        order,
        id,
        media_file_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE prescriptions
         SET page_count = page_count + 1, first_page_id = COALESCE(first_page_id, ?), updated_at = ?
         WHERE id = ?",
        (order == 1).then_some(id),
        now,
        row.id,
    )
    .execute(connection)
    .await?;
    let page = PrescriptionPage { id, order, media_file_id };
    row.pages.push(page);
    row.pages.sort_by_key(|page| page.order);
    Ok(page)
}

/// A repeat shares its files with its original. The lock orders concurrent deletions of the two.
pub async fn is_file_shared(
    connection: &mut MySqlConnection,
    row: &PrescriptionRow,
    media_file_id: Uuid,
) -> sqlx::Result<bool> {
    let prescription_ids = sqlx::query_scalar!(
        "SELECT prescription_id FROM prescription_pages WHERE media_file_id = ? FOR UPDATE",
        media_file_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(prescription_ids.iter().any(|id| *id != row.id))
}
