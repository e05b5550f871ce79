//! Notifications: a row for each recipient, and a `notification:new` event to their sockets.

mod delivery;
mod events;
mod kinds;
mod models;
mod queries;

pub use self::delivery::{notify_pharmacy_staff, notify_user};
pub use self::kinds::NotificationKind;
