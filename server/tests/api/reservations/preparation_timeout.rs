use arnica_server::reservations::cancel_unprepared_reservations;

use crate::support::*;

#[tokio::test]
async fn job_returns_stock_once_after_fourteen_days() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    let product_id = shop.create_product("Cream", 5).await;
    shop.reserve_products(&[(&product_id, 1)]).await.expect_json();
    let reservation = shop.reserve_products(&[(&product_id, 2)]).await.expect_json();
    shop.set_status(&get_id(&reservation), "preparing").await.expect_json();

    for (hours, expected_stock) in [(14 * 24 - 1, 2), (1, 5), (1, 5)] {
        shop.advance_clock(&app, TimeDelta::hours(hours)).await;
        app.run_job(cancel_unprepared_reservations).await;

        assert_eq!(shop.get_stock(&product_id).await, expected_stock);
    }
}

#[tokio::test]
async fn customer_is_told_the_reason_in_their_language() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    shop.patient.patch("/account", json!({ "language": "fr" })).await.expect_json();
    shop.reserve_products(&[(&shop.create_product("Cream", 5).await, 1)]).await.expect_json();
    shop.advance_clock(&app, TimeDelta::days(14)).await;

    app.run_job(cancel_unprepared_reservations).await;

    assert_eq!(shop.patient.list_field("/notifications", "kind").await, ["reservation_status"]);
    assert_eq!(
        shop.patient.list_field("/reservations?status=cancelled", "cancelReason").await,
        ["Annulée automatiquement, car elle n’était pas prête sous 14 jours."]
    );
}

#[tokio::test]
async fn reservation_that_became_ready_late_keeps_its_five_days() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    let product_id = shop.create_product("Cream", 5).await;
    let id = get_id(&shop.reserve_products(&[(&product_id, 1)]).await.expect_json());
    shop.advance_clock(&app, TimeDelta::days(13)).await;
    shop.set_status(&id, "preparing").await.expect_json();
    shop.set_status(&id, "ready").await.expect_json();
    shop.advance_clock(&app, TimeDelta::days(2)).await;

    app.run_job(cancel_unprepared_reservations).await;

    assert_eq!(shop.patient.list_field("/reservations", "status").await, ["ready"]);
}
