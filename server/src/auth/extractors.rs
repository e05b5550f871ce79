//! A handler states who may call it by taking one of these.

use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use uuid::Uuid;

use super::AuthError;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// A signed-in user of either role.
#[derive(Clone, Copy)]
pub struct Caller {
    pub user_id: Uuid,
    pub session_id: Uuid,
    /// Set for pharmacists, and only for them.
    pub pharmacy_id: Option<Uuid>,
}

#[derive(Clone, Copy)]
pub struct Patient {
    pub user_id: Uuid,
}

#[derive(Clone, Copy)]
pub struct Pharmacist {
    pub user_id: Uuid,
    pub pharmacy_id: Uuid,
}

impl FromRequestParts<AppState> for Caller {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let now = state.clock.now();
        let token = get_bearer_token(parts).ok_or(AuthError::Unauthenticated)?;
        let session_id = state.signing_key.verify_access_token(token, now)?;
        state.session_checker.check_session(session_id, now).await
    }
}

impl FromRequestParts<AppState> for Patient {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let caller = Caller::from_request_parts(parts, state).await?;
        if caller.pharmacy_id.is_some() {
            return Err(ApiError::Forbidden);
        }
        Ok(Self { user_id: caller.user_id })
    }
}

impl FromRequestParts<AppState> for Pharmacist {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let caller = Caller::from_request_parts(parts, state).await?;
        Ok(Self {
            user_id: caller.user_id,
            pharmacy_id: caller.pharmacy_id.ok_or(ApiError::Forbidden)?,
        })
    }
}

fn get_bearer_token(parts: &Parts) -> Option<&str> {
    let header = parts.headers.get(AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = header.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}
