//! Each job claims a reminder with a guarded update, so concurrent runs send it once.

use chrono::{DateTime, TimeDelta, Utc};

use crate::error::ApiResult;
use crate::notifications::{NotificationKind, notify_user};
use crate::state::AppState;

const PICKUP_REMINDER_DELAY: TimeDelta = TimeDelta::days(3);

pub async fn send_collection_reminders(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let rows = sqlx::query!(
        "SELECT id, owner_id FROM prescriptions WHERE unreminded_ready_at <= ?",
        now - PICKUP_REMINDER_DELAY,
    )
    .fetch_all(&mut *state.database.acquire().await?)
    .await?;

    state
        .database
        .run_transaction_per_item(rows, async |transaction, row| {
            let claim = sqlx::query!(
                "UPDATE prescriptions SET is_pickup_reminded = TRUE
                     WHERE id = ? AND unreminded_ready_at IS NOT NULL",
                row.id,
            );
            if claim.execute(&mut **transaction).await?.rows_affected() == 0 {
                return Ok(());
            }
            let kind = NotificationKind::PrescriptionPickupReminder;
            notify_user(transaction, row.owner_id, kind, row.id, now).await
        })
        .await
}

pub async fn send_renewal_reminders(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let rows = sqlx::query!(
        "SELECT id, owner_id FROM prescriptions WHERE renewal_remind_at <= ? AND is_closed",
        now,
    )
    .fetch_all(&mut *state.database.acquire().await?)
    .await?;

    state
        .database
        .run_transaction_per_item(rows, async |transaction, row| {
            let claim = sqlx::query!(
                "UPDATE prescriptions SET renewal_remind_at = NULL
                     WHERE id = ? AND renewal_remind_at <= ?",
                row.id,
                now,
            );
            if claim.execute(&mut **transaction).await?.rows_affected() == 0 {
                return Ok(());
            }
            let kind = NotificationKind::PrescriptionRenewal;
            notify_user(transaction, row.owner_id, kind, row.id, now).await
        })
        .await
}
