//! The FROM and WHERE clauses that the directory's list and its map share.

use chrono::{DateTime, Utc};
use sqlx::{MySql, MySqlConnection, QueryBuilder};

use super::geography::BoundingBox;
use super::models::PharmacyFilter;
use super::open_filter::OpenFilter;
use super::search_index::{find_prefix, is_selective, split_words};
use crate::error::ApiResult;
use crate::scheduling::ServiceCategory;

pub struct SearchCriteria {
    words: Vec<String>,
    has_only_punctuation: bool,
    requires_loyalty: bool,
    service_category: Option<ServiceCategory>,
    open_filter: Option<OpenFilter>,
}

/// The rows that a query reads first.
#[derive(Clone, Copy)]
pub enum Source<'criteria> {
    Pharmacies,
    /// The prefix table's entries for a prefix, as `s`, which are in name order.
    Prefix(&'criteria str),
    OpenWindows(&'criteria OpenFilter),
}

impl SearchCriteria {
    pub async fn load(
        connection: &mut MySqlConnection,
        filter: &PharmacyFilter,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        let words = split_words(&filter.search);
        let open_filter =
            if filter.open_now { Some(OpenFilter::load(connection, now).await?) } else { None };
        Ok(Self {
            has_only_punctuation: words.is_empty() && !filter.search.trim().is_empty(),
            words,
            requires_loyalty: filter.loyalty,
            service_category: filter.service,
            open_filter,
        })
    }

    pub fn choose_name_source(&self) -> Source<'_> {
        self.choose_source(|_| true)
    }

    /// Every entry of the word would be sorted, so a common word is left to the position indexes.
    pub fn choose_position_source(&self) -> Source<'_> {
        self.choose_source(is_selective)
    }

    fn choose_source(&self, is_usable: fn(&str) -> bool) -> Source<'_> {
        let usable_words =
            self.words.iter().filter(|word| is_usable(word) && find_prefix(word).is_some());
        let word = usable_words.max_by_key(|word| (is_selective(word), word.len()));
        match (&self.open_filter, word.and_then(|word| find_prefix(word))) {
            (Some(filter), _) if filter.is_selective => Source::OpenWindows(filter),
            (_, Some(prefix)) => Source::Prefix(prefix),
            (_, None) => Source::Pharmacies,
        }
    }

    /// Appends the FROM and WHERE clauses, in which `pharmacies` is `p`. MySQL tests the conditions
    /// in their order, so the cheapest come first.
    pub fn push_clauses(
        &self,
        query: &mut QueryBuilder<MySql>,
        source: Source,
        bounds: Option<BoundingBox>,
    ) {
        match source {
            // MySQL can prefer that index to those of the position, and then sorts every match.
            Source::Pharmacies if bounds.is_some() => query
                .push(" FROM pharmacies p IGNORE INDEX (pharmacies_loyalty_sort_key) WHERE TRUE"),
            Source::Pharmacies => query.push(" FROM pharmacies p WHERE TRUE"),
            Source::Prefix(prefix) => {
                query.push(" FROM pharmacy_search_prefixes s");
                query.push(" STRAIGHT_JOIN pharmacies p ON p.id = s.pharmacy_id");
                query.push(" WHERE s.prefix = ").push_bind(prefix)
            }
            Source::OpenWindows(filter) => {
                filter.push_table(query.push(" FROM "));
                query.push(" o STRAIGHT_JOIN pharmacies p ON p.id = o.pharmacy_id WHERE TRUE")
            }
        };
        if self.has_only_punctuation {
            query.push(" AND FALSE");
        }
        if let Some(BoundingBox { lat, lng }) = bounds {
            for (column, range) in [("p.lat", lat), ("p.lng", lng)] {
                query.push(format_args!(" AND {column} BETWEEN ")).push_bind(range.start());
                query.push(" AND ").push_bind(range.end());
            }
        }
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
        if let Some(filter) = self.open_filter.as_ref().filter(|filter| !filter.is_selective) {
            filter.push_condition(query.push(" AND "));
        }
    }
}
