use serde::Serialize;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::pharmacies::list_directory_rooms;

#[derive(Serialize)]
#[serde(tag = "type", rename = "advice:updated", rename_all = "camelCase")]
struct AdviceEvent {
    pharmacy_id: Uuid,
    advice_id: Uuid,
}

pub fn queue_updated_event(
    transaction: &mut Transaction,
    pharmacy_id: Uuid,
    advice_id: Uuid,
) -> ApiResult<()> {
    let event = AdviceEvent { pharmacy_id, advice_id };
    transaction.queue_event(list_directory_rooms(pharmacy_id), &event)
}
