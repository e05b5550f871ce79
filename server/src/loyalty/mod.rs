//! Each participating pharmacy's loyalty program: accounts, points, rewards and vouchers.

mod accounts;
mod errors;
mod events;
mod handlers;
mod ledger;
mod models;
mod reward_handlers;
mod reward_queries;
mod staff_handlers;
mod vouchers;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::accounts::{check_enabled, find_favourite_card};
pub use self::errors::LoyaltyError;
pub use self::models::LoyaltyCard;
pub use self::vouchers::check_voucher_unused;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_loyalty_cards))
        .routes(routes!(handlers::get_loyalty_card, handlers::join_loyalty_program))
        .routes(routes!(handlers::list_loyalty_events))
        .routes(routes!(handlers::redeem_reward))
        .routes(routes!(reward_handlers::list_rewards))
        .routes(routes!(reward_handlers::save_reward, reward_handlers::delete_reward))
        .routes(routes!(staff_handlers::get_member_account))
        .routes(routes!(staff_handlers::list_member_events))
        .routes(routes!(staff_handlers::record_purchase))
        .routes(routes!(staff_handlers::void_purchase))
        .routes(routes!(staff_handlers::get_staff_voucher))
        .routes(routes!(staff_handlers::mark_voucher_used))
}
