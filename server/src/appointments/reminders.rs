use chrono::{DateTime, Utc};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::notifications::{self, NotificationKind};
use crate::state::AppState;

struct DueReminder {
    appointment_id: Uuid,
    owner_id: Uuid,
    starts_at: DateTime<Utc>,
}

pub async fn send_due_reminders(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let reminders = sqlx::query_as!(
        DueReminder,
        "SELECT appointments.id AS appointment_id, owner_id, starts_at
         FROM appointments JOIN slots ON slots.id = slot_id WHERE remind_at <= ?",
        now,
    )
    .fetch_all(&mut *state.database.acquire().await?)
    .await?;

    state
        .database
        .run_transaction_per_item(reminders, async |transaction, reminder| {
            send_reminder(transaction, reminder, now).await
        })
        .await
}

/// After downtime, a reminder whose appointment has started is dropped.
async fn send_reminder(
    transaction: &mut Transaction,
    &DueReminder { appointment_id, owner_id, starts_at }: &DueReminder,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE appointments SET remind_at = NULL WHERE id = ? AND remind_at <= ?",
        appointment_id,
        now
    )
    .execute(&mut **transaction)
    .await?;
    if result.rows_affected() == 0 || starts_at <= now {
        return Ok(());
    }
    let kind = NotificationKind::AppointmentReminder;
    notifications::notify_user(transaction, owner_id, kind, appointment_id, now).await
}
