//! What a pharmacy offers for booking: services, weekly templates, blocked periods and slots.

mod blocked_periods;
mod errors;
mod events;
mod generation;
mod handlers;
mod local_time;
mod models;
mod preview;
mod queries;
mod slot_queries;
mod slot_sync;
mod staff_handlers;
mod staff_models;

use chrono::TimeDelta;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::blocked_periods::{
    BlockedPeriod, delete_blocked_period, list_blocked_periods, save_blocked_period,
};
pub use self::errors::SchedulingError;
pub use self::events::queue_availability_event;
pub use self::generation::HORIZON;
pub use self::local_time::{Period, get_day_period, resolve_boundary};
pub use self::models::ServiceCategory;
pub use self::slot_queries::{SlotTarget, find_slot, release_slot, reserve_slot};
pub use self::slot_sync::{generate_slots, lock_schedule, lock_schedule_shared, sync_slots};
use crate::state::AppState;

/// A slot can be booked only if it starts more than this long from now.
pub const BOOKING_NOTICE: TimeDelta = TimeDelta::hours(1);
/// A patient can cancel or reschedule until this long before the start.
pub const CANCELLATION_NOTICE: TimeDelta = TimeDelta::hours(2);

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_pharmacy_services))
        .routes(routes!(handlers::get_service_availability))
        .routes(routes!(handlers::list_service_slots))
        .routes(routes!(staff_handlers::list_staff_services))
        .routes(routes!(staff_handlers::save_service))
        .routes(routes!(staff_handlers::save_slot_template, staff_handlers::delete_slot_template))
        .routes(routes!(staff_handlers::preview_slot_template))
}
