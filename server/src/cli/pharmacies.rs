use std::fs::File;
use std::path::PathBuf;

use anyhow::Context;

use super::connect_database;
use crate::pharmacies::import_pharmacies;

#[derive(clap::Subcommand)]
pub enum Command {
    /// Add or update pharmacies, matched by external_id
    Import {
        /// A UTF-8 CSV file with the columns external_id, name, street, postcode, city, phone, lat,
        /// lng, timezone, offers_app and loyalty_enabled (true or false)
        file: PathBuf,
    },
}

pub async fn run_command(Command::Import { file }: Command) -> anyhow::Result<()> {
    let csv = File::open(&file).with_context(|| format!("cannot open {}", file.display()))?;
    let database = connect_database().await?;
    let row_count = import_pharmacies(&database, csv)
        .await
        .with_context(|| format!("nothing was imported from {}", file.display()))?;
    database.close().await;
    println!("Pharmacies imported: {row_count}");
    Ok(())
}
