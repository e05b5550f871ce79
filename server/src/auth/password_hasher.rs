use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier};

use crate::infra::blocking_pool::BlockingPool;

/// Argon2id with the library's default cost. Hold no database connection while it runs.
#[derive(Default)]
pub struct PasswordHasher {
    pool: BlockingPool,
}

impl PasswordHasher {
    pub async fn hash_password(&self, password: &str) -> anyhow::Result<String> {
        let password = password.to_owned();
        let task = move || Argon2::default().hash_password(password.as_bytes());
        Ok(self.pool.run_task(task).await??.to_string())
    }

    /// Takes as long without a `password_hash`, so the timing does not reveal an unknown email.
    pub async fn verify_password(
        &self,
        password: &str,
        password_hash: Option<&str>,
    ) -> anyhow::Result<bool> {
        let Some(password_hash) = password_hash else {
            self.hash_password(password).await?;
            return Ok(false);
        };
        let password_hash = PasswordHash::new(password_hash)?;
        let password = password.to_owned();
        let task = move || Argon2::default().verify_password(password.as_bytes(), &password_hash);
        Ok(self.pool.run_task(task).await?.is_ok())
    }
}
