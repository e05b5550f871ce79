use arnica_server::scheduling::generate_slots;

use super::fixture::*;
use crate::support::*;

async fn set_day_hours(fixture: &BookingFixture, intervals: Value) {
    let body =
        json!({ "startDate": fixture.date, "endDate": fixture.date, "intervals": intervals });
    let path = format!("/staff/pharmacy/exceptions/{}", Uuid::new_v4());
    fixture.pharmacist.put(&path, body).await.expect_json();
}

#[tokio::test]
async fn job_run_twice_at_once_extends_the_slots_without_duplicates() {
    let fixture = BookingFixture::spawn(1).await;
    let mut template = fixture.build_template(["09:00", "09:30"], 1);
    template["endDate"] = Value::Null;
    fixture.pharmacist.put(&fixture.template_path, template).await.expect_json();
    let app = &fixture.app;
    // At noon, the job and the assertion cannot fall on different dates.
    app.clock.advance_to(fixture.date.pred_opt().unwrap().and_hms_opt(12, 0, 0).unwrap().and_utc());

    tokio::join!(app.run_job(generate_slots), app.run_job(generate_slots));

    let expected_count = (app.get_local_date(56) - fixture.date).num_days() + 1;
    assert_eq!(app.count_rows("slots").await, expected_count);
}

#[tokio::test]
async fn closure_added_later_withdraws_the_slots_and_keeps_the_bookings() {
    let fixture = BookingFixture::spawn(2).await;
    let path = fixture.book_slot(0).await;

    set_day_hours(&fixture, json!([])).await;

    assert!(fixture.list_slots().await.is_empty());
    fixture.book_for_new_profile(0).await.assert_error(StatusCode::CONFLICT, "slot_taken");
    fixture.request_booking(1).await.assert_error(StatusCode::CONFLICT, "slot_taken");
    assert_eq!(fixture.patient.get(&path).await.json["status"], "booked");
}

#[tokio::test]
async fn template_edit_keeps_a_booked_slot() {
    let fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;
    let expected = fixture.patient.get(&path).await.expect_json();

    fixture.save_template(["14:00", "14:30"], 1).await;

    assert_eq!(fixture.patient.get(&path).await.json, expected);
    assert_eq!(fixture.list_slot_times().await, ["14:00"]);
}

#[tokio::test]
async fn lowered_capacity_follows_booked_down() {
    let fixture = BookingFixture::spawn(3).await;
    let path = fixture.book_slot(0).await;
    fixture.book_for_new_profile(0).await.expect_json();

    fixture.save_template(["09:00", "10:00"], 1).await;
    assert_eq!(fixture.list_slots().await[0]["capacity"], 2);

    fixture.cancel_appointment(&path).await.expect_json();
    assert_eq!(fixture.list_slots().await[0]["capacity"], 1);
}

#[tokio::test]
async fn new_duration_gives_no_slot_over_a_booking() {
    let fixture = BookingFixture::spawn(1).await;
    fixture.book_slot(0).await;

    fixture.save_service(build_service("Flu vaccination", 20, true)).await;

    assert_eq!(fixture.list_slot_times().await, ["09:40"]);
}

#[tokio::test]
async fn service_list_gives_the_next_free_slot() {
    let fixture = BookingFixture::spawn(1).await;
    fixture.book_slot(0).await;

    let page = fixture.patient.get(&format!("/pharmacies/{}/services", fixture.pharmacy.id)).await;

    assert_eq!(page.expect_json()["items"][0]["nextFreeAt"], fixture.slots[1]["startsAt"]);
}

#[tokio::test]
async fn inactive_service_is_hidden_from_patients() {
    let fixture = BookingFixture::spawn(1).await;

    fixture.save_service(build_service("Flu vaccination", 30, false)).await;

    let path = format!("/pharmacies/{}/services", fixture.pharmacy.id);
    assert!(fixture.patient.list_field(&path, "id").await.is_empty());
    assert!(fixture.patient.list_field("/pharmacies?service=vaccination", "id").await.is_empty());
    assert!(fixture.list_slots().await.is_empty());
}

#[tokio::test]
async fn directory_filters_by_service_category() {
    let BookingFixture { app, patient, .. } = BookingFixture::spawn(1).await;
    app.create_pharmacy("Terreaux").await;

    assert_eq!(patient.list_field("/pharmacies?service=vaccination", "name").await, ["Bellecour"]);
    assert!(patient.list_field("/pharmacies?service=screening", "name").await.is_empty());
}

#[tokio::test]
async fn preview_warns_of_other_services_and_closed_hours() {
    let fixture = BookingFixture::spawn(1).await;
    set_day_hours(&fixture, json!([{ "opens": "09:00", "closes": "10:00" }])).await;
    let service_path = format!("/staff/services/{}", Uuid::new_v4());
    fixture.pharmacist.put(&service_path, build_service("Booster", 15, true)).await.expect_json();
    let path = format!("{service_path}/templates/{}/preview", Uuid::new_v4());

    let response = fixture.pharmacist.post(&path, fixture.build_template(["09:45", "10:30"], 1));

    let preview = response.await.expect_json();
    assert_eq!(preview["slotCount"], 3);
    assert_eq!(preview["outsideOpeningHoursCount"], 2);
    assert_eq!(preview["overlappingServiceNames"], json!(["Flu vaccination"]));
}

#[tokio::test]
async fn preview_of_a_saved_template_equals_its_slots() {
    let fixture = BookingFixture::spawn(1).await;
    let path = format!("{}/preview", fixture.template_path);

    let response = fixture.pharmacist.post(&path, fixture.build_template(["09:00", "10:00"], 1));

    let preview = response.await.expect_json();
    assert_eq!(preview["firstWeekStarts"], json!(collect_field(&json!(fixture.slots), "startsAt")));
    assert_eq!(preview["overlappingServiceNames"], json!([]));
}

#[tokio::test]
async fn invalid_template_names_its_field() {
    let fixture = BookingFixture::spawn(1).await;

    for (field, value) in [
        ("weekdays", json!([])),
        ("intervals", json!([])),
        ("capacity", json!(0)),
        ("startDate", json!("1999-01-01")),
        ("endDate", json!("2020-01-01")),
    ] {
        let mut body = fixture.build_template(["09:00", "10:00"], 1);
        body[field] = value;
        fixture.pharmacist.put(&fixture.template_path, body).await.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn imported_hours_withdraw_the_slots_of_a_closed_weekday() {
    let fixture = BookingFixture::spawn(1).await;
    let starts_at: chrono::DateTime<chrono::FixedOffset> =
        fixture.list_slots().await[0]["startsAt"].as_str().unwrap().parse().unwrap();
    let other_weekday = (starts_at + TimeDelta::days(3)).format("%a").to_string();
    let row = format!("{},{} 09:00-19:00", fixture.pharmacy.name, &other_weekday[..2]);

    fixture.app.import_pharmacies("external_id,opening_hours", &[row]).await;

    assert!(fixture.list_slots().await.is_empty());
}
