use axum::http::StatusCode;
use serde_json::json;

use super::vouchers::MAX_UNUSED_VOUCHERS;
use crate::http::ErrorBody;

#[derive(Debug, thiserror::Error)]
pub enum LoyaltyError {
    #[error("The pharmacy does not take part in the loyalty program")]
    Disabled,
    #[error("The balance is below the reward's `costPoints`")]
    InsufficientPoints,
    #[error("The reward's cost differs from `costPoints`")]
    RewardChanged,
    #[error("An event with this `id` exists with another `amountCents`")]
    PurchaseConflict,
    #[error("The voucher has already been used")]
    VoucherUsed,
    #[error("A card has at most {MAX_UNUSED_VOUCHERS} unused vouchers")]
    TooManyVouchers,
}

impl LoyaltyError {
    pub fn to_body(&self) -> ErrorBody {
        let build_body = |code| ErrorBody::new(StatusCode::CONFLICT, code, self);
        match self {
            Self::Disabled => build_body("loyalty_disabled"),
            Self::InsufficientPoints => build_body("insufficient_points"),
            Self::RewardChanged => build_body("reward_changed"),
            Self::PurchaseConflict => build_body("purchase_conflict"),
            Self::VoucherUsed => build_body("voucher_used"),
            Self::TooManyVouchers => build_body("too_many_vouchers")
                .with_details(json!({ "maxVouchers": MAX_UNUSED_VOUCHERS })),
        }
    }
}
