//! The directory's list. Its SQL depends on the filters, so it is built at run time.

use serde::{Deserialize, Serialize};
use sqlx::{MySql, MySqlConnection, QueryBuilder};

use super::geography::{BoundingBox, Position};
use super::queries::PharmacyRow;
use super::search_criteria::{SearchCriteria, Source};

/// A search by distance sorts the matches of the narrowest ring past its cursor that fills a page.
const RING_WIDTHS_METERS: [u32; 5] = [1_500, 6_000, 25_000, 100_000, 400_000];

/// The sort key of the list. The default precedes every row.
#[derive(Default, Deserialize, PartialEq, Serialize)]
pub struct SearchCursor {
    /// 0 in alphabetical order.
    distance_meters: u32,
    sort_key: String,
}

#[derive(sqlx::FromRow)]
pub struct SearchRow {
    #[sqlx(flatten)]
    pub pharmacy: PharmacyRow,
    #[sqlx(default)]
    pub distance_meters: Option<u32>,
}

impl SearchRow {
    pub fn get_cursor(&self) -> SearchCursor {
        SearchCursor {
            distance_meters: self.distance_meters.unwrap_or(0),
            sort_key: self.pharmacy.sort_key.clone(),
        }
    }
}

/// Lists up to `row_limit` matches after `cursor`.
pub struct Search {
    pub criteria: SearchCriteria,
    pub cursor: SearchCursor,
    pub row_limit: u32,
}

impl Search {
    pub async fn list_by_name(
        &self,
        connection: &mut MySqlConnection,
    ) -> sqlx::Result<Vec<SearchRow>> {
        let source = self.criteria.choose_name_source();
        let column = if matches!(source, Source::Prefix(_)) { "s.sort_key" } else { "p.sort_key" };
        let mut query = QueryBuilder::new("SELECT p.*");
        self.criteria.push_clauses(&mut query, source, None);
        query.push(format_args!(" AND {column} > ")).push_bind(&self.cursor.sort_key);
        query.push(format_args!(" ORDER BY {column} LIMIT ")).push_bind(self.row_limit);
        query.build_query_as().fetch_all(connection).await
    }

    pub async fn list_by_distance(
        &self,
        connection: &mut MySqlConnection,
        origin: Position,
    ) -> sqlx::Result<Vec<SearchRow>> {
        let radius_meters = match self.criteria.choose_position_source() {
            Source::Pharmacies => self.find_radius(connection, origin).await?,
            Source::Prefix(_) | Source::OpenWindows(_) => None,
        };
        // Only the ids are sorted, so that the whole rows are read for one page.
        let mut query = QueryBuilder::new("SELECT p.*, distance_meters FROM (SELECT p.id, ");
        push_distance(&mut query, origin).push(" AS distance_meters");
        self.push_ring_clauses(&mut query, origin, radius_meters);
        query.push(" ORDER BY distance_meters, p.sort_key LIMIT ").push_bind(self.row_limit);
        query.push(") page JOIN pharmacies p USING (id) ORDER BY distance_meters, p.sort_key");
        query.build_query_as().fetch_all(connection).await
    }

    /// Returns the outer radius of the narrowest ring with `row_limit` matches.
    async fn find_radius(
        &self,
        connection: &mut MySqlConnection,
        origin: Position,
    ) -> sqlx::Result<Option<u32>> {
        // CASE stops at the first ring that is full.
        let mut query = QueryBuilder::new("SELECT CAST(CASE");
        for width in RING_WIDTHS_METERS {
            let radius_meters = self.cursor.distance_meters.saturating_add(width);
            self.push_ring_clauses(query.push(" WHEN (SELECT TRUE"), origin, Some(radius_meters));
            query.push(" LIMIT 1 OFFSET ").push_bind(self.row_limit - 1);
            query.push(") THEN ").push_bind(radius_meters);
        }
        query.push(" END AS UNSIGNED)").build_query_scalar().fetch_one(connection).await
    }

    /// Keeps the matches after the cursor and, if it is set, within `radius_meters`.
    fn push_ring_clauses(
        &self,
        query: &mut QueryBuilder<MySql>,
        origin: Position,
        radius_meters: Option<u32>,
    ) {
        let bounds = radius_meters.map(|radius| BoundingBox::from_circle(origin, radius));
        self.criteria.push_clauses(query, self.criteria.choose_position_source(), bounds);
        if let Some(radius_meters) = radius_meters {
            // A row in a corner of the box can be further away than one outside the box.
            push_distance(query.push(" AND "), origin).push(" <= ").push_bind(radius_meters);
        }
        if self.cursor == SearchCursor::default() {
            return;
        }
        push_distance(query.push(" AND ("), origin).push(", p.sort_key) > (");
        query.push_bind(self.cursor.distance_meters).push(", ");
        query.push_bind(&self.cursor.sort_key).push(")");
    }
}

fn push_distance(query: &mut QueryBuilder<MySql>, origin: Position) -> &mut QueryBuilder<MySql> {
    query.push("CAST(ST_Distance_Sphere(POINT(p.lng, p.lat), POINT(");
    query.push_bind(origin.lng).push(", ").push_bind(origin.lat).push(")) AS UNSIGNED)")
}
