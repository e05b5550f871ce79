use crate::support::*;

#[tokio::test]
async fn parallel_joins_create_one_card() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;

    let (first, second) = tokio::join!(shop.join_program(), shop.join_program());

    assert_eq!(first, second);
}

#[tokio::test]
async fn disabled_program_refuses_reads_and_writes() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let (card, reward_id) = (shop.join_program().await, shop.create_reward().await);
    let voucher = shop.create_voucher().await;

    shop.set_loyalty_enabled(false).await;

    for response in [
        shop.patient.get(&shop.get_card_path()).await,
        shop.patient.post(&shop.get_card_path(), json!({})).await,
        shop.patient.get(&format!("/pharmacies/{}/rewards", shop.pharmacy.id)).await,
        shop.redeem_reward(Uuid::new_v4(), &reward_id).await,
        shop.record_purchase(&card, Uuid::new_v4(), 100).await,
        shop.look_up_code(&card["memberCode"]).await,
        shop.look_up_code(&voucher["code"]).await,
        shop.pharmacist.delete(&format!("/staff/rewards/{reward_id}")).await,
    ] {
        response.assert_error(StatusCode::CONFLICT, "loyalty_disabled");
    }
    assert!(shop.patient.list_field("/loyalty", "id").await.is_empty());
}

#[tokio::test]
async fn balance_survives_disabling_the_program() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    shop.credit_points(42).await;

    shop.set_loyalty_enabled(false).await;
    shop.set_loyalty_enabled(true).await;

    assert_eq!(shop.get_balance().await, 42);
}

#[tokio::test]
async fn other_pharmacy_has_no_access_to_a_member() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    let (card, voucher) = (shop.join_program().await, shop.create_voucher().await);

    shop.pharmacist = app.create_other_pharmacist().await;
    shop.set_loyalty_enabled(true).await;

    shop.record_purchase(&card, Uuid::new_v4(), 100).await.assert_not_found();
    shop.pharmacist.get(&format!("/staff/loyalty/{}", get_id(&card))).await.assert_not_found();
    shop.pharmacist.get(&format!("/staff/vouchers/{}", get_id(&voucher))).await.assert_not_found();
}

#[tokio::test]
async fn each_listed_card_has_its_own_vouchers() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    let first_voucher = shop.create_voucher().await;
    shop.pharmacy = app.create_pharmacy("Perrache").await;
    shop.pharmacist = app.create_pharmacist(&shop.pharmacy).await;
    shop.set_loyalty_enabled(true).await;
    let second_voucher = shop.create_voucher().await;

    let cards = &shop.patient.get("/loyalty").await.expect_json()["items"];

    assert_eq!(cards[0]["vouchers"], json!([first_voucher]));
    assert_eq!(cards[1]["vouchers"], json!([second_voucher]));
}
