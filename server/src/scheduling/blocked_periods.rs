use chrono::{DateTime, FixedOffset, Utc};
use serde::Serialize;
use sqlx::MySqlConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::local_time::Period;
use crate::error::{ApiError, ApiResult};
use crate::infra::database::check_inserted;
use crate::pharmacies::Schedule;

/// A period in which no service of the pharmacy has slots.
#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlockedPeriod {
    pub id: Uuid,
    pub starts_at: DateTime<FixedOffset>,
    pub ends_at: DateTime<FixedOffset>,
}

pub async fn list_blocked_periods(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    schedule: &Schedule,
    ending_after: DateTime<Utc>,
) -> sqlx::Result<Vec<BlockedPeriod>> {
    sqlx::query!(
        "SELECT id, starts_at, ends_at FROM blocked_periods
         WHERE pharmacy_id = ? AND ends_at > ? ORDER BY starts_at",
        pharmacy_id,
        ending_after.naive_utc(),
    )
    .map(|row| BlockedPeriod {
        id: row.id,
        starts_at: schedule.to_offset_time(row.starts_at),
        ends_at: schedule.to_offset_time(row.ends_at),
    })
    .fetch_all(connection)
    .await
}

/// Fails with 404 if `period_id` belongs to another pharmacy.
pub async fn save_blocked_period(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    period_id: Uuid,
    period: &Period,
) -> ApiResult<()> {
    delete_blocked_period(connection, pharmacy_id, period_id).await?;
    let result = sqlx::query!(
        "INSERT INTO blocked_periods (id, pharmacy_id, starts_at, ends_at) VALUES (?, ?, ?, ?)",
        period_id,
        pharmacy_id,
        period.start.naive_utc(),
        period.end.naive_utc(),
    )
    .execute(connection)
    .await;
    check_inserted(result)?.then_some(()).ok_or(ApiError::NotFound)
}

pub async fn delete_blocked_period(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    period_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM blocked_periods WHERE id = ? AND pharmacy_id = ?",
        period_id,
        pharmacy_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
