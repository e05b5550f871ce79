//! Matches a file's headers to an importer's columns.

use std::collections::HashMap;

use anyhow::{Context, Result, bail};

use super::options::ColumnMapping;
use crate::infra::search::normalize_search_text;

/// The indexes of the cells that each column present in the file is read from.
pub type CellIndexes = HashMap<&'static str, Vec<usize>>;

struct ColumnSource {
    column: &'static str,
    headers: Vec<String>,
    is_mapped: bool,
}

pub struct HeaderMatcher {
    /// The key column comes first.
    sources: Vec<ColumnSource>,
}

impl HeaderMatcher {
    /// The first of `columns` is the key.
    pub fn new(columns: &[&'static str], mappings: &[ColumnMapping]) -> Result<Self> {
        let mut sources: Vec<_> = columns
            .iter()
            .map(|&column| ColumnSource {
                column,
                headers: vec![column.to_owned()],
                is_mapped: false,
            })
            .collect();
        for ColumnMapping { column, headers } in mappings {
            let source =
                sources.iter_mut().find(|source| source.column == column).with_context(|| {
                    format!("--column {column} is not one of: {}", columns.join(", "))
                })?;
            source.headers.clone_from(headers);
            source.is_mapped = true;
        }
        Ok(Self { sources })
    }

    pub fn get_key_header(&self) -> &str {
        &self.sources[0].headers[0]
    }

    pub fn is_header_row(&self, cells: &[String]) -> bool {
        !list_indexes(cells, self.get_key_header()).is_empty()
    }

    pub fn locate_columns(&self, cells: &[String]) -> Result<CellIndexes> {
        let mut indexes = CellIndexes::new();
        for ColumnSource { column, headers, is_mapped } in &self.sources {
            for header in headers {
                match list_indexes(cells, header)[..] {
                    [index] => indexes.entry(column).or_default().push(index),
                    [] if *is_mapped => bail!(
                        "--column {column} names {header:?}, but the headers are: {}",
                        cells.join(", ")
                    ),
                    [] => {}
                    _ => bail!("the header {header:?} appears more than once"),
                }
            }
        }
        Ok(indexes)
    }
}

fn list_indexes(cells: &[String], header: &str) -> Vec<usize> {
    let expected = normalize_header(header);
    (0..cells.len()).filter(|index| normalize_header(&cells[*index]) == expected).collect()
}

/// Makes `External ID`, `externalId` and `external_id` equal.
fn normalize_header(header: &str) -> String {
    normalize_search_text(header).replace([' ', '_'], "")
}
