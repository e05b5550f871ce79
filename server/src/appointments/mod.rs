//! Bookings of slots: patients make and change them, and staff follow them in the agenda.

mod block_handlers;
mod booking;
mod calendar_file;
mod deletion;
mod errors;
mod events;
mod handlers;
mod models;
mod queries;
mod reminders;
mod rules;
mod staff_handlers;
mod staff_models;
mod write_queries;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::deletion::{delete_profile_appointments, release_account_appointments};
pub use self::errors::AppointmentError;
pub use self::models::Appointment;
pub use self::queries::list_next_appointments;
pub use self::reminders::send_due_reminders;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_appointments, handlers::book_appointment))
        .routes(routes!(handlers::get_appointment))
        .routes(routes!(handlers::cancel_appointment))
        .routes(routes!(handlers::reschedule_appointment))
        .routes(routes!(calendar_file::get_appointment_calendar_file))
        .routes(routes!(staff_handlers::get_agenda_week))
        .routes(routes!(staff_handlers::count_closed_day_appointments))
        .routes(routes!(staff_handlers::list_staff_appointments))
        .routes(routes!(staff_handlers::get_staff_appointment))
        .routes(routes!(staff_handlers::update_appointment_status))
        .routes(routes!(block_handlers::block_period, block_handlers::unblock_period))
        .routes(routes!(block_handlers::preview_blocked_period))
}
