use chrono::{DateTime, Utc};
use serde_json::json;
use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::models::Pharmacy;
use super::opening_hours::Schedule;
use super::{PharmacyError, open_windows, search_index};
use crate::error::{ApiError, ApiResult};
use crate::import::Change;

pub const ROWS_PER_STATEMENT: usize = 1000;

#[derive(Clone, Default, PartialEq, sqlx::FromRow)]
pub struct PharmacyRow {
    pub id: Uuid,
    pub external_id: String,
    pub name: String,
    pub street: String,
    pub postcode: String,
    pub city: String,
    pub phone: Option<String>,
    pub lat: f64,
    pub lng: f64,
    pub timezone: String,
    pub offers_app: bool,
    pub loyalty_enabled: bool,
    /// A JSON array of `OpeningHours`.
    pub opening_hours: String,
    /// A JSON array of `OpeningException`.
    pub opening_exceptions: String,
    pub search_text: String,
    pub sort_key: String,
}

impl PharmacyRow {
    pub fn parse_schedule(&self) -> anyhow::Result<Schedule> {
        Ok(Schedule {
            timezone: self.timezone.parse()?,
            week: serde_json::from_str(&self.opening_hours)?,
            exceptions: serde_json::from_str(&self.opening_exceptions)?,
        })
    }

    pub fn has_same_schedule(&self, other: &Self) -> bool {
        self.timezone == other.timezone
            && self.opening_hours == other.opening_hours
            && self.opening_exceptions == other.opening_exceptions
    }

    pub fn set_schedule(&mut self, schedule: &Schedule) {
        self.opening_hours = json!(schedule.week).to_string();
        self.opening_exceptions = json!(schedule.exceptions).to_string();
    }
}

pub async fn get_row(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> ApiResult<PharmacyRow> {
    sqlx::query_as!(PharmacyRow, "SELECT * FROM pharmacies WHERE id = ?", pharmacy_id)
        .fetch_optional(connection)
        .await?
        .ok_or(ApiError::NotFound)
}

pub async fn lock_row(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> sqlx::Result<PharmacyRow> {
    sqlx::query_as!(PharmacyRow, "SELECT * FROM pharmacies WHERE id = ? FOR UPDATE", pharmacy_id)
        .fetch_one(connection)
        .await
}

pub async fn lock_rows_by_external_id(
    connection: &mut MySqlConnection,
    external_ids: &[&str],
) -> sqlx::Result<Vec<PharmacyRow>> {
    QueryBuilder::new("SELECT * FROM pharmacies WHERE external_id IN")
        .push_tuples(external_ids, |mut tuple, external_id| {
            tuple.push_bind(external_id);
        })
        .push("FOR UPDATE")
        .build_query_as()
        .fetch_all(connection)
        .await
}

pub async fn find_pharmacy_by_external_id(
    connection: &mut MySqlConnection,
    external_id: &str,
) -> sqlx::Result<Option<PharmacyRow>> {
    sqlx::query_as!(PharmacyRow, "SELECT * FROM pharmacies WHERE external_id = ?", external_id)
        .fetch_optional(connection)
        .await
}

/// Returns the pharmacy with its opening status at `now`.
pub async fn get_pharmacy(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Pharmacy> {
    Ok(Pharmacy::from_row(get_row(connection, pharmacy_id).await?, now)?)
}

pub async fn get_schedule(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> ApiResult<Schedule> {
    Ok(get_row(connection, pharmacy_id).await?.parse_schedule()?)
}

/// Fails unless patients may start something new at the pharmacy. Work under way does not call it.
pub async fn check_offers_app(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> ApiResult<()> {
    if !get_row(connection, pharmacy_id).await?.offers_app {
        return Err(PharmacyError::Unavailable.into());
    }
    Ok(())
}

/// The only writer of `pharmacies`, so that its two index tables stay in step with it.
pub async fn save_rows(
    connection: &mut MySqlConnection,
    changes: &[Change<PharmacyRow>],
) -> ApiResult<()> {
    QueryBuilder::new(
        "INSERT INTO pharmacies (id, external_id, name, street, postcode, city, phone, lat, lng,
                                 timezone, offers_app, loyalty_enabled, opening_hours,
                                 opening_exceptions, search_text, sort_key) ",
    )
    .push_values(changes, |mut values, Change { current: row, .. }| {
        values
            .push_bind(row.id)
            .push_bind(&row.external_id)
            .push_bind(&row.name)
            .push_bind(&row.street)
            .push_bind(&row.postcode)
            .push_bind(&row.city)
            .push_bind(&row.phone)
            .push_bind(row.lat)
            .push_bind(row.lng)
            .push_bind(&row.timezone)
            .push_bind(row.offers_app)
            .push_bind(row.loyalty_enabled)
            .push_bind(&row.opening_hours)
            .push_bind(&row.opening_exceptions)
            .push_bind(&row.search_text)
            .push_bind(&row.sort_key);
    })
    .push(
        " ON DUPLICATE KEY UPDATE
             name = VALUES(name), street = VALUES(street), postcode = VALUES(postcode),
             city = VALUES(city), phone = VALUES(phone), lat = VALUES(lat), lng = VALUES(lng),
             timezone = VALUES(timezone), offers_app = VALUES(offers_app),
             loyalty_enabled = VALUES(loyalty_enabled), opening_hours = VALUES(opening_hours),
             opening_exceptions = VALUES(opening_exceptions), search_text = VALUES(search_text),
             sort_key = VALUES(sort_key)",
    )
    .build()
    .execute(&mut *connection)
    .await?;
    search_index::update_prefixes(connection, changes).await?;
    open_windows::update_windows(connection, changes).await
}
