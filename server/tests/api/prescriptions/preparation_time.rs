use chrono::{DateTime, Datelike, Utc};

use crate::support::*;

async fn spawn_with_samples(hours: &str, sample_count: usize) -> (TestApp, PrescriptionFixture) {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let name = &fixture.pharmacy.name;
    let row = format!("{name},{name},{hours},UTC");
    app.import_pharmacies("external_id,name,opening_hours,timezone", &[row]).await;
    for _ in 0..sample_count {
        fixture.create_prescription("ready").await;
    }
    (app, fixture)
}

async fn set_times(app: &TestApp, sent_at: DateTime<Utc>, duration: TimeDelta, row_count: usize) {
    let (sent_at, ready_at) = (sent_at.naive_utc(), (sent_at + duration).naive_utc());
    app.execute_sql(&format!(
        "UPDATE prescriptions SET sent_at = '{sent_at}', ready_at = '{ready_at}'
         ORDER BY id LIMIT {row_count}"
    ))
    .await;
}

async fn get_median(fixture: &PrescriptionFixture) -> Value {
    let path = format!("/pharmacies/{}/preparation-time", fixture.pharmacy.id);
    fixture.patient.get(&path).await.expect_json()["medianMinutes"].clone()
}

#[tokio::test]
async fn closed_hours_do_not_count() {
    let (app, fixture) = spawn_with_samples("Mo-Sa 08:30-19:30", 10).await;
    let today = app.state.clock.now().date_naive();
    let saturday = today - TimeDelta::days(i64::from(today.weekday().num_days_from_monday()) + 9);
    let sent_at = saturday.and_hms_opt(19, 20, 0).unwrap();
    let ready_at = (saturday + TimeDelta::days(2)).and_hms_opt(8, 50, 0).unwrap();

    set_times(&app, sent_at.and_utc(), ready_at - sent_at, 10).await;

    assert_eq!(get_median(&fixture).await, 30);
}

#[tokio::test]
async fn median_is_between_the_two_middle_samples() {
    let (app, fixture) = spawn_with_samples("24/7", 10).await;
    let sent_at = app.state.clock.now() - TimeDelta::weeks(1);

    for (minutes, row_count) in [(20, 10), (40, 5), (3000, 2)] {
        set_times(&app, sent_at, TimeDelta::minutes(minutes), row_count).await;
    }

    assert_eq!(get_median(&fixture).await, 30);
}

#[tokio::test]
async fn nine_recent_samples_give_no_median() {
    let (app, fixture) = spawn_with_samples("24/7", 10).await;

    set_times(&app, app.state.clock.now() - TimeDelta::days(61), TimeDelta::hours(1), 1).await;

    assert_eq!(get_median(&fixture).await, Value::Null);
}

#[tokio::test]
async fn pharmacy_without_hours_has_no_median() {
    let (_app, fixture) = spawn_with_samples("", 10).await;

    assert_eq!(get_median(&fixture).await, Value::Null);
}
