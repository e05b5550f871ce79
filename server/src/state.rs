//! What handlers and jobs share.

use std::convert::Infallible;
use std::ops::Deref;
use std::sync::Arc;

use axum::extract::FromRequestParts;
use axum::http::HeaderValue;
use axum::http::request::Parts;
use ipnet::IpNet;

use crate::auth::{PasswordCheckMutexes, PasswordHasher, SessionChecker, SigningKey};
use crate::config::{Config, Limits};
use crate::http::RateLimits;
use crate::infra::clock::Clock;
use crate::infra::database::Database;
use crate::infra::email::Mailer;
use crate::infra::encryption::Cipher;
use crate::infra::event_relay::start_relay;
use crate::infra::media::MediaStore;
use crate::prescriptions::StatusQueue;

/// Handlers take it as `state: AppState`.
#[derive(Clone)]
pub struct AppState(Arc<Services>);

pub struct Services {
    pub allowed_origins: Vec<HeaderValue>,
    pub cipher: Cipher,
    pub clock: Arc<dyn Clock>,
    pub database: Database,
    pub limits: Limits,
    pub mailer: Arc<dyn Mailer>,
    pub media_store: MediaStore,
    pub password_check_mutexes: PasswordCheckMutexes,
    pub password_hasher: PasswordHasher,
    pub rate_limits: RateLimits,
    pub session_checker: SessionChecker,
    pub signing_key: SigningKey,
    pub status_queue: StatusQueue,
    pub trusted_proxies: Vec<IpNet>,
}

impl AppState {
    pub async fn new(
        config: Config,
        clock: Arc<dyn Clock>,
        mailer: Arc<dyn Mailer>,
    ) -> anyhow::Result<Self> {
        let database = Database::connect(config.database.clone()).await?;
        if let Some(client) = config.redis_client {
            let database_name = config.database.connect_options.get_database().unwrap_or_default();
            start_relay(client, database_name, &database.event_bus).await?;
        }
        let services = Services {
            allowed_origins: config.allowed_origins,
            cipher: config.cipher.clone(),
            clock: clock.clone(),
            database: database.clone(),
            limits: config.limits,
            mailer,
            media_store: MediaStore::open(&config.media_directory, config.cipher)?,
            password_check_mutexes: PasswordCheckMutexes::default(),
            password_hasher: PasswordHasher::default(),
            rate_limits: RateLimits::new(&config.limits),
            session_checker: SessionChecker::start(database.clone()),
            signing_key: config.signing_key,
            status_queue: StatusQueue::start(database, clock),
            trusted_proxies: config.trusted_proxies,
        };
        Ok(Self(Arc::new(services)))
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.0
    }
}

impl FromRequestParts<AppState> for AppState {
    type Rejection = Infallible;

    async fn from_request_parts(_: &mut Parts, state: &AppState) -> Result<Self, Infallible> {
        Ok(state.clone())
    }
}
