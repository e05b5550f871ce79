use std::collections::HashMap;

use anyhow::Context;
use indicatif::{ProgressBar, ProgressFinish, ProgressStyle};
use sqlx::MySqlConnection;

use super::table::{Row, read_table};
use super::{ImportOptions, ImportReport, RowReader};
use crate::error::ApiResult;
use crate::infra::database::Database;
use crate::infra::transaction::Transaction;

const BATCH_SIZE: usize = 1000;

/// A record to write, with its stored version unless it is new.
pub struct Change<Record> {
    pub previous: Option<Record>,
    pub current: Record,
}

/// What is particular to one kind of record. Each batch has 1 to 1,000 items.
pub trait Importer {
    type Record: PartialEq;

    /// The column that identifies a record. Every file must have it.
    const KEY_COLUMN: &str;
    /// The columns that a new record needs, and whose cells must not be empty.
    const REQUIRED_COLUMNS: &[&str];
    const OPTIONAL_COLUMNS: &[&str];

    /// Locks and returns the stored records among `keys`, by key.
    fn lock_records(
        &self,
        connection: &mut MySqlConnection,
        keys: &[&str],
    ) -> impl Future<Output = ApiResult<HashMap<String, Self::Record>>>;

    /// Applies a row to `previous` or to a new record. The result is dropped if `reader` has errors.
    fn read_record(&self, reader: &mut RowReader, previous: Option<&Self::Record>) -> Self::Record;

    fn save_records(
        &self,
        transaction: &mut Transaction,
        changes: &[Change<Self::Record>],
    ) -> impl Future<Output = ApiResult<()>>;
}

/// Checks every row and then, unless `options` and the report forbid it, writes in one transaction.
pub async fn import_file<I: Importer>(
    database: &Database,
    importer: &I,
    options: &ImportOptions,
) -> anyhow::Result<ImportReport> {
    let columns = [&[I::KEY_COLUMN], I::REQUIRED_COLUMNS, I::OPTIONAL_COLUMNS].concat();
    let table = read_table(options, &columns)
        .with_context(|| format!("cannot read {}", options.file.display()))?;
    let report = database
        .run_transaction(async |transaction| {
            let (changes, report) = plan_changes(transaction, importer, &table.rows).await?;
            if !options.dry_run && !report.is_refused(options) {
                let progress = create_progress_bar("Writing", changes.len())?;
                for batch in changes.chunks(BATCH_SIZE) {
                    importer.save_records(transaction, batch).await?;
                    progress.inc(batch.len() as u64);
                }
            }
            Ok(report)
        })
        .await?;
    Ok(ImportReport { ignored_headers: table.ignored_headers, ..report })
}

async fn plan_changes<I: Importer>(
    connection: &mut MySqlConnection,
    importer: &I,
    rows: &[Row],
) -> ApiResult<(Vec<Change<I::Record>>, ImportReport)> {
    let progress = create_progress_bar("Checking", rows.len())?;
    let mut changes = Vec::new();
    let mut report = ImportReport::default();
    let mut first_line_numbers = HashMap::new();
    for batch in rows.chunks(BATCH_SIZE) {
        let keys: Vec<&str> = batch.iter().map(|row| row.cells[I::KEY_COLUMN].as_str()).collect();
        let mut stored_records = importer.lock_records(connection, &keys).await?;
        for (row, key) in batch.iter().zip(keys) {
            let first_line_number = *first_line_numbers.entry(key).or_insert(row.line_number);
            let previous = stored_records.remove(key);
            let mut reader = RowReader::new(row);
            let mut current = None;
            if let Some(message) = &row.alignment_error {
                reader.add_error(I::KEY_COLUMN, message);
            } else if key.is_empty() {
                reader.add_error(I::KEY_COLUMN, "is required");
            } else if first_line_number != row.line_number {
                reader.add_error(I::KEY_COLUMN, format!("is already on line {first_line_number}"));
            } else {
                check_required_cells(&mut reader, I::REQUIRED_COLUMNS, previous.is_none());
                current = Some(importer.read_record(&mut reader, previous.as_ref()));
            }

            match current.filter(|_| reader.is_valid()) {
                None => report.invalid_count += 1,
                Some(current) if previous.as_ref() == Some(&current) => report.unchanged_count += 1,
                Some(current) => changes.push(Change { previous, current }),
            }
            report.errors.append(&mut reader.errors);
            report.warnings.append(&mut reader.warnings);
        }
        progress.inc(batch.len() as u64);
    }
    report.created_count = changes.iter().filter(|change| change.previous.is_none()).count();
    report.updated_count = changes.len() - report.created_count;
    Ok((changes, report))
}

fn check_required_cells(reader: &mut RowReader, columns: &[&'static str], is_new: bool) {
    for column in columns {
        match reader.get_cell(column) {
            Some("") => reader.add_error(column, "is required"),
            None if is_new => reader.add_error(
                column,
                format!("is required for a new row; name its header with --column {column}=HEADER"),
            ),
            _ => {}
        }
    }
}

/// The bar is drawn only when standard error is a terminal.
fn create_progress_bar(label: &'static str, row_count: usize) -> anyhow::Result<ProgressBar> {
    Ok(ProgressBar::new(row_count as u64)
        .with_style(ProgressStyle::with_template("{msg:8} {wide_bar} {pos}/{len}")?)
        .with_message(label)
        .with_finish(ProgressFinish::AndClear))
}
