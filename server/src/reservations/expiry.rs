use chrono::{DateTime, TimeDelta, Utc};

use super::queries;
use super::status_transitions::apply_status_effects;
use crate::auth::Patient;
use crate::error::ApiResult;
use crate::notifications::{NotificationKind, notify_user};
use crate::state::AppState;

/// The time from `ready_at` to the expiry.
pub const HOLD_DURATION: TimeDelta = TimeDelta::days(5);
const REMINDER_LEAD_TIME: TimeDelta = TimeDelta::days(1);

/// Stores the expiry of each overdue reservation and returns its stock.
pub async fn expire_reservations(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let candidates = sqlx::query!(
        "SELECT id, user_id FROM reservations WHERE status = 'ready' AND ready_at <= ?",
        now - HOLD_DURATION,
    )
    .map(|row| (row.id, row.user_id))
    .fetch_all(&mut *state.database.acquire().await?)
    .await?;
    state
        .database
        .run_transaction_per_item(candidates, async |transaction, &(id, user_id)| {
            let update = sqlx::query!(
                "UPDATE reservations SET status = 'expired', updated_at = ?
                     WHERE id = ? AND status = 'ready'",
                now,
                id,
            );
            if update.execute(&mut **transaction).await?.rows_affected() == 0 {
                return Ok(());
            }
            notify_user(transaction, user_id, NotificationKind::ReservationStatus, id, now).await?;
            let row = queries::get_row(transaction, Patient { user_id }, id, now).await?;
            apply_status_effects(transaction, &row).await
        })
        .await
}

/// Notifies, once, the customer of each ready reservation that is in its last day.
pub async fn send_pickup_reminders(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    state
        .database
        .run_transaction(async |transaction| {
            let rows = sqlx::query!(
                "SELECT id, user_id FROM reservations
                 WHERE status = 'ready' AND ready_at > ? AND ready_at <= ? AND NOT is_reminder_sent
                 FOR UPDATE SKIP LOCKED",
                now - HOLD_DURATION,
                now - HOLD_DURATION + REMINDER_LEAD_TIME,
            )
            .fetch_all(&mut **transaction)
            .await?;
            for row in rows {
                sqlx::query!(
                    "UPDATE reservations SET is_reminder_sent = TRUE WHERE id = ?",
                    row.id
                )
                .execute(&mut **transaction)
                .await?;
                let kind = NotificationKind::ReservationReminder;
                notify_user(transaction, row.user_id, kind, row.id, now).await?;
            }
            Ok(())
        })
        .await
}
