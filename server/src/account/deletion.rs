//! A deletion request freezes an account until `erasure` removes it or the operator restores it.

use anyhow::{Context, anyhow};
use chrono::{DateTime, Utc};
use serde::Serialize;
use uuid::Uuid;

use super::{emails, queries};
use crate::auth::{self, EmailAddress, Patient};
use crate::error::ApiResult;
use crate::infra::email::queue_email;
use crate::infra::encryption::Cipher;
use crate::infra::event_bus::Room;
use crate::infra::transaction::Transaction;
use crate::notifications::{self, NotificationKind};
use crate::{appointments, reservations};

/// Makes staff phones refetch whatever they show. It does not identify the patient.
#[derive(Serialize)]
#[serde(tag = "type", rename = "patient:withdrawn")]
struct WithdrawalEvent {}

pub async fn freeze_account(
    transaction: &mut Transaction,
    cipher: &Cipher,
    Patient { user_id }: Patient,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    queries::lock_user(transaction, user_id).await?;
    if queries::is_frozen(transaction, user_id).await? {
        return Ok(());
    }
    delete_record_notifications(transaction, user_id).await?;
    // These steps read the patient's records, which the request's row would hide.
    release_slots_and_stock(transaction, user_id, now).await?;
    notify_pharmacies(transaction, user_id, now).await?;
    sqlx::query!(
        "INSERT INTO deletion_requests (user_id, requested_at) VALUES (?, ?)",
        user_id,
        now
    )
    .execute(&mut **transaction)
    .await?;
    auth::revoke_user_sessions(transaction, user_id, now).await?;

    sqlx::query!("DELETE FROM email_outbox WHERE user_id = ?", user_id)
        .execute(&mut **transaction)
        .await?;
    let language = queries::get_user(transaction, user_id).await?.language;
    queue_email(transaction, cipher, user_id, &emails::build_deletion_email(language), now).await
}

/// Undoes a deletion request. What the request cancelled stays cancelled.
pub async fn restore_account(
    transaction: &mut Transaction,
    cipher: &Cipher,
    email: &EmailAddress,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let user_id =
        sqlx::query_scalar!("SELECT id FROM users WHERE email = ? FOR UPDATE", email.as_str())
            .fetch_optional(&mut **transaction)
            .await?
            .context("no account has this email; an erased account cannot be restored")?;
    let deletion = sqlx::query!("DELETE FROM deletion_requests WHERE user_id = ?", user_id);
    if deletion.execute(&mut **transaction).await?.rows_affected() == 0 {
        return Err(anyhow!("the account with this email has no deletion request").into());
    }
    let language = queries::get_user(transaction, user_id).await?.language;
    queue_email(transaction, cipher, user_id, &emails::build_restoration_email(language), now).await
}

pub async fn release_slots_and_stock(
    transaction: &mut Transaction,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    appointments::release_account_appointments(transaction, user_id, now).await?;
    reservations::release_account_reservations(transaction, Patient { user_id }, now).await
}

/// Deletes every user's notifications about the patient's records. No foreign key links them.
pub async fn delete_record_notifications(
    transaction: &mut Transaction,
    user_id: Uuid,
) -> ApiResult<()> {
    let record_ids = sqlx::query_scalar!(
        "SELECT DISTINCT target_id FROM notifications
         JOIN (SELECT id FROM prescriptions WHERE owner_id = ?
               UNION ALL SELECT id FROM appointments WHERE owner_id = ?
               UNION ALL SELECT id FROM reservations WHERE user_id = ?
               UNION ALL SELECT id FROM threads WHERE patient_id = ?) records
           ON records.id = target_id",
        user_id,
        user_id,
        user_id,
        user_id,
    )
    .fetch_all(&mut **transaction)
    .await?;
    for record_id in record_ids {
        notifications::delete_target_notifications(transaction, record_id).await?;
    }
    Ok(())
}

async fn notify_pharmacies(
    transaction: &mut Transaction,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let open_prescriptions = sqlx::query!(
        "SELECT id, pharmacy_id AS `pharmacy_id!` FROM prescriptions
         WHERE owner_id = ? AND closed_at IS NULL AND pharmacy_id IS NOT NULL",
        user_id,
    )
    .fetch_all(&mut **transaction)
    .await?;
    for row in open_prescriptions {
        let kind = NotificationKind::PrescriptionWithdrawn;
        notifications::notify_pharmacy_staff(transaction, row.pharmacy_id, kind, row.id, now)
            .await?;
    }

    let rooms = sqlx::query!(
        "SELECT pharmacy_id AS `pharmacy_id!: Uuid` FROM threads WHERE patient_id = ?
         UNION SELECT pharmacy_id FROM prescriptions WHERE owner_id = ? AND pharmacy_id IS NOT NULL
         UNION SELECT pharmacy_id FROM appointments WHERE owner_id = ?
         UNION SELECT pharmacy_id FROM counter_codes WHERE user_id = ?",
        user_id,
        user_id,
        user_id,
        user_id,
    )
    .map(|row| Room::for_pharmacy(row.pharmacy_id))
    .fetch_all(&mut **transaction)
    .await?;
    transaction.queue_event(rooms, &WithdrawalEvent {})
}
