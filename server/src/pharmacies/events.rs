use serde::Serialize;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::queries;
use crate::error::ApiResult;
use crate::infra::event_bus::Room;

/// The room of a pharmacy's public information. `pharmacy:<id>` is for its staff only.
pub const ROOM_KIND: &str = "directory";

#[derive(Serialize)]
#[serde(tag = "type", rename_all_fields = "camelCase")]
pub enum PharmacyEvent {
    #[serde(rename = "pharmacy:updated")]
    Updated { pharmacy_id: Uuid },
    #[serde(rename = "favourite:updated")]
    FavouriteUpdated { pharmacy_id: Option<Uuid> },
}

/// Any signed-in user may join the room of a pharmacy that exists.
pub async fn authorize_room(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> ApiResult<Room> {
    let row = queries::get_row(connection, pharmacy_id).await?;
    Ok(Room::new(ROOM_KIND, row.id))
}

/// Returns the audience of a change to a pharmacy's public information.
pub fn list_directory_rooms(pharmacy_id: Uuid) -> [Room; 2] {
    [Room::for_pharmacy(pharmacy_id), Room::new(ROOM_KIND, pharmacy_id)]
}
