use futures_util::future::join_all;

use crate::support::*;

#[tokio::test]
async fn thirty_patients_reserve_exactly_the_last_five_units() {
    let (app, shop) = TestApp::spawn_with_shop_fixture().await;
    let product_ids = [shop.create_product("Cream", 5).await, shop.create_product("Gel", 5).await];
    let mut lines = product_ids.each_ref().map(|id| (id.as_str(), 1));
    let mut carts = Vec::new();
    for _ in 0..30 {
        lines.reverse();
        carts.push((app.create_patient().await, shop.build_reservation(&lines)));
    }

    let requests = carts.iter().map(|(patient, body)| patient.post("/reservations", body.clone()));
    let responses = join_all(requests).await;

    let count_status = |status| responses.iter().filter(|item| item.status == status).count();
    assert_eq!([StatusCode::OK, StatusCode::CONFLICT].map(count_status), [5, 25]);
    for id in &product_ids {
        assert_eq!(shop.get_stock(id).await, 0);
    }
}

#[tokio::test]
async fn refusal_names_the_product_and_takes_no_line() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let mut ids = [shop.create_product("Gel", 2).await, shop.create_product("Gel", 2).await];
    ids.sort();

    let response = shop.reserve_products(&[(&ids[0], 1), (&ids[1], 3)]).await;

    assert_eq!(response.json["details"], json!({ "productId": ids[1], "name": "Gel", "stock": 2 }));
    assert_eq!(shop.get_stock(&ids[0]).await, 2);
}

#[tokio::test]
async fn repeated_request_takes_stock_once() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let id = shop.create_product("Cream", 3).await;
    let body = shop.build_reservation(&[(&id, 2)]);
    let send_request = || shop.patient.post("/reservations", body.clone());

    let (first, second) = tokio::join!(send_request(), send_request());

    assert_eq!(first.expect_json(), second.expect_json());
    assert_eq!(shop.get_stock(&id).await, 1);
}

#[tokio::test]
async fn invalid_lines_are_refused() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let id = &*shop.create_product("Cream", 50).await;

    for lines in [vec![], vec![(id, 0)], vec![(id, 11)], vec![(id, 6), (id, 6)]] {
        let response = shop.reserve_products(&lines).await;

        response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "validation_failed");
    }
}

#[tokio::test]
async fn product_of_another_pharmacy_is_not_found() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    let id = shop.create_product("Cream", 5).await;
    shop.pharmacy = app.create_pharmacy("Perrache").await;

    shop.reserve_products(&[(&id, 1)]).await.assert_not_found();
}

#[tokio::test]
async fn parallel_requests_stop_at_five_open_reservations() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let id = shop.create_product("Cream", 50).await;
    let lines = [(id.as_str(), 1)];

    let responses = join_all((0..7).map(|_| shop.reserve_products(&lines))).await;

    let refusals = responses.iter().filter(|item| item.json["code"] == "too_many_reservations");
    assert_eq!(refusals.count(), 2);
    assert_eq!(shop.get_stock(&id).await, 45);
}

#[tokio::test]
async fn lines_keep_the_price_when_reserved() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let (product_id, reservation) = shop.create_ready_reservation().await;

    let body = ShopFixture::build_product("Cream", 999, 0);
    shop.pharmacist.put(&format!("/staff/products/{product_id}"), body).await.expect_json();

    let response = shop.patient.get(&format!("/reservations/{}", get_id(&reservation))).await;
    assert_eq!(response.expect_json()["totalCents"], 1380);
}
