use garde::Validate;

use super::connect_database;
use crate::auth::{EmailAddress, StaffInvitation, invite_staff};
use crate::config;
use crate::infra::clock::{Clock, SystemClock};
use crate::staff::{deactivate_staff, list_staff};

#[derive(clap::Subcommand)]
pub enum Command {
    /// Create a pharmacist's account and email them how to set a password
    Invite(StaffInvitation),
    /// Print the pharmacists as tab-separated values
    List {
        /// Only the staff of this pharmacy
        #[arg(long, value_name = "EXTERNAL_ID")]
        pharmacy: Option<String>,
    },
    /// End a pharmacist's sessions, and block their sign-in and password reset
    Deactivate {
        /// The address with which the pharmacist signs in
        #[arg(long)]
        email: EmailAddress,
    },
}

pub async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Invite(invitation) => run_invite(&invitation).await,
        Command::List { pharmacy } => run_list(pharmacy.as_deref()).await,
        Command::Deactivate { email } => run_deactivate(&email).await,
    }
}

async fn run_invite(invitation: &StaffInvitation) -> anyhow::Result<()> {
    invitation.validate()?;
    let cipher = config::read_cipher()?;
    let database = connect_database().await?;
    let now = SystemClock.now();
    database
        .run_transaction(async |transaction| {
            invite_staff(transaction, &cipher, invitation, now).await
        })
        .await?;
    database.close().await;
    println!("The invitation is queued; the running server sends it.");
    Ok(())
}

async fn run_list(pharmacy_external_id: Option<&str>) -> anyhow::Result<()> {
    let database = connect_database().await?;
    let members = list_staff(&mut *database.acquire().await?, pharmacy_external_id).await?;
    database.close().await;

    let mut writer = csv::WriterBuilder::new().delimiter(b'\t').from_writer(std::io::stdout());
    writer.write_record(["pharmacy", "email", "first_name", "last_name", "status"])?;
    for member in &members {
        writer.write_record([
            &member.pharmacy_external_id,
            &member.email,
            member.first_name.as_deref().unwrap_or_default(),
            member.last_name.as_deref().unwrap_or_default(),
            member.get_status(),
        ])?;
    }
    Ok(writer.flush()?)
}

async fn run_deactivate(email: &EmailAddress) -> anyhow::Result<()> {
    let database = connect_database().await?;
    let now = SystemClock.now();
    database
        .run_transaction(async |transaction| deactivate_staff(transaction, email, now).await)
        .await?;
    database.close().await;
    println!("The account is deactivated and its sessions have ended.");
    Ok(())
}
