use sqlx::MySqlConnection;
use uuid::Uuid;

use super::PrescriptionError;
use super::rows::{self, PrescriptionRow};
use super::status::PrescriptionStatus;
use crate::auth::Pharmacist;
use crate::codes::{self, CodeKind, CodeTarget};
use crate::error::ApiResult;

pub async fn issue_pickup_code(
    connection: &mut MySqlConnection,
    row: &mut PrescriptionRow,
    pharmacy_id: Uuid,
) -> sqlx::Result<()> {
    let kind = CodeKind::Prescription;
    let target = CodeTarget { kind, target_id: row.id, pharmacy_id, user_id: row.owner_id };
    row.pickup_code = Some(codes::issue_code(connection, target).await?);
    sqlx::query!("UPDATE prescriptions SET pickup_code = ? WHERE id = ?", row.pickup_code, row.id)
        .execute(connection)
        .await?;
    Ok(())
}

/// A phone that is offline can still show the code of a collected prescription.
pub async fn check_uncollected(
    connection: &mut MySqlConnection,
    pharmacist: Pharmacist,
    prescription_id: Uuid,
) -> ApiResult<()> {
    let row = rows::get_prescription(connection, pharmacist, prescription_id).await?;
    if row.status == PrescriptionStatus::Collected {
        return Err(PrescriptionError::AlreadyCollected.into());
    }
    Ok(())
}
