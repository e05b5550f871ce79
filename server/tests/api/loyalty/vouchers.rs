use crate::support::*;

#[tokio::test]
async fn parallel_redemptions_of_the_whole_balance_give_one_voucher() {
    let (app, shop) = TestApp::spawn_with_shop_fixture().await;
    let reward_id = shop.create_reward().await;
    shop.credit_points(100).await;
    let send_request = || shop.redeem_reward(Uuid::new_v4(), &reward_id);

    let (_, refusal) = split_race(tokio::join!(send_request(), send_request()));

    refusal.assert_error(StatusCode::CONFLICT, "insufficient_points");
    assert_eq!((app.count_rows("vouchers").await, shop.get_balance().await), (1, 0));
}

#[tokio::test]
async fn repeated_redemption_returns_the_same_voucher() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let (reward_id, id) = (shop.create_reward().await, Uuid::new_v4());
    shop.credit_points(100).await;

    let first = shop.redeem_reward(id, &reward_id).await.expect_json();
    let second = shop.redeem_reward(id, &reward_id).await.expect_json();

    assert_eq!(first["code"], second["code"]);
}

#[tokio::test]
async fn cost_that_changed_since_the_confirmation_is_refused() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let reward_id = shop.create_reward().await;
    shop.credit_points(500).await;
    let body = json!({ "title": "Lip balm", "costPoints": 300 });
    shop.pharmacist.put(&format!("/staff/rewards/{reward_id}"), body).await.expect_json();

    let response = shop.redeem_reward(Uuid::new_v4(), &reward_id).await;

    response.assert_error(StatusCode::CONFLICT, "reward_changed");
}

#[tokio::test]
async fn used_voucher_accepts_only_a_retry_of_the_same_request() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let voucher = shop.create_voucher().await;
    let (path, request_id) = (format!("/staff/vouchers/{}/use", get_id(&voucher)), Uuid::new_v4());
    let mark_used = |id| shop.pharmacist.post(&path, json!({ "requestId": id }));

    mark_used(request_id).await.expect_json();

    mark_used(request_id).await.assert_status(StatusCode::OK);
    mark_used(Uuid::new_v4()).await.assert_error(StatusCode::CONFLICT, "voucher_used");
    shop.look_up_code(&voucher["code"]).await.assert_error(StatusCode::CONFLICT, "voucher_used");
}
