use std::ops::RangeInclusive;

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::dose_models::{DoseLog, DoseStatus};
use crate::pharmacies::TimeOfDay;

struct DoseLogRow {
    treatment_id: Uuid,
    profile_id: Uuid,
    dose_date: NaiveDate,
    dose_minute: u16,
    status: DoseStatus,
    updated_at: DateTime<Utc>,
}

impl From<DoseLogRow> for DoseLog {
    fn from(row: DoseLogRow) -> Self {
        Self {
            treatment_id: row.treatment_id,
            profile_id: row.profile_id,
            date: row.dose_date,
            time: TimeOfDay(row.dose_minute),
            status: row.status,
            updated_at: row.updated_at,
        }
    }
}

pub async fn list_logs(
    connection: &mut MySqlConnection,
    owner_id: Uuid,
    dates: RangeInclusive<NaiveDate>,
) -> sqlx::Result<Vec<DoseLog>> {
    sqlx::query_as!(
        DoseLogRow,
        "SELECT treatment_id, profile_id, dose_date, dose_minute, status AS `status: DoseStatus`,
                updated_at
         FROM dose_logs WHERE owner_id = ? AND dose_date BETWEEN ? AND ?",
        owner_id,
        dates.start(),
        dates.end(),
    )
    .map(DoseLog::from)
    .fetch_all(connection)
    .await
}

/// Returns the stored log of the same dose as `log`.
pub async fn find_log(
    connection: &mut MySqlConnection,
    log: &DoseLog,
) -> sqlx::Result<Option<DoseLog>> {
    sqlx::query_as!(
        DoseLogRow,
        "SELECT treatment_id, profile_id, dose_date, dose_minute, status AS `status: DoseStatus`,
                updated_at
         FROM dose_logs WHERE treatment_id = ? AND dose_date = ? AND dose_minute = ?",
        log.treatment_id,
        log.date,
        log.time.0,
    )
    .map(DoseLog::from)
    .fetch_optional(connection)
    .await
}

pub async fn upsert_log(
    connection: &mut MySqlConnection,
    owner_id: Uuid,
    log: &DoseLog,
) -> sqlx::Result<()> {
    sqlx::query!(
        "REPLACE INTO dose_logs (treatment_id, dose_date, dose_minute, owner_id, profile_id, status,
                                 updated_at)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        log.treatment_id,
        log.date,
        log.time.0,
        owner_id,
        log.profile_id,
        log.status,
        log.updated_at.naive_utc(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_treatment_logs(
    connection: &mut MySqlConnection,
    treatment_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM dose_logs WHERE treatment_id = ?", treatment_id)
        .execute(connection)
        .await?;
    Ok(())
}
