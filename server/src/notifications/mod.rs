//! Notifications: a row for each recipient, an event to their sockets, and an email as a fallback.

mod delivery;
mod email_fallback;
mod events;
mod handlers;
mod kinds;
mod models;
mod queries;
mod settings_handlers;
mod settings_queries;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::delivery::{
    delete_target_notifications, mark_target_read, notify_acting_user, notify_pharmacy_staff,
    notify_user, notify_users,
};
pub use self::email_fallback::queue_fallback_emails;
pub use self::kinds::NotificationKind;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_notifications))
        .routes(routes!(handlers::count_unread_notifications))
        .routes(routes!(handlers::mark_all_notifications_read))
        .routes(routes!(handlers::mark_notification_read))
        .routes(routes!(handlers::acknowledge_notification))
        .routes(routes!(
            settings_handlers::get_notification_settings,
            settings_handlers::update_notification_settings
        ))
}
