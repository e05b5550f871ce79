use serde::Serialize;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::pharmacies::list_directory_rooms;

#[derive(Serialize)]
#[serde(tag = "type", rename = "catalogue:updated", rename_all = "camelCase")]
struct CatalogueEvent {
    pharmacy_id: Uuid,
}

pub fn queue_catalogue_event(transaction: &mut Transaction, pharmacy_id: Uuid) -> ApiResult<()> {
    transaction.queue_event(list_directory_rooms(pharmacy_id), &CatalogueEvent { pharmacy_id })
}
