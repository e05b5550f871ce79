use std::collections::BTreeSet;

use crate::support::*;

/// Spreads 2,000 pharmacies evenly from latitude 44 to 48.
async fn spawn_with_network() -> (TestApp, TestUser) {
    let build_row = |index| format!("{index},{}", 44.0 + f64::from(index) / 500.0);
    let rows: Vec<_> = (0..2000).map(build_row).collect();
    TestApp::spawn_with_pharmacies("external_id,lat", &rows).await
}

#[tokio::test]
async fn pins_are_the_positions_of_the_matches() {
    let rows = ["1,Ainay,no", "2,Bellecour,yes"];
    let (_app, patient) =
        TestApp::spawn_with_pharmacies("external_id,name,offers_app", &rows).await;
    let ids = patient.list_field("/pharmacies?search=ainay", "id").await;

    let page = patient.get("/pharmacy-pins?search=ainay").await.expect_json();

    let expected_pin = json!({ "id": ids[0], "lat": 45.76, "lng": 4.83, "offersApp": false });
    assert_eq!(page, json!({ "items": [expected_pin], "nextCursor": null }));
}

#[tokio::test]
async fn each_edge_excludes_the_pharmacies_beyond_it() {
    let rows = ["1,Inside,45,4", "2,West,45,2", "3,South,43,4", "4,East,45,6", "5,North,47,4"];
    let (_app, patient) = TestApp::spawn_with_pharmacies("external_id,name,lat,lng", &rows).await;

    let ids = patient.list_field("/pharmacy-pins?west=3&south=44&east=5&north=46", "id").await;

    assert_eq!(ids, patient.list_field("/pharmacies?search=inside", "id").await);
    assert_eq!(ids.len(), 1);
}

#[tokio::test]
async fn edge_must_be_finite() {
    let (_app, patient) = TestApp::spawn_with_pharmacies("external_id", &["1"]).await;

    patient.get("/pharmacy-pins?north=NaN").await.assert_invalid_field("north");
}

#[tokio::test]
async fn first_page_samples_the_whole_area() {
    let (_app, patient) = spawn_with_network().await;

    let page = patient.get("/pharmacy-pins").await.expect_json();

    let mut counts_by_degree = [0; 4];
    for pin in page["items"].as_array().unwrap() {
        counts_by_degree[pin["lat"].as_f64().unwrap() as usize - 44] += 1;
    }
    assert!(counts_by_degree.iter().all(|count| (12..=38).contains(count)), "{counts_by_degree:?}");
}

#[tokio::test]
async fn pages_have_each_pharmacy_once() {
    let (_app, patient) = spawn_with_network().await;

    let ids = patient.list_field("/pharmacy-pins", "id").await;

    assert_eq!((ids.len(), BTreeSet::from_iter(&ids).len()), (2000, 2000));
}
