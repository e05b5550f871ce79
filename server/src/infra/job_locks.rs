//! MySQL named locks, so that one instance at a time runs each job.

use std::num::NonZeroU32;

use super::connection_pool::{CommitMode, ConnectionPool, PoolSettings};
use super::database::Database;

/// A named lock belongs to its connection and ends with it, so all of them share one connection
/// that is outside the request pool.
#[derive(Clone)]
pub struct JobLocks(ConnectionPool);

impl JobLocks {
    pub fn new(database: &Database) -> Self {
        let settings = PoolSettings {
            size: NonZeroU32::MIN,
            ..database.statement_pool.get_settings().clone()
        };
        Self(ConnectionPool::new(settings, CommitMode::Automatic))
    }

    /// Returns `false` at once if another instance holds the lock.
    pub async fn try_acquire(&self, job_name: &str) -> sqlx::Result<bool> {
        // Lock names are global to the MySQL server and have at most 64 characters.
        let result: Option<i64> =
            sqlx::query_scalar("SELECT GET_LOCK(SHA2(CONCAT(DATABASE(), ?), 256), 0)")
                .bind(job_name)
                .fetch_one(&mut *self.0.acquire().await?)
                .await?;
        Ok(result == Some(1))
    }

    pub async fn release_lock(&self, job_name: &str) -> sqlx::Result<()> {
        sqlx::query("SELECT RELEASE_LOCK(SHA2(CONCAT(DATABASE(), ?), 256))")
            .bind(job_name)
            .execute(&mut *self.0.acquire().await?)
            .await?;
        Ok(())
    }
}
