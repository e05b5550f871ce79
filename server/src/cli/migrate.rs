use crate::config;
use crate::infra::database::run_migrations;

pub async fn run_command() -> anyhow::Result<()> {
    run_migrations(&config::read_database_options()?).await?;
    println!("The database is up to date.");
    Ok(())
}
