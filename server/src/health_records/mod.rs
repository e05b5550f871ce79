//! Each profile's treatments, dose logs, allergies and health entries, which phones also edit offline.

mod dose_handlers;
mod dose_models;
mod dose_queries;
mod edit_handlers;
mod edits;
mod entry_values;
mod errors;
mod events;
mod fields;
mod handlers;
mod models;
mod queries;
mod save_request;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::errors::HealthRecordError;
pub use self::fields::HealthRecordContent;
pub use self::models::{HealthCategory, HealthRecord};
pub use self::queries::list_profile_records;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_health_record_changes))
        .routes(routes!(dose_handlers::list_dose_logs, dose_handlers::save_dose_log))
        .routes(routes!(handlers::list_treatments))
        .routes(routes!(handlers::list_allergies))
        .routes(routes!(handlers::list_health_entries))
        .routes(routes!(edit_handlers::save_treatment, edit_handlers::delete_treatment))
        .routes(routes!(edit_handlers::save_allergy, edit_handlers::delete_allergy))
        .routes(routes!(edit_handlers::save_health_entry, edit_handlers::delete_health_entry))
}
