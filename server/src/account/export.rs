//! Streams an export. At most one page of rows and a few images are in memory, and no database
//! connection is held while the client reads.

use anyhow::Result;
use axum::body::Body;
use base64::prelude::{BASE64_STANDARD, Engine};
use futures_util::{StreamExt, stream};
use serde_json::json;
use sqlx::{MySqlConnection, Row};
use tokio::sync::mpsc;
use tokio_stream::wrappers::ReceiverStream;
use uuid::Uuid;

use super::export_rows::{PAGE_SIZE, convert_row, fetch_page};
use super::export_sections::{EXPORT_SECTIONS, ExportSection, IMAGE_TABLE};
use super::models::ExportEstimate;
use crate::infra::media::ImageSize;
use crate::state::AppState;

const FORMAT_VERSION: u32 = 1;

pub async fn estimate_export(
    connection: &mut MySqlConnection,
    user_id: Uuid,
) -> sqlx::Result<ExportEstimate> {
    let row = sqlx::query!(
        "SELECT COUNT(*) AS image_count, CAST(SUM(byte_count) AS UNSIGNED) AS byte_count
         FROM media_files WHERE user_id = ?",
        user_id,
    )
    .fetch_one(connection)
    .await?;
    // Base64 writes 4 characters for 3 bytes.
    let estimated_bytes = row.byte_count.unwrap_or(0) * 4 / 3;
    Ok(ExportEstimate { image_count: row.image_count, estimated_bytes })
}

pub fn stream_export(state: AppState, user_id: Uuid) -> Body {
    let (sender, receiver) = mpsc::channel(1);
    let writer_task = tokio::spawn(ExportWriter { state, user_id, sender }.write_sections());
    let closing_brace = stream::once(async {
        writer_task.await?.inspect_err(|error| tracing::error!("export failed: {error:#}"))?;
        anyhow::Ok("\n}\n".to_owned())
    });
    Body::from_stream(ReceiverStream::new(receiver).map(Ok).chain(closing_brace))
}

struct ExportWriter {
    state: AppState,
    user_id: Uuid,
    sender: mpsc::Sender<String>,
}

impl ExportWriter {
    async fn write_sections(self) -> Result<()> {
        let now = json!(self.state.clock.now());
        self.write_text(format!("{{\n\"formatVersion\":{FORMAT_VERSION},\n\"exportedAt\":{now}"))
            .await?;
        for section in EXPORT_SECTIONS {
            self.write_text(format!(",\n\"{}\":[", section.name)).await?;
            self.write_rows(section).await?;
            self.write_text("\n]".to_owned()).await?;
        }
        Ok(())
    }

    async fn write_rows(&self, section: &ExportSection) -> Result<()> {
        let mut previous_row = None;
        loop {
            let mut connection = self.state.database.acquire().await?;
            let rows =
                fetch_page(&mut connection, section, self.user_id, previous_row.as_ref()).await?;
            drop(connection);

            let is_last_page = rows.len() < PAGE_SIZE;
            for row in rows {
                let separator = if previous_row.is_some() { ",\n" } else { "\n" };
                let record = convert_row(&self.state.cipher, section.table, &row)?;
                let mut text = separator.to_owned() + &serde_json::to_string(&record)?;
                if section.table == IMAGE_TABLE {
                    self.add_image_fields(&mut text, row.try_get("id")?).await;
                }
                self.write_text(text).await?;
                previous_row = Some(row);
            }
            if is_last_page {
                return Ok(());
            }
        }
    }

    /// Base64 needs no JSON escaping, so it is encoded directly into `object_text`, without a copy.
    async fn add_image_fields(&self, object_text: &mut String, image_id: Uuid) {
        object_text.pop();
        match self.state.media_store.read_image(image_id, ImageSize::Full).await {
            Ok(jpeg) => {
                object_text.push_str(r#","isMissing":false,"jpegBase64":""#);
                BASE64_STANDARD.encode_string(jpeg, object_text);
                object_text.push('"');
            }
            Err(error) => {
                tracing::error!("export omits media file {image_id}: {error:#}");
                object_text.push_str(r#","isMissing":true,"jpegBase64":null"#);
            }
        }
        object_text.push('}');
    }

    async fn write_text(&self, text: String) -> Result<()> {
        Ok(self.sender.send_timeout(text, self.state.limits.body_timeout).await?)
    }
}
