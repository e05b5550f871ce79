use chrono::{Datelike, NaiveDate, NaiveTime};

use crate::support::*;

/// The migration that gave `pharmacy_open_windows` its weights and rebuilt its rows.
const WEIGHTS_MIGRATION_VERSION: i64 = 20270109190001;

async fn list_open_names(patient: &TestUser) -> Vec<String> {
    patient.list_field("/pharmacies?openNow=true&limit=1", "name").await
}

/// Advances the clock to 00:00 UTC on the next Monday, and returns that date.
fn advance_to_monday(app: &TestApp) -> NaiveDate {
    let today = app.state.clock.now().date_naive();
    let monday = today + TimeDelta::days(7 - i64::from(today.weekday().num_days_from_monday()));
    app.clock.advance_to(monday.and_time(NaiveTime::MIN).and_utc());
    monday
}

/// Starts on a Monday, with a pharmacy that has overnight hours, a closure and special hours.
async fn spawn_with_irregular_week() -> (TestApp, TestUser) {
    let app = TestApp::spawn().await;
    let monday = advance_to_monday(&app);
    let pharmacist = app.create_pharmacist(&app.create_pharmacy("Ainay").await).await;
    let row = r#"Ainay,UTC,"Mo-Fr 08:00-12:00,20:00-04:00; Sa 16:00-08:00""#;
    app.import_pharmacies("external_id,timezone,opening_hours", &[row]).await;
    let special_hours =
        json!([{ "opens": "08:00", "closes": "12:00" }, { "opens": "16:00", "closes": "08:00" }]);
    for (days, intervals) in [([1, 2], json!([])), ([4, 4], special_hours)] {
        let [start_date, end_date] = days.map(|days| monday + TimeDelta::days(days));
        let body = json!({ "startDate": start_date, "endDate": end_date, "intervals": intervals });
        let path = format!("/staff/pharmacy/exceptions/{}", Uuid::new_v4());
        pharmacist.put(&path, body).await.expect_json();
    }
    (app, pharmacist)
}

/// Asserts the number of open pharmacies every 4 hours of `spawn_with_irregular_week`.
async fn assert_irregular_week(app: &TestApp, mut user: TestUser) {
    let mut open_counts = [[0; 6]; 7];
    for count in open_counts.as_flattened_mut() {
        *count = list_open_names(&user).await.len();
        app.clock.advance(TimeDelta::hours(4));
        user.renew_access_token().await;
    }
    let expected_counts = [
        [0, 0, 1, 0, 0, 1],
        [1, 0, 0, 0, 0, 0],
        [0, 0, 0, 0, 0, 0],
        [0, 0, 1, 0, 0, 1],
        [1, 0, 1, 0, 1, 1],
        [1, 1, 0, 0, 1, 1],
        [1, 1, 0, 0, 0, 0],
    ];
    assert_eq!(open_counts, expected_counts);
}

#[tokio::test]
async fn filter_follows_overnight_hours_and_exceptions() {
    let (app, user) = spawn_with_irregular_week().await;

    assert_irregular_week(&app, user).await;
}

#[tokio::test]
async fn migration_indexes_the_stored_hours_and_exceptions() {
    let (app, user) = spawn_with_irregular_week().await;

    app.repeat_migration(WEIGHTS_MIGRATION_VERSION, "DELETE FROM pharmacy_open_windows").await;

    assert_irregular_week(&app, user).await;
}

#[tokio::test]
async fn filter_uses_the_local_time_of_each_pharmacy() {
    let app = TestApp::spawn().await;
    let rows = [
        "1,Always,24/7,UTC",
        "2,Daytime,Mo 09:00-19:00,UTC",
        "3,Noumea,Mo 09:00-19:00,Pacific/Noumea",
        "4,Overnight,Su 20:00-03:00,UTC",
        "5,Unknown,,UTC",
    ];
    app.import_pharmacies("external_id,name,opening_hours,timezone", &rows).await;

    advance_to_monday(&app);

    assert_eq!(
        list_open_names(&app.create_patient().await).await,
        ["Always", "Noumea", "Overnight"]
    );
}

#[tokio::test]
async fn on_duty_opening_is_included() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    assert!(list_open_names(&fixture.patient).await.is_empty());

    fixture.add_exception([0, 1].map(|days| app.get_local_date(days)), true).await.expect_json();

    assert_eq!(list_open_names(&fixture.patient).await, ["Bellecour"]);
}

/// Over 500 open pharmacies, the filter has another query plan.
#[tokio::test]
async fn dated_closure_is_left_out_among_few_and_many_open_pharmacies() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    app.import_pharmacies("external_id,opening_hours", &["Bellecour,24/7", "Unknown,"]).await;
    fixture.add_exception([0, 1].map(|days| app.get_local_date(days)), false).await.expect_json();

    for open_count in [2, 540] {
        let rows: Vec<_> = (0..open_count).map(|index| format!("{index},24/7")).collect();
        app.import_pharmacies("external_id,opening_hours", &rows).await;

        for route in [
            "/pharmacies?limit=100",
            "/pharmacies?limit=100&lat=45.7&lng=4.8",
            "/pharmacies?limit=100&search=lyon",
            "/pharmacy-pins?limit=100",
        ] {
            let ids = fixture.patient.list_field(&format!("{route}&openNow=true"), "id").await;
            assert_eq!(ids.len(), open_count, "{route}");
        }
    }
}
