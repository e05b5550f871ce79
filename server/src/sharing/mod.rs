//! What pharmacists may see of a health record, and the log of what they saw.

mod access_log;
mod consent_queries;
mod disclosure;
mod events;
mod handlers;
mod models;
mod staff_handlers;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::access_log::{delete_expired_accesses, record_access};
pub use self::events::queue_record_change_events;
pub use self::models::AccessSubject;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_consents, handlers::save_consent))
        .routes(routes!(handlers::list_consent_changes))
        .routes(routes!(handlers::list_access_log))
        .routes(routes!(staff_handlers::get_shared_record))
}
