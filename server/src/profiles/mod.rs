//! The people whose health an account follows: its holder and their dependants.

mod deletion;
mod errors;
mod events;
mod handlers;
mod models;
mod queries;
mod rules;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::errors::ProfileError;
pub use self::models::Profile;
pub use self::queries::{list_profiles, lock_owned_profile, lock_profile_exclusively};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_profiles))
        .routes(routes!(handlers::save_profile, handlers::delete_profile))
}
