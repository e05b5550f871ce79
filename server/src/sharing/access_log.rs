use chrono::{DateTime, Months, TimeDelta, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::events::SharingEvent;
use super::models::{AccessLogEntry, AccessSubject};
use crate::account::{self, format_staff_name};
use crate::auth::Pharmacist;
use crate::error::ApiResult;
use crate::http::TimeCursor;
use crate::infra::event_bus::Room;
use crate::infra::transaction::Transaction;
use crate::prescriptions::PrescriptionRow;
use crate::state::AppState;

const RETENTION: Months = Months::new(12);
const COALESCING_WINDOW: TimeDelta = TimeDelta::hours(1);

/// Logs that `pharmacist` saw `subject`. Refetches, further pages and thumbnails within
/// `COALESCING_WINDOW` belong to the entry that exists.
pub async fn record_access(
    transaction: &mut Transaction,
    pharmacist: Pharmacist,
    prescription: &PrescriptionRow,
    subject: AccessSubject,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    // A screen requests its pages concurrently.
    account::lock_user(transaction, prescription.owner_id).await?;
    let recent_count = sqlx::query_scalar!(
        "SELECT COUNT(*) FROM access_log
         WHERE prescription_id = ? AND pharmacist_id = ? AND subject = ? AND accessed_at > ?",
        prescription.id,
        pharmacist.user_id,
        subject,
        now - COALESCING_WINDOW,
    )
    .fetch_one(&mut **transaction)
    .await?;
    if recent_count > 0 {
        return Ok(());
    }

    sqlx::query!(
        "INSERT INTO access_log (id, owner_id, profile_id, pharmacy_id, pharmacist_id,
                                 prescription_id, subject, accessed_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        Uuid::now_v7(),
        prescription.owner_id,
        prescription.profile_id,
        pharmacist.pharmacy_id,
        pharmacist.user_id,
        prescription.id,
        subject,
        now,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.queue_event([Room::for_user(prescription.owner_id)], &SharingEvent::AccessLogged)
}

pub async fn list_entries(
    connection: &mut MySqlConnection,
    owner_id: Uuid,
    cursor: TimeCursor,
    row_limit: u32,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<AccessLogEntry>> {
    sqlx::query!(
        "SELECT a.id, users.first_name, users.last_name, pharmacies.name AS pharmacy_name,
                a.profile_id, profiles.first_name AS profile_first_name,
                a.subject AS `subject: AccessSubject`, a.accessed_at
         FROM access_log a
         JOIN users ON users.id = a.pharmacist_id
         JOIN pharmacies ON pharmacies.id = a.pharmacy_id
         JOIN profiles ON profiles.id = a.profile_id
         WHERE a.owner_id = ? AND a.accessed_at > ?
           AND (a.accessed_at < ? OR (a.accessed_at = ? AND a.id < ?))
         ORDER BY a.accessed_at DESC, a.id DESC LIMIT ?",
        owner_id,
        now - RETENTION,
        cursor.time,
        cursor.time,
        cursor.id,
        row_limit,
    )
    .map(|row| AccessLogEntry {
        id: row.id,
        pharmacist_name: format_staff_name(row.first_name, row.last_name).unwrap_or_default(),
        pharmacy_name: row.pharmacy_name,
        profile_id: row.profile_id,
        profile_first_name: row.profile_first_name,
        subject: row.subject,
        accessed_at: row.accessed_at,
    })
    .fetch_all(connection)
    .await
}

pub async fn delete_expired_accesses(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let mut connection = state.database.acquire().await?;
    sqlx::query!("DELETE FROM access_log WHERE accessed_at <= ?", now - RETENTION)
        .execute(&mut *connection)
        .await?;
    Ok(())
}
