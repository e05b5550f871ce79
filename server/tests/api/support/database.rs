use std::thread;

use arnica_server::infra::database::run_migrations;
use parking_lot::Mutex;
use sqlx::mysql::MySqlConnectOptions;
use sqlx::{AssertSqlSafe, ConnectOptions, Executor, MySqlConnection};
use tokio::sync::{Semaphore, SemaphorePermit};
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "mysql://root@127.0.0.1:3306/arnica_dev";

/// Keeps a run within about 40 of MySQL's default 151 connections, whatever the core count.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(6);

/// Migrating takes far longer than a test, so a migrated database is emptied and used again.
/// A process has no exit hook, so the idle ones are dropped whenever no test holds a database.
static DATABASES: Mutex<Databases> = Mutex::new(Databases { active_count: 0, idle: Vec::new() });

struct Databases {
    active_count: usize,
    idle: Vec<MySqlConnectOptions>,
}

/// A database with a random name on the server of `DATABASE_URL`, held by one test at a time.
pub struct TestDatabase {
    pub options: MySqlConnectOptions,
    /// The tables and triggers after migration. A database whose list has changed is not reused.
    expected_objects: Option<Vec<String>>,
    _permit: SemaphorePermit<'static>,
}

impl TestDatabase {
    /// Returns the name of a database that does not exist yet.
    pub async fn reserve() -> Self {
        let url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
        let options: MySqlConnectOptions = url.parse().expect("DATABASE_URL is invalid");
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        DATABASES.lock().active_count += 1;
        Self {
            options: options.database(&format!("arnica_test_{}", Uuid::new_v4().simple())),
            expected_objects: None,
            _permit: permit,
        }
    }

    /// Returns a migrated database without rows.
    pub async fn reserve_migrated() -> Self {
        let mut database = Self::reserve().await;
        let idle_options = DATABASES.lock().idle.pop();
        match idle_options {
            Some(options) => database.options = options,
            None => run_migrations(&database.options).await.unwrap(),
        }
        let mut connection = database.options.connect().await.unwrap();
        database.expected_objects = Some(list_objects(&mut connection).await.unwrap());
        database
    }

    #[tokio::main(flavor = "current_thread")]
    async fn release_database(&self) -> sqlx::Result<()> {
        let is_reusable = self.delete_rows().await.unwrap_or(false);
        let mut obsolete = Vec::new();
        {
            let mut databases = DATABASES.lock();
            let destination = if is_reusable { &mut databases.idle } else { &mut obsolete };
            destination.push(self.options.clone());
            databases.active_count -= 1;
            if databases.active_count == 0 {
                obsolete.append(&mut databases.idle);
            }
        }

        for options in obsolete.iter().rev() {
            let statement = format!("DROP DATABASE {}", options.get_database().unwrap());
            options.connect().await?.execute(AssertSqlSafe(statement)).await?;
        }
        Ok(())
    }

    /// Returns whether the database is as its migrations left it.
    async fn delete_rows(&self) -> sqlx::Result<bool> {
        let mut connection = self.options.connect().await?;
        kill_other_connections(&mut connection).await?;
        let objects = list_objects(&mut connection).await?;
        if self.expected_objects.as_ref() != Some(&objects) {
            return Ok(false);
        }

        connection.execute("SET foreign_key_checks = 0").await?;
        let tables = objects.iter().filter(|name| *name != "_sqlx_migrations");
        let statements: String = tables.map(|name| format!("DELETE FROM {name};")).collect();
        connection.execute(AssertSqlSafe(statements)).await?;
        Ok(true)
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and the test's own runtime cannot be blocked on.
        let result = thread::scope(|scope| scope.spawn(|| self.release_database()).join());
        if let Ok(Err(error)) = result {
            eprintln!("cannot drop the test database: {error}");
        }
    }
}

async fn list_objects(connection: &mut MySqlConnection) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar(
        "SELECT CAST(table_name AS CHAR) AS name FROM information_schema.tables
         WHERE table_schema = DATABASE()
         UNION SELECT CAST(trigger_name AS CHAR) FROM information_schema.triggers
         WHERE event_object_schema = DATABASE()
         ORDER BY name",
    )
    .fetch_all(connection)
    .await
}

/// A transaction that a failed test left open would block `DELETE` and `DROP DATABASE`.
async fn kill_other_connections(connection: &mut MySqlConnection) -> sqlx::Result<()> {
    let connection_ids: Vec<u64> = sqlx::query_scalar(
        "SELECT CAST(id AS UNSIGNED) FROM information_schema.processlist
         WHERE db = DATABASE() AND id <> CONNECTION_ID()",
    )
    .fetch_all(&mut *connection)
    .await?;
    for id in connection_ids {
        // `KILL` fails for a connection that has closed since it was listed.
        connection.execute(AssertSqlSafe(format!("KILL {id}"))).await.ok();
    }
    Ok(())
}
