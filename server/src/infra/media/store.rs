//! The media directory: `<first two hex digits of the id>/<id>.<size>`.

use std::fs::{self, File};
use std::io::{self, Read, Write};
use std::path::{Path, PathBuf};
use std::sync::Arc;

use anyhow::Context;
use axum::body::Bytes;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use tokio::task::spawn_blocking;
use utoipa::ToSchema;
use uuid::Uuid;

use super::jpeg::process_jpeg;
use crate::error::{ApiError, ApiResult};
use crate::infra::blocking_pool::BlockingPool;
use crate::infra::encryption::Cipher;

#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImageSize {
    Thumbnail,
    #[default]
    Full,
}

impl ImageSize {
    fn as_str(self) -> &'static str {
        match self {
            Self::Thumbnail => "thumbnail",
            Self::Full => "full",
        }
    }
}

/// An image that is durable on disk and still needs `register_file`.
pub struct StoredFile {
    pub id: Uuid,
    pub(super) byte_count: u64,
}

#[derive(Clone)]
pub struct MediaStore {
    directory: Arc<Path>,
    cipher: Cipher,
    image_pool: Arc<BlockingPool>,
}

impl MediaStore {
    pub fn open(directory: &Path, cipher: Cipher) -> anyhow::Result<Self> {
        let store = Self { directory: directory.into(), cipher, image_pool: Arc::default() };
        (0..=u8::MAX)
            .try_for_each(|shard| fs::create_dir_all(store.get_shard_path(shard)))
            .and_then(|()| File::open(directory)?.sync_all())
            .with_context(|| {
                format!("cannot create the media directory {}", directory.display())
            })?;
        Ok(store)
    }

    /// Checks and normalises an uploaded JPEG, and writes it with its thumbnail.
    pub async fn store_image(&self, upload: Bytes) -> ApiResult<StoredFile> {
        let store = self.clone();
        let task = move || {
            let image = process_jpeg(&upload)?;
            let id = Uuid::new_v4();
            store
                .write_file(id, ImageSize::Full, &image.full)
                .and_then(|()| store.write_file(id, ImageSize::Thumbnail, &image.thumbnail))
                .and_then(|()| File::open(store.get_shard_path(get_shard(id)))?.sync_all())
                .context("cannot write to the media directory")
                .map_err(ApiError::Unavailable)?;
            let byte_count = (image.full.len() + image.thumbnail.len()) as u64;
            Ok(StoredFile { id, byte_count })
        };
        self.image_pool.run_task(task).await?
    }

    /// Fails when the volume is unmounted or read-only.
    pub async fn check_writable(&self) -> anyhow::Result<()> {
        let path = self.get_shard_path(0).join("readiness");
        tokio::fs::write(path, []).await.context("cannot write to the media directory")
    }

    pub async fn read_image(&self, id: Uuid, size: ImageSize) -> anyhow::Result<Vec<u8>> {
        let store = self.clone();
        spawn_blocking(move || {
            let ciphertext = fs::read(store.get_file_path(id, size))
                .with_context(|| format!("cannot read media file {id}"))?;
            store.cipher.decrypt_bytes(size.as_str(), id, &ciphertext)
        })
        .await?
    }

    /// Re-encrypts both sizes under the first key, and returns whether either was under another.
    /// Blocks. Calls must not overlap, since they share one temporary file.
    pub fn reencrypt_image(&self, id: Uuid) -> anyhow::Result<bool> {
        let temporary_path = self.get_shard_path(0).join("rotation");
        let mut is_rewritten = false;
        for size in [ImageSize::Full, ImageSize::Thumbnail] {
            let path = self.get_file_path(id, size);
            let mut prefix = [0; 4];
            File::open(&path)?.read_exact(&mut prefix)?;
            if prefix == self.cipher.get_current_prefix() {
                continue;
            }
            let jpeg = self.cipher.decrypt_bytes(size.as_str(), id, &fs::read(&path)?)?;
            let mut file = File::create(&temporary_path)?;
            file.write_all(&self.cipher.encrypt_bytes(size.as_str(), id, &jpeg))?;
            file.sync_all()?;
            fs::rename(&temporary_path, &path)?;
            File::open(self.get_shard_path(get_shard(id)))?.sync_all()?;
            is_rewritten = true;
        }
        Ok(is_rewritten)
    }

    /// Succeeds also when the files are already gone.
    pub(super) async fn remove_image(&self, id: Uuid) -> anyhow::Result<()> {
        for size in [ImageSize::Full, ImageSize::Thumbnail] {
            if let Err(error) = tokio::fs::remove_file(self.get_file_path(id, size)).await
                && error.kind() != io::ErrorKind::NotFound
            {
                return Err(error).context(format!("cannot remove media file {id}"));
            }
        }
        Ok(())
    }

    /// Lists the ids that start with the byte `shard` and were written before `cutoff`.
    pub(super) async fn list_file_ids(
        &self,
        shard: u8,
        cutoff: DateTime<Utc>,
    ) -> anyhow::Result<Vec<Uuid>> {
        let shard_path = self.get_shard_path(shard);
        let parse_old_id = move |entry: io::Result<fs::DirEntry>| {
            let path = entry.ok()?.path();
            let id = Uuid::parse_str(path.file_stem()?.to_str()?).ok()?;
            let modified_at: DateTime<Utc> = path.metadata().ok()?.modified().ok()?.into();
            (modified_at < cutoff).then_some(id)
        };
        spawn_blocking(move || Ok(fs::read_dir(shard_path)?.filter_map(parse_old_id).collect()))
            .await?
    }

    fn write_file(&self, id: Uuid, size: ImageSize, jpeg: &[u8]) -> io::Result<()> {
        let mut file = File::create_new(self.get_file_path(id, size))?;
        file.write_all(&self.cipher.encrypt_bytes(size.as_str(), id, jpeg))?;
        file.sync_all()
    }

    fn get_shard_path(&self, shard: u8) -> PathBuf {
        self.directory.join(format!("{shard:02x}"))
    }

    fn get_file_path(&self, id: Uuid, size: ImageSize) -> PathBuf {
        self.get_shard_path(get_shard(id)).join(format!("{id}.{}", size.as_str()))
    }
}

fn get_shard(id: Uuid) -> u8 {
    id.as_bytes()[0]
}
