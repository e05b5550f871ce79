//! Reads a section's rows by column type, so that a new column is exported without a change here.

use anyhow::Result;
use chrono::{DateTime, NaiveDate, Utc};
use heck::ToLowerCamelCase;
use serde_json::{Map, Value, json};
use sqlx::mysql::{MySqlColumn, MySqlRow};
use sqlx::{AssertSqlSafe, Column, MySqlConnection, Row, TypeInfo, ValueRef};
use uuid::Uuid;

use super::encrypted_columns::{ENCRYPTED_COLUMNS, EncryptedColumn};
use super::export_sections::ExportSection;
use crate::infra::encryption::Cipher;

pub const PAGE_SIZE: usize = 500;
/// Secrets, and columns that are derived from others to speed up queries.
const OMITTED_COLUMNS: &[&str] = &[
    "password_hash",
    "refresh_token_hash",
    "search_text",
    "is_self",
    "is_closed",
    "slot_starts_at",
    "patient_unread_count",
    "staff_unread_count",
];

/// Returns the rows that follow `previous_row` in key order.
pub async fn fetch_page(
    connection: &mut MySqlConnection,
    section: &ExportSection,
    user_id: Uuid,
    previous_row: Option<&MySqlRow>,
) -> sqlx::Result<Vec<MySqlRow>> {
    let keys = section.key_columns.join(", ");
    let condition = match previous_row {
        Some(_) => format!("({keys}) > ({})", vec!["?"; section.key_columns.len()].join(", ")),
        None => "TRUE".to_owned(),
    };
    let sql = format!(
        "SELECT * FROM ({}) records WHERE {condition} ORDER BY {keys} LIMIT {PAGE_SIZE}",
        section.query
    );
    let mut query = sqlx::query(AssertSqlSafe(sql)).bind(user_id);
    if let Some(row) = previous_row {
        for &name in section.key_columns {
            query = match row.try_column(name)?.type_info().name() {
                "BINARY" => query.bind(row.try_get::<Uuid, _>(name)?),
                "DATE" => query.bind(row.try_get::<NaiveDate, _>(name)?),
                type_name if type_name.ends_with("UNSIGNED") => {
                    query.bind(row.try_get::<u64, _>(name)?)
                }
                _ => query.bind(row.try_get::<String, _>(name)?),
            };
        }
    }
    query.fetch_all(connection).await
}

/// Returns the row's columns under camelCase names, decrypted.
pub fn convert_row(cipher: &Cipher, table: &str, row: &MySqlRow) -> Result<Map<String, Value>> {
    let mut record = Map::new();
    for column in row.columns().iter().filter(|column| !OMITTED_COLUMNS.contains(&column.name())) {
        let encrypted_column = ENCRYPTED_COLUMNS
            .iter()
            .find(|encrypted| encrypted.table == table && encrypted.column == column.name());
        let value = if row.try_get_raw(column.ordinal())?.is_null() {
            Value::Null
        } else if let Some(encrypted_column) = encrypted_column {
            decrypt_value(cipher, row, encrypted_column)?
        } else {
            decode_value(row, column)?
        };
        record.insert(column.name().to_lower_camel_case(), value);
    }
    Ok(record)
}

fn decrypt_value(cipher: &Cipher, row: &MySqlRow, column: &EncryptedColumn) -> Result<Value> {
    let text = cipher.decrypt_text(
        &column.get_label(),
        row.try_get("id")?,
        row.try_get(column.column)?,
    )?;
    Ok(if column.is_json { text.parse()? } else { text.into() })
}

fn decode_value(row: &MySqlRow, column: &MySqlColumn) -> sqlx::Result<Value> {
    let index = column.ordinal();
    Ok(match column.type_info().name() {
        "BINARY" => json!(row.try_get::<Uuid, _>(index)?),
        "BOOLEAN" => json!(row.try_get::<bool, _>(index)?),
        "DATE" => json!(row.try_get::<NaiveDate, _>(index)?),
        "DATETIME" => json!(row.try_get::<DateTime<Utc>, _>(index)?),
        name if name.ends_with("UNSIGNED") => json!(row.try_get::<u64, _>(index)?),
        name if name.ends_with("INT") => json!(row.try_get::<i64, _>(index)?),
        _ => json!(row.try_get::<&str, _>(index)?),
    })
}
