use super::connect_database;
use crate::account::restore_account;
use crate::auth::EmailAddress;
use crate::config;
use crate::infra::clock::{Clock, SystemClock};

#[derive(clap::Subcommand)]
pub enum Command {
    /// Undo a deletion request, until the account is erased 7 days after it
    Restore {
        /// The address with which the patient signs in
        #[arg(long)]
        email: EmailAddress,
    },
}

pub async fn run_command(Command::Restore { email }: Command) -> anyhow::Result<()> {
    let cipher = config::read_cipher()?;
    let database = connect_database().await?;
    let now = SystemClock.now();
    database
        .run_transaction(async |transaction| {
            restore_account(transaction, &cipher, &email, now).await
        })
        .await?;
    database.close().await;
    println!("The account is restored. Its owner gets an email and can sign in again.");
    Ok(())
}
