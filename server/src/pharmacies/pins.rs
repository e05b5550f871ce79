//! The positions that the directory's map shows.

use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::{MySqlConnection, QueryBuilder};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::geography::BoundingBox;
use super::search_criteria::SearchCriteria;
use crate::http::Page;

const DEFAULT_LIMIT: usize = 100;
/// With each value of `sample_level` listed, the index also narrows the latitude.
const SAMPLE_LEVELS: &str = "1, 2, 3, 4, 5, 6, 7, 8, 9, 10";

#[derive(Serialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct PharmacyPin {
    id: Uuid,
    lat: f64,
    lng: f64,
    offers_app: bool,
}

#[derive(Deserialize, IntoParams, Validate)]
pub struct PinQuery {
    /// The lowest longitude. An absent edge is that of the world.
    #[garde(inner(custom(validate_edge)))]
    west: Option<f64>,
    #[garde(inner(custom(validate_edge)))]
    south: Option<f64>,
    #[garde(inner(custom(validate_edge)))]
    east: Option<f64>,
    #[garde(inner(custom(validate_edge)))]
    north: Option<f64>,
    /// The maximum number of items; defaults to 100.
    #[garde(range(min = 1, max = 1000))]
    #[param(minimum = 1, maximum = 1000)]
    limit: Option<usize>,
    /// The `nextCursor` of the previous page.
    #[garde(skip)]
    cursor: Option<Uuid>,
}

impl PinQuery {
    fn to_bounds(&self) -> BoundingBox {
        BoundingBox {
            lat: self.south.unwrap_or(-90.0)..=self.north.unwrap_or(90.0),
            lng: self.west.unwrap_or(-180.0)..=self.east.unwrap_or(180.0),
        }
    }
}

fn validate_edge(degrees: &f64, _: &()) -> garde::Result {
    degrees.is_finite().then_some(()).ok_or_else(|| garde::Error::new("must be a finite number"))
}

pub async fn list_pins(
    connection: &mut MySqlConnection,
    criteria: &SearchCriteria,
    pin_query: &PinQuery,
) -> sqlx::Result<Page<PharmacyPin>> {
    let limit = pin_query.limit.unwrap_or(DEFAULT_LIMIT);
    let mut query = QueryBuilder::new("SELECT p.id, p.lat, p.lng, p.offers_app");
    criteria.push_clauses(
        &mut query,
        criteria.choose_position_source(),
        Some(pin_query.to_bounds()),
    );
    query.push(format_args!(" AND p.sample_level IN ({SAMPLE_LEVELS})"));
    if let Some(last_id) = pin_query.cursor {
        query.push(" AND (p.sample_level, p.lat, p.id) > ");
        query.push("(SELECT sample_level, lat, id FROM pharmacies WHERE id = ");
        query.push_bind(last_id).push(")");
    }
    query.push(" ORDER BY p.sample_level, p.lat, p.id LIMIT ").push_bind(limit as u64 + 1);

    let mut items: Vec<PharmacyPin> = query.build_query_as().fetch_all(connection).await?;
    let next_cursor = (items.len() > limit).then(|| items[limit - 1].id.to_string());
    items.truncate(limit);
    Ok(Page { items, next_cursor })
}
