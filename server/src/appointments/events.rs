use chrono::{DateTime, Utc};
use serde::Serialize;
use uuid::Uuid;

use super::models::Appointment;
use crate::error::ApiResult;
use crate::infra::event_bus::Room;
use crate::infra::transaction::Transaction;
use crate::notifications::{self, NotificationKind};
use crate::scheduling;

#[derive(Serialize)]
#[serde(tag = "type", rename = "appointment:updated", rename_all = "camelCase")]
struct AppointmentEvent {
    appointment_id: Uuid,
}

pub fn queue_updated_events(
    transaction: &mut Transaction,
    appointment: &Appointment,
) -> ApiResult<()> {
    let rooms = [Room::for_user(appointment.owner_id), Room::for_pharmacy(appointment.pharmacy.id)];
    transaction.queue_event(rooms, &AppointmentEvent { appointment_id: appointment.id })?;
    scheduling::queue_availability_event(transaction, appointment.pharmacy.id)
}

pub async fn notify_staff(
    transaction: &mut Transaction,
    Appointment { id, pharmacy, .. }: &Appointment,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let kind = NotificationKind::AgendaChanged;
    notifications::notify_pharmacy_staff(transaction, pharmacy.id, kind, *id, now).await
}
