//! Sign-up, sign-in, sessions, and the extractors that identify a caller.

mod codes;
mod emails;
mod errors;
mod events;
mod extractors;
mod models;
mod password_hasher;
mod password_reset_handlers;
mod queries;
mod session_handlers;
mod sessions;
mod sign_up_handlers;
mod signing_key;
mod staff_invitation;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::errors::AuthError;
pub use self::events::SessionEvent;
pub use self::extractors::{Caller, Patient, Pharmacist};
pub use self::models::EmailAddress;
pub use self::password_hasher::PasswordHasher;
pub use self::sessions::check_session;
pub use self::signing_key::SigningKey;
pub use self::staff_invitation::{StaffInvitation, invite_staff};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_up_handlers::sign_up))
        .routes(routes!(sign_up_handlers::resend_code))
        .routes(routes!(sign_up_handlers::verify_email))
        .routes(routes!(session_handlers::sign_in))
        .routes(routes!(session_handlers::refresh_session))
        .routes(routes!(session_handlers::sign_out))
        .routes(routes!(password_reset_handlers::request_password_reset))
        .routes(routes!(password_reset_handlers::reset_password))
}
