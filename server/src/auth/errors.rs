use axum::http::StatusCode;
use chrono::TimeDelta;
use serde_json::json;

use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum AuthError {
    #[error("The access token is missing or invalid")]
    Unauthenticated,
    #[error("The access token has expired")]
    TokenExpired,
    #[error("The session has expired")]
    SessionExpired,
    #[error("The session was revoked")]
    SessionRevoked,
    #[error("The email or the password is incorrect")]
    InvalidCredentials,
    #[error("The password is incorrect")]
    WrongPassword,
    #[error("The account is locked after too many failed attempts")]
    AccountLocked { retry_after: TimeDelta },
    #[error("Account scheduled for deletion")]
    AccountScheduledForDeletion,
    #[error("The email is not verified")]
    EmailNotVerified,
    #[error("The code is incorrect, expired or already used")]
    InvalidCode,
}

impl AuthError {
    pub fn to_body(&self) -> ErrorBody {
        let build_body = |status, code| ErrorBody::new(status, code, self);
        match self {
            Self::Unauthenticated => build_body(StatusCode::UNAUTHORIZED, "unauthenticated"),
            Self::TokenExpired => build_body(StatusCode::UNAUTHORIZED, "token_expired"),
            Self::SessionExpired => build_body(StatusCode::UNAUTHORIZED, "session_expired"),
            Self::SessionRevoked => build_body(StatusCode::UNAUTHORIZED, "session_revoked"),
            Self::InvalidCredentials => build_body(StatusCode::UNAUTHORIZED, "invalid_credentials"),
            Self::WrongPassword => build_body(StatusCode::FORBIDDEN, "wrong_password"),
            Self::AccountLocked { retry_after } => {
                let seconds = retry_after.as_seconds_f64().ceil() as i64;
                build_body(StatusCode::LOCKED, "account_locked")
                    .with_details(json!({ "retryAfterSeconds": seconds }))
            }
            Self::AccountScheduledForDeletion => {
                build_body(StatusCode::FORBIDDEN, "account_scheduled_for_deletion")
            }
            Self::EmailNotVerified => build_body(StatusCode::FORBIDDEN, "email_not_verified"),
            Self::InvalidCode => build_body(StatusCode::UNPROCESSABLE_ENTITY, "invalid_code"),
        }
    }
}
