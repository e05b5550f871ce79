use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::{SharedItem, SharedRecord};
use super::{access_log, consent_queries};
use crate::auth::Pharmacist;
use crate::error::ApiResult;
use crate::health_records::{self, HealthCategory};
use crate::infra::encryption::Cipher;
use crate::infra::transaction::Transaction;
use crate::prescriptions;

/// The only path by which staff get health records. Returns the granted categories of the
/// prescription's own profile while it is in progress at the caller's pharmacy, and logs each.
pub async fn disclose_record(
    transaction: &mut Transaction,
    cipher: &Cipher,
    pharmacist: Pharmacist,
    prescription_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<SharedRecord> {
    let prescription =
        prescriptions::get_prescription(transaction, pharmacist, prescription_id).await?;
    let mut shared_record = SharedRecord::default();
    if !prescription.status.is_in_progress() {
        return Ok(shared_record);
    }

    let (owner_id, profile_id) = (prescription.owner_id, prescription.profile_id);
    let categories =
        consent_queries::list_granted_categories(transaction, owner_id, pharmacist.pharmacy_id)
            .await?;
    for category in categories {
        let records =
            health_records::list_profile_records(transaction, cipher, profile_id, category).await?;
        access_log::record_access(transaction, pharmacist, &prescription, category.into(), now)
            .await?;
        let items = Some(records.into_iter().map(SharedItem::from).collect());
        match category {
            HealthCategory::Treatments => shared_record.treatments = items,
            HealthCategory::Allergies => shared_record.allergies = items,
            HealthCategory::Health => shared_record.health = items,
        }
    }
    Ok(shared_record)
}
