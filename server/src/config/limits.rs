use std::num::NonZeroU32;
use std::time::Duration;

use anyhow::Result;

use super::read_with_default;

#[derive(Clone, Copy)]
pub struct Limits {
    /// Also bounds a TLS handshake and an idle keep-alive connection.
    pub header_timeout: Duration,
    pub body_timeout: Duration,
    pub auth_requests_per_minute: NonZeroU32,
    pub uploads_per_minute: NonZeroU32,
    pub messages_per_minute: NonZeroU32,
    pub code_lookups_per_minute: NonZeroU32,
}

impl Limits {
    pub fn from_env() -> Result<Self> {
        Ok(Self {
            header_timeout: read_seconds("ARNICA_HEADER_TIMEOUT_SECONDS", "30")?,
            body_timeout: read_seconds("ARNICA_BODY_TIMEOUT_SECONDS", "120")?,
            auth_requests_per_minute: read_with_default("ARNICA_AUTH_REQUESTS_PER_MINUTE", "120")?,
            uploads_per_minute: read_with_default("ARNICA_UPLOADS_PER_MINUTE", "60")?,
            messages_per_minute: read_with_default("ARNICA_MESSAGES_PER_MINUTE", "60")?,
            code_lookups_per_minute: read_with_default("ARNICA_CODE_LOOKUPS_PER_MINUTE", "60")?,
        })
    }
}

pub(super) fn read_seconds(name: &str, default: &str) -> Result<Duration> {
    let seconds: NonZeroU32 = read_with_default(name, default)?;
    Ok(Duration::from_secs(seconds.get().into()))
}
