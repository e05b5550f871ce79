//! Settings from the environment. Errors name the variable and never repeat its value.

mod limits;
mod transport;

use std::net::SocketAddr;
use std::path::PathBuf;
use std::str::FromStr;

use anyhow::{Context, Result};
use axum::http::HeaderValue;
use ipnet::IpNet;
use sqlx::mysql::MySqlConnectOptions;

pub use self::limits::Limits;
pub use self::transport::{read_metrics_address, read_tls_acceptor};
use crate::auth::SigningKey;
use crate::infra::connection_pool::PoolSettings;
use crate::infra::email::SmtpMailer;
use crate::infra::encryption::Cipher;

/// The settings of `serve`, except those of the mailer.
pub struct Config {
    pub bind_address: SocketAddr,
    pub allowed_origins: Vec<HeaderValue>,
    pub database: PoolSettings,
    pub signing_key: SigningKey,
    pub cipher: Cipher,
    pub media_directory: PathBuf,
    pub trusted_proxies: Vec<IpNet>,
    pub limits: Limits,
    pub redis_client: Option<redis::Client>,
}

impl Config {
    pub fn from_env() -> Result<Self> {
        Ok(Self {
            bind_address: read_with_default("ARNICA_BIND_ADDRESS", "127.0.0.1:8080")?,
            allowed_origins: read_allowed_origins()?,
            database: read_pool_settings()?,
            signing_key: read_required("ARNICA_JWT_SECRET")?,
            cipher: read_cipher()?,
            media_directory: read_media_directory()?,
            trusted_proxies: transport::read_trusted_proxies()?,
            limits: Limits::from_env()?,
            redis_client: read_optional("ARNICA_REDIS_URL")
                .map(redis::Client::open)
                .transpose()
                .context("ARNICA_REDIS_URL is invalid")?,
        })
    }
}

pub fn read_pool_settings() -> Result<PoolSettings> {
    Ok(PoolSettings {
        connect_options: read_database_options()?,
        size: read_with_default("ARNICA_DATABASE_POOL_SIZE", "48")?,
        acquire_timeout: limits::read_seconds("ARNICA_DATABASE_TIMEOUT_SECONDS", "2")?,
    })
}

pub fn read_database_options() -> Result<MySqlConnectOptions> {
    transport::build_database_options(&read_required("DATABASE_URL")?)
        .context("DATABASE_URL is invalid")
}

pub fn read_cipher() -> Result<Cipher> {
    read_required("ARNICA_ENCRYPTION_KEYS")
}

pub fn read_media_directory() -> Result<PathBuf> {
    read_required("ARNICA_MEDIA_DIRECTORY")
}

pub fn read_mailer() -> Result<SmtpMailer> {
    let smtp_url = transport::secure_smtp_url(read_required("ARNICA_SMTP_URL")?);
    let sender = read_required("ARNICA_MAIL_FROM")?;
    SmtpMailer::new(smtp_url.as_str(), sender).context("ARNICA_SMTP_URL is invalid")
}

fn read_allowed_origins() -> Result<Vec<HeaderValue>> {
    let name = "ARNICA_ALLOWED_ORIGINS";
    read_optional(name)
        .unwrap_or_default()
        .split_terminator(',')
        .map(str::trim)
        .map(|origin| {
            anyhow::ensure!(
                origin.contains("://"),
                "{name} must list origins as scheme://host[:port]"
            );
            parse_value(name, origin)
        })
        .collect()
}

fn read_required<T: FromStr<Err: Into<anyhow::Error>>>(name: &str) -> Result<T> {
    let value = read_optional(name).with_context(|| format!("{name} is not set"))?;
    parse_value(name, &value)
}

fn read_with_default<T: FromStr<Err: Into<anyhow::Error>>>(name: &str, default: &str) -> Result<T> {
    parse_value(name, read_optional(name).as_deref().unwrap_or(default))
}

fn read_optional(name: &str) -> Option<String> {
    std::env::var(name).ok().filter(|value| !value.is_empty())
}

fn parse_value<T: FromStr<Err: Into<anyhow::Error>>>(name: &str, value: &str) -> Result<T> {
    T::from_str(value).map_err(|error| error.into().context(format!("{name} is invalid")))
}
