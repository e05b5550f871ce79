//! The command line. Each subcommand reads only the settings that it uses.

mod account;
mod keys;
mod migrate;
mod openapi;
mod pharmacies;
mod products;
mod serve;
mod staff;

use clap::Parser;

use crate::config;
use crate::infra::database::Database;

/// The Arnica API server. Settings come from environment variables.
#[derive(Parser)]
#[command(name = "arnica-server", version)]
pub enum Cli {
    /// Serve the HTTP API and the WebSocket, and run the background jobs
    Serve,
    /// Create the database if it is missing and apply pending migrations
    Migrate,
    /// Manage patients' accounts
    #[command(subcommand)]
    Account(account::Command),
    /// Manage the encryption keys
    #[command(subcommand)]
    Keys(keys::Command),
    /// Work with the OpenAPI document
    #[command(subcommand)]
    Openapi(openapi::Command),
    /// Manage the pharmacy directory
    #[command(subcommand)]
    Pharmacies(pharmacies::Command),
    /// Manage the pharmacies' catalogues
    #[command(subcommand)]
    Products(products::Command),
    /// Manage pharmacists' accounts
    #[command(subcommand)]
    Staff(staff::Command),
}

impl Cli {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Serve => serve::run_command().await,
            Self::Migrate => migrate::run_command().await,
            Self::Account(command) => account::run_command(command).await,
            Self::Keys(command) => keys::run_command(command).await,
            Self::Openapi(command) => openapi::run_command(command),
            Self::Pharmacies(command) => pharmacies::run_command(command).await,
            Self::Products(command) => products::run_command(command).await,
            Self::Staff(command) => staff::run_command(command).await,
        }
    }
}

async fn connect_database() -> anyhow::Result<Database> {
    Database::connect(config::read_pool_settings()?).await
}
