//! What handlers and jobs share.

use std::convert::Infallible;
use std::ops::Deref;
use std::sync::Arc;

use axum::extract::FromRequestParts;
use axum::http::HeaderValue;
use axum::http::request::Parts;

use crate::auth::{PasswordCheckMutexes, PasswordHasher, SigningKey};
use crate::config::Config;
use crate::infra::clock::Clock;
use crate::infra::database::Database;
use crate::infra::email::Mailer;
use crate::infra::encryption::Cipher;
use crate::infra::media::MediaStore;

/// Handlers take `state: AppState` rather than `State<AppState>`: this extractor's `database`
/// reuses the connection of the session check.
#[derive(Clone)]
pub struct AppState {
    pub database: Database,
    services: Arc<Services>,
}

pub struct Services {
    pub allowed_origins: Vec<HeaderValue>,
    pub cipher: Cipher,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub media_store: MediaStore,
    pub password_check_mutexes: PasswordCheckMutexes,
    pub password_hasher: PasswordHasher,
    pub signing_key: SigningKey,
}

impl AppState {
    pub async fn new(
        config: Config,
        clock: Arc<dyn Clock>,
        mailer: Arc<dyn Mailer>,
    ) -> anyhow::Result<Self> {
        let services = Services {
            allowed_origins: config.allowed_origins,
            cipher: config.cipher.clone(),
            clock,
            mailer,
            media_store: MediaStore::open(&config.media_directory, config.cipher)?,
            password_check_mutexes: PasswordCheckMutexes::default(),
            password_hasher: PasswordHasher::default(),
            signing_key: config.signing_key,
        };
        Ok(Self {
            database: Database::connect(config.database_options, config.database_pool_size).await?,
            services: Arc::new(services),
        })
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.services
    }
}

impl FromRequestParts<AppState> for AppState {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, Infallible> {
        let database =
            parts.extensions.get_or_insert_with(|| state.database.create_request_handle());
        Ok(Self { database: database.clone(), services: state.services.clone() })
    }
}
