use serde::Serialize;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::rows::{self, PrescriptionRow};
use super::status::PrescriptionStatus;
use crate::auth::Caller;
use crate::error::ApiResult;
use crate::infra::event_bus::Room;
use crate::infra::transaction::Transaction;

pub const ROOM_KIND: &str = "prescription";

#[derive(Serialize)]
#[serde(tag = "type", rename_all_fields = "camelCase")]
enum PrescriptionEvent {
    #[serde(rename = "prescription:status")]
    Status { prescription_id: Uuid, status: PrescriptionStatus },
    #[serde(rename = "prescription:deleted")]
    Deleted { prescription_id: Uuid },
}

pub fn queue_status_event(transaction: &mut Transaction, row: &PrescriptionRow) -> ApiResult<()> {
    let event = PrescriptionEvent::Status { prescription_id: row.id, status: row.status };
    transaction.queue_event(list_rooms(row), &event)
}

/// For a change that staff cannot see.
pub fn queue_owner_event(transaction: &mut Transaction, row: &PrescriptionRow) -> ApiResult<()> {
    let event = PrescriptionEvent::Status { prescription_id: row.id, status: row.status };
    transaction.queue_event([Room::for_user(row.owner_id)], &event)
}

pub fn queue_deleted_event(transaction: &mut Transaction, row: &PrescriptionRow) -> ApiResult<()> {
    let event = PrescriptionEvent::Deleted { prescription_id: row.id };
    transaction.queue_event(list_rooms(row), &event)
}

/// Returns the prescription's room, or 404 if the caller may not read that prescription.
pub async fn authorize_room(
    connection: &mut MySqlConnection,
    caller: Caller,
    prescription_id: Uuid,
) -> ApiResult<Room> {
    let row = rows::get_prescription(connection, caller, prescription_id).await?;
    Ok(Room::new(ROOM_KIND, row.id))
}

fn list_rooms(row: &PrescriptionRow) -> Vec<Room> {
    let mut rooms = vec![Room::for_user(row.owner_id)];
    rooms.extend(row.pharmacy_id.map(Room::for_pharmacy));
    rooms.push(Room::new(ROOM_KIND, row.id));
    rooms
}
