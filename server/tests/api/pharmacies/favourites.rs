use crate::support::*;

const PATH: &str = "/account/favourite-pharmacy";

async fn set_favourite(user: &TestUser, pharmacy: &TestPharmacy) -> TestResponse {
    user.put(PATH, json!({ "pharmacyId": pharmacy.id })).await
}

async fn get_favourite(patient: &TestUser) -> Value {
    patient.get("/home-summary").await.expect_json()["favouritePharmacy"].take()
}

#[tokio::test]
async fn home_shows_the_latest_favourite_to_its_owner_only() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    set_favourite(&fixture.patient, &app.create_pharmacy("Ainay").await).await.expect_json();

    let favourite = set_favourite(&fixture.patient, &fixture.pharmacy).await.expect_json();

    assert_eq!(favourite["openingStatus"]["state"], "unknown");
    assert_eq!(get_favourite(&fixture.patient).await["id"], fixture.pharmacy.id);
    assert_eq!(get_favourite(&app.create_patient().await).await, Value::Null);
}

#[tokio::test]
async fn clearing_is_repeatable() {
    let (_app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    set_favourite(&fixture.patient, &fixture.pharmacy).await.expect_json();

    for _ in 0..2 {
        fixture.patient.delete(PATH).await.assert_status(StatusCode::NO_CONTENT);
    }

    assert_eq!(get_favourite(&fixture.patient).await, Value::Null);
}

#[tokio::test]
async fn pharmacy_that_does_not_offer_the_app_is_refused() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    app.disable_offers_app(&fixture.pharmacy).await;

    let response = set_favourite(&fixture.patient, &fixture.pharmacy).await;

    response.assert_error(StatusCode::CONFLICT, "pharmacy_unavailable");
}

#[tokio::test]
async fn change_reaches_the_sockets_of_the_patient() {
    let (_app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let mut socket = fixture.patient.open_socket().await;

    set_favourite(&fixture.patient, &fixture.pharmacy).await.expect_json();

    let expected = json!({ "type": "favourite:updated", "pharmacyId": fixture.pharmacy.id });
    assert_eq!(socket.drain_events().await, [expected]);
}
