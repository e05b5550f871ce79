use anyhow::Context;

use super::connect_database;
use crate::import::{ImportOptions, import_file};
use crate::pharmacies::find_pharmacy_by_external_id;
use crate::products::ProductImporter;

#[derive(clap::Subcommand)]
pub enum Command {
    /// Add or update the products of one pharmacy, matched by external_id
    ///
    /// A new product needs the columns external_id, name and price (in euros). The optional columns
    /// are category, stock, description and loyalty_eligible. stock counts the units in the
    /// pharmacy; those of open reservations are subtracted. A known product keeps the values of the
    /// columns that the file does not have.
    Import {
        /// The external_id of the pharmacy
        #[arg(long, value_name = "EXTERNAL_ID")]
        pharmacy: String,
        #[command(flatten)]
        options: ImportOptions,
    },
}

pub async fn run_command(Command::Import { pharmacy, options }: Command) -> anyhow::Result<()> {
    let database = connect_database().await?;
    let row = find_pharmacy_by_external_id(&mut *database.acquire().await?, &pharmacy)
        .await?
        .with_context(|| format!("no pharmacy has the external_id {pharmacy:?}"))?;
    let report = import_file(&database, &ProductImporter { pharmacy_id: row.id }, &options).await?;
    database.close().await;
    report.print_summary(&options)
}
