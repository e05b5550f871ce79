use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::booking::{self, CancellationSource};
use super::events;
use super::models::{Appointment, AppointmentStatus};
use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::notifications;
use crate::scope::Scope;

/// Frees the profile's future slots and removes the notifications about its appointments, whose
/// rows then go with the profile.
pub async fn delete_profile_appointments(
    transaction: &mut Transaction,
    profile_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let rows =
        sqlx::query!("SELECT id, owner_id FROM appointments WHERE profile_id = ?", profile_id)
            .fetch_all(&mut **transaction)
            .await?;
    for row in rows {
        let appointment =
            booking::lock_appointment(transaction, Scope::Owner(row.owner_id), row.id).await?;
        notifications::delete_target_notifications(transaction, row.id).await?;
        release_if_upcoming(transaction, &appointment, now).await?;
        events::queue_updated_events(transaction, &appointment)?;
    }
    Ok(())
}

/// Cancels the account's future appointments, which frees their slots and notifies the pharmacies.
pub async fn release_account_appointments(
    transaction: &mut Transaction,
    owner_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let appointment_ids = sqlx::query_scalar!(
        "SELECT id FROM appointments WHERE owner_id = ? AND status = 'booked'",
        owner_id
    )
    .fetch_all(&mut **transaction)
    .await?;
    for appointment_id in appointment_ids {
        let appointment =
            booking::lock_appointment(transaction, Scope::Owner(owner_id), appointment_id).await?;
        release_if_upcoming(transaction, &appointment, now).await?;
    }
    Ok(())
}

async fn release_if_upcoming(
    transaction: &mut Transaction,
    appointment: &Appointment,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if appointment.status != AppointmentStatus::Booked || appointment.starts_at <= now {
        return Ok(());
    }
    booking::cancel_appointment(transaction, appointment, CancellationSource::Deletion, now).await
}
