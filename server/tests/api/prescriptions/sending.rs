use crate::support::*;

#[tokio::test]
async fn concurrent_sends_give_one_inbox_row_and_one_staff_notification() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("stored").await;
    let send_prescription = || fixture.send_prescription(&id, 1);

    let (first, second) = tokio::join!(send_prescription(), send_prescription());

    assert_eq!(first.expect_json(), second.expect_json());
    let inbox_ids = fixture.pharmacist.list_field("/staff/prescriptions", "id").await;
    assert_eq!(inbox_ids, [id]);
    let source = "notifications WHERE kind = 'prescription_new'";
    assert_eq!(app.count_rows(source).await, 1);
}

#[tokio::test]
async fn replayed_send_returns_the_current_status() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for status in ["in_preparation", "cancelled"] {
        let id = fixture.create_prescription(status).await;
        let response = fixture.send_prescription(&id, 1).await;

        assert_eq!(response.expect_json()["status"], status);
    }
}

#[tokio::test]
async fn replayed_send_succeeds_after_the_pharmacy_stops_offering_the_app() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("sent").await;
    app.disable_offers_app(&fixture.pharmacy).await;

    let response = fixture.send_prescription(&id, 1).await;

    response.assert_status(StatusCode::OK);
}

#[tokio::test]
async fn send_to_a_second_pharmacy_is_a_conflict() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("sent").await;
    let pharmacy = app.create_pharmacy("Pharmacie Foch").await;

    let response = fixture.patient.send_prescription(&id, &pharmacy, 1).await;

    response.assert_status_conflict("sent");
}

#[tokio::test]
async fn send_requires_exactly_the_pages_from_one_to_page_count() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let incomplete_orders: [&[u8]; 4] = [&[], &[1], &[1, 3], &[1, 2, 3]];

    for orders in incomplete_orders {
        let id = fixture.create_empty_prescription().await;
        for &order in orders {
            fixture.patient.upload_page(&id, order).await.expect_json();
        }
        let response = fixture.send_prescription(&id, 2).await;

        response.assert_error(StatusCode::CONFLICT, "pages_incomplete");
    }
}

#[tokio::test]
async fn send_refuses_a_page_count_of_zero() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_empty_prescription().await;

    let response = fixture.send_prescription(&id, 0).await;

    response.assert_invalid_field("pageCount");
}

#[tokio::test]
async fn send_to_a_pharmacy_without_the_app_keeps_the_prescription_stored() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("stored").await;
    app.disable_offers_app(&fixture.pharmacy).await;

    let response = fixture.send_prescription(&id, 1).await;

    response.assert_error(StatusCode::CONFLICT, "pharmacy_unavailable");
    assert_eq!(fixture.get_detail(&id).await["status"], "stored");
}

#[tokio::test]
async fn send_to_an_unknown_pharmacy_returns_404() {
    let (_app, mut fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("stored").await;
    fixture.pharmacy.id = Uuid::new_v4().to_string();

    let response = fixture.send_prescription(&id, 1).await;

    response.assert_not_found();
}

#[tokio::test]
async fn detail_stays_readable_after_the_pharmacy_stops_offering_the_app() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("sent").await;

    app.disable_offers_app(&fixture.pharmacy).await;

    let detail = fixture.get_detail(&id).await;
    assert_eq!(detail["pharmacy"]["offersApp"], false);
}
