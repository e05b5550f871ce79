use axum::http::StatusCode;
use serde_json::json;

use super::rules::MAX_PROFILES;
use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum ProfileError {
    #[error("The account already has a profile whose relationship is `self`")]
    SelfProfileExists,
    #[error("The profile whose relationship is `self` cannot be deleted")]
    SelfProfileRequired,
    #[error("An account has at most {MAX_PROFILES} profiles")]
    TooManyProfiles,
}

impl ProfileError {
    pub fn to_body(&self) -> ErrorBody {
        let build_body = |status, code| ErrorBody::new(status, code, self);
        match self {
            Self::SelfProfileExists => build_body(StatusCode::CONFLICT, "self_profile_exists"),
            Self::SelfProfileRequired => build_body(StatusCode::CONFLICT, "self_profile_required"),
            Self::TooManyProfiles => {
                build_body(StatusCode::UNPROCESSABLE_ENTITY, "too_many_profiles")
                    .with_details(json!({ "maxProfiles": MAX_PROFILES }))
            }
        }
    }
}
