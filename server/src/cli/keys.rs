//! Key rotation. Every ciphertext starts with its key id, so a new run skips what is already done.

use anyhow::{Context, Result, ensure};
use indicatif::{ProgressBar, ProgressFinish, ProgressStyle};
use sqlx::{AssertSqlSafe, MySqlConnection};
use uuid::Uuid;

use super::connect_database;
use crate::account::{ENCRYPTED_COLUMNS, EncryptedColumn};
use crate::config;
use crate::infra::encryption::Cipher;
use crate::infra::media::MediaStore;

const BATCH_SIZE: u32 = 500;
const PROGRESS_TEMPLATE: &str = "{msg:28} {wide_bar} {human_pos}/{human_len} ({eta})";

#[derive(clap::Subcommand)]
pub enum Command {
    /// Re-encrypt rows and images under the first key of ARNICA_ENCRYPTION_KEYS
    ///
    /// Restart every server with that key first. They can keep running during the rotation, and an
    /// interrupted rotation resumes when it is run again.
    Rotate,
}

#[derive(Default)]
struct RotationReport {
    rewritten_count: u64,
    failure_count: u64,
}

impl RotationReport {
    /// One value that cannot be read must not keep the others under an old key.
    fn record_result(&mut self, progress_bar: &ProgressBar, result: Result<bool>) {
        progress_bar.inc(1);
        match result {
            Ok(is_rewritten) => self.rewritten_count += u64::from(is_rewritten),
            Err(error) => {
                self.failure_count += 1;
                progress_bar.suspend(|| eprintln!("{error:#}"));
            }
        }
    }
}

pub async fn run_command(Command::Rotate: Command) -> Result<()> {
    let cipher = config::read_cipher()?;
    let media_store = MediaStore::open(&config::read_media_directory()?, cipher.clone())?;
    let database = connect_database().await?;
    let mut connection = database.acquire().await?;
    acquire_rotation_lock(&mut connection).await?;

    let mut report = RotationReport::default();
    for column in ENCRYPTED_COLUMNS {
        rotate_column(&mut connection, &cipher, column, &mut report).await?;
    }
    rotate_images(&mut connection, &media_store, &mut report).await?;
    drop(connection);
    database.close().await;

    let RotationReport { rewritten_count, failure_count } = report;
    println!("Re-encrypted {rewritten_count} values and images.");
    ensure!(failure_count == 0, "{failure_count} could not be re-encrypted; keep the older keys");
    println!("Everything is under the first key. Only backups still need the older keys.");
    Ok(())
}

/// The lock lasts as long as `connection`.
async fn acquire_rotation_lock(connection: &mut MySqlConnection) -> Result<()> {
    let query = sqlx::query_scalar!(
        "SELECT GET_LOCK(SHA2(CONCAT(DATABASE(), '.keys'), 256), 0) AS `is_acquired!: bool`"
    );
    ensure!(query.fetch_one(connection).await?, "another `keys rotate` is running");
    Ok(())
}

async fn rotate_column(
    connection: &mut MySqlConnection,
    cipher: &Cipher,
    encrypted_column: &EncryptedColumn,
    report: &mut RotationReport,
) -> Result<()> {
    let EncryptedColumn { table, column, .. } = encrypted_column;
    let (label, prefix) = (encrypted_column.get_label(), cipher.get_current_prefix());
    let source = format!("{table} WHERE LEFT({column}, {}) <> ?", prefix.len());
    let row_count = sqlx::query_scalar(AssertSqlSafe(format!("SELECT COUNT(*) FROM {source}")))
        .bind(&prefix[..])
        .fetch_one(&mut *connection)
        .await?;
    let progress_bar = create_progress_bar(&label, row_count)?;

    // The empty string sorts before every id, the nil UUID included.
    let mut last_id = Vec::new();
    loop {
        let sql =
            format!("SELECT id, {column} FROM {source} AND id > ? ORDER BY id LIMIT {BATCH_SIZE}");
        let query = sqlx::query_as(AssertSqlSafe(sql)).bind(&prefix[..]).bind(&last_id);
        let rows: Vec<(Uuid, Vec<u8>)> = query.fetch_all(&mut *connection).await?;
        if rows.is_empty() {
            return Ok(());
        }
        for (id, ciphertext) in rows {
            let result =
                reencrypt_value(connection, cipher, encrypted_column, id, &ciphertext).await;
            report.record_result(&progress_bar, result.with_context(|| format!("{label} of {id}")));
            last_id = id.into();
        }
    }
}

/// Returns `false` if a server has replaced `ciphertext` since it was read.
async fn reencrypt_value(
    connection: &mut MySqlConnection,
    cipher: &Cipher,
    encrypted_column: &EncryptedColumn,
    id: Uuid,
    ciphertext: &[u8],
) -> Result<bool> {
    let EncryptedColumn { table, column, .. } = encrypted_column;
    let label = encrypted_column.get_label();
    let plaintext = cipher.decrypt_bytes(&label, id, ciphertext)?;
    let sql = format!("UPDATE {table} SET {column} = ? WHERE id = ? AND {column} = ?");
    let result = sqlx::query(AssertSqlSafe(sql))
        .bind(cipher.encrypt_bytes(&label, id, &plaintext))
        .bind(id)
        .bind(ciphertext)
        .execute(connection)
        .await?;
    Ok(result.rows_affected() == 1)
}

async fn rotate_images(
    connection: &mut MySqlConnection,
    media_store: &MediaStore,
    report: &mut RotationReport,
) -> Result<()> {
    let image_count =
        sqlx::query_scalar!("SELECT COUNT(*) FROM media_files").fetch_one(&mut *connection).await?;
    let progress_bar = create_progress_bar("images", image_count)?;

    let mut last_id = Uuid::nil();
    loop {
        let image_ids = sqlx::query_scalar!(
            "SELECT id FROM media_files WHERE id > ? ORDER BY id LIMIT ?",
            last_id,
            BATCH_SIZE,
        )
        .fetch_all(&mut *connection)
        .await?;
        if image_ids.is_empty() {
            return Ok(());
        }
        for id in image_ids {
            let result = media_store.reencrypt_image(id).with_context(|| format!("image {id}"));
            report.record_result(&progress_bar, result);
            last_id = id;
        }
    }
}

fn create_progress_bar(label: &str, item_count: i64) -> Result<ProgressBar> {
    Ok(ProgressBar::new(item_count.try_into()?)
        .with_style(ProgressStyle::with_template(PROGRESS_TEMPLATE)?)
        .with_message(label.to_owned())
        .with_finish(ProgressFinish::AndLeave))
}
