use chrono::{DateTime, Utc};
use garde::Validate;
use passwords::analyzer::is_common_password;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::account::User;
use crate::http::text::{trim_optional_text, trim_text};
use crate::infra::language::Language;

/// An email address. The server trims it and compares it without case.
#[derive(Clone, Deserialize, ToSchema, Validate)]
#[garde(transparent)]
#[schema(format = Email, max_length = 254)]
#[serde(from = "String")]
pub struct EmailAddress(#[garde(length(max = 254), custom(validate_email_syntax))] String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl From<String> for EmailAddress {
    fn from(text: String) -> Self {
        Self(text.trim().to_lowercase())
    }
}

/// A password that is being set. A common one is refused.
#[derive(Deserialize, ToSchema, Validate)]
#[garde(transparent)]
#[schema(format = Password, min_length = 10, max_length = 256)]
pub struct NewPassword(
    #[garde(length(chars, min = 10, max = 256), custom(validate_uncommon))] String,
);

impl NewPassword {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

/// A password that is being checked.
#[derive(Deserialize, ToSchema, Validate)]
#[garde(transparent)]
#[schema(format = Password, min_length = 1, max_length = 256)]
pub struct CurrentPassword(#[garde(length(chars, min = 1, max = 256))] String);

impl CurrentPassword {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    #[garde(dive)]
    pub email: EmailAddress,
    #[garde(dive)]
    pub password: NewPassword,
    /// Must be true.
    #[garde(custom(validate_accepted))]
    pub accepts_terms: bool,
    /// Must be true.
    #[garde(custom(validate_accepted))]
    pub accepts_health_data_processing: bool,
    #[garde(skip)]
    #[serde(default)]
    pub language: Language,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct EmailRequest {
    #[garde(dive)]
    pub email: EmailAddress,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct VerifyEmailRequest {
    #[garde(dive)]
    pub email: EmailAddress,
    #[garde(dive)]
    pub password: NewPassword,
    #[garde(length(equal = 6))]
    #[schema(min_length = 6, max_length = 6)]
    #[serde(deserialize_with = "trim_text")]
    pub code: String,
    #[garde(length(chars, max = 100))]
    #[schema(max_length = 100)]
    #[serde(default, deserialize_with = "trim_optional_text")]
    pub device_name: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SignInRequest {
    #[garde(dive)]
    pub email: EmailAddress,
    #[garde(dive)]
    pub password: CurrentPassword,
    #[garde(length(chars, max = 100))]
    #[schema(max_length = 100)]
    #[serde(default, deserialize_with = "trim_optional_text")]
    pub device_name: Option<String>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct RefreshSessionRequest {
    #[garde(length(min = 1, max = 128))]
    #[schema(min_length = 1, max_length = 128)]
    pub refresh_token: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ResetPasswordRequest {
    #[garde(dive)]
    pub email: EmailAddress,
    #[garde(length(equal = 6))]
    #[schema(min_length = 6, max_length = 6)]
    #[serde(deserialize_with = "trim_text")]
    pub code: String,
    #[garde(dive)]
    pub password: NewPassword,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct CheckResetCodeRequest {
    #[garde(dive)]
    pub email: EmailAddress,
    #[garde(length(equal = 6))]
    #[schema(min_length = 6, max_length = 6)]
    #[serde(deserialize_with = "trim_text")]
    pub code: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PasswordRequest {
    #[garde(dive)]
    pub password: CurrentPassword,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct ChangePasswordRequest {
    #[garde(dive)]
    pub current_password: CurrentPassword,
    #[garde(dive)]
    pub new_password: NewPassword,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceSession {
    pub id: Uuid,
    #[schema(required)]
    pub device_name: Option<String>,
    /// Whether this session made the request.
    pub is_current: bool,
    pub created_at: DateTime<Utc>,
    /// The latest renewal of the access token, which a device in use makes every 15 minutes.
    pub last_active_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionTokens {
    /// A JWT that is valid for 15 minutes.
    pub access_token: String,
    pub refresh_token: String,
    pub user: User,
}

/// Uses the mailer's parser, so that every accepted address can be written to.
fn validate_email_syntax(email: &str, _: &()) -> garde::Result {
    match email.parse::<lettre::Address>() {
        Ok(_) => Ok(()),
        Err(_) => Err(garde::Error::new("is not a valid email address")),
    }
}

fn validate_uncommon(password: &str, _: &()) -> garde::Result {
    if is_common_password(password) || is_common_password(password.to_lowercase()) {
        return Err(garde::Error::new("is too common; use several unrelated words"));
    }
    Ok(())
}

fn validate_accepted(is_accepted: &bool, _: &()) -> garde::Result {
    is_accepted.then_some(()).ok_or_else(|| garde::Error::new("must be true"))
}
