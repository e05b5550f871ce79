//! Every change of a prescription's status. A replay of a change succeeds and has no effect.

use chrono::{DateTime, Utc};

use super::models::SendPrescriptionRequest;
use super::queries::{self, PrescriptionRow};
use super::status::PrescriptionStatus::{
    self, Cancelled, Collected, InPreparation, Ready, Received, Rejected, Sent, Stored,
};
use super::{PrescriptionError, events, pickup_codes, staff_queries};
use crate::auth::Pharmacist;
use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::notifications::{self, NotificationKind};
use crate::pharmacies;
use crate::scope::Scope;

/// `row` must be locked, so that no page is added after the pages were counted.
pub async fn send_prescription(
    transaction: &mut Transaction,
    row: &mut PrescriptionRow,
    request: &SendPrescriptionRequest,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if row.pharmacy_id == Some(request.pharmacy_id) {
        return Ok(());
    }
    if row.status != Stored {
        return Err(PrescriptionError::StatusConflict(row.status).into());
    }
    pharmacies::check_offers_app(transaction, request.pharmacy_id).await?;
    if !row.pages.iter().map(|page| page.order).eq(1..=request.page_count) {
        return Err(PrescriptionError::PagesIncomplete.into());
    }

    row.pharmacy_id = Some(request.pharmacy_id);
    apply_status(transaction, row, Sent, now).await?;
    pickup_codes::issue_pickup_code(transaction, row, request.pharmacy_id).await?;
    let kind = NotificationKind::PrescriptionNew;
    notifications::notify_pharmacy_staff(transaction, request.pharmacy_id, kind, row.id, now).await
}

pub async fn cancel_prescription(
    transaction: &mut Transaction,
    row: &mut PrescriptionRow,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    match row.status {
        Sent => apply_status(transaction, row, Cancelled, now).await,
        Cancelled => Ok(()),
        status => Err(PrescriptionError::StatusConflict(status).into()),
    }
}

/// The same change by another pharmacist is a conflict, not a replay: only one of them handles it.
pub async fn set_staff_status(
    transaction: &mut Transaction,
    row: &mut PrescriptionRow,
    pharmacist: Pharmacist,
    status: PrescriptionStatus,
    encrypted_reason: Option<&[u8]>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if row.status == status && row.handler_id == Some(pharmacist.user_id) {
        return Ok(());
    }
    if !row.status.get_staff_transitions().contains(&status) {
        return Err(PrescriptionError::StatusConflict(row.status).into());
    }
    if row.handler_id != Some(pharmacist.user_id) {
        row.handler_id = Some(pharmacist.user_id);
        row.handler_name = staff_queries::get_staff_name(transaction, pharmacist).await?;
    }
    if status == Rejected {
        row.reject_reason = encrypted_reason.map(Vec::from);
    }
    apply_status(transaction, row, status, now).await
}

/// Saves `row` with the new status, unless a concurrent request changed the status first.
async fn apply_status(
    transaction: &mut Transaction,
    row: &mut PrescriptionRow,
    status: PrescriptionStatus,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let previous_status = std::mem::replace(&mut row.status, status);
    row.updated_at = now;
    match status {
        Stored => row.created_at = now,
        Sent => row.sent_at = Some(now),
        Received => row.received_at = Some(now),
        InPreparation => row.in_preparation_at = Some(now),
        Ready => row.ready_at = Some(now),
        Collected | Rejected | Cancelled => row.closed_at = Some(now),
    }

    if queries::update_status(transaction, row, previous_status).await? {
        events::queue_status_event(transaction, row)?;
        return notify_owner(transaction, row, now).await;
    }

    let current =
        queries::get_prescription(transaction, Scope::Owner(row.owner_id), row.id).await?;
    let is_replay = current.status == status && current.handler_id == row.handler_id;
    if !is_replay {
        return Err(PrescriptionError::StatusConflict(current.status).into());
    }
    *row = current;
    Ok(())
}

async fn notify_owner(
    transaction: &mut Transaction,
    row: &PrescriptionRow,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let kind = NotificationKind::PrescriptionStatus;
    let is_own_action = matches!(row.status, Sent | Cancelled);
    if is_own_action {
        notifications::notify_acting_user(transaction, row.owner_id, kind, row.id, now).await
    } else {
        notifications::notify_recipient(transaction, row.owner, kind, row.id, now).await
    }
}
