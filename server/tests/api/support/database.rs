use std::thread;

use sqlx::mysql::MySqlConnectOptions;
use sqlx::{AssertSqlSafe, ConnectOptions, Connection, Executor};
use tokio::sync::{Semaphore, SemaphorePermit};
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "mysql://root@127.0.0.1:3306/arnica_dev";

/// Keeps a run within about 30 of MySQL's default 151 connections, whatever the core count.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(6);

/// A random database name on the server of `DATABASE_URL`. The database is dropped with this value.
pub struct TestDatabase {
    pub options: MySqlConnectOptions,
    _permit: SemaphorePermit<'static>,
}

impl TestDatabase {
    pub async fn reserve() -> Self {
        let url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
        let options: MySqlConnectOptions = url.parse().expect("DATABASE_URL is invalid");
        Self {
            options: options.database(&format!("arnica_test_{}", Uuid::new_v4().simple())),
            _permit: DATABASE_PERMITS.acquire().await.unwrap(),
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and the test's own runtime cannot be blocked on.
        let options = self.options.clone();
        if let Ok(Err(error)) = thread::spawn(|| drop_database(options)).join() {
            eprintln!("cannot drop the test database: {error}");
        }
    }
}

#[tokio::main(flavor = "current_thread")]
async fn drop_database(options: MySqlConnectOptions) -> sqlx::Result<()> {
    let mut connection = options.connect().await?;
    // A transaction that a failed test left open would block `DROP DATABASE`.
    let connection_ids: Vec<u64> = sqlx::query_scalar(
        "SELECT CAST(id AS UNSIGNED) FROM information_schema.processlist
         WHERE db = DATABASE() AND id <> CONNECTION_ID()",
    )
    .fetch_all(&mut connection)
    .await?;
    for id in connection_ids {
        // `KILL` fails for a connection that has closed since it was listed.
        connection.execute(AssertSqlSafe(format!("KILL {id}"))).await.ok();
    }
    let statement = format!("DROP DATABASE {}", options.get_database().unwrap());
    connection.execute(AssertSqlSafe(statement)).await?;
    connection.close().await
}
