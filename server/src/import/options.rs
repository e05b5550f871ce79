use std::path::PathBuf;

use encoding_rs::Encoding;

#[derive(clap::Parser)]
pub struct ImportOptions {
    /// A CSV or XLSX file with a header row
    pub file: PathBuf,
    /// Check the file and print the summary, but write nothing
    #[arg(long)]
    pub dry_run: bool,
    /// Write the valid rows even if others are invalid
    #[arg(long)]
    pub skip_invalid: bool,
    /// The encoding of a CSV file without a byte order mark, such as windows-1252
    #[arg(long, default_value = "utf-8", value_parser = parse_encoding)]
    pub encoding: &'static Encoding,
    /// Read a column from the file's own headers, joined by spaces: street=numvoie+typvoie+voie
    #[arg(long = "column", value_name = "COLUMN=HEADER[+HEADER]", value_parser = parse_mapping)]
    pub mappings: Vec<ColumnMapping>,
    /// The sheet to read, if several sheets of an XLSX file have the header
    #[arg(long)]
    pub sheet: Option<String>,
}

#[derive(Clone)]
pub struct ColumnMapping {
    pub column: String,
    pub headers: Vec<String>,
}

fn parse_encoding(label: &str) -> Result<&'static Encoding, &'static str> {
    Encoding::for_label_no_replacement(label.as_bytes())
        .ok_or("expected an encoding such as utf-8, windows-1252 or macintosh")
}

fn parse_mapping(text: &str) -> Result<ColumnMapping, &'static str> {
    let (column, headers) = text.split_once('=').unwrap_or((text, ""));
    let headers: Vec<String> = headers.split('+').map(|header| header.trim().to_owned()).collect();
    if headers.iter().any(String::is_empty) {
        return Err("expected COLUMN=HEADER or COLUMN=HEADER+HEADER");
    }
    Ok(ColumnMapping { column: column.trim().to_owned(), headers })
}
