use std::collections::BTreeSet;
use std::fs;
use std::num::NonZeroU32;
use std::path::PathBuf;
use std::sync::Arc;

use arnica_server::config::{Config, Limits};
use arnica_server::error::ApiResult;
use arnica_server::http::listener::HttpServer;
use arnica_server::http::server::build_service;
use arnica_server::infra::connection_pool::PoolSettings;
use arnica_server::infra::scheduler::Scheduler;
use arnica_server::jobs::list_workers;
use arnica_server::state::AppState;
use chrono::{DateTime, Utc};
use sqlx::{AssertSqlSafe, ConnectOptions, Decode, Executor, MySql, MySqlConnection, Type};
use tempfile::TempDir;
use tokio::net::TcpListener;

use super::clock::TestClock;
use super::mailer::TestMailer;
use super::{TestClient, TestDatabase, WAIT_TIMEOUT, wait_until};

pub const ALLOWED_ORIGIN: &str = "https://preview.example.com";
pub const POOL_SIZE: NonZeroU32 = NonZeroU32::new(6).unwrap();
const HIGH_RATE: NonZeroU32 = NonZeroU32::new(100_000).unwrap();
pub const JWT_SECRET: &str = "a test secret of at least 32 bytes";
pub const ENCRYPTION_KEYS: &str = "1:AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA=";

/// A server with its own database and media directory. Workers run; scheduled jobs do not.
pub struct TestApp {
    pub state: AppState,
    /// A client without a token.
    pub client: TestClient,
    pub clock: Arc<TestClock>,
    pub mailer: Arc<TestMailer>,
    pub database: TestDatabase,
    pub media_directory: TempDir,
    _scheduler: Scheduler,
}

impl TestApp {
    pub async fn spawn() -> Self {
        Self::spawn_with_config(|_| {}).await
    }

    pub async fn spawn_with_config(configure: impl FnOnce(&mut Config)) -> Self {
        let subscriber = tracing_subscriber::fmt().with_env_filter("warn");
        // Only the first test of the process can install it.
        subscriber.with_test_writer().try_init().ok();

        let database = TestDatabase::reserve_migrated().await;
        let media_directory = TempDir::new().unwrap();
        let mut config = build_config(&database, &media_directory);
        configure(&mut config);
        let clock = Arc::new(TestClock::default());
        let mailer = Arc::new(TestMailer::default());
        let state = AppState::new(config, clock.clone(), mailer.clone()).await.unwrap();
        let client = start_server(&state).await;

        Self {
            _scheduler: Scheduler::start(&state, list_workers()).await.unwrap(),
            state,
            client,
            clock,
            mailer,
            database,
            media_directory,
        }
    }

    /// Starts another server on the same database and media directory.
    pub async fn spawn_instance(&self, configure: impl FnOnce(&mut Config)) -> TestClient {
        let mut config = build_config(&self.database, &self.media_directory);
        configure(&mut config);
        let state = AppState::new(config, self.clock.clone(), self.mailer.clone()).await.unwrap();
        start_server(&state).await
    }

    /// Runs a job once, at the test clock's time.
    pub async fn run_job(&self, job: impl AsyncFn(AppState, DateTime<Utc>) -> ApiResult<()>) {
        job(self.state.clone(), self.state.clock.now()).await.unwrap();
    }

    pub async fn execute_sql(&self, sql: &str) {
        let mut connection = self.state.database.acquire().await.unwrap();
        connection.execute(AssertSqlSafe(sql)).await.unwrap();
    }

    pub async fn query_scalar<T>(&self, sql: &str) -> T
    where
        T: for<'row> Decode<'row, MySql> + Type<MySql> + Send + Unpin,
    {
        let mut connection = self.state.database.acquire().await.unwrap();
        let query = sqlx::query_scalar(AssertSqlSafe(sql));
        query.fetch_one(&mut *connection).await.unwrap()
    }

    /// `source` is a table name, optionally followed by a `WHERE` clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        self.query_scalar(&format!("SELECT COUNT(*) FROM {source}")).await
    }

    pub async fn wait_until_empty(&self, table: &str) {
        wait_until(async || (self.count_rows(table).await == 0).then_some(())).await;
    }

    /// Locks every row of `table` until the returned connection is dropped.
    pub async fn lock_rows(&self, table: &str) -> MySqlConnection {
        let mut connection = self.database.options.connect().await.unwrap();
        let sql = format!("BEGIN; SELECT * FROM {table} FOR UPDATE");
        connection.execute(AssertSqlSafe(sql)).await.unwrap();
        connection
    }

    /// Waits until `count` statements that start with `prefix` are blocked or running.
    pub async fn wait_for_statements(&self, prefix: &str, count: i64) {
        let source = format!(
            "information_schema.processlist WHERE db = DATABASE() AND info LIKE '{prefix}%'"
        );
        wait_until(async || (self.count_rows(&source).await == count).then_some(())).await;
    }

    pub fn list_media_paths(&self) -> BTreeSet<PathBuf> {
        fs::read_dir(&self.media_directory)
            .unwrap()
            .flat_map(|shard| fs::read_dir(shard.unwrap().path()).unwrap())
            .map(|file| file.unwrap().path())
            .collect()
    }
}

fn build_config(database: &TestDatabase, media_directory: &TempDir) -> Config {
    Config {
        bind_address: "127.0.0.1:0".parse().unwrap(),
        allowed_origins: vec![ALLOWED_ORIGIN.parse().unwrap()],
        database: PoolSettings {
            connect_options: database.options.clone(),
            size: POOL_SIZE,
            acquire_timeout: WAIT_TIMEOUT,
        },
        signing_key: JWT_SECRET.parse().unwrap(),
        cipher: ENCRYPTION_KEYS.parse().unwrap(),
        media_directory: media_directory.path().to_owned(),
        trusted_proxies: Vec::new(),
        limits: Limits {
            auth_requests_per_minute: HIGH_RATE,
            uploads_per_minute: HIGH_RATE,
            messages_per_minute: HIGH_RATE,
            code_lookups_per_minute: HIGH_RATE,
            ..Limits::from_env().unwrap()
        },
        redis_client: None,
    }
}

async fn start_server(state: &AppState) -> TestClient {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let client = TestClient::new(listener.local_addr().unwrap());
    let server = HttpServer {
        router: build_service(state.clone()),
        tls_acceptor: None,
        header_timeout: state.limits.header_timeout,
        shutdown: Default::default(),
    };
    tokio::spawn(server.accept_connections(listener));
    client
}
