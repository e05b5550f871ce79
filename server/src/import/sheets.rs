//! Reads a file's cells as text.

use std::io::Cursor;

use anyhow::{Context, Result, ensure};
use calamine::{Data, Reader, Xlsx};
use encoding_rs::Encoding;

use super::ImportOptions;

const MAX_FILE_MEBIBYTES: u64 = 50;
const DELIMITERS: [u8; 4] = *b",;\t|";

/// One way to read the file: a sheet of a workbook, or the CSV text split at one delimiter.
pub struct Sheet {
    /// `None` for CSV.
    pub name: Option<String>,
    /// The rows that are not empty.
    pub rows: Vec<SheetRow>,
}

pub struct SheetRow {
    pub line_number: usize,
    pub cells: Vec<String>,
}

impl Sheet {
    fn new(name: Option<String>, mut rows: Vec<SheetRow>) -> Self {
        rows.retain(|row| row.cells.iter().any(|cell| !cell.is_empty()));
        Self { name, rows }
    }
}

pub fn read_sheets(options: &ImportOptions) -> Result<Vec<Sheet>> {
    let byte_count = std::fs::metadata(&options.file)?.len();
    ensure!(byte_count <= MAX_FILE_MEBIBYTES << 20, "the file exceeds {MAX_FILE_MEBIBYTES} MiB");
    let bytes = std::fs::read(&options.file)?;
    if options.file.extension().is_some_and(|extension| extension.eq_ignore_ascii_case("xlsx")) {
        return read_workbook(&bytes, options.sheet.as_deref());
    }
    // With one kind of line ending, the line numbers are those that an editor shows.
    let text = decode_text(&bytes, options.encoding)?.replace("\r\n", "\n").replace('\r', "\n");
    DELIMITERS.into_iter().map(|delimiter| read_csv(&text, delimiter)).collect()
}

fn decode_text(bytes: &[u8], encoding: &'static Encoding) -> Result<String> {
    let (text, used_encoding, has_errors) = encoding.decode(bytes);
    ensure!(
        !has_errors && !text.contains('\0'),
        "the file is not {} text; name its encoding with --encoding, such as --encoding windows-1252",
        used_encoding.name(),
    );
    Ok(text.into_owned())
}

fn read_csv(text: &str, delimiter: u8) -> Result<Sheet> {
    let mut reader = csv::ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut rows = Vec::new();
    for record in reader.records() {
        let record = record?;
        let position = record.position().context("a CSV record has no position")?;
        // A record's position is before the blank lines that the reader skipped to reach it.
        let remaining_bytes = text.as_bytes()[position.byte() as usize..].iter();
        let blank_line_count = remaining_bytes.take_while(|byte| **byte == b'\n').count();
        rows.push(SheetRow {
            line_number: position.line() as usize + blank_line_count,
            cells: record.iter().map(trim_cell).collect(),
        });
    }
    Ok(Sheet::new(None, rows))
}

fn read_workbook(bytes: &[u8], sheet_name: Option<&str>) -> Result<Vec<Sheet>> {
    let mut workbook = Xlsx::new(Cursor::new(bytes)).context("the file is not an XLSX workbook")?;
    let names = sheet_name.map_or_else(|| workbook.sheet_names(), |name| vec![name.to_owned()]);
    let read_sheet = |name: String| {
        let range = workbook.worksheet_range(&name)?;
        let first_line_number = range.start().map_or(0, |(row_index, _)| row_index as usize) + 1;
        let build_row = |(line_number, cells): (usize, &[Data])| SheetRow {
            line_number,
            cells: cells.iter().map(|cell| trim_cell(&cell.to_string())).collect(),
        };
        Ok(Sheet::new(Some(name), (first_line_number..).zip(range.rows()).map(build_row).collect()))
    };
    names.into_iter().map(read_sheet).collect()
}

fn trim_cell(text: &str) -> String {
    let is_invisible =
        |character: char| character.is_whitespace() || matches!(character, '\u{200b}' | '\u{feff}');
    text.trim_matches(is_invisible).to_owned()
}
