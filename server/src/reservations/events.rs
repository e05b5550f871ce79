use serde::Serialize;
use uuid::Uuid;

use super::queries::ReservationRow;
use super::status::ReservationStatus;
use crate::error::ApiResult;
use crate::infra::event_bus::Room;
use crate::infra::transaction::Transaction;

#[derive(Serialize)]
#[serde(tag = "type", rename = "reservation:status", rename_all = "camelCase")]
struct StatusEvent {
    reservation_id: Uuid,
    status: ReservationStatus,
}

pub fn queue_status_event(transaction: &mut Transaction, row: &ReservationRow) -> ApiResult<()> {
    let rooms = [Room::for_user(row.user_id), Room::for_pharmacy(row.pharmacy_id)];
    transaction.queue_event(rooms, &StatusEvent { reservation_id: row.id, status: row.status })
}
