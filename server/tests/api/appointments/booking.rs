use futures_util::future::join_all;

use super::fixture::*;
use crate::support::*;

/// Sends 50 bookings of one slot at once, and returns how many succeeded.
async fn race_for_slot(fixture: &BookingFixture) -> usize {
    let patients = join_all((0..5).map(|_| fixture.app.create_patient())).await;
    let mut requests = Vec::new();
    for patient in patients.iter().cycle().take(50) {
        let profile_id = patient.create_profile("Léo", "child").await;
        requests.push(patient.post("/appointments", build_booking(&fixture.slots[0], &profile_id)));
    }

    let (successes, failures): (Vec<_>, Vec<_>) =
        join_all(requests).await.into_iter().partition(|response| response.status.is_success());
    for failure in failures {
        failure.assert_error(StatusCode::CONFLICT, "slot_taken");
        assert_eq!(failure.json["message"], "Slot just taken");
    }
    successes.len()
}

#[tokio::test]
async fn one_of_50_parallel_bookings_succeeds_on_capacity_1() {
    let fixture = BookingFixture::spawn(1).await;

    assert_eq!(race_for_slot(&fixture).await, 1);
    assert_eq!(fixture.list_booked_counts().await, [1, 0]);
}

#[tokio::test]
async fn three_of_50_parallel_bookings_succeed_on_capacity_3() {
    let fixture = BookingFixture::spawn(3).await;

    assert_eq!(race_for_slot(&fixture).await, 3);
    assert_eq!(fixture.list_booked_counts().await, [3, 0]);
}

#[tokio::test]
async fn repeated_booking_returns_the_same_appointment() {
    let fixture = BookingFixture::spawn(1).await;
    let body = build_booking(&fixture.slots[0], &fixture.profile_id);
    let send_booking = || fixture.patient.post("/appointments", body.clone());

    let (first, second) = tokio::join!(send_booking(), send_booking());

    assert_eq!(first.expect_json(), second.expect_json());
    assert_eq!(fixture.list_booked_counts().await, [1, 0]);
}

#[tokio::test]
async fn profile_cannot_hold_overlapping_appointments() {
    let fixture = BookingFixture::spawn(2).await;

    let (_, refusal) =
        split_race(tokio::join!(fixture.request_booking(0), fixture.request_booking(0)));

    refusal.assert_error(StatusCode::CONFLICT, "appointment_overlap");
    assert_eq!(fixture.list_booked_counts().await, [1, 0]);
}

#[tokio::test]
async fn home_lists_adjacent_appointments_soonest_first() {
    let fixture = BookingFixture::spawn(1).await;
    fixture.book_slot(1).await;
    fixture.book_slot(0).await;

    let summary = fixture.patient.get("/home-summary").await.expect_json();

    let expected_ids = Vec::from_iter(fixture.slots.iter().map(get_id));
    assert_eq!(collect_field(&summary["upcomingAppointments"], "slotId"), expected_ids);
}

#[tokio::test]
async fn slot_60_minutes_ahead_is_neither_listed_nor_bookable() {
    let mut fixture = BookingFixture::spawn(1).await;

    fixture.advance_to_minutes_before(60).await;

    fixture.request_booking(0).await.assert_error(StatusCode::CONFLICT, "slot_too_soon");
    assert_eq!(fixture.list_slot_times().await, ["09:30"]);
}

#[tokio::test]
async fn booking_fails_when_the_pharmacy_does_not_offer_the_app() {
    let fixture = BookingFixture::spawn(1).await;

    fixture.app.disable_offers_app(&fixture.pharmacy).await;

    fixture.request_booking(0).await.assert_error(StatusCode::CONFLICT, "pharmacy_unavailable");
}

#[tokio::test]
async fn other_patient_gets_404() {
    let fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;
    let other = fixture.app.create_patient().await;
    let body = build_booking(&fixture.slots[1], &fixture.profile_id);

    other.get(&path).await.assert_not_found();
    other.get(&format!("{path}/calendar-file")).await.assert_not_found();
    other.post(&format!("{path}/cancel"), json!({})).await.assert_not_found();
    other.post(&format!("{path}/reschedule"), body.clone()).await.assert_not_found();
    other.post("/appointments", body).await.assert_not_found();
}

#[tokio::test]
async fn calendar_file_has_the_utc_start_and_escaped_text() {
    let fixture = BookingFixture::spawn(1).await;
    fixture.save_service(build_service("Flu; Covid,\r\nbooster", 30, true)).await;
    let path = fixture.book_slot(0).await;

    let response = fixture.patient.get(&format!("{path}/calendar-file")).await;

    let text = String::from_utf8(response.bytes).unwrap();
    let start: chrono::DateTime<chrono::Utc> =
        fixture.slots[0]["startsAt"].as_str().unwrap().parse().unwrap();
    assert!(text.contains(&start.format("DTSTART:%Y%m%dT%H%M%SZ").to_string()), "{text}");
    assert!(text.contains("SUMMARY:Flu\\; Covid\\,\\nbooster\r\n"), "{text}");
}
