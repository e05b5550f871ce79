use serde::Serialize;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::health_records::HealthCategory;
use crate::infra::event_bus::Room;
use crate::infra::transaction::Transaction;

#[derive(Serialize)]
#[serde(tag = "type", rename_all_fields = "camelCase")]
pub enum SharingEvent {
    #[serde(rename = "access:logged")]
    AccessLogged,
    #[serde(rename = "consent:updated")]
    ConsentUpdated { pharmacy_id: Uuid },
    #[serde(rename = "sharing:updated")]
    SharedRecordUpdated { prescription_id: Uuid },
}

/// Tells the owner's phones, and the pharmacy for each prescription that it has in progress.
pub async fn queue_consent_events(
    transaction: &mut Transaction,
    owner_id: Uuid,
    pharmacy_id: Uuid,
) -> ApiResult<()> {
    let prescription_ids = sqlx::query_scalar!(
        "SELECT id FROM prescriptions WHERE owner_id = ? AND pharmacy_id = ? AND closed_at IS NULL",
        owner_id,
        pharmacy_id,
    )
    .fetch_all(&mut **transaction)
    .await?;
    for prescription_id in prescription_ids {
        queue_staff_event(transaction, pharmacy_id, prescription_id)?;
    }
    let event = SharingEvent::ConsentUpdated { pharmacy_id };
    transaction.queue_event([Room::for_user(owner_id)], &event)
}

/// Tells only the pharmacies that can see the changed record, since an event reveals its existence.
pub async fn queue_record_change_events(
    transaction: &mut Transaction,
    profile_id: Uuid,
    category: HealthCategory,
) -> ApiResult<()> {
    let rows = sqlx::query!(
        "SELECT p.id, c.pharmacy_id
         FROM prescriptions p
         JOIN share_consents c ON c.owner_id = p.owner_id AND c.pharmacy_id = p.pharmacy_id
         WHERE p.profile_id = ? AND p.closed_at IS NULL AND c.category = ? AND c.granted",
        profile_id,
        category,
    )
    .fetch_all(&mut **transaction)
    .await?;
    rows.iter().try_for_each(|row| queue_staff_event(transaction, row.pharmacy_id, row.id))
}

fn queue_staff_event(
    transaction: &mut Transaction,
    pharmacy_id: Uuid,
    prescription_id: Uuid,
) -> ApiResult<()> {
    let event = SharingEvent::SharedRecordUpdated { prescription_id };
    transaction.queue_event([Room::for_pharmacy(pharmacy_id)], &event)
}
