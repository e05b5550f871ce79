use super::report::CellIssue;
use super::table::Row;

/// Gives an importer the cells of one row, and collects what is wrong with them.
pub struct RowReader<'row> {
    row: &'row Row,
    pub(super) errors: Vec<CellIssue>,
    pub(super) warnings: Vec<CellIssue>,
}

impl<'row> RowReader<'row> {
    pub(super) fn new(row: &'row Row) -> Self {
        Self { row, errors: Vec::new(), warnings: Vec::new() }
    }

    /// Returns `None` if the file does not have `column`.
    pub fn get_cell(&self, column: &str) -> Option<&'row str> {
        self.row.cells.get(column).map(String::as_str)
    }

    /// Parses the cell into `field`. An absent column or an empty cell leaves `field` as it is.
    pub fn read_into<T>(
        &mut self,
        field: &mut T,
        column: &'static str,
        parse_value: impl FnOnce(&str) -> Result<T, String>,
    ) {
        match self.get_cell(column).filter(|text| !text.is_empty()).map(parse_value) {
            Some(Ok(value)) => *field = value,
            Some(Err(message)) => self.add_error(column, message),
            None => {}
        }
    }

    pub fn is_valid(&self) -> bool {
        self.errors.is_empty()
    }

    /// Makes the row invalid.
    pub fn add_error(&mut self, column: &'static str, message: impl Into<String>) {
        self.errors.push(self.build_issue(column, message.into()));
    }

    /// Reports a part of a valid cell that is not imported.
    pub fn add_warning(&mut self, column: &'static str, message: impl Into<String>) {
        self.warnings.push(self.build_issue(column, message.into()));
    }

    fn build_issue(&self, column: &'static str, message: String) -> CellIssue {
        let value = self.get_cell(column).unwrap_or_default().to_owned();
        CellIssue { line_number: self.row.line_number, column, value, message }
    }
}
