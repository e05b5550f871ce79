use serde::Serialize;
use uuid::Uuid;

use super::models::LoyaltyAccount;
use crate::error::ApiResult;
use crate::infra::event_bus::Room;
use crate::infra::transaction::Transaction;
use crate::pharmacies::list_directory_rooms;

#[derive(Serialize)]
#[serde(tag = "type", rename_all_fields = "camelCase")]
enum SocketEvent {
    #[serde(rename = "loyalty:updated")]
    Account { pharmacy_id: Uuid, account_id: Uuid },
    #[serde(rename = "reward:updated")]
    Reward { reward_id: Uuid },
}

pub fn queue_account_event(
    transaction: &mut Transaction,
    account: &LoyaltyAccount,
) -> ApiResult<()> {
    let pharmacy_id = account.pharmacy_id;
    let rooms = [Room::for_user(account.user_id), Room::for_pharmacy(pharmacy_id)];
    transaction.queue_event(rooms, &SocketEvent::Account { pharmacy_id, account_id: account.id })
}

pub fn queue_reward_event(
    transaction: &mut Transaction,
    pharmacy_id: Uuid,
    reward_id: Uuid,
) -> ApiResult<()> {
    transaction.queue_event(list_directory_rooms(pharmacy_id), &SocketEvent::Reward { reward_id })
}
