use std::str::FromStr;

use chrono::{DateTime, TimeDelta, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use uuid::Uuid;

use super::{AuthError, EmailAddress};

const MIN_SECRET_BYTES: usize = 32;
const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

/// The server's secret, which signs access tokens and keys the hashes of codes and addresses.
pub struct SigningKey {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    code_mac: Hmac<Sha256>,
    email_mac: Hmac<Sha256>,
}

#[derive(Deserialize, Serialize)]
struct Claims {
    #[serde(rename = "sid")]
    session_id: Uuid,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    expires_at: DateTime<Utc>,
}

impl SigningKey {
    pub(super) fn issue_access_token(
        &self,
        session_id: Uuid,
        now: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let claims = Claims { session_id, expires_at: now + ACCESS_TOKEN_LIFETIME };
        let header = Header::new(Algorithm::HS256);
        Ok(jsonwebtoken::encode(&header, &claims, &self.encoding_key)?)
    }

    /// Returns the token's session id, which the caller must still pass to `check_session`.
    pub fn verify_access_token(&self, token: &str, now: DateTime<Utc>) -> Result<Uuid, AuthError> {
        let claims: Claims = jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map_err(|_| AuthError::Unauthenticated)?
            .claims;
        if claims.expires_at <= now {
            return Err(AuthError::TokenExpired);
        }
        Ok(claims.session_id)
    }

    /// The hash is keyed because a million codes are quickly tried against a plain one.
    pub(super) fn hash_code(&self, user_id: Uuid, code: &str) -> Vec<u8> {
        self.build_code_mac(user_id, code).finalize().into_bytes().to_vec()
    }

    pub(super) fn verify_code(&self, user_id: Uuid, code: &str, code_hash: &[u8]) -> bool {
        self.build_code_mac(user_id, code).verify_slice(code_hash).is_ok()
    }

    /// Identifies an address without storing it, since it may belong to no user.
    pub(super) fn hash_email(&self, email: &EmailAddress) -> Vec<u8> {
        self.email_mac.clone().chain_update(email.as_str()).finalize().into_bytes().to_vec()
    }

    fn build_code_mac(&self, user_id: Uuid, code: &str) -> Hmac<Sha256> {
        self.code_mac.clone().chain_update(user_id).chain_update(code)
    }
}

impl FromStr for SigningKey {
    type Err = anyhow::Error;

    fn from_str(secret: &str) -> anyhow::Result<Self> {
        let secret = secret.as_bytes();
        anyhow::ensure!(
            secret.len() >= MIN_SECRET_BYTES,
            "the secret must have at least {MIN_SECRET_BYTES} bytes"
        );
        let mut validation = Validation::new(Algorithm::HS256);
        // jsonwebtoken would compare `exp` with the system time instead of the injected clock.
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
            code_mac: Hmac::new_from_slice(secret)?.chain_update("one-time code:"),
            email_mac: Hmac::new_from_slice(secret)?.chain_update("email:"),
        })
    }
}
