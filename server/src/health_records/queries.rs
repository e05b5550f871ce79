use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::fields::HealthRecordContent;
use super::models::{HealthCategory, HealthRecord};
use crate::error::{ApiError, ApiResult};
use crate::http::PageQuery;
use crate::infra::database::check_inserted;
use crate::infra::encryption::Cipher;

const CONTENT_LABEL: &str = "health_records.content";

struct RecordRow {
    id: Uuid,
    profile_id: Uuid,
    content: Option<Vec<u8>>,
    revision: u32,
    updated_at: DateTime<Utc>,
}

pub async fn find_record(
    connection: &mut MySqlConnection,
    cipher: &Cipher,
    owner_id: Uuid,
    category: HealthCategory,
    record_id: Uuid,
) -> ApiResult<Option<HealthRecord>> {
    let row = sqlx::query_as!(
        RecordRow,
        "SELECT id, profile_id, content, revision, updated_at FROM health_records
         WHERE id = ? AND owner_id = ? AND category = ?",
        record_id,
        owner_id,
        category,
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.map(|row| decrypt_row(cipher, row)).transpose()?)
}

/// Returns the records and tombstones that changed after `after_revision`.
pub async fn list_changes(
    connection: &mut MySqlConnection,
    cipher: &Cipher,
    owner_id: Uuid,
    after_revision: u32,
) -> ApiResult<Vec<HealthRecord>> {
    let rows = sqlx::query_as!(
        RecordRow,
        "SELECT id, profile_id, content, revision, updated_at FROM health_records
         WHERE owner_id = ? AND revision > ? ORDER BY revision",
        owner_id,
        after_revision,
    )
    .fetch_all(connection)
    .await?;
    decrypt_rows(cipher, rows)
}

pub async fn list_records(
    connection: &mut MySqlConnection,
    cipher: &Cipher,
    owner_id: Uuid,
    category: HealthCategory,
    profile_id: Option<Uuid>,
    page: &PageQuery,
) -> ApiResult<Vec<HealthRecord>> {
    let after_id = page.decode_cursor()?.unwrap_or(Uuid::nil());
    let rows = sqlx::query_as!(
        RecordRow,
        "SELECT id, profile_id, content, revision, updated_at FROM health_records
         WHERE owner_id = ? AND category = ? AND (? IS NULL OR profile_id = ?)
           AND content IS NOT NULL AND id > ?
         ORDER BY id LIMIT ?",
        owner_id,
        category,
        profile_id,
        profile_id,
        after_id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    decrypt_rows(cipher, rows)
}

/// Checks no permission: `sharing::disclosure`, its only caller, does.
pub async fn list_profile_records(
    connection: &mut MySqlConnection,
    cipher: &Cipher,
    profile_id: Uuid,
    category: HealthCategory,
) -> ApiResult<Vec<HealthRecord>> {
    let rows = sqlx::query_as!(
        RecordRow,
        "SELECT id, profile_id, content, revision, updated_at FROM health_records
         WHERE profile_id = ? AND category = ? AND content IS NOT NULL",
        profile_id,
        category,
    )
    .fetch_all(connection)
    .await?;
    decrypt_rows(cipher, rows)
}

pub async fn list_deleted_profile_ids(
    connection: &mut MySqlConnection,
    owner_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT profile_id FROM deleted_profiles WHERE owner_id = ?", owner_id)
        .fetch_all(connection)
        .await
}

pub async fn count_records(connection: &mut MySqlConnection, owner_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!("SELECT COUNT(content) FROM health_records WHERE owner_id = ?", owner_id)
        .fetch_one(connection)
        .await
}

pub async fn increment_revision(
    connection: &mut MySqlConnection,
    owner_id: Uuid,
) -> sqlx::Result<u32> {
    sqlx::query!(
        "INSERT INTO health_record_revisions (owner_id, revision) VALUES (?, 1)
         ON DUPLICATE KEY UPDATE revision = revision + 1",
        owner_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!("SELECT revision FROM health_record_revisions WHERE owner_id = ?", owner_id)
        .fetch_one(connection)
        .await
}

/// Fails with 404 if the id is taken by another account or category.
pub async fn insert_record(
    connection: &mut MySqlConnection,
    cipher: &Cipher,
    owner_id: Uuid,
    category: HealthCategory,
    record: &HealthRecord,
) -> ApiResult<()> {
    let content = encrypt_content(cipher, record)?;
    let result = sqlx::query!(
        "INSERT INTO health_records (id, owner_id, profile_id, category, content, revision, updated_at)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        record.id,
        owner_id,
        record.profile_id,
        category,
        content,
        record.revision,
        record.updated_at.naive_utc(),
    )
    .execute(connection)
    .await;
    check_inserted(result)?.then_some(()).ok_or(ApiError::NotFound)
}

pub async fn update_record(
    connection: &mut MySqlConnection,
    cipher: &Cipher,
    record: &HealthRecord,
) -> ApiResult<()> {
    let content = encrypt_content(cipher, record)?;
    sqlx::query!(
        "UPDATE health_records SET content = ?, revision = ?, updated_at = ? WHERE id = ?",
        content,
        record.revision,
        record.updated_at.naive_utc(),
        record.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn encrypt_content(cipher: &Cipher, record: &HealthRecord) -> anyhow::Result<Option<Vec<u8>>> {
    if record.content == HealthRecordContent::Tombstone {
        return Ok(None);
    }
    let json = serde_json::to_vec(&record.content)?;
    Ok(Some(cipher.encrypt_bytes(CONTENT_LABEL, record.id, &json)))
}

fn decrypt_row(cipher: &Cipher, row: RecordRow) -> anyhow::Result<HealthRecord> {
    let RecordRow { id, profile_id, content, revision, updated_at } = row;
    let content = match cipher.decrypt_optional_text(CONTENT_LABEL, id, content)? {
        // serde's own message can quote the content, which must stay out of the logs.
        Some(json) => serde_json::from_str(&json)
            .map_err(|_| anyhow::anyhow!("content of health record {id} has an unknown shape"))?,
        None => HealthRecordContent::Tombstone,
    };
    Ok(HealthRecord { id, profile_id, revision, updated_at, content })
}

fn decrypt_rows(cipher: &Cipher, rows: Vec<RecordRow>) -> ApiResult<Vec<HealthRecord>> {
    rows.into_iter().map(|row| Ok(decrypt_row(cipher, row)?)).collect()
}
