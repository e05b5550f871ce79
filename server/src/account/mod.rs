//! The signed-in user's own account.

mod handlers;
mod models;
mod queries;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::models::{Role, User, format_staff_name};
pub use self::queries::{get_user, lock_user};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(handlers::get_account, handlers::update_account))
}
