//! Key rotation. Every ciphertext starts with its key id, so a new run skips what is already done.

use anyhow::{Context, Result, ensure};
use indicatif::{ProgressBar, ProgressFinish, ProgressStyle};
use sqlx::{AssertSqlSafe, ConnectOptions, Connection, MySqlConnection};
use uuid::Uuid;

use super::connect_database;
use crate::account::{ENCRYPTED_COLUMNS, EncryptedColumn};
use crate::config;
use crate::error::ApiResult;
use crate::infra::database::Database;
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
    fn record_failure(&mut self, progress_bar: &ProgressBar, error: anyhow::Error) {
        self.failure_count += 1;
        progress_bar.suspend(|| eprintln!("{error:#}"));
    }
}

struct Replacement {
    id: Uuid,
    old_ciphertext: Vec<u8>,
    new_ciphertext: Vec<u8>,
}

pub async fn run_command(Command::Rotate: Command) -> Result<()> {
    let cipher = config::read_cipher()?;
    let media_store = MediaStore::open(&config::read_media_directory()?, cipher.clone())?;
    let database = connect_database().await?;
    let lock_connection = acquire_rotation_lock().await?;

    let mut report = RotationReport::default();
    for column in ENCRYPTED_COLUMNS {
        rotate_column(&database, &cipher, column, &mut report).await?;
    }
    rotate_images(&mut *database.acquire().await?, &media_store, &mut report).await?;
    lock_connection.close().await?;
    database.close().await;

    let RotationReport { rewritten_count, failure_count } = report;
    println!("Re-encrypted {rewritten_count} values and images.");
    ensure!(failure_count == 0, "{failure_count} could not be re-encrypted; keep the older keys");
    println!("Everything is under the first key. Only backups still need the older keys.");
    Ok(())
}

/// The lock lasts as long as the returned connection.
async fn acquire_rotation_lock() -> Result<MySqlConnection> {
    let mut connection = config::read_database_options()?.connect().await?;
    let query = sqlx::query_scalar!(
        "SELECT GET_LOCK(SHA2(CONCAT(DATABASE(), '.keys'), 256), 0) AS `is_acquired!: bool`"
    );
    ensure!(query.fetch_one(&mut connection).await?, "another `keys rotate` is running");
    Ok(connection)
}

async fn rotate_column(
    database: &Database,
    cipher: &Cipher,
    encrypted_column: &EncryptedColumn,
    report: &mut RotationReport,
) -> Result<()> {
    let EncryptedColumn { table, column, .. } = encrypted_column;
    let (label, prefix) = (encrypted_column.get_label(), cipher.get_current_prefix());
    let source = format!("{table} WHERE LEFT({column}, {}) <> ?", prefix.len());
    let row_count = sqlx::query_scalar(AssertSqlSafe(format!("SELECT COUNT(*) FROM {source}")))
        .bind(&prefix[..])
        .fetch_one(&mut *database.acquire().await?)
        .await?;
    let progress_bar = create_progress_bar(&label, row_count)?;

    // The empty string sorts before every id, the nil UUID included.
    let mut last_id = Vec::new();
    loop {
        let sql =
            format!("SELECT id, {column} FROM {source} AND id > ? ORDER BY id LIMIT {BATCH_SIZE}");
        let query = sqlx::query_as(AssertSqlSafe(sql)).bind(&prefix[..]).bind(&last_id);
        let rows: Vec<(Uuid, Vec<u8>)> = query.fetch_all(&mut *database.acquire().await?).await?;
        if rows.is_empty() {
            return Ok(());
        }
        let mut replacements = Vec::new();
        for (id, old_ciphertext) in rows {
            match cipher.decrypt_bytes(&label, id, &old_ciphertext) {
                Ok(plaintext) => {
                    let new_ciphertext = cipher.encrypt_bytes(&label, id, &plaintext);
                    replacements.push(Replacement { id, old_ciphertext, new_ciphertext });
                }
                Err(error) => {
                    report.record_failure(&progress_bar, error.context(format!("{label} of {id}")));
                }
            }
            progress_bar.inc(1);
            last_id = id.into();
        }
        report.rewritten_count +=
            replace_ciphertexts(database, encrypted_column, &replacements).await?;
    }
}

/// Returns the number of values replaced. One that a server has changed since it was read is kept.
async fn replace_ciphertexts(
    database: &Database,
    EncryptedColumn { table, column, .. }: &EncryptedColumn,
    replacements: &[Replacement],
) -> ApiResult<u64> {
    let sql = format!("UPDATE {table} SET {column} = ? WHERE id = ? AND {column} = ?");
    database
        .run_transaction(async |transaction| {
            let mut replaced_count = 0;
            for Replacement { id, old_ciphertext, new_ciphertext } in replacements {
                let query = sqlx::query(AssertSqlSafe(sql.as_str()));
                let query = query.bind(new_ciphertext).bind(id).bind(old_ciphertext);
                replaced_count += query.execute(&mut **transaction).await?.rows_affected();
            }
            Ok(replaced_count)
        })
        .await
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
            match media_store.reencrypt_image(id).with_context(|| format!("image {id}")) {
                Ok(is_rewritten) => report.rewritten_count += u64::from(is_rewritten),
                Err(error) => report.record_failure(&progress_bar, error),
            }
            progress_bar.inc(1);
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
