//! The check of a session's row, which every request starts with.

use chrono::{DateTime, Utc};
use sqlx::QueryBuilder;
use uuid::Uuid;

use super::sessions::{SESSION_IDLE_TIMEOUT, SessionEndReason};
use super::{AuthError, Caller};
use crate::error::ApiResult;
use crate::infra::batch_queue::BatchQueue;
use crate::infra::database::Database;

const CONCURRENT_BATCH_COUNT: usize = 1;

#[derive(Clone, Copy, sqlx::FromRow)]
struct SessionRow {
    id: Uuid,
    user_id: Uuid,
    pharmacy_id: Option<Uuid>,
    refreshed_at: DateTime<Utc>,
    end_reason: Option<SessionEndReason>,
}

/// Concurrent checks share one query. It starts after each of them did, so a check sees every
/// revocation that was committed before it.
pub struct SessionChecker(BatchQueue<Uuid, Option<SessionRow>>);

impl SessionChecker {
    pub fn start(database: Database) -> Self {
        Self(BatchQueue::start(CONCURRENT_BATCH_COUNT, move |ids| find_rows(database.clone(), ids)))
    }

    /// Returns the session's user, or the error that says why the session is over. It takes a
    /// connection from the pool, so the caller must hold none.
    pub async fn check_session(&self, session_id: Uuid, now: DateTime<Utc>) -> ApiResult<Caller> {
        let row = self.0.run_call(session_id).await?.ok_or(AuthError::SessionRevoked)?;
        if let Some(reason) = row.end_reason {
            return Err(AuthError::from(reason).into());
        }
        if row.refreshed_at + SESSION_IDLE_TIMEOUT <= now {
            return Err(AuthError::SessionExpired.into());
        }
        Ok(Caller { user_id: row.user_id, session_id, pharmacy_id: row.pharmacy_id })
    }
}

async fn find_rows(database: Database, ids: Vec<Uuid>) -> ApiResult<Vec<Option<SessionRow>>> {
    let mut query = QueryBuilder::new(
        "SELECT sessions.id, user_id, pharmacy_id, refreshed_at, end_reason
         FROM sessions STRAIGHT_JOIN users ON users.id = sessions.user_id
         WHERE users.deactivated_at IS NULL AND sessions.id IN",
    );
    query.push_tuples(&ids, |mut tuple, id| {
        tuple.push_bind(id);
    });
    let mut connection = database.acquire().await?;
    let rows: Vec<SessionRow> = query.build_query_as().fetch_all(&mut *connection).await?;
    Ok(ids.iter().map(|id| rows.iter().find(|row| row.id == *id).copied()).collect())
}
