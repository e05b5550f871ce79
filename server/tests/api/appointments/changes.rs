use arnica_server::appointments::release_account_appointments;

use super::fixture::*;
use crate::support::*;

async fn move_to_second_slot(fixture: &BookingFixture, path: &str) -> TestResponse {
    let body = json!({ "slotId": fixture.slots[1]["id"] });
    fixture.patient.post(&format!("{path}/reschedule"), body).await
}

#[tokio::test]
async fn cancel_sent_twice_frees_the_slot_once() {
    let fixture = BookingFixture::spawn(2).await;
    let path = fixture.book_slot(0).await;
    fixture.book_for_new_profile(0).await.expect_json();

    let (first, second) =
        tokio::join!(fixture.cancel_appointment(&path), fixture.cancel_appointment(&path));

    assert_eq!(first.expect_json(), second.expect_json());
    assert_eq!(fixture.list_booked_counts().await, [1, 0]);
}

#[tokio::test]
async fn cancelled_appointment_moves_to_the_past_list() {
    let fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;
    fixture.book_slot(1).await;

    fixture.cancel_appointment(&path).await.expect_json();

    let patient = &fixture.patient;
    assert_eq!(patient.list_field("/appointments", "status").await, ["booked"]);
    assert_eq!(patient.list_field("/appointments?period=past", "status").await, ["cancelled"]);
}

#[tokio::test]
async fn past_list_orders_a_rescheduled_appointment_by_its_new_start() {
    let fixture = BookingFixture::spawn(1).await;
    let rescheduled_path = fixture.book_slot(0).await;
    move_to_second_slot(&fixture, &rescheduled_path).await.expect_json();
    for path in [rescheduled_path, fixture.book_slot(0).await] {
        fixture.cancel_appointment(&path).await.expect_json();
    }

    let slot_ids = fixture.patient.list_field("/appointments?period=past&limit=1", "slotId").await;

    assert_eq!(slot_ids, [get_id(&fixture.slots[1]), get_id(&fixture.slots[0])]);
}

#[tokio::test]
async fn changes_fail_after_the_deadline() {
    let mut fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;

    fixture.advance_to_minutes_before(119).await;

    let code = "cancellation_deadline_passed";
    fixture.cancel_appointment(&path).await.assert_error(StatusCode::CONFLICT, code);
    move_to_second_slot(&fixture, &path).await.assert_error(StatusCode::CONFLICT, code);
}

#[tokio::test]
async fn reschedule_sent_twice_moves_the_booking_once() {
    let fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;

    move_to_second_slot(&fixture, &path).await.expect_json();
    let appointment = move_to_second_slot(&fixture, &path).await.expect_json();

    assert_eq!(appointment["startsAt"], fixture.slots[1]["startsAt"]);
    assert_eq!(fixture.list_booked_counts().await, [0, 1]);
}

#[tokio::test]
async fn failed_reschedule_keeps_the_old_slot() {
    let fixture = BookingFixture::spawn(1).await;
    let path = fixture.book_slot(0).await;
    fixture.book_for_new_profile(1).await.expect_json();

    move_to_second_slot(&fixture, &path).await.assert_error(StatusCode::CONFLICT, "slot_taken");

    assert_eq!(fixture.patient.get(&path).await.json["slotId"], fixture.slots[0]["id"]);
    assert_eq!(fixture.list_booked_counts().await, [1, 1]);
}

#[tokio::test]
async fn deleting_a_profile_releases_its_slots_even_after_the_deadline() {
    let mut fixture = BookingFixture::spawn(1).await;
    fixture.book_slot(0).await;
    fixture.book_for_new_profile(1).await.expect_json();
    fixture.advance_to_minutes_before(90).await;

    fixture.patient.delete(&format!("/profiles/{}", fixture.profile_id)).await;

    assert_eq!(fixture.list_booked_counts().await, [0, 1]);
}

#[tokio::test]
async fn account_release_frees_the_slots_of_every_profile() {
    let fixture = BookingFixture::spawn(1).await;
    fixture.book_slot(0).await;
    fixture.book_for_new_profile(1).await.expect_json();
    let (state, owner_id) = (&fixture.app.state, fixture.patient.id.parse().unwrap());

    let release = state.database.run_transaction(async |transaction| {
        release_account_appointments(transaction, owner_id, state.clock.now()).await
    });
    release.await.unwrap();

    assert_eq!(fixture.list_booked_counts().await, [0, 0]);
}
