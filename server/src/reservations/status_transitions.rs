use chrono::{DateTime, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::events::queue_status_event;
use super::queries::{self, ReservationRow};
use super::status::ReservationStatus;
use super::{ReservationError, line_queries};
use crate::auth::Pharmacist;
use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::notifications::{NotificationKind, notify_pharmacy_staff, notify_user};
use crate::products::{add_stock, queue_catalogue_event};

/// Fails if the reservation is collected, expired or cancelled.
pub async fn check_open(
    connection: &mut MySqlConnection,
    pharmacist: Pharmacist,
    reservation_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let row = queries::get_row(connection, pharmacist, reservation_id, now).await?;
    if !row.status.is_open() {
        return Err(ReservationError::StatusConflict(row.status).into());
    }
    Ok(())
}

/// Applies a user's change to the locked `row`.
async fn change_status(
    transaction: &mut Transaction,
    row: &mut ReservationRow,
    status: ReservationStatus,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if !row.status.get_transitions().contains(&status) {
        return Err(ReservationError::StatusConflict(row.status).into());
    }
    row.status = status;
    row.updated_at = now;
    if status == ReservationStatus::Ready {
        row.ready_at = Some(now);
    }
    sqlx::query!(
        "UPDATE reservations SET status = ?, cancel_reason = ?, ready_at = ?, updated_at = ?
         WHERE id = ?",
        row.status,
        row.cancel_reason,
        row.ready_at,
        row.updated_at,
        row.id,
    )
    .execute(&mut **transaction)
    .await?;
    apply_status_effects(transaction, row).await
}

/// Changes the locked `row` for its pharmacy, and notifies the customer.
pub async fn change_status_as_pharmacy(
    transaction: &mut Transaction,
    row: &mut ReservationRow,
    status: ReservationStatus,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    // The notification locks the user, which `reserve_products` also does before products.
    notify_user(transaction, row.user_id, NotificationKind::ReservationStatus, row.id, now).await?;
    change_status(transaction, row, status, now).await
}

/// Cancels the locked `row` for its customer, and notifies the pharmacy.
pub async fn withdraw_reservation(
    transaction: &mut Transaction,
    row: &mut ReservationRow,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    change_status(transaction, row, ReservationStatus::Cancelled, now).await?;
    let kind = NotificationKind::ReservationWithdrawn;
    notify_pharmacy_staff(transaction, row.pharmacy_id, kind, row.id, now).await
}

/// Must run once, in the transaction that stored `row.status`.
pub async fn apply_status_effects(
    transaction: &mut Transaction,
    row: &ReservationRow,
) -> ApiResult<()> {
    if row.status.returns_stock() {
        let mut lines = line_queries::list_lines(transaction, &[row.id]).await?;
        // The lock order of `creation::add_lines`.
        lines.sort_by_key(|line| line.product_id);
        for line in lines {
            add_stock(transaction, line.product_id, line.qty).await?;
        }
        queue_catalogue_event(transaction, row.pharmacy_id)?;
    }
    queue_status_event(transaction, row)
}
