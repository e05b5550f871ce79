use std::num::NonZeroU32;
use std::time::Duration;

use arnica_server::infra::connection_pool::{
    CommitMode, ConnectionPool, PING_INTERVAL, PoolSettings,
};

use crate::support::*;

async fn spawn_with_single_connection_pool() -> (TestApp, ConnectionPool) {
    let app = TestApp::spawn().await;
    let settings = PoolSettings {
        connect_options: app.database.options.clone(),
        size: NonZeroU32::MIN,
        acquire_timeout: Duration::from_secs(3),
    };
    (app, ConnectionPool::new(settings, CommitMode::Automatic))
}

async fn get_connection_id(pool: &ConnectionPool) -> sqlx::Result<u64> {
    let query = sqlx::query_scalar("SELECT CAST(CONNECTION_ID() AS UNSIGNED)");
    query.fetch_one(&mut *pool.acquire().await?).await
}

async fn kill_connection(app: &TestApp, pool: &ConnectionPool) -> u64 {
    let id = get_connection_id(pool).await.unwrap();
    app.execute_sql(&format!("KILL CONNECTION {id}")).await;
    app.wait_until_empty(&format!("information_schema.processlist WHERE id = {id}")).await;
    id
}

#[tokio::test]
async fn released_connection_is_reused() {
    let (_app, pool) = spawn_with_single_connection_pool().await;

    let first_id = get_connection_id(&pool).await.unwrap();

    assert_eq!(get_connection_id(&pool).await.unwrap(), first_id);
}

#[tokio::test]
async fn connection_killed_while_idle_is_replaced_without_an_error() {
    let (app, pool) = spawn_with_single_connection_pool().await;
    let killed_id = kill_connection(&app, &pool).await;

    tokio::time::sleep(PING_INTERVAL).await;

    assert_ne!(get_connection_id(&pool).await.unwrap(), killed_id);
}

#[tokio::test]
async fn killed_connection_is_replaced_while_in_constant_use() {
    let (app, pool) = spawn_with_single_connection_pool().await;
    let killed_id = kill_connection(&app, &pool).await;

    let id = wait_until(async || get_connection_id(&pool).await.ok()).await;

    assert_ne!(id, killed_id);
}

#[tokio::test]
async fn acquire_times_out_while_every_connection_is_in_use() {
    let (_app, pool) = spawn_with_single_connection_pool().await;
    let _connection = pool.acquire().await.unwrap();

    let result = pool.acquire().await;

    assert!(matches!(result, Err(sqlx::Error::PoolTimedOut)));
}
