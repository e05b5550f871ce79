//! Finds the table in a file and names the cells of its rows.

use std::collections::HashMap;

use anyhow::{Context, Result, ensure};

use super::ImportOptions;
use super::header::{CellIndexes, HeaderMatcher};
use super::sheets::{Sheet, SheetRow, read_sheets};

/// How many rows are searched for the header, which can follow a title.
const MAX_HEADER_ROW_COUNT: usize = 20;
const MAX_ROW_COUNT: usize = 100_000;

pub struct Table {
    pub rows: Vec<Row>,
    /// The headers that no column is read from.
    pub ignored_headers: Vec<String>,
}

pub struct Row {
    pub line_number: usize,
    /// The trimmed text of each column that the file has.
    pub cells: HashMap<&'static str, String>,
    /// Set when the cells do not line up with the headers.
    pub alignment_error: Option<String>,
}

/// The first of `columns` is the key, by whose header the header row is recognised.
pub fn read_table(options: &ImportOptions, columns: &[&'static str]) -> Result<Table> {
    let matcher = HeaderMatcher::new(columns, &options.mappings)?;
    let sheet = choose_sheet(read_sheets(options)?, &matcher)?.with_context(|| {
        format!(
            "none of the first {MAX_HEADER_ROW_COUNT} rows has the header {:?}; \
             name the file's own header with --column {}=HEADER",
            matcher.get_key_header(),
            columns[0],
        )
    })?;
    let headers = &sheet.rows[0].cells;
    let indexes = matcher.locate_columns(headers)?;
    // A file that was joined from several exports repeats its header row.
    let data_rows = sheet.rows.iter().filter(|row| row.cells != *headers);
    let rows: Vec<Row> = data_rows.map(|row| build_row(row, headers, &indexes)).collect();
    ensure!(!rows.is_empty(), "the file has no rows under its header");
    ensure!(rows.len() <= MAX_ROW_COUNT, "the file has more than {MAX_ROW_COUNT} rows");

    let is_used = |index| indexes.values().flatten().any(|used_index| *used_index == index);
    let ignored_headers = (0..headers.len())
        .filter(|index| !is_used(*index) && !headers[*index].is_empty())
        .map(|index| headers[index].clone())
        .collect();
    Ok(Table { rows, ignored_headers })
}

/// Returns the sheet that has a header row, without the rows above it.
fn choose_sheet(sheets: Vec<Sheet>, matcher: &HeaderMatcher) -> Result<Option<Sheet>> {
    let remove_title = |mut sheet: Sheet| {
        let mut first_rows = sheet.rows.iter().take(MAX_HEADER_ROW_COUNT);
        let header_index = first_rows.position(|row| matcher.is_header_row(&row.cells))?;
        sheet.rows.drain(..header_index);
        Some(sheet)
    };
    let candidates: Vec<Sheet> = sheets.into_iter().filter_map(remove_title).collect();
    let names: Vec<&str> = candidates.iter().filter_map(|sheet| sheet.name.as_deref()).collect();
    ensure!(names.len() <= 1, "the sheets {names:?} all have the header; choose one with --sheet");
    Ok(candidates.into_iter().max_by_key(|sheet| sheet.rows[0].cells.len()))
}

fn build_row(row: &SheetRow, headers: &[String], indexes: &CellIndexes) -> Row {
    let join_cells = |indexes: &[usize]| {
        let cells = indexes.iter().filter_map(|index| row.cells.get(*index).map(String::as_str));
        cells.filter(|cell| !cell.is_empty()).collect::<Vec<_>>().join(" ")
    };
    let (cell_count, header_count) = (row.cells.len(), count_used_cells(headers));
    let is_aligned = cell_count >= header_count && count_used_cells(&row.cells) <= headers.len();
    Row {
        line_number: row.line_number,
        cells: indexes.iter().map(|(column, indexes)| (*column, join_cells(indexes))).collect(),
        alignment_error: (!is_aligned).then(|| {
            format!(
                "the row has {cell_count} cells and the header {header_count}; \
                 check its delimiters and quotes"
            )
        }),
    }
}

/// Counts the cells up to the last one that is not empty.
fn count_used_cells(cells: &[String]) -> usize {
    cells.iter().rposition(|cell| !cell.is_empty()).map_or(0, |index| index + 1)
}
