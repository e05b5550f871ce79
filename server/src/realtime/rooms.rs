//! The rooms that a client can ask to join, one line for each feature that has some.

use sqlx::MySqlConnection;

use crate::auth::Caller;
use crate::error::{ApiError, ApiResult};
use crate::infra::event_bus::Room;
use crate::{messaging, pharmacies, prescriptions};

/// Returns the room named `kind:id`, or 404 if it does not exist or is not the caller's.
pub async fn authorize_room(
    connection: &mut MySqlConnection,
    caller: Caller,
    name: &str,
) -> ApiResult<Room> {
    let (kind, id) = name.split_once(':').ok_or(ApiError::NotFound)?;
    let id = id.parse().map_err(|_| ApiError::NotFound)?;
    match kind {
        messaging::ROOM_KIND => messaging::authorize_room(connection, caller, id).await,
        pharmacies::ROOM_KIND => pharmacies::authorize_room(connection, id).await,
        prescriptions::ROOM_KIND => prescriptions::authorize_room(connection, caller, id).await,
        _ => Err(ApiError::NotFound),
    }
}
