use super::fixture::*;
use crate::support::*;

/// Blocks 09:00 to 09:30, and returns the period's path.
async fn block_first_slot(fixture: &BookingFixture) -> String {
    let path = format!("/staff/blocked-periods/{}", Uuid::new_v4());
    fixture.pharmacist.put(&path, build_period(fixture, "09:30")).await.expect_json();
    path
}

fn build_period(BookingFixture { date, .. }: &BookingFixture, end_time: &str) -> Value {
    json!({ "startDate": date, "startTime": "09:00", "endDate": date, "endTime": end_time })
}

#[tokio::test]
async fn booking_reaches_the_agenda_live() {
    let fixture = BookingFixture::spawn(1).await;
    let mut socket = fixture.pharmacist.open_socket().await;

    fixture.book_slot(0).await;

    assert_eq!(socket.drain_events_of_type("appointment:updated").await.len(), 1);
    let path = format!("/staff/appointments?date={}", fixture.date);
    assert_eq!(fixture.pharmacist.list_field(&path, "profileId").await, [fixture.profile_id]);
}

#[tokio::test]
async fn week_has_the_counts_and_blocked_periods_of_each_day() {
    let fixture = BookingFixture::spawn(1).await;
    fixture.book_slot(0).await;
    fixture.book_slot(1).await;
    block_first_slot(&fixture).await;

    let week = fixture.pharmacist.get(&format!("/staff/agenda?date={}", fixture.date)).await;

    let days = &week.expect_json()["days"];
    assert_eq!(days[0]["appointmentCount"], 1);
    assert_eq!(days[0]["blockedPeriods"][0]["startsAt"], fixture.slots[0]["startsAt"]);
    assert_eq!(days[1]["blockedPeriods"], json!([]));
}

#[tokio::test]
async fn attendance_cannot_be_recorded_before_the_start() {
    let fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;

    let response = fixture.set_status(&path, "no_show").await;

    response.assert_error(StatusCode::CONFLICT, "appointment_not_started");
}

#[tokio::test]
async fn attendance_can_be_recorded_and_corrected_after_the_start() {
    let mut fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;
    fixture.advance_to_minutes_before(0).await;

    for status in ["no_show", "attended", "booked"] {
        assert_eq!(fixture.set_status(&path, status).await.expect_json()["status"], status);
    }
}

#[tokio::test]
async fn cancelled_appointment_cannot_be_restored() {
    let mut fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;
    fixture.advance_to_minutes_before(0).await;
    fixture.set_status(&path, "cancelled").await.expect_json();

    fixture.set_status(&path, "booked").await.assert_status_conflict("cancelled");
}

#[tokio::test]
async fn staff_cancellation_frees_the_slot_and_notifies_the_patient() {
    let fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;

    let appointment = fixture.set_status(&path, "cancelled").await.expect_json();

    assert_eq!(appointment["isCancelledByPharmacy"], true);
    assert_eq!(fixture.list_booked_counts().await, [0, 0]);
    assert_eq!(fixture.list_notification_kinds().await, ["appointment_changed"]);
}

#[tokio::test]
async fn blocking_cancels_and_withdraws_only_what_overlaps() {
    let fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;
    fixture.book_slot(1).await;

    block_first_slot(&fixture).await;

    assert_eq!(fixture.patient.get(&path).await.json["status"], "cancelled");
    assert_eq!(fixture.list_notification_kinds().await, ["appointment_changed"]);
    assert_eq!(fixture.list_slot_times().await, ["09:30"]);
    fixture.request_booking(0).await.assert_error(StatusCode::CONFLICT, "slot_taken");
}

#[tokio::test]
async fn unblocking_offers_the_slots_again() {
    let fixture = BookingFixture::spawn(1).await;
    let path = block_first_slot(&fixture).await;

    fixture.pharmacist.delete(&path).await;

    assert_eq!(fixture.list_slot_times().await, ["09:00", "09:30"]);
}

#[tokio::test]
async fn block_preview_counts_without_cancelling() {
    let fixture = BookingFixture::spawn(1).await;
    fixture.book_slot(0).await;
    let body = build_period(&fixture, "24:00");

    let effect = fixture.pharmacist.post("/staff/blocked-periods/preview", body).await;

    assert_eq!(effect.expect_json()["cancellationCount"], 1);
    assert_eq!(fixture.list_booked_counts().await, [1, 0]);
}

#[tokio::test]
async fn other_pharmacy_sees_and_changes_nothing() {
    let fixture = BookingFixture::spawn(1).await;
    let path = format!("/staff{}", fixture.book_slot(0).await);
    let other = fixture.app.create_other_pharmacist().await;
    let service_path = format!("/staff/services/{}", fixture.service_id);
    let template = fixture.build_template(["14:00", "15:00"], 1);

    other.get(&path).await.assert_not_found();
    other
        .post(&format!("{path}/status"), json!({ "status": "cancelled" }))
        .await
        .assert_not_found();
    other.put(&service_path, build_service("Other", 15, true)).await.assert_not_found();
    other.put(&fixture.template_path, template).await.assert_not_found();
    other.delete(&fixture.template_path).await.assert_not_found();
    let day_path = format!("/staff/appointments?date={}", fixture.date);
    assert!(other.list_field(&day_path, "id").await.is_empty());
}

#[tokio::test]
async fn staff_open_a_thread_from_an_appointment() {
    let fixture = BookingFixture::spawn(1).await;
    let appointment = fixture.request_booking(0).await.expect_json();
    let body = json!({ "recordKind": "appointment", "recordId": appointment["id"] });

    let thread = fixture.pharmacist.post("/staff/threads", body).await.expect_json();

    assert_eq!(thread["patientId"], fixture.patient.id);
}
