use sqlx::MySqlConnection;
use uuid::Uuid;

use super::PharmacyError;
use super::import::PharmacyRecord;
use super::models::{Pharmacy, PharmacyFilter};
use crate::error::{ApiError, ApiResult};
use crate::infra::search::{build_like_pattern, normalize_search_text};

pub async fn search_pharmacies(
    connection: &mut MySqlConnection,
    filter: &PharmacyFilter,
    (cursor_name, cursor_id): (String, Uuid),
    row_limit: u32,
) -> sqlx::Result<Vec<Pharmacy>> {
    sqlx::query_as!(
        Pharmacy,
        "SELECT id, name, street, postcode, city, phone, lat, lng, timezone, offers_app,
                loyalty_enabled
         FROM pharmacies
         WHERE search_text LIKE ? AND (name > ? OR (name = ? AND id > ?))
         ORDER BY name, id
         LIMIT ?",
        build_like_pattern(&filter.search),
        cursor_name,
        cursor_name,
        cursor_id,
        row_limit,
    )
    .fetch_all(connection)
    .await
}

pub async fn find_pharmacy(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> sqlx::Result<Option<Pharmacy>> {
    sqlx::query_as!(
        Pharmacy,
        "SELECT id, name, street, postcode, city, phone, lat, lng, timezone, offers_app,
                loyalty_enabled
         FROM pharmacies WHERE id = ?",
        pharmacy_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_pharmacy_by_external_id(
    connection: &mut MySqlConnection,
    external_id: &str,
) -> sqlx::Result<Option<Pharmacy>> {
    let pharmacy_id =
        sqlx::query_scalar!("SELECT id FROM pharmacies WHERE external_id = ?", external_id)
            .fetch_optional(&mut *connection)
            .await?;
    match pharmacy_id {
        Some(pharmacy_id) => find_pharmacy(connection, pharmacy_id).await,
        None => Ok(None),
    }
}

/// Fails unless patients may use the pharmacy's services.
pub async fn check_offers_app(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> ApiResult<()> {
    let pharmacy = find_pharmacy(connection, pharmacy_id).await?.ok_or(ApiError::NotFound)?;
    if !pharmacy.offers_app {
        return Err(PharmacyError::Unavailable.into());
    }
    Ok(())
}

/// A pharmacy with a known `external_id` keeps its id.
pub async fn upsert_pharmacy(
    connection: &mut MySqlConnection,
    record: &PharmacyRecord,
) -> sqlx::Result<()> {
    let searchable_fields = [&record.name, &record.street, &record.postcode, &record.city];
    let search_text = normalize_search_text(&searchable_fields.map(String::as_str).join(" "));
    sqlx::query!(
        "INSERT INTO pharmacies (id, external_id, name, street, postcode, city, phone, lat, lng,
                                 timezone, offers_app, loyalty_enabled, search_text)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
         ON DUPLICATE KEY UPDATE
             name = VALUES(name), street = VALUES(street), postcode = VALUES(postcode),
             city = VALUES(city), phone = VALUES(phone), lat = VALUES(lat), lng = VALUES(lng),
             timezone = VALUES(timezone), offers_app = VALUES(offers_app),
             loyalty_enabled = VALUES(loyalty_enabled), search_text = VALUES(search_text)",
        Uuid::now_v7(),
        record.external_id,
        record.name,
        record.street,
        record.postcode,
        record.city,
        record.phone,
        record.lat,
        record.lng,
        record.timezone,
        record.offers_app,
        record.loyalty_enabled,
        search_text,
    )
    .execute(connection)
    .await?;
    Ok(())
}
