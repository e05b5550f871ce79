use garde::Validate;

use super::connect_database;
use crate::auth::{StaffInvitation, invite_staff};
use crate::config;
use crate::infra::clock::{Clock, SystemClock};

#[derive(clap::Subcommand)]
pub enum Command {
    /// Create a pharmacist's account and email them how to set a password
    Invite(StaffInvitation),
}

pub async fn run_command(Command::Invite(invitation): Command) -> anyhow::Result<()> {
    invitation.validate()?;
    let cipher = config::read_cipher()?;
    let database = connect_database().await?;
    let now = SystemClock.now();
    database
        .run_transaction(async |transaction| {
            invite_staff(transaction, &cipher, &invitation, now).await
        })
        .await?;
    database.close().await;
    println!("The invitation is queued; the running server sends it.");
    Ok(())
}
