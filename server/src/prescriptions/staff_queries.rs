use chrono::{DateTime, NaiveDate, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::queries::PrescriptionRow;
use super::staff_models::{StaffPrescriptionCounts, StaffPrescriptionFilter};
use super::status::{PrescriptionStatus, format_status_set};
use crate::account::format_staff_name;
use crate::auth::Pharmacist;
use crate::http::{SortOrder, TimeCursor};
use crate::infra::search::build_like_pattern;

pub struct StaffSummaryRow {
    pub id: Uuid,
    pub status: PrescriptionStatus,
    pub note: Option<Vec<u8>>,
    pub page_count: u8,
    pub first_page_id: Option<Uuid>,
    pub is_repeat: bool,
    pub sent_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    pub first_name: String,
    pub last_name: String,
    pub birth_date: NaiveDate,
    pub handler_first_name: Option<String>,
    pub handler_last_name: Option<String>,
}

pub async fn list_prescriptions(
    connection: &mut MySqlConnection,
    pharmacist: Pharmacist,
    filter: &StaffPrescriptionFilter,
    cursor: TimeCursor,
    row_limit: u32,
) -> sqlx::Result<Vec<StaffSummaryRow>> {
    let status_set = format_status_set(&filter.status);
    let name_pattern = build_like_pattern(&filter.search);
    // The direction of `ORDER BY` cannot be a parameter, so each has its own statement.
    // Without `STRAIGHT_JOIN`, MySQL starts by scanning every profile for the `LIKE` pattern.
    match filter.get_sort_order() {
        SortOrder::OldestFirst => {
            sqlx::query_as!(
                StaffSummaryRow,
                "SELECT p.id, p.status AS `status: PrescriptionStatus`, p.note, p.page_count,
                        p.first_page_id, p.is_repeat, p.sent_at AS `sent_at!`, p.updated_at,
                        profiles.first_name, profiles.last_name, profiles.birth_date,
                        users.first_name AS handler_first_name, users.last_name AS handler_last_name
                 FROM prescriptions p
                 STRAIGHT_JOIN profiles ON profiles.id = p.profile_id
                 LEFT JOIN users ON users.id = p.handler_id
                 WHERE p.pharmacy_id = ? AND p.is_closed IN (FALSE, ?)
                   AND (? IS NULL OR FIND_IN_SET(p.status, ?)) AND profiles.search_text LIKE ?
                   AND (p.sent_at > ? OR (p.sent_at = ? AND p.id > ?))
                   AND p.owner_id NOT IN (SELECT user_id FROM deletion_requests)
                 ORDER BY p.sent_at, p.id
                 LIMIT ?",
                pharmacist.pharmacy_id,
                filter.includes_closed(),
                status_set,
                status_set,
                name_pattern,
                cursor.time,
                cursor.time,
                cursor.id,
                row_limit,
            )
            .fetch_all(connection)
            .await
        }
        SortOrder::NewestFirst => {
            sqlx::query_as!(
                StaffSummaryRow,
                "SELECT p.id, p.status AS `status: PrescriptionStatus`, p.note, p.page_count,
                        p.first_page_id, p.is_repeat, p.sent_at AS `sent_at!`, p.updated_at,
                        profiles.first_name, profiles.last_name, profiles.birth_date,
                        users.first_name AS handler_first_name, users.last_name AS handler_last_name
                 FROM prescriptions p
                 STRAIGHT_JOIN profiles ON profiles.id = p.profile_id
                 LEFT JOIN users ON users.id = p.handler_id
                 WHERE p.pharmacy_id = ? AND p.is_closed = TRUE
                   AND FIND_IN_SET(p.status, ?) AND profiles.search_text LIKE ?
                   AND (p.sent_at < ? OR (p.sent_at = ? AND p.id < ?))
                   AND p.owner_id NOT IN (SELECT user_id FROM deletion_requests)
                 ORDER BY p.sent_at DESC, p.id DESC
                 LIMIT ?",
                pharmacist.pharmacy_id,
                status_set,
                name_pattern,
                cursor.time,
                cursor.time,
                cursor.id,
                row_limit,
            )
            .fetch_all(connection)
            .await
        }
    }
}

pub async fn count_prescriptions(
    connection: &mut MySqlConnection,
    pharmacist: Pharmacist,
) -> sqlx::Result<StaffPrescriptionCounts> {
    sqlx::query_as!(
        StaffPrescriptionCounts,
        "SELECT COUNT(IF(status = 'sent', 1, NULL)) AS sent,
                COUNT(IF(status = 'received', 1, NULL)) AS received,
                COUNT(IF(status = 'in_preparation', 1, NULL)) AS in_preparation,
                COUNT(IF(status = 'ready', 1, NULL)) AS ready
         FROM prescriptions
         WHERE pharmacy_id = ? AND is_closed = FALSE
           AND owner_id NOT IN (SELECT user_id FROM deletion_requests)",
        pharmacist.pharmacy_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn get_staff_name(
    connection: &mut MySqlConnection,
    pharmacist: Pharmacist,
) -> sqlx::Result<Option<String>> {
    sqlx::query!("SELECT first_name, last_name FROM users WHERE id = ?", pharmacist.user_id)
        .map(|user| format_staff_name(user.first_name, user.last_name))
        .fetch_one(connection)
        .await
}

/// Writes the ready-by time and the notices. `row` must be locked.
pub async fn update_progress(
    connection: &mut MySqlConnection,
    row: &PrescriptionRow,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE prescriptions SET ready_by = ?, item_on_order_at = ?, question_at = ? WHERE id = ?",
        row.ready_by,
        row.item_on_order_at,
        row.question_at,
        row.id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
