//! The signed-in user's own account, its export and its erasure.

mod deletion;
mod emails;
mod encrypted_columns;
mod erasure;
mod export;
mod export_rows;
mod export_sections;
mod handlers;
mod models;
mod queries;
mod retention;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::deletion::restore_account;
pub use self::encrypted_columns::{ENCRYPTED_COLUMNS, EncryptedColumn};
pub use self::erasure::{count_overdue_erasures, erase_due_accounts};
pub use self::export_sections::EXPORT_SECTIONS;
pub use self::models::{Role, User, format_staff_name};
pub use self::queries::{get_user, is_frozen, lock_user};
pub use self::retention::purge_old_notifications;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_account, handlers::update_account, handlers::delete_account))
        .routes(routes!(handlers::estimate_account_export, handlers::export_account))
}
