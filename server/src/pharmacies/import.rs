//! Imports the directory from a CSV file whose header names the fields of `PharmacyRecord`.

use std::io::Read;

use anyhow::{Context, Result};
use csv::StringRecord;
use garde::Validate;
use serde::Deserialize;

use super::queries;
use crate::infra::database::Database;

#[derive(Deserialize, Validate)]
pub struct PharmacyRecord {
    #[garde(length(chars, min = 1, max = 64))]
    pub external_id: String,
    #[garde(length(chars, min = 1, max = 200))]
    pub name: String,
    #[garde(length(chars, max = 200))]
    pub street: String,
    #[garde(length(chars, min = 1, max = 16))]
    pub postcode: String,
    #[garde(length(chars, min = 1, max = 100))]
    pub city: String,
    #[garde(length(chars, max = 32))]
    pub phone: String,
    #[garde(custom(validate_degrees(90.0)))]
    pub lat: f64,
    #[garde(custom(validate_degrees(180.0)))]
    pub lng: f64,
    #[garde(custom(validate_timezone))]
    pub timezone: String,
    #[garde(skip)]
    pub offers_app: bool,
    #[garde(skip)]
    pub loyalty_enabled: bool,
}

/// Adds or updates every pharmacy of `csv`, or none if a row is invalid. Returns the row count.
pub async fn import_pharmacies(database: &Database, csv: impl Read) -> Result<usize> {
    let records = parse_records(csv)?;
    database
        .run_transaction(async |transaction| {
            for record in &records {
                queries::upsert_pharmacy(transaction, record).await?;
            }
            Ok(())
        })
        .await?;
    Ok(records.len())
}

fn parse_records(csv: impl Read) -> Result<Vec<PharmacyRecord>> {
    let mut reader = csv::ReaderBuilder::new().flexible(true).trim(csv::Trim::All).from_reader(csv);
    let header = reader.headers()?.clone();
    let mut records = Vec::new();
    for row in reader.records() {
        let row = row?;
        let line_number = row.position().map_or(0, csv::Position::line);
        let record = parse_record(&row, &header);
        records.push(record.with_context(|| format!("line {line_number} is invalid"))?);
    }
    Ok(records)
}

fn parse_record(row: &StringRecord, header: &StringRecord) -> Result<PharmacyRecord> {
    anyhow::ensure!(row.len() == header.len(), "expected {} fields", header.len());
    let record: PharmacyRecord = row.deserialize(Some(header))?;
    record.validate()?;
    Ok(record)
}

/// garde's `range` rule would accept NaN.
fn validate_degrees(limit: f64) -> impl FnOnce(&f64, &()) -> garde::Result {
    move |degrees, _| {
        (degrees.abs() <= limit)
            .then_some(())
            .ok_or_else(|| garde::Error::new(format!("must be between -{limit} and {limit}")))
    }
}

fn validate_timezone(name: &str, _: &()) -> garde::Result {
    match name.parse::<chrono_tz::Tz>() {
        Ok(_) => Ok(()),
        Err(_) => Err(garde::Error::new("is not an IANA time zone name")),
    }
}
