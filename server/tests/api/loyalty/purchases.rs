use crate::support::*;

#[tokio::test]
async fn points_are_the_whole_euros() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let card = shop.join_program().await;

    for (amount_cents, expected_delta) in [(2380, 23), (1999, 19), (99, 0), (100, 1)] {
        let event = shop.record_purchase(&card, Uuid::new_v4(), amount_cents).await.expect_json();

        assert_eq!(event["delta"], expected_delta);
    }
}

#[tokio::test]
async fn amount_out_of_range_is_refused() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let card = shop.join_program().await;

    for amount_cents in [-500, 0, 1_000_001] {
        let response = shop.record_purchase(&card, Uuid::new_v4(), amount_cents).await;

        response.assert_invalid_field("amountCents");
    }
}

#[tokio::test]
async fn repeated_purchase_is_credited_once() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let (card, id) = (shop.join_program().await, Uuid::new_v4());

    let (first, second) =
        tokio::join!(shop.record_purchase(&card, id, 2380), shop.record_purchase(&card, id, 2380));

    assert_eq!([first.status, second.status], [StatusCode::OK; 2]);
    assert_eq!(shop.get_balance().await, 23);
}

#[tokio::test]
async fn repeated_id_with_another_amount_is_refused() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let (card, id) = (shop.join_program().await, Uuid::new_v4());
    shop.record_purchase(&card, id, 2380).await;

    let response = shop.record_purchase(&card, id, 3280).await;

    response.assert_error(StatusCode::CONFLICT, "purchase_conflict");
}

#[tokio::test]
async fn parallel_voids_add_one_linked_event_even_below_zero() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let (card, id) = (shop.join_program().await, Uuid::new_v4());
    shop.record_purchase(&card, id, 10_000).await;
    shop.redeem_reward(Uuid::new_v4(), &shop.create_reward().await).await.expect_json();

    tokio::join!(shop.void_purchase(&card, id), shop.void_purchase(&card, id));

    let events = shop.list_events().await;
    assert_eq!(collect_field(&json!(events), "reason"), ["adjust", "redeem", "purchase"]);
    assert_eq!(events[0]["voidedEventId"], json!(id));
    assert_eq!(shop.get_balance().await, -100);
}
