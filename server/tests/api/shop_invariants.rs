//! Seeded random sequences of operations, with the invariant checked after each step.

use arnica_server::reservations::expire_reservations;
use rand::prelude::*;

use crate::support::*;

const SEEDS: [u64; 3] = [1, 2, 3];
/// At most 100, so that one list page holds every record.
const STEP_COUNT: usize = 80;

fn sum_field<'a>(items: impl IntoIterator<Item = &'a Value>, field: &str) -> i64 {
    items.into_iter().map(|item| item[field].as_i64().unwrap()).sum()
}

async fn list_reservations(shop: &ShopFixture, statuses: &str) -> Vec<Value> {
    let response = shop.patient.get(&format!("/reservations?limit=100&status={statuses}")).await;
    response.expect_json()["items"].as_array().unwrap().clone()
}

/// Counts the units that are in stock, reserved or collected.
async fn count_units(shop: &ShopFixture, product_id: &str) -> i64 {
    let reservations = list_reservations(shop, "requested,preparing,ready,collected").await;
    let lines = reservations.iter().flat_map(|item| item["lines"].as_array().unwrap());
    let taken_count = sum_field(lines.filter(|line| line["productId"] == product_id), "qty");
    shop.get_stock(product_id).await + taken_count
}

#[tokio::test]
async fn stock_is_conserved() {
    let mut final_statuses = Vec::new();
    for seed in SEEDS {
        let mut rng = StdRng::seed_from_u64(seed);
        let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
        let ids = [shop.create_product("Cream", 12).await, shop.create_product("Gel", 12).await];
        let mut expected_totals = [12, 12];

        for step in 0..STEP_COUNT {
            let open_reservations = list_reservations(&shop, "requested,preparing,ready").await;
            match (rng.random_range(0..10), open_reservations.choose(&mut rng)) {
                (0, Some(reservation)) => {
                    shop.cancel_reservation(&get_id(reservation)).await.expect_json();
                }
                (1..=4, Some(reservation)) => {
                    let status = reservation["allowedStatuses"][0].as_str().unwrap();
                    shop.set_status(&get_id(reservation), status).await.expect_json();
                }
                (5 | 6, _) => {
                    shop.advance_clock(&app, TimeDelta::days(rng.random_range(3..=6))).await;
                    app.run_job(expire_reservations).await;
                }
                (7, _) => {
                    let (index, delta) = (rng.random_range(0..2), rng.random_range(-6..=9));
                    let response = shop.adjust_stock(&ids[index], Uuid::new_v4(), delta).await;
                    if response.status.is_success() {
                        expected_totals[index] += delta;
                    }
                }
                _ => {
                    let lines = ids.each_ref().map(|id| (id.as_str(), rng.random_range(1..=4)));
                    assert!(!shop.reserve_products(&lines).await.status.is_server_error());
                }
            }

            let totals = [count_units(&shop, &ids[0]).await, count_units(&shop, &ids[1]).await];
            assert_eq!(totals, expected_totals, "seed {seed}, step {step}");
        }
        final_statuses.extend(shop.patient.list_field("/reservations", "status").await);
    }
    for status in ["collected", "cancelled", "expired"] {
        assert!(final_statuses.iter().any(|item| item == status), "no sequence reached {status}");
    }
}

#[tokio::test]
async fn balance_equals_the_sum_of_events() {
    for seed in SEEDS {
        let mut rng = StdRng::seed_from_u64(seed);
        let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
        let (card, reward_id) = (shop.join_program().await, shop.create_reward().await);

        for step in 0..STEP_COUNT {
            // A small id space produces replays and repeated voids.
            let id = Uuid::from_u128(rng.random_range(1..=24));
            let response = match rng.random_range(0..4) {
                0 => shop.void_purchase(&card, id).await,
                1 => shop.redeem_reward(id, &reward_id).await,
                _ => shop.record_purchase(&card, id, rng.random_range(1..15_000)).await,
            };

            assert!(!response.status.is_server_error(), "seed {seed}, step {step}");
            let expected_balance = sum_field(&shop.list_events().await, "delta");
            assert_eq!(shop.get_balance().await, expected_balance, "seed {seed}, step {step}");
        }
        let events = shop.list_events().await;
        for reason in ["purchase", "redeem", "adjust"] {
            assert!(events.iter().any(|item| item["reason"] == reason), "seed {seed}: no {reason}");
        }
    }
}
