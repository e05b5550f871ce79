//! The directory's list and pins. Their SQL depends on the filters, so it is built at run time.

use chrono::{DateTime, Utc};
use futures_util::TryStreamExt;
use serde::{Deserialize, Serialize};
use sqlx::{MySql, MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::geography::{BoundingBox, Position};
use super::models::{Pharmacy, PharmacyFilter, PharmacyPins};
use super::open_windows::OpenCandidates;
use super::opening_hours::OpeningState;
use super::queries::PharmacyRow;
use super::search_index::{get_prefix, is_indexed, is_selective, split_words};
use crate::error::ApiResult;
use crate::scheduling::ServiceCategory;

/// A search by distance looks this far past its cursor, then further, until its page is full.
const RING_WIDTHS_METERS: [u32; 5] = [1_500, 6_000, 25_000, 100_000, 400_000];

/// The sort key of the list. The default precedes every row.
#[derive(Clone, Default, Deserialize, Serialize)]
pub struct SearchCursor {
    /// 0 in alphabetical order.
    distance_meters: u32,
    sort_key: String,
}

#[derive(sqlx::FromRow)]
struct SearchRow {
    #[sqlx(flatten)]
    pharmacy: PharmacyRow,
    #[sqlx(default)]
    distance_meters: Option<u32>,
}

pub struct Search {
    words: Vec<String>,
    has_only_punctuation: bool,
    requires_loyalty: bool,
    service_category: Option<ServiceCategory>,
    open_candidates: Option<OpenCandidates>,
    origin: Option<Position>,
    now: DateTime<Utc>,
}

impl Search {
    pub async fn new(
        connection: &mut MySqlConnection,
        filter: &PharmacyFilter,
        origin: Option<Position>,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        let words = split_words(&filter.search);
        let open_candidates =
            if filter.open_now { Some(OpenCandidates::load(connection, now).await?) } else { None };
        Ok(Self {
            has_only_punctuation: words.is_empty() && !filter.search.trim().is_empty(),
            words,
            requires_loyalty: filter.loyalty,
            service_category: filter.service,
            open_candidates,
            origin,
            now,
        })
    }

    /// Returns up to `row_limit` matches after `cursor`, each with its own cursor.
    pub async fn list_pharmacies(
        &self,
        connection: &mut MySqlConnection,
        mut cursor: SearchCursor,
        row_limit: usize,
    ) -> ApiResult<Vec<(Pharmacy, SearchCursor)>> {
        let mut matches = Vec::new();
        for radius_meters in self.list_radii(&cursor) {
            // A candidate that a dated closure rules out leaves room, which the next rows fill.
            let mut has_more_rows = true;
            while has_more_rows && matches.len() < row_limit {
                let mut query = match self.origin {
                    Some(origin) => self.build_distance_query(&cursor, origin, radius_meters),
                    None => self.build_name_query(&cursor),
                };
                query.push(" LIMIT ").push_bind(row_limit as u64);
                let rows: Vec<SearchRow> =
                    query.build_query_as().fetch_all(&mut *connection).await?;
                has_more_rows = rows.len() == row_limit;
                for SearchRow { pharmacy: row, distance_meters } in rows {
                    cursor.distance_meters = distance_meters.unwrap_or(0);
                    cursor.sort_key.clone_from(&row.sort_key);
                    let pharmacy =
                        Pharmacy { distance_meters, ..Pharmacy::from_row(row, self.now)? };
                    if self.matches_state(pharmacy.opening_status.state) {
                        matches.push((pharmacy, cursor.clone()));
                    }
                }
            }
        }
        matches.truncate(row_limit);
        Ok(matches)
    }

    pub async fn list_pins(&self, connection: &mut MySqlConnection) -> ApiResult<PharmacyPins> {
        let mut pins = PharmacyPins::default();
        let mut add_pin = |(id, lat, lng, offers_app): (Uuid, f64, f64, bool)| {
            pins.ids.push(id);
            pins.lats.push(lat as f32);
            pins.lngs.push(lng as f32);
            pins.offers_app.push(offers_app);
        };
        let mut query = QueryBuilder::new("SELECT p.id, p.lat, p.lng, p.offers_app");
        self.push_filters(&mut query);
        if self.open_candidates.is_some() {
            // Only a dated exception can close a candidate, so the other rows need no schedule.
            query.push(" AND p.opening_exceptions = '[]'");
            let mut exception_query = QueryBuilder::new("SELECT p.*");
            self.push_filters(&mut exception_query);
            exception_query.push(" AND p.opening_exceptions <> '[]'");
            let mut rows = exception_query.build_query_as::<PharmacyRow>().fetch(&mut *connection);
            while let Some(row) = rows.try_next().await? {
                if self.matches_state(row.parse_schedule()?.get_status(self.now).state) {
                    add_pin((row.id, row.lat, row.lng, row.offers_app));
                }
            }
        }
        let mut rows = query.build_query_as().fetch(connection);
        while let Some(row) = rows.try_next().await? {
            add_pin(row);
        }
        Ok(pins)
    }

    fn matches_state(&self, state: OpeningState) -> bool {
        self.open_candidates.is_none() || state == OpeningState::Open
    }

    /// Returns the word to look up in the prefix table. In distance order every match of that word
    /// is sorted, so a common word is left to the position index.
    fn choose_indexed_word(&self) -> Option<&String> {
        let indexed_words = self.words.iter().filter(|word| is_indexed(word));
        let word = indexed_words.max_by_key(|word| (is_selective(word), word.len()));
        word.filter(|word| self.origin.is_none() || is_selective(word))
    }

    /// `None` is a search without a radius.
    fn list_radii(&self, cursor: &SearchCursor) -> Vec<Option<u32>> {
        let has_few_candidates = self.choose_indexed_word().is_some()
            || matches!(self.open_candidates, Some(OpenCandidates::Few(_)));
        if self.origin.is_none() || has_few_candidates {
            return vec![None];
        }
        let radii = RING_WIDTHS_METERS.map(|width| cursor.distance_meters.checked_add(width));
        radii.into_iter().chain([None]).collect()
    }

    fn build_name_query(&self, cursor: &SearchCursor) -> QueryBuilder<MySql> {
        let column = if self.choose_indexed_word().is_some() { "s.sort_key" } else { "p.sort_key" };
        let mut query = QueryBuilder::new("SELECT p.*");
        self.push_filters(&mut query);
        query.push(format_args!(" AND {column} > ")).push_bind(&cursor.sort_key);
        query.push(format_args!(" ORDER BY {column}"));
        query
    }

    fn build_distance_query(
        &self,
        cursor: &SearchCursor,
        origin: Position,
        radius_meters: Option<u32>,
    ) -> QueryBuilder<MySql> {
        let mut query =
            QueryBuilder::new("SELECT p.*, CAST(ST_Distance_Sphere(POINT(p.lng, p.lat), POINT(");
        query.push_bind(origin.lng).push(", ").push_bind(origin.lat);
        query.push(")) AS UNSIGNED) AS distance_meters");
        self.push_filters(&mut query);
        if let Some(radius_meters) = radius_meters {
            let bounds = BoundingBox::from_circle(origin, radius_meters);
            for (column, range) in [("p.lat", bounds.lat), ("p.lng", bounds.lng)] {
                query.push(format_args!(" AND {column} BETWEEN ")).push_bind(range.start());
                query.push(" AND ").push_bind(range.end());
            }
        }
        // A row in a corner of the box can be further away than one outside the box.
        query.push(" HAVING distance_meters <= ").push_bind(radius_meters.unwrap_or(u32::MAX));
        query.push(" AND (distance_meters, p.sort_key) > (").push_bind(cursor.distance_meters);
        query.push(", ").push_bind(&cursor.sort_key);
        query.push(") ORDER BY distance_meters, p.sort_key");
        query
    }

    /// Appends the FROM and WHERE clauses.
    fn push_filters(&self, query: &mut QueryBuilder<MySql>) {
        match self.choose_indexed_word() {
            Some(word) => query
                .push(
                    " FROM pharmacy_search_prefixes s
                      STRAIGHT_JOIN pharmacies p ON p.id = s.pharmacy_id
                      WHERE s.prefix = ",
                )
                .push_bind(get_prefix(word)),
            None if self.has_only_punctuation => query.push(" FROM pharmacies p WHERE FALSE"),
            None => query.push(" FROM pharmacies p WHERE TRUE"),
        };
        for word in &self.words {
            query.push(" AND p.search_text LIKE ").push_bind(format!("% {word}%"));
        }
        if self.requires_loyalty {
            query.push(" AND p.loyalty_enabled = TRUE");
        }
        if let Some(category) = self.service_category {
            query.push(
                " AND p.offers_app = TRUE
                  AND p.id IN (SELECT pharmacy_id FROM services WHERE active = TRUE AND category = ",
            );
            query.push_bind(category).push(")");
        }
        if let Some(candidates) = &self.open_candidates {
            candidates.push_condition(query.push(" AND "));
        }
    }
}
