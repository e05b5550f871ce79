use super::connect_database;
use crate::import::{ImportOptions, import_file};
use crate::infra::clock::{Clock, SystemClock};
use crate::pharmacies::PharmacyImporter;

#[derive(clap::Subcommand)]
pub enum Command {
    /// Add or update pharmacies, matched by external_id
    ///
    /// A new pharmacy needs the columns external_id, name, street, postcode, city, lat and lng, and
    /// outside metropolitan France also timezone. The optional columns are phone, opening_hours (in
    /// OpenStreetMap syntax), offers_app and loyalty_enabled. A known pharmacy keeps the values of
    /// the columns that the file does not have.
    Import(ImportOptions),
}

pub async fn run_command(Command::Import(options): Command) -> anyhow::Result<()> {
    let database = connect_database().await?;
    let report =
        import_file(&database, &PharmacyImporter { now: SystemClock.now() }, &options).await?;
    database.close().await;
    report.print_summary(&options)
}
