//! Every change of an appointment. Rows are locked in the order pharmacy, profile, appointment, slot.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::{Appointment, AppointmentStatus, BookAppointmentRequest};
use super::{AppointmentError, events, queries, rules, write_queries};
use crate::error::{ApiError, ApiResult};
use crate::infra::transaction::Transaction;
use crate::notifications::{self, NotificationKind};
use crate::scheduling::{self, SlotTarget};
use crate::scope::Scope;
use crate::{pharmacies, profiles};

#[derive(Clone, Copy, PartialEq)]
pub enum CancellationSource {
    Patient,
    Pharmacy,
    /// The deletion of the profile or the account, which has no deadline.
    Deletion,
}

/// Locks an appointment within `scope`, or fails with 404, and returns its current state.
pub async fn lock_appointment(
    transaction: &mut Transaction,
    scope: Scope,
    appointment_id: Uuid,
) -> ApiResult<Appointment> {
    let Appointment { owner_id, profile_id, pharmacy, .. } =
        queries::get_appointment(transaction, scope, appointment_id).await?;
    scheduling::lock_schedule_shared(transaction, pharmacy.id).await?;
    profiles::lock_profile_exclusively(transaction, owner_id, profile_id).await?;
    write_queries::lock_row(transaction, appointment_id).await?;
    queries::get_appointment(transaction, scope, appointment_id).await
}

pub async fn book_appointment(
    transaction: &mut Transaction,
    owner_id: Uuid,
    request: &BookAppointmentRequest,
    now: DateTime<Utc>,
) -> ApiResult<Appointment> {
    let scope = Scope::Owner(owner_id);
    let slot = get_slot(transaction, request.slot_id).await?;
    scheduling::lock_schedule_shared(transaction, slot.pharmacy_id).await?;
    profiles::lock_profile_exclusively(transaction, owner_id, request.profile_id).await?;
    if let Some(existing) = queries::find_appointment(transaction, scope, request.id).await? {
        return Ok(existing);
    }

    reserve_slot(transaction, &slot, request.profile_id, request.id, now).await?;
    write_queries::insert_appointment(transaction, owner_id, request, &slot, now).await?;
    publish_booking(transaction, scope, request.id, now).await
}

/// `appointment` must come from `lock_appointment`, here and in the functions below.
pub async fn reschedule_appointment(
    transaction: &mut Transaction,
    appointment: Appointment,
    slot_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Appointment> {
    check_booked(&appointment)?;
    if appointment.slot_id == slot_id {
        return Ok(appointment);
    }
    rules::check_cancellation_notice(appointment.starts_at.to_utc(), now)?;
    let slot = get_slot(transaction, slot_id).await?;
    if slot.service_id != appointment.service.id {
        return Err(ApiError::for_field("slotId", "must be a slot of the same service"));
    }

    reserve_slot(transaction, &slot, appointment.profile_id, appointment.id, now).await?;
    scheduling::release_slot(transaction, appointment.slot_id).await?;
    write_queries::update_slot(transaction, appointment.id, &slot, now).await?;
    publish_booking(transaction, Scope::Owner(appointment.owner_id), appointment.id, now).await
}

/// Frees the slot and notifies the other party. A cancelled appointment is left as it is.
pub async fn cancel_appointment(
    transaction: &mut Transaction,
    appointment: &Appointment,
    source: CancellationSource,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let status = AppointmentStatus::Cancelled;
    if appointment.status == status {
        return Ok(());
    }
    check_booked(appointment)?;
    if source == CancellationSource::Patient {
        rules::check_cancellation_notice(appointment.starts_at.to_utc(), now)?;
    }

    let is_by_pharmacy = source == CancellationSource::Pharmacy;
    write_queries::update_status(transaction, appointment.id, status, is_by_pharmacy).await?;
    scheduling::release_slot(transaction, appointment.slot_id).await?;
    events::queue_updated_events(transaction, appointment)?;
    if !is_by_pharmacy {
        return events::notify_staff(transaction, appointment, now).await;
    }
    let kind = NotificationKind::AppointmentChanged;
    notifications::notify_user(transaction, appointment.owner_id, kind, appointment.id, now).await
}

/// Sets `attended` or `no_show`, or `booked` to undo either.
pub async fn record_attendance(
    transaction: &mut Transaction,
    appointment: &Appointment,
    status: AppointmentStatus,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if appointment.status == AppointmentStatus::Cancelled {
        return Err(AppointmentError::StatusConflict(appointment.status).into());
    }
    if now < appointment.starts_at {
        return Err(AppointmentError::NotStarted.into());
    }
    write_queries::update_status(transaction, appointment.id, status, false).await?;
    events::queue_updated_events(transaction, appointment)
}

/// A slot that staff have just removed is, for the patient, the same as one that is full.
async fn get_slot(transaction: &mut Transaction, slot_id: Uuid) -> ApiResult<SlotTarget> {
    Ok(scheduling::find_slot(transaction, slot_id).await?.ok_or(AppointmentError::SlotTaken)?)
}

async fn reserve_slot(
    transaction: &mut Transaction,
    slot: &SlotTarget,
    profile_id: Uuid,
    appointment_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    pharmacies::check_offers_app(transaction, slot.pharmacy_id).await?;
    rules::check_booking_notice(slot.starts_at, now)?;
    if !scheduling::reserve_slot(transaction, slot.id).await? {
        return Err(AppointmentError::SlotTaken.into());
    }
    if write_queries::has_overlap(transaction, profile_id, appointment_id, slot.id).await? {
        return Err(AppointmentError::Overlap.into());
    }
    Ok(())
}

async fn publish_booking(
    transaction: &mut Transaction,
    scope: Scope,
    appointment_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Appointment> {
    let appointment = queries::get_appointment(transaction, scope, appointment_id).await?;
    events::queue_updated_events(transaction, &appointment)?;
    events::notify_staff(transaction, &appointment, now).await?;
    Ok(appointment)
}

fn check_booked(appointment: &Appointment) -> Result<(), AppointmentError> {
    match appointment.status {
        AppointmentStatus::Booked => Ok(()),
        status => Err(AppointmentError::StatusConflict(status)),
    }
}
