use std::fmt::{self, Display, Formatter};
use std::io::{Write, stderr, stdout};

use super::ImportOptions;

const MAX_SHOWN_VALUE_LENGTH: usize = 200;

pub struct CellIssue {
    pub line_number: usize,
    pub column: &'static str,
    pub value: String,
    pub message: String,
}

impl Display for CellIssue {
    fn fmt(&self, formatter: &mut Formatter) -> fmt::Result {
        let Self { line_number, column, value, message } = self;
        let value: String = value.chars().take(MAX_SHOWN_VALUE_LENGTH).collect();
        write!(formatter, "line {line_number}, column {column}, value {value:?}: {message}")
    }
}

#[derive(Default)]
pub struct ImportReport {
    pub created_count: usize,
    pub updated_count: usize,
    pub unchanged_count: usize,
    pub invalid_count: usize,
    pub(super) errors: Vec<CellIssue>,
    pub(super) warnings: Vec<CellIssue>,
    pub(super) ignored_headers: Vec<String>,
}

impl ImportReport {
    pub(super) fn is_refused(&self, options: &ImportOptions) -> bool {
        self.invalid_count > 0 && !options.skip_invalid
    }

    /// Prints the issues to standard error and the counts to standard output. Fails if invalid
    /// rows stopped the import.
    pub fn print_summary(&self, options: &ImportOptions) -> anyhow::Result<()> {
        if !self.ignored_headers.is_empty() {
            writeln!(stderr(), "note: ignored headers: {:?}", self.ignored_headers)?;
        }
        for warning in &self.warnings {
            writeln!(stderr(), "warning: {warning}")?;
        }
        for error in &self.errors {
            writeln!(stderr(), "error: {error}")?;
        }
        let Self { created_count, updated_count, unchanged_count, invalid_count, .. } = self;
        let row_count = created_count + updated_count + unchanged_count + invalid_count;
        anyhow::ensure!(
            !self.is_refused(options),
            "nothing was written (invalid rows: {invalid_count} of {row_count}); \
             correct them, or pass --skip-invalid to import the others"
        );
        writeln!(
            stdout(),
            "Rows: {row_count}, created: {created_count}, updated: {updated_count}, \
             unchanged: {unchanged_count}, skipped: {invalid_count}, warnings: {}",
            self.warnings.len()
        )?;
        if options.dry_run {
            writeln!(stdout(), "Dry run: nothing was written.")?;
        }
        Ok(())
    }
}
