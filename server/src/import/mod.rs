//! Imports records from a CSV or XLSX file. A feature implements `Importer` for its own records;
//! the options, file formats, headers, dry run, progress bar and report are handled here.

mod header;
mod options;
mod report;
mod row_reader;
mod runner;
mod sheets;
mod table;
pub mod values;

pub use self::options::ImportOptions;
pub use self::report::ImportReport;
pub use self::row_reader::RowReader;
pub use self::runner::{Change, Importer, import_file};
