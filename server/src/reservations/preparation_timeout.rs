//! Releases the stock of reservations that their pharmacy never made ready.

use chrono::{DateTime, TimeDelta, Utc};

use super::models::CANCEL_REASON_LABEL;
use super::queries;
use super::status::ReservationStatus;
use super::status_transitions::change_status_as_pharmacy;
use crate::auth::Patient;
use crate::error::ApiResult;
use crate::infra::language::Language;
use crate::state::AppState;

const PREPARATION_TIMEOUT: TimeDelta = TimeDelta::days(14);

/// Cancels, on behalf of its pharmacy, each reservation that is not ready by `PREPARATION_TIMEOUT`.
pub async fn cancel_unprepared_reservations(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let candidates = sqlx::query!(
        "SELECT r.id, user_id, language AS `language: Language`
         FROM reservations r JOIN users ON users.id = r.user_id
         WHERE status IN ('requested', 'preparing') AND r.created_at <= ?",
        now - PREPARATION_TIMEOUT,
    )
    .map(|row| (row.id, Patient { user_id: row.user_id }, row.language))
    .fetch_all(&mut *state.database.acquire().await?)
    .await?;
    state
        .database
        .run_transaction_per_item(candidates, async |transaction, &(id, patient, language)| {
            let mut row = queries::lock_row(transaction, patient, id, now).await?;
            if !row.status.is_open() || row.status == ReservationStatus::Ready {
                return Ok(());
            }
            let reason = build_reason(language);
            row.cancel_reason =
                state.cipher.encrypt_optional_text(CANCEL_REASON_LABEL, id, Some(&reason));
            change_status_as_pharmacy(transaction, &mut row, ReservationStatus::Cancelled, now)
                .await
        })
        .await
}

fn build_reason(language: Language) -> String {
    let day_count = PREPARATION_TIMEOUT.num_days();
    language.select_text(
        format!("Cancelled automatically because it wasn’t ready within {day_count} days."),
        format!("Annulée automatiquement, car elle n’était pas prête sous {day_count} jours."),
    )
}
