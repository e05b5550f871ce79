//! One conversation between each patient and each pharmacy's team.

mod delivery;
mod events;
mod handlers;
mod message_handlers;
mod message_queries;
mod models;
mod queries;
mod reply_handlers;
mod reply_queries;
mod staff_handlers;
mod summaries;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::events::{ROOM_KIND, authorize_room};
pub use self::summaries::count_unread_messages;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_threads, handlers::open_thread))
        .routes(routes!(handlers::get_thread))
        .routes(routes!(handlers::mark_thread_read))
        .routes(routes!(message_handlers::list_messages, message_handlers::send_message))
        .routes(routes!(message_handlers::send_image_message))
        .routes(routes!(message_handlers::get_message_image))
        .routes(routes!(staff_handlers::list_staff_threads, staff_handlers::open_staff_thread))
        .routes(routes!(staff_handlers::count_staff_threads))
        .routes(routes!(staff_handlers::resolve_thread))
        .routes(routes!(reply_handlers::list_saved_replies))
        .routes(routes!(reply_handlers::save_reply, reply_handlers::delete_saved_reply))
}
