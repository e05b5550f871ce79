use crate::support::*;

#[tokio::test]
async fn queue_lists_one_status_oldest_first() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let (product_id, first) = shop.create_ready_reservation().await;
    let (_, second) = shop.create_ready_reservation().await;
    shop.reserve_products(&[(&product_id, 1)]).await.expect_json();

    let ids = shop.pharmacist.list_field("/staff/reservations?status=ready&limit=1", "id").await;

    assert_eq!(ids, [get_id(&first), get_id(&second)]);
}

#[tokio::test]
async fn queue_counts_each_open_status() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    shop.create_ready_reservation().await;
    let (product_id, _) = shop.create_ready_reservation().await;
    shop.reserve_products(&[(&product_id, 1)]).await.expect_json();

    let counts = shop.pharmacist.get("/staff/reservations/counts").await.expect_json();

    assert_eq!(counts, json!({ "requested": 1, "preparing": 0, "ready": 2 }));
}

#[tokio::test]
async fn home_lists_only_ready_reservations() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let (product_id, reservation) = shop.create_ready_reservation().await;
    shop.reserve_products(&[(&product_id, 1)]).await.expect_json();

    let summary = shop.patient.get("/home-summary").await.expect_json();

    assert_eq!(collect_field(&summary["readyReservations"], "id"), [get_id(&reservation)]);
}

#[tokio::test]
async fn status_cannot_be_skipped() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let product_id = shop.create_product("Cream", 5).await;
    let id = get_id(&shop.reserve_products(&[(&product_id, 1)]).await.expect_json());

    shop.set_status(&id, "collected").await.assert_status_conflict("requested");
}

#[tokio::test]
async fn collected_reservation_cannot_be_cancelled() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let id = get_id(&shop.create_ready_reservation().await.1);
    shop.set_status(&id, "collected").await.expect_json();

    shop.cancel_reservation(&id).await.assert_error(StatusCode::CONFLICT, "reservation_collected");
}

#[tokio::test]
async fn staff_cancellation_needs_a_reason() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let id = get_id(&shop.create_ready_reservation().await.1);

    shop.set_status(&id, "cancelled").await.assert_invalid_field("cancelReason");
}

#[tokio::test]
async fn patient_reads_the_reason_of_a_staff_cancellation() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let id = get_id(&shop.create_ready_reservation().await.1);

    let body = json!({ "status": "cancelled", "cancelReason": "Damaged" });
    shop.pharmacist.post(&format!("/staff/reservations/{id}/status"), body).await.expect_json();

    assert_eq!(shop.patient.list_field("/reservations", "cancelReason").await, ["Damaged"]);
}

#[tokio::test]
async fn other_patient_and_other_pharmacy_have_no_access() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    let (product_id, reservation) = shop.create_ready_reservation().await;
    let id = get_id(&reservation);
    let mut replay = shop.build_reservation(&[(&product_id, 1)]);
    replay["id"] = json!(id);

    shop.patient = app.create_patient().await;
    shop.pharmacist = app.create_other_pharmacist().await;

    shop.patient.get(&format!("/reservations/{id}")).await.assert_not_found();
    shop.patient.post("/reservations", replay).await.assert_not_found();
    shop.cancel_reservation(&id).await.assert_not_found();
    shop.set_status(&id, "collected").await.assert_not_found();
    assert!(shop.pharmacist.list_field("/staff/reservations", "id").await.is_empty());
}
