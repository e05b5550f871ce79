use chrono::{DateTime, NaiveDate, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::rows::PrescriptionRow;
use super::staff_models::{StaffPrescriptionCounts, StaffPrescriptionFilter};
use super::status::{PrescriptionStatus, format_status_set, includes_closed};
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
    // Without `STRAIGHT_JOIN`, MySQL starts by scanning every profile for the `LIKE` pattern.
    macro_rules! select_page {
        ($is_closed:expr, $order_clauses:literal) => {
            sqlx::query_as!(
                StaffSummaryRow,
                "SELECT p.id, p.status AS `status: PrescriptionStatus`, p.note, p.page_count,
                        p.first_page_id, p.is_repeat, p.sent_at AS `sent_at!`, p.updated_at,
                        profiles.first_name, profiles.last_name, profiles.birth_date,
                        users.first_name AS handler_first_name, users.last_name AS handler_last_name
                 FROM prescriptions p
                 STRAIGHT_JOIN profiles ON profiles.id = p.profile_id
                 LEFT JOIN users ON users.id = p.handler_id
                 WHERE p.pharmacy_id = ? AND p.is_closed = ?
                   AND (? IS NULL OR FIND_IN_SET(p.status, ?)) AND profiles.search_text LIKE ?
                   AND p.owner_id NOT IN (SELECT user_id FROM deletion_requests) "
                    + $order_clauses
                    + " LIMIT ?",
                pharmacist.pharmacy_id,
                $is_closed,
                status_set,
                status_set,
                name_pattern,
                cursor.time,
                cursor.time,
                cursor.id,
                row_limit,
            )
            .fetch_all(&mut *connection)
        };
    }
    if let SortOrder::NewestFirst = filter.get_sort_order() {
        return select_page!(
            true,
            "AND (p.sent_at < ? OR (p.sent_at = ? AND p.id < ?)) ORDER BY p.sent_at DESC, p.id DESC"
        )
        .await;
    }

    // The index orders open and closed rows separately, so one statement would sort all of them.
    let closed_flags =
        if includes_closed(&filter.status) { vec![false, true] } else { vec![false] };
    let mut rows = Vec::new();
    for is_closed in closed_flags {
        let page = select_page!(
            is_closed,
            "AND (p.sent_at > ? OR (p.sent_at = ? AND p.id > ?)) ORDER BY p.sent_at, p.id"
        );
        rows.extend(page.await?);
    }
    rows.sort_by_key(|row| (row.sent_at, row.id));
    // A prescription that closes between the two statements is in both results.
    rows.dedup_by_key(|row| row.id);
    rows.truncate(row_limit as usize);
    Ok(rows)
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
