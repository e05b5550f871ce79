//! Sign-up, sign-in, sessions, and the extractors that identify a caller.

mod codes;
mod device_handlers;
mod emails;
mod errors;
mod events;
mod extractors;
mod lockout;
mod models;
mod password_confirmation;
mod password_handlers;
mod password_hasher;
mod password_reset_handlers;
mod queries;
mod response_time;
mod retention;
mod session_checker;
mod session_handlers;
mod sessions;
mod sign_up_handlers;
mod signing_key;
mod staff_invitation;

use axum::middleware::from_fn;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::errors::AuthError;
pub use self::events::SessionEvent;
pub use self::extractors::{Caller, Patient, Pharmacist};
pub use self::lockout::{PasswordCheckMutexes, delete_expired_lockouts};
pub use self::models::{EmailAddress, PasswordRequest};
pub use self::password_confirmation::confirm_password;
pub use self::password_hasher::PasswordHasher;
pub use self::retention::{
    erase_user, purge_ended_sessions, purge_old_codes, purge_unverified_accounts,
};
pub use self::session_checker::SessionChecker;
pub use self::sessions::revoke_user_sessions;
pub use self::signing_key::SigningKey;
pub use self::staff_invitation::{StaffInvitation, invite_staff};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    let emailed_code_routes = OpenApiRouter::new()
        .routes(routes!(sign_up_handlers::sign_up))
        .routes(routes!(sign_up_handlers::resend_code))
        .routes(routes!(sign_up_handlers::verify_email))
        .routes(routes!(password_reset_handlers::request_password_reset))
        .routes(routes!(password_reset_handlers::check_reset_code))
        .routes(routes!(password_reset_handlers::reset_password))
        .route_layer(from_fn(response_time::pad_response_time));

    OpenApiRouter::new()
        .merge(emailed_code_routes)
        .routes(routes!(session_handlers::sign_in))
        .routes(routes!(session_handlers::refresh_session))
        .routes(routes!(session_handlers::sign_out))
        .routes(routes!(password_handlers::check_password))
        .routes(routes!(password_handlers::change_password))
        .routes(routes!(device_handlers::list_sessions))
        .routes(routes!(device_handlers::revoke_session))
}
