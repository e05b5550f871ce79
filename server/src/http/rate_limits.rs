//! Request rates, counted by each instance. A minute's allowance can be used at once.

use std::hash::Hash;
use std::net::{IpAddr, Ipv6Addr, SocketAddr};
use std::num::NonZeroU32;

use axum::extract::{ConnectInfo, Request, State};
use axum::http::HeaderMap;
use axum::middleware::Next;
use axum::response::Response;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota};
use ipnet::IpNet;
use uuid::Uuid;

use crate::config::Limits;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub struct RateLimit<Key: Clone + Eq + Hash>(DefaultKeyedRateLimiter<Key>);

impl<Key: Clone + Eq + Hash> RateLimit<Key> {
    fn new(requests_per_minute: NonZeroU32) -> Self {
        Self(DefaultKeyedRateLimiter::keyed(Quota::per_minute(requests_per_minute)))
    }

    pub fn count_request(&self, key: Key) -> ApiResult<()> {
        self.0.check_key(&key).map_err(|rejection| {
            let delay = rejection.wait_time_from(self.0.clock().now());
            ApiError::RateLimited { retry_after_seconds: delay.as_secs() + 1 }
        })
    }
}

pub struct RateLimits {
    auth: RateLimit<IpAddr>,
    pub uploads: RateLimit<Uuid>,
    pub messages: RateLimit<Uuid>,
    pub code_lookups: RateLimit<Uuid>,
}

impl RateLimits {
    pub fn new(limits: &Limits) -> Self {
        Self {
            auth: RateLimit::new(limits.auth_requests_per_minute),
            uploads: RateLimit::new(limits.uploads_per_minute),
            messages: RateLimit::new(limits.messages_per_minute),
            code_lookups: RateLimit::new(limits.code_lookups_per_minute),
        }
    }

    pub fn remove_idle_keys(&self) {
        self.auth.0.retain_recent();
        for limit in [&self.uploads, &self.messages, &self.code_lookups] {
            limit.0.retain_recent();
        }
    }
}

pub async fn limit_auth_requests(
    State(state): State<AppState>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    if request.uri().path().starts_with("/auth/") {
        let address = get_client_address(peer.ip(), request.headers(), &state.trusted_proxies);
        state.rate_limits.auth.count_request(get_subscriber_network(address))?;
    }
    Ok(next.run(request).await)
}

/// Follows `X-Forwarded-For` from its end while the sender is trusted. A client can forge the rest.
fn get_client_address(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let values = headers.get_all("x-forwarded-for").iter();
    let entries = values.flat_map(|value| value.to_str().unwrap_or_default().split(','));

    let mut address = peer.to_canonical();
    for sender in entries.rev().map_while(|entry| entry.trim().parse::<IpAddr>().ok()) {
        if !trusted_proxies.iter().any(|network| network.contains(&address)) {
            break;
        }
        address = sender.to_canonical();
    }
    address
}

/// One IPv6 subscriber has a whole /64.
fn get_subscriber_network(address: IpAddr) -> IpAddr {
    match address {
        IpAddr::V4(_) => address,
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() & (u128::MAX << 64)).into(),
    }
}
