//! Pools MySQL connections. SQLx's own pool spends a round trip on a ping at every release.

use std::num::NonZeroU32;
use std::ops::{Deref, DerefMut};
use std::time::{Duration, Instant};

use deadpool::managed::{Manager, Metrics, Object, Pool, PoolError, QueueMode, RecycleResult};
use sqlx::mysql::MySqlConnectOptions;
use sqlx::{ConnectOptions, Connection, Executor, MySqlConnection};

/// A connection is pinged before use at most this often, so a broken one is soon replaced.
pub const PING_INTERVAL: Duration = Duration::from_millis(250);

#[derive(Clone)]
pub struct PoolSettings {
    pub connect_options: MySqlConnectOptions,
    pub size: NonZeroU32,
    pub acquire_timeout: Duration,
}

#[derive(Clone, Copy)]
pub enum CommitMode {
    /// Each statement commits by itself.
    Automatic,
    /// The first statement starts a transaction, which saves the round trip of `BEGIN`.
    Explicit,
}

#[derive(Clone)]
pub struct ConnectionPool(Pool<ConnectionManager>);

impl ConnectionPool {
    pub fn new(settings: PoolSettings, commit_mode: CommitMode) -> Self {
        let size = settings.size.get() as usize;
        let builder = Pool::builder(ConnectionManager { settings, commit_mode })
            .max_size(size)
            // Under light load, the same few connections keep their prepared statements in use.
            .queue_mode(QueueMode::Lifo);
        Self(builder.build().expect("a pool without timeouts needs no runtime"))
    }

    pub fn get_settings(&self) -> &PoolSettings {
        &self.0.manager().settings
    }

    pub async fn acquire(&self) -> sqlx::Result<PooledConnection> {
        match tokio::time::timeout(self.get_settings().acquire_timeout, self.0.get()).await {
            Ok(Ok(object)) => Ok(PooledConnection(object)),
            Ok(Err(PoolError::Backend(error))) => Err(error),
            Ok(Err(_)) => Err(sqlx::Error::PoolClosed),
            Err(_) => Err(sqlx::Error::PoolTimedOut),
        }
    }

    /// Closes the idle connections and refuses every further `acquire`.
    pub async fn close(&self) {
        let idle_entries = self.0.retain(|_, _| false).removed;
        self.0.close();
        for entry in idle_entries {
            entry.connection.close().await.ok();
        }
    }
}

/// Returns to its pool when dropped.
pub struct PooledConnection(Object<ConnectionManager>);

impl PooledConnection {
    /// Closes the connection instead of returning it to the pool.
    pub fn discard(self) {
        drop(Object::take(self.0));
    }
}

impl Deref for PooledConnection {
    type Target = MySqlConnection;

    fn deref(&self) -> &MySqlConnection {
        &self.0.connection
    }
}

impl DerefMut for PooledConnection {
    fn deref_mut(&mut self) -> &mut MySqlConnection {
        &mut self.0.connection
    }
}

struct PoolEntry {
    connection: MySqlConnection,
    pinged_at: Instant,
}

struct ConnectionManager {
    settings: PoolSettings,
    commit_mode: CommitMode,
}

impl Manager for ConnectionManager {
    type Type = PoolEntry;
    type Error = sqlx::Error;

    async fn create(&self) -> sqlx::Result<PoolEntry> {
        // Unboxed, the handshake's state would enlarge the future of every request and socket.
        let mut connection = Box::pin(self.settings.connect_options.connect()).await?;
        connection.execute("SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED").await?;
        let commit_statement = match self.commit_mode {
            CommitMode::Automatic => "SET autocommit = ON",
            CommitMode::Explicit => "SET autocommit = OFF",
        };
        connection.execute(commit_statement).await?;
        Ok(PoolEntry { connection, pinged_at: Instant::now() })
    }

    async fn recycle(&self, entry: &mut PoolEntry, _: &Metrics) -> RecycleResult<sqlx::Error> {
        if entry.pinged_at.elapsed() >= PING_INTERVAL {
            entry.connection.ping().await?;
            entry.pinged_at = Instant::now();
        }
        Ok(())
    }
}
