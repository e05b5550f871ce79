use chrono::Datelike;

use super::fixture::*;
use crate::support::*;

async fn count_appointments(fixture: &BookingFixture) -> Value {
    fixture.pharmacist.get("/staff/agenda/closed-days").await.expect_json()
}

async fn add_closure(BookingFixture { pharmacist, date, .. }: &BookingFixture) {
    let path = format!("/staff/pharmacy/exceptions/{}", Uuid::new_v4());
    let body = json!({ "startDate": date, "endDate": date, "intervals": [] });
    pharmacist.put(&path, body).await.expect_json();
}

#[tokio::test]
async fn closure_counts_the_appointments_that_are_still_booked() {
    let fixture = BookingFixture::spawn(2).await;
    fixture.book_slot(0).await;
    fixture.book_for_new_profile(0).await.expect_json();
    fixture.cancel_appointment(&fixture.book_slot(1).await).await.expect_json();

    add_closure(&fixture).await;

    assert_eq!(
        count_appointments(&fixture).await,
        json!({ "count": 2, "firstDate": fixture.date })
    );
}

#[tokio::test]
async fn appointment_counts_only_while_the_weekly_hours_omit_its_day() {
    let fixture = BookingFixture::spawn(1).await;
    fixture.book_slot(0).await;

    for (weekday, expected_count) in
        [(fixture.date.weekday().succ(), 1), (fixture.date.weekday(), 0)]
    {
        let weekday = weekday.num_days_from_sunday();
        let hours = json!([{ "weekday": weekday, "opens": "09:00", "closes": "19:00" }]);
        let body = json!({ "openingHours": hours });
        fixture.pharmacist.patch("/staff/pharmacy", body).await.expect_json();

        assert_eq!(count_appointments(&fixture).await["count"], expected_count);
    }
}
