use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::ROOM_KIND;
use super::models::{OpenStaffThreadRequest, PatientRecordKind, PersonName, Thread};
use crate::auth::Pharmacist;
use crate::error::{ApiError, ApiResult};
use crate::scope::Scope;

pub struct ThreadRow {
    pub id: Uuid,
    pub patient_id: Uuid,
    pub pharmacy_id: Uuid,
    pub chat_ref: Uuid,
    pub message_count: u32,
    last_message_at: DateTime<Utc>,
    pub patient_read_count: u32,
    pub staff_read_count: u32,
    pub patient_unread_count: u32,
    pub staff_unread_count: u32,
    pub needs_reply: bool,
    first_name: Option<String>,
    last_name: Option<String>,
}

impl ThreadRow {
    pub fn record_message(&mut self, is_from_staff: bool, now: DateTime<Utc>) {
        self.message_count += 1;
        self.last_message_at = now;
        self.needs_reply = !is_from_staff;
        if is_from_staff {
            self.patient_unread_count += 1;
        } else {
            self.staff_unread_count += 1;
        }
    }
}

impl From<ThreadRow> for Thread {
    fn from(row: ThreadRow) -> Self {
        Self {
            id: row.id,
            patient_id: row.patient_id,
            pharmacy_id: row.pharmacy_id,
            chat_ref: format!("{ROOM_KIND}:{}", row.chat_ref),
            patient_name: PersonName::from_columns(row.first_name, row.last_name),
            patient_read_count: row.patient_read_count,
            staff_read_count: row.staff_read_count,
            message_count: row.message_count,
            needs_reply: row.needs_reply,
            last_message_at: row.last_message_at,
        }
    }
}

/// Returns the thread, or 404 unless it is in `scope`.
pub async fn get_thread(
    connection: &mut MySqlConnection,
    scope: impl Into<Scope>,
    thread_id: Uuid,
) -> ApiResult<ThreadRow> {
    let (patient_id, pharmacy_id) = scope.into().into_ids();
    sqlx::query_as!(
        ThreadRow,
        "SELECT t.id, t.patient_id, t.pharmacy_id, t.chat_ref, t.message_count, t.last_message_at,
                t.patient_read_count, t.staff_read_count, t.patient_unread_count,
                t.staff_unread_count, t.needs_reply, profiles.first_name, profiles.last_name
         FROM threads t
         LEFT JOIN profiles ON profiles.owner_id = t.patient_id AND profiles.is_self = TRUE
         WHERE t.id = ? AND (t.patient_id = ? OR t.pharmacy_id = ?)
           AND t.patient_id NOT IN (SELECT user_id FROM deletion_requests)",
        thread_id,
        patient_id,
        pharmacy_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

/// Like `get_thread`, and holds back other writers of the thread until the commit.
pub async fn lock_thread(
    connection: &mut MySqlConnection,
    scope: impl Into<Scope>,
    thread_id: Uuid,
) -> ApiResult<ThreadRow> {
    sqlx::query!("SELECT id FROM threads WHERE id = ? FOR UPDATE", thread_id)
        .fetch_optional(&mut *connection)
        .await?;
    get_thread(connection, scope, thread_id).await
}

pub async fn find_thread_id(
    connection: &mut MySqlConnection,
    chat_ref: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM threads WHERE chat_ref = ?", chat_ref)
        .fetch_optional(connection)
        .await
}

/// Returns the id of the participants' thread, which it creates if there is none.
pub async fn ensure_thread(
    connection: &mut MySqlConnection,
    patient_id: Uuid,
    pharmacy_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query!(
        "INSERT INTO threads (id, patient_id, pharmacy_id, chat_ref, last_message_at)
         VALUES (?, ?, ?, ?, ?) ON DUPLICATE KEY UPDATE id = id",
        Uuid::now_v7(),
        patient_id,
        pharmacy_id,
        Uuid::new_v4(),
        now,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        "SELECT id FROM threads WHERE patient_id = ? AND pharmacy_id = ?",
        patient_id,
        pharmacy_id
    )
    .fetch_one(connection)
    .await
}

/// Saves a row that `lock_thread` returned.
pub async fn update_thread(connection: &mut MySqlConnection, row: &ThreadRow) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE threads SET message_count = ?, last_message_at = ?, patient_read_count = ?,
                            staff_read_count = ?, patient_unread_count = ?, staff_unread_count = ?,
                            needs_reply = ?
         WHERE id = ?",
        row.message_count,
        row.last_message_at,
        row.patient_read_count,
        row.staff_read_count,
        row.patient_unread_count,
        row.staff_unread_count,
        row.needs_reply,
        row.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the patient of a record at the pharmacist's pharmacy, or 404.
pub async fn get_record_owner_id(
    connection: &mut MySqlConnection,
    pharmacist: Pharmacist,
    record: &OpenStaffThreadRequest,
) -> ApiResult<Uuid> {
    let (id, pharmacy_id) = (record.record_id, pharmacist.pharmacy_id);
    let query = match record.record_kind {
        PatientRecordKind::Appointment => sqlx::query_scalar!(
            "SELECT owner_id FROM appointments WHERE id = ? AND pharmacy_id = ?
               AND owner_id NOT IN (SELECT user_id FROM deletion_requests)",
            id,
            pharmacy_id
        ),
        PatientRecordKind::Prescription => sqlx::query_scalar!(
            "SELECT owner_id FROM prescriptions WHERE id = ? AND pharmacy_id = ?
               AND owner_id NOT IN (SELECT user_id FROM deletion_requests)",
            id,
            pharmacy_id
        ),
        PatientRecordKind::Reservation => sqlx::query_scalar!(
            "SELECT user_id FROM reservations WHERE id = ? AND pharmacy_id = ?
               AND user_id NOT IN (SELECT user_id FROM deletion_requests)",
            id,
            pharmacy_id
        ),
    };
    query.fetch_optional(connection).await?.ok_or(ApiError::NotFound)
}
