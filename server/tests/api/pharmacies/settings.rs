use crate::support::*;

const PATH: &str = "/staff/pharmacy";

fn build_hours(weekday: u8, opens: &str, closes: &str) -> Value {
    json!({ "weekday": weekday, "opens": opens, "closes": closes })
}

#[tokio::test]
async fn update_changes_only_the_given_fields() {
    let (_app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let week = json!([build_hours(0, "20:00", "02:00"), build_hours(1, "09:00", "24:00")]);
    let body = json!({ "phone": "04.65.71.00.01", "openingHours": week });
    fixture.pharmacist.patch(PATH, body).await.expect_json();

    fixture.pharmacist.patch(PATH, json!({ "loyaltyEnabled": true })).await.expect_json();

    let detail = fixture.get_detail().await;
    assert_eq!(detail["phone"], "04 65 71 00 01");
    assert_eq!(detail["openingHours"], week);
    assert_eq!(detail["offersApp"], true);
    assert_eq!(detail["loyaltyEnabled"], true);
}

#[tokio::test]
async fn empty_phone_removes_the_number() {
    let (_app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    fixture.pharmacist.patch(PATH, json!({ "phone": "0465710001" })).await.expect_json();

    fixture.pharmacist.patch(PATH, json!({ "phone": " " })).await.expect_json();

    assert_eq!(fixture.pharmacist.get(PATH).await.expect_json()["phone"], Value::Null);
}

#[tokio::test]
async fn invalid_hours_name_their_field() {
    let (_app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let cases = [
        (vec![build_hours(7, "09:00", "12:00")], "openingHours"),
        (vec![build_hours(1, "09:00", "09:00")], "openingHours"),
        (vec![build_hours(1, "24:00", "02:00")], "openingHours"),
        (vec![build_hours(1, "09:00", "12:00"); 7], "openingHours"),
        (vec![build_hours(1, "09:00", "24:01")], "openingHours[0].closes"),
    ];

    for (week, field) in cases {
        let response = fixture.pharmacist.patch(PATH, json!({ "openingHours": week })).await;

        response.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn work_under_way_continues_after_offers_app_is_switched_off() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("ready").await;

    let detail = fixture.pharmacist.patch(PATH, json!({ "offersApp": false })).await.expect_json();

    assert_eq!(detail["offersApp"], false);
    let path = format!("/staff/prescriptions/{id}/status");
    fixture
        .pharmacist
        .post(&path, json!({ "status": "collected" }))
        .await
        .assert_status(StatusCode::OK);
}

#[tokio::test]
async fn update_reaches_the_staff_and_the_directory_room() {
    let (_app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let mut staff_socket = fixture.pharmacist.open_socket().await;
    let mut patient_socket = fixture.patient.open_socket().await;
    patient_socket.join_room(&format!("directory:{}", fixture.pharmacy.id)).await;

    fixture.pharmacist.patch(PATH, json!({ "offersApp": false })).await.expect_json();

    let expected = [json!({ "type": "pharmacy:updated", "pharmacyId": fixture.pharmacy.id })];
    assert_eq!(staff_socket.drain_events().await, expected);
    assert_eq!(patient_socket.drain_events().await, expected);
}

#[tokio::test]
async fn saving_an_exception_again_replaces_it() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let mut detail = fixture.add_exception([app.get_local_date(3); 2], false).await.expect_json();
    let mut exception = detail["openingExceptions"][0].take();
    exception["label"] = json!("Stocktaking");

    let path = format!("{PATH}/exceptions/{}", get_id(&exception));
    fixture.pharmacist.put(&path, exception.clone()).await.expect_json();

    assert_eq!(fixture.get_detail().await["openingExceptions"], json!([exception]));
}

#[tokio::test]
async fn exception_is_deleted_only_by_its_own_pharmacy() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let detail = fixture.add_exception([app.get_local_date(3); 2], false).await.expect_json();
    let path = format!("{PATH}/exceptions/{}", get_id(&detail["openingExceptions"][0]));

    app.create_other_pharmacist().await.delete(&path).await.expect_json();
    assert_eq!(fixture.get_detail().await["openingExceptions"], detail["openingExceptions"]);

    fixture.pharmacist.delete(&path).await.expect_json();
    assert_eq!(fixture.get_detail().await["openingExceptions"], json!([]));
}

#[tokio::test]
async fn one_of_two_simultaneous_overlapping_exceptions_is_refused() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let build_dates = |days: [i64; 2]| days.map(|day_count| app.get_local_date(day_count));

    let (_, refusal) = split_race(tokio::join!(
        fixture.add_exception(build_dates([1, 5]), false),
        fixture.add_exception(build_dates([5, 6]), true),
    ));

    refusal.assert_error(StatusCode::CONFLICT, "exception_overlap");
}

#[tokio::test]
async fn exception_that_is_reversed_past_too_long_or_too_far_is_refused() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;

    for days in [[5, 4], [-2, -1], [1, 93], [800, 800]] {
        let dates = days.map(|day_count| app.get_local_date(day_count));

        fixture.add_exception(dates, false).await.assert_invalid_field("endDate");
    }
}

#[tokio::test]
async fn exception_past_the_limit_is_refused() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    for day_count in 1..=50 {
        fixture.add_exception([app.get_local_date(day_count); 2], false).await.expect_json();
    }

    let response = fixture.add_exception([app.get_local_date(60); 2], false).await;

    response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "too_many_exceptions");
}
