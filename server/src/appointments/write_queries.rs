//! The statements of the transactions that change appointments.

use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{AppointmentStatus, BookAppointmentRequest};
use super::rules::get_reminder_time;
use crate::error::{ApiError, ApiResult};
use crate::infra::database::check_inserted;
use crate::scheduling::SlotTarget;

pub async fn lock_row(connection: &mut MySqlConnection, appointment_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("SELECT id FROM appointments WHERE id = ? FOR UPDATE", appointment_id)
        .fetch_optional(connection)
        .await?;
    Ok(())
}

/// Says whether an appointment of the profile, other than `appointment_id`, overlaps the slot.
pub async fn has_overlap(
    connection: &mut MySqlConnection,
    profile_id: Uuid,
    appointment_id: Uuid,
    slot_id: Uuid,
) -> sqlx::Result<bool> {
    let row = sqlx::query!(
        "SELECT a.id FROM appointments a
         JOIN slots held ON held.id = a.slot_id
         JOIN slots requested ON requested.id = ?
         WHERE a.profile_id = ? AND a.id <> ? AND a.status <> 'cancelled'
           AND held.starts_at < requested.ends_at AND requested.starts_at < held.ends_at
         LIMIT 1",
        slot_id,
        profile_id,
        appointment_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.is_some())
}

/// Fails with 404 if the id belongs to another account.
pub async fn insert_appointment(
    connection: &mut MySqlConnection,
    owner_id: Uuid,
    request: &BookAppointmentRequest,
    slot: &SlotTarget,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO appointments (id, owner_id, profile_id, pharmacy_id, slot_id, slot_starts_at,
                                   status, remind_at, created_at)
         VALUES (?, ?, ?, ?, ?, ?, 'booked', ?, ?)",
        request.id,
        owner_id,
        request.profile_id,
        slot.pharmacy_id,
        slot.id,
        slot.starts_at,
        get_reminder_time(slot.starts_at, now),
        now,
    )
    .execute(connection)
    .await;
    check_inserted(result)?.then_some(()).ok_or(ApiError::NotFound)
}

pub async fn update_slot(
    connection: &mut MySqlConnection,
    appointment_id: Uuid,
    slot: &SlotTarget,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE appointments
         SET slot_id = ?, slot_starts_at = ?, remind_at = ?, reschedule_count = reschedule_count + 1
         WHERE id = ?",
        slot.id,
        slot.starts_at,
        get_reminder_time(slot.starts_at, now),
        appointment_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Also drops the reminder: the status changes only on cancelling or after the start.
pub async fn update_status(
    connection: &mut MySqlConnection,
    appointment_id: Uuid,
    status: AppointmentStatus,
    is_cancelled_by_pharmacy: bool,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE appointments SET status = ?, is_cancelled_by_pharmacy = ?, remind_at = NULL
         WHERE id = ?",
        status,
        is_cancelled_by_pharmacy,
        appointment_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
