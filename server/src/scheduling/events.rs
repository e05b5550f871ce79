use serde::Serialize;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::pharmacies;

#[derive(Serialize)]
#[serde(tag = "type", rename = "availability:updated", rename_all = "camelCase")]
struct AvailabilityEvent {
    pharmacy_id: Uuid,
}

pub fn queue_availability_event(transaction: &mut Transaction, pharmacy_id: Uuid) -> ApiResult<()> {
    let rooms = pharmacies::list_directory_rooms(pharmacy_id);
    transaction.queue_event(rooms, &AvailabilityEvent { pharmacy_id })
}
