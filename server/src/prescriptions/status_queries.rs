use std::collections::HashMap;

use anyhow::anyhow;
use sqlx::{Encode, MySql, MySqlConnection, QueryBuilder, Type};
use uuid::Uuid;

use super::rows::PrescriptionRow;
use crate::account::format_staff_name;
use crate::error::ApiResult;
use crate::infra::transaction::StaleRead;

pub type StaffNames = HashMap<Uuid, String>;

pub async fn load_staff_names(
    connection: &mut MySqlConnection,
    user_ids: &[Uuid],
) -> sqlx::Result<StaffNames> {
    let users: Vec<(Uuid, Option<String>, Option<String>)> =
        QueryBuilder::new("SELECT id, first_name, last_name FROM users WHERE id IN")
            .push_tuples(user_ids, |mut tuple, user_id| {
                tuple.push_bind(user_id);
            })
            .build_query_as()
            .fetch_all(connection)
            .await?;
    let build_entry =
        |(id, first_name, last_name)| Some((id, format_staff_name(first_name, last_name)?));
    Ok(users.into_iter().filter_map(build_entry).collect())
}

/// Writes what a status change sets, in one statement. Fails with `StaleRead` if the status of any
/// row is no longer its `initial_status`.
pub async fn update_statuses(
    connection: &mut MySqlConnection,
    rows: &[&PrescriptionRow],
) -> ApiResult<()> {
    if rows.is_empty() {
        return Ok(());
    }
    let mut query = QueryBuilder::new("UPDATE prescriptions FORCE INDEX (PRIMARY)");
    push_case(query.push(" SET status = "), rows, |row| row.status);
    push_case(query.push(", pharmacy_id = "), rows, |row| row.pharmacy_id);
    push_case(query.push(", handler_id = "), rows, |row| row.handler_id);
    push_case(query.push(", reject_reason = "), rows, |row| row.reject_reason.clone());
    push_case(query.push(", sent_at = "), rows, |row| row.sent_at);
    push_case(query.push(", received_at = "), rows, |row| row.received_at);
    push_case(query.push(", in_preparation_at = "), rows, |row| row.in_preparation_at);
    push_case(query.push(", ready_at = "), rows, |row| row.ready_at);
    push_case(query.push(", closed_at = "), rows, |row| row.closed_at);
    push_case(query.push(", updated_at = "), rows, |row| row.updated_at);
    // For `(id, status) IN` with one row, MariaDB would scan the table.
    query.push(" WHERE id IN").push_tuples(rows, |mut tuple, row| {
        tuple.push_bind(row.id);
    });
    push_case(query.push(" AND status = "), rows, |row| row.initial_status);
    let result = query.build().execute(connection).await?;
    if result.rows_affected() != rows.len() as u64 {
        return Err(anyhow!(StaleRead).into());
    }
    Ok(())
}

/// Appends an expression that gives each of `rows` its own value.
fn push_case<'value, Value: Encode<'value, MySql> + Type<MySql>>(
    query: &mut QueryBuilder<MySql>,
    rows: &[&PrescriptionRow],
    get_value: impl Fn(&PrescriptionRow) -> Value,
) {
    query.push("CASE id");
    for row in rows {
        query.push(" WHEN ").push_bind(row.id).push(" THEN ").push_bind(get_value(row));
    }
    query.push(" END");
}
