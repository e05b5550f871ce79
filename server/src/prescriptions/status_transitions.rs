//! Every change of a prescription's status. A replay of a change succeeds and has no effect.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::SendPrescriptionRequest;
use super::rows::{PrescriptionRow, StaffKey};
use super::status::PrescriptionStatus::{
    self, Cancelled, Collected, InPreparation, Ready, Received, Rejected, Sent, Stored,
};
use super::status_queries::{self, StaffNames};
use super::{PrescriptionError, events, pickup_codes};
use crate::auth::Pharmacist;
use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::notifications::{self, NotificationKind};
use crate::pharmacies;

#[derive(Clone)]
pub struct StatusChange {
    pub pharmacist: Pharmacist,
    pub prescription_id: Uuid,
    pub status: PrescriptionStatus,
    pub encrypted_reason: Option<Vec<u8>>,
}

impl StatusChange {
    pub(super) fn get_key(&self) -> StaffKey {
        StaffKey { prescription_id: self.prescription_id, pharmacy_id: self.pharmacist.pharmacy_id }
    }
}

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
    save_patient_status(transaction, row, Sent, now).await?;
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
        Sent => save_patient_status(transaction, row, Cancelled, now).await,
        Cancelled => Ok(()),
        status => Err(PrescriptionError::StatusConflict(status).into()),
    }
}

/// Changes `row` without saving it, and returns `false` for a replay. The same change by another
/// pharmacist is a conflict, not a replay: only one of them handles it.
pub fn set_staff_status(
    row: &mut PrescriptionRow,
    change: &StatusChange,
    staff_names: &StaffNames,
    now: DateTime<Utc>,
) -> Result<bool, PrescriptionError> {
    let handler_id = change.pharmacist.user_id;
    if row.status == change.status && row.handler_id == Some(handler_id) {
        return Ok(false);
    }
    if !row.status.get_staff_transitions().contains(&change.status) {
        return Err(PrescriptionError::StatusConflict(row.status));
    }
    if row.handler_id != Some(handler_id) {
        row.handler_id = Some(handler_id);
        row.handler_name = staff_names.get(&handler_id).cloned();
    }
    if change.status == Rejected {
        row.reject_reason = change.encrypted_reason.clone();
    }
    set_status(row, change.status, now);
    Ok(true)
}

async fn save_patient_status(
    transaction: &mut Transaction,
    row: &mut PrescriptionRow,
    status: PrescriptionStatus,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    set_status(row, status, now);
    status_queries::update_statuses(transaction, &[row]).await?;
    events::queue_status_event(transaction, row)?;
    let kind = NotificationKind::PrescriptionStatus;
    notifications::notify_acting_user(transaction, row.owner_id, kind, row.id, now).await
}

fn set_status(row: &mut PrescriptionRow, status: PrescriptionStatus, now: DateTime<Utc>) {
    row.status = status;
    row.updated_at = now;
    match status {
        Stored => row.created_at = now,
        Sent => row.sent_at = Some(now),
        Received => row.received_at = Some(now),
        InPreparation => row.in_preparation_at = Some(now),
        Ready => row.ready_at = Some(now),
        Collected | Rejected | Cancelled => row.closed_at = Some(now),
    }
}
