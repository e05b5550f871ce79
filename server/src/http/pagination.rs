//! Keyset pagination. A cursor is the sort key of a page's last row, as JSON in base64url.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use chrono::{DateTime, NaiveDateTime, Utc};
use garde::Validate;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const DEFAULT_LIMIT: u32 = 20;
/// The start of the year 9999, the last that `DATETIME` holds.
const MAX_TIME: DateTime<Utc> = DateTime::from_timestamp(253_370_764_800, 0).unwrap();

#[derive(Deserialize, IntoParams, Validate)]
pub struct PageQuery {
    /// The maximum number of items; defaults to 20.
    #[garde(range(min = 1, max = 100))]
    #[param(minimum = 1, maximum = 100)]
    limit: Option<u32>,
    /// The `nextCursor` of the previous page.
    #[garde(length(max = 2048))]
    #[param(max_length = 2048)]
    cursor: Option<String>,
}

#[derive(Clone, Copy)]
pub enum SortOrder {
    OldestFirst,
    NewestFirst,
}

/// The sort key of a list that is ordered by an instant and then by id.
#[derive(Clone, Copy, Deserialize, Serialize)]
pub struct TimeCursor {
    /// In UTC. SQLx binds a `DateTime<Utc>` as a `TIMESTAMP`, which on MariaDB ends in 2038.
    pub time: NaiveDateTime,
    pub id: Uuid,
}

impl TimeCursor {
    pub fn new(time: DateTime<Utc>, id: Uuid) -> Self {
        Self { time: time.naive_utc(), id }
    }

    pub fn is_past_every_row(self) -> bool {
        self.time.and_utc() >= MAX_TIME
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// Null on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

impl PageQuery {
    /// Returns the SQL `LIMIT`: one row more than the page shows whether another page follows.
    pub fn get_row_limit(&self) -> u32 {
        self.limit.unwrap_or(DEFAULT_LIMIT) + 1
    }

    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let json = BASE64_URL_SAFE_NO_PAD.decode(cursor).ok();
        json.and_then(|json| serde_json::from_slice(&json).ok())
            .ok_or_else(|| ApiError::for_field("cursor", "is not a nextCursor of this list"))
    }

    /// For the first page, returns a key that precedes every row, so the SQL needs no special case.
    pub fn decode_time_cursor(&self, order: SortOrder) -> ApiResult<TimeCursor> {
        let cursor = self.decode_cursor()?.unwrap_or(match order {
            SortOrder::OldestFirst => TimeCursor::new(DateTime::UNIX_EPOCH, Uuid::nil()),
            SortOrder::NewestFirst => TimeCursor::new(MAX_TIME, Uuid::max()),
        });
        let time = cursor.time.and_utc().clamp(DateTime::UNIX_EPOCH, MAX_TIME);
        Ok(TimeCursor::new(time, cursor.id))
    }

    /// Builds the page from rows that were fetched with `get_row_limit`.
    pub fn build_page<T, Key: Serialize>(
        &self,
        mut items: Vec<T>,
        get_key: impl Fn(&T) -> Key,
    ) -> anyhow::Result<Page<T>> {
        let mut next_cursor = None;
        if items.len() == self.get_row_limit() as usize {
            items.pop();
            let json = serde_json::to_vec(&items.last().map(get_key))?;
            next_cursor = Some(BASE64_URL_SAFE_NO_PAD.encode(json));
        }
        Ok(Page { items, next_cursor })
    }
}
