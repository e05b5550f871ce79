use anyhow::{Context, anyhow};
use chrono::{DateTime, Utc};
use garde::Validate;

use super::sessions::{self, SessionEndReason};
use super::{EmailAddress, emails, queries};
use crate::error::ApiResult;
use crate::infra::email::queue_email;
use crate::infra::encryption::Cipher;
use crate::infra::language::Language;
use crate::infra::transaction::Transaction;
use crate::pharmacies;

#[derive(clap::Args, Validate)]
pub struct StaffInvitation {
    /// The address with which the pharmacist signs in
    #[arg(long)]
    #[garde(dive)]
    pub email: EmailAddress,
    /// The pharmacy's `external_id` in the imported file
    #[arg(long = "pharmacy", value_name = "EXTERNAL_ID")]
    #[garde(skip)]
    pub pharmacy_external_id: String,
    /// The pharmacist's first name
    #[arg(long)]
    #[garde(length(chars, min = 1, max = 100))]
    pub first_name: String,
    /// The pharmacist's last name
    #[arg(long)]
    #[garde(length(chars, min = 1, max = 100))]
    pub last_name: String,
    /// The language of the account's emails and notifications
    #[arg(long, value_enum, default_value_t)]
    #[garde(skip)]
    pub language: Language,
}

/// Creates a pharmacist without a password and queues the email that says how to set one.
/// Inviting the same pharmacist again only repeats the email. A deactivated pharmacist is
/// reactivated, at any pharmacy, without their former password or sessions.
pub async fn invite_staff(
    transaction: &mut Transaction,
    cipher: &Cipher,
    invitation: &StaffInvitation,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let external_id = &invitation.pharmacy_external_id;
    let pharmacy = pharmacies::find_pharmacy_by_external_id(transaction, external_id)
        .await?
        .with_context(|| format!("no pharmacy has the external_id {external_id:?}"))?;

    let user_id = match queries::lock_credentials(transaction, &invitation.email).await? {
        None => queries::insert_pharmacist(transaction, invitation, pharmacy.id, now).await?,
        Some(user) if user.deactivated_at.is_some() && user.pharmacy_id.is_some() => {
            let user_id = user.user_id;
            sessions::end_user_sessions(transaction, user_id, SessionEndReason::Revoked, now)
                .await?;
            queries::reactivate_pharmacist(transaction, user_id, invitation, pharmacy.id).await?;
            user_id
        }
        Some(user) if user.pharmacy_id == Some(pharmacy.id) => user.user_id,
        // Anyone can start a sign-up with any address, so that must not block an invitation.
        Some(user) if user.is_pending_sign_up() => {
            queries::delete_user(transaction, user.user_id).await?;
            queries::insert_pharmacist(transaction, invitation, pharmacy.id, now).await?
        }
        Some(_) => {
            return Err(anyhow!("the email belongs to a patient or to another pharmacy").into());
        }
    };
    let content = emails::build_invitation_email(invitation, &pharmacy.name);
    queue_email(transaction, cipher, user_id, &content, now).await
}
