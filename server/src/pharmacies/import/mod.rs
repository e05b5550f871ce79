//! Turns the rows of an operator's file into pharmacies. `docs/import.md` describes the columns.

mod france;
mod osm_hours;

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use chrono_tz::{TZ_VARIANTS, Tz};
use serde_json::json;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::geography::{check_latitude, check_longitude};
use super::phone::parse_phone;
use super::queries::{self, PharmacyRow};
use super::search_index::{build_search_text, build_sort_key};
use crate::error::ApiResult;
use crate::import::values::{parse_boolean, parse_decimal, parse_identifier, parse_text};
use crate::import::{Change, Importer, RowReader};
use crate::infra::transaction::Transaction;
use crate::scheduling::sync_slots;

const EMPTY_JSON_ARRAY: &str = "[]";

pub struct PharmacyImporter {
    pub now: DateTime<Utc>,
}

impl Importer for PharmacyImporter {
    type Record = PharmacyRow;

    const KEY_COLUMN: &str = "external_id";
    const REQUIRED_COLUMNS: &[&str] = &["name", "street", "postcode", "city", "lat", "lng"];
    const OPTIONAL_COLUMNS: &[&str] =
        &["phone", "opening_hours", "timezone", "offers_app", "loyalty_enabled"];

    async fn lock_records(
        &self,
        connection: &mut MySqlConnection,
        keys: &[&str],
    ) -> ApiResult<HashMap<String, PharmacyRow>> {
        let rows = queries::lock_rows_by_external_id(connection, keys).await?;
        Ok(rows.into_iter().map(|row| (row.external_id.clone(), row)).collect())
    }

    fn read_record(&self, reader: &mut RowReader, previous: Option<&PharmacyRow>) -> PharmacyRow {
        let mut row = previous.cloned().unwrap_or_else(build_default_row);
        reader.read_into(&mut row.external_id, "external_id", |text| parse_identifier(text, 64));
        reader.read_into(&mut row.name, "name", |text| parse_text(text, 200));
        reader.read_into(&mut row.street, "street", |text| parse_text(text, 200));
        reader.read_into(&mut row.postcode, "postcode", parse_postcode);
        reader.read_into(&mut row.city, "city", |text| parse_text(text, 100));
        reader.read_into(&mut row.lat, "lat", |text| check_latitude(parse_decimal(text)?));
        reader.read_into(&mut row.lng, "lng", |text| check_longitude(parse_decimal(text)?));
        reader.read_into(&mut row.timezone, "timezone", parse_timezone);
        reader.read_into(&mut row.offers_app, "offers_app", parse_boolean);
        reader.read_into(&mut row.loyalty_enabled, "loyalty_enabled", parse_boolean);
        read_phone(reader, &mut row);
        read_opening_hours(reader, &mut row);
        if reader.is_valid() {
            france::apply_national_defaults(reader, &mut row);
        }
        row.search_text = build_search_text(&[&row.name, &row.postcode, &row.city]);
        row.sort_key = build_sort_key(&row.name, row.id);
        row
    }

    async fn save_records(
        &self,
        transaction: &mut Transaction,
        changes: &[Change<PharmacyRow>],
    ) -> ApiResult<()> {
        queries::save_rows(transaction, changes).await?;
        for Change { previous, current } in changes {
            if previous.as_ref().is_some_and(|previous| !previous.has_same_schedule(current)) {
                sync_slots(transaction, current.id, &current.parse_schedule()?, self.now).await?;
            }
        }
        Ok(())
    }
}

fn build_default_row() -> PharmacyRow {
    PharmacyRow {
        id: Uuid::now_v7(),
        offers_app: true,
        opening_hours: EMPTY_JSON_ARRAY.to_owned(),
        opening_exceptions: EMPTY_JSON_ARRAY.to_owned(),
        ..PharmacyRow::default()
    }
}

fn read_phone(reader: &mut RowReader, row: &mut PharmacyRow) {
    let Some(text) = reader.get_cell("phone") else {
        return;
    };
    let (first_number, other_numbers) = text.split_once(';').unwrap_or((text, ""));
    row.phone = None;
    reader.read_into(&mut row.phone, "phone", |_| parse_phone(first_number).map(Some));
    if !other_numbers.is_empty() {
        reader.add_warning("phone", "only the first number is kept");
    }
}

fn read_opening_hours(reader: &mut RowReader, row: &mut PharmacyRow) {
    let Some(text) = reader.get_cell("opening_hours") else {
        return;
    };
    match osm_hours::parse_week(text) {
        Ok(parsed) => {
            row.opening_hours = json!(parsed.week).to_string();
            for warning in parsed.warnings {
                reader.add_warning("opening_hours", warning);
            }
        }
        Err(message) => reader.add_error("opening_hours", message),
    }
}

fn parse_postcode(text: &str) -> Result<String, String> {
    let postcode = parse_text(text, 16)?.to_uppercase();
    if !postcode.bytes().all(|byte| byte.is_ascii_alphanumeric() || b" -".contains(&byte)) {
        return Err("must have only letters, digits, spaces and hyphens".to_owned());
    }
    Ok(postcode)
}

fn parse_timezone(text: &str) -> Result<String, String> {
    let mut names = TZ_VARIANTS.into_iter().map(Tz::name);
    let name = names.find(|name| name.eq_ignore_ascii_case(text));
    Ok(name.ok_or("must be an IANA time zone name, such as Europe/Paris")?.to_owned())
}
