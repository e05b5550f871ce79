//! Scanned prescriptions: patients store and send them, and staff prepare them.

mod errors;
mod events;
mod handlers;
mod models;
mod page_handlers;
mod page_queries;
mod pickup_codes;
mod preparation_time;
mod profile_deletion;
mod progress_handlers;
mod queries;
mod reminders;
mod renewal_handlers;
mod renewal_queries;
mod rows;
mod staff_handlers;
mod staff_models;
mod staff_queries;
mod status;
mod status_queries;
mod status_queue;
mod status_transitions;
mod views;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::errors::PrescriptionError;
pub use self::events::{ROOM_KIND, authorize_room};
pub use self::models::PrescriptionSummary;
pub use self::pickup_codes::check_uncollected;
pub use self::profile_deletion::delete_profile_prescriptions;
pub use self::queries::has_prescriptions;
pub use self::reminders::{send_collection_reminders, send_renewal_reminders};
pub use self::rows::{PrescriptionRow, get_prescription};
pub use self::status::PrescriptionStatus;
pub use self::status_queue::StatusQueue;
pub use self::status_transitions::StatusChange;
pub use self::views::{list_active_prescriptions, list_due_renewals};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_prescriptions, handlers::create_prescription))
        .routes(routes!(handlers::get_prescription, handlers::delete_prescription))
        .routes(routes!(handlers::send_prescription))
        .routes(routes!(handlers::cancel_prescription))
        .routes(routes!(renewal_handlers::repeat_prescription))
        .routes(routes!(renewal_handlers::set_prescription_renewal))
        .routes(routes!(preparation_time::get_preparation_time))
        .routes(routes!(progress_handlers::set_prescription_ready_by))
        .routes(routes!(progress_handlers::add_prescription_notice))
        .routes(routes!(page_handlers::upload_prescription_page))
        .routes(routes!(page_handlers::get_prescription_page))
        .routes(routes!(page_handlers::get_staff_prescription_page))
        .routes(routes!(staff_handlers::list_staff_prescriptions))
        .routes(routes!(staff_handlers::count_staff_prescriptions))
        .routes(routes!(staff_handlers::get_staff_prescription))
        .routes(routes!(staff_handlers::update_prescription_status))
}
