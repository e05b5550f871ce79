use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{ConsentChange, SaveConsentRequest, ShareConsent};
use crate::health_records::HealthCategory;
use crate::http::TimeCursor;

pub async fn list_consents(
    connection: &mut MySqlConnection,
    owner_id: Uuid,
    after_id: Uuid,
    row_limit: u32,
) -> sqlx::Result<Vec<ShareConsent>> {
    sqlx::query_as!(
        ShareConsent,
        "SELECT c.id, c.owner_id, c.pharmacy_id, pharmacies.name AS pharmacy_name,
                c.category AS `category: HealthCategory`, c.granted, c.updated_at
         FROM share_consents c
         JOIN pharmacies ON pharmacies.id = c.pharmacy_id
         WHERE c.owner_id = ? AND c.id > ?
         ORDER BY c.id LIMIT ?",
        owner_id,
        after_id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_granted_categories(
    connection: &mut MySqlConnection,
    owner_id: Uuid,
    pharmacy_id: Uuid,
) -> sqlx::Result<Vec<HealthCategory>> {
    sqlx::query!(
        "SELECT category AS `category: HealthCategory` FROM share_consents
         WHERE owner_id = ? AND pharmacy_id = ? AND granted",
        owner_id,
        pharmacy_id,
    )
    .map(|row| row.category)
    .fetch_all(connection)
    .await
}

/// Locks and returns the consent that `request` names. A missing one is created, not granted.
pub async fn lock_consent(
    connection: &mut MySqlConnection,
    owner_id: Uuid,
    request: &SaveConsentRequest,
    now: DateTime<Utc>,
) -> sqlx::Result<ShareConsent> {
    sqlx::query!(
        "INSERT INTO share_consents (id, owner_id, pharmacy_id, category, granted, updated_at)
         VALUES (?, ?, ?, ?, FALSE, ?)
         ON DUPLICATE KEY UPDATE id = id",
        Uuid::now_v7(),
        owner_id,
        request.pharmacy_id,
        request.category,
        now,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_as!(
        ShareConsent,
        "SELECT c.id, c.owner_id, c.pharmacy_id, pharmacies.name AS pharmacy_name,
                c.category AS `category: HealthCategory`, c.granted, c.updated_at
         FROM share_consents c
         JOIN pharmacies ON pharmacies.id = c.pharmacy_id
         WHERE c.owner_id = ? AND c.pharmacy_id = ? AND c.category = ?",
        owner_id,
        request.pharmacy_id,
        request.category,
    )
    .fetch_one(connection)
    .await
}

/// Stores the consent's new state and adds it to the history.
pub async fn update_consent(
    connection: &mut MySqlConnection,
    consent: &ShareConsent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE share_consents SET granted = ?, updated_at = ? WHERE id = ?",
        consent.granted,
        consent.updated_at,
        consent.id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO consent_changes (id, consent_id, granted, created_at) VALUES (?, ?, ?, ?)",
        Uuid::now_v7(),
        consent.id,
        consent.granted,
        consent.updated_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn list_changes(
    connection: &mut MySqlConnection,
    owner_id: Uuid,
    cursor: TimeCursor,
    row_limit: u32,
) -> sqlx::Result<Vec<ConsentChange>> {
    sqlx::query_as!(
        ConsentChange,
        "SELECT changes.id, pharmacies.name AS pharmacy_name,
                c.category AS `category: HealthCategory`, changes.granted, changes.created_at
         FROM consent_changes changes
         JOIN share_consents c ON c.id = changes.consent_id
         JOIN pharmacies ON pharmacies.id = c.pharmacy_id
         WHERE c.owner_id = ?
           AND (changes.created_at < ? OR (changes.created_at = ? AND changes.id < ?))
         ORDER BY changes.created_at DESC, changes.id DESC LIMIT ?",
        owner_id,
        cursor.time,
        cursor.time,
        cursor.id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}
