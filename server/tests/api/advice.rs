use chrono::{DateTime, Utc};

use crate::support::*;

fn build_article(title: &str) -> Value {
    json!({ "title": title, "body": "Drink <b>water</b>.\n\nRest." })
}

fn build_dated_article(title: &str, published_at: DateTime<Utc>, duration: TimeDelta) -> Value {
    let mut article = build_article(title);
    article["publishedAt"] = json!(published_at);
    article["expiresAt"] = json!(published_at + duration);
    article
}

async fn create_advice(user: &TestUser, article: Value) -> TestResponse {
    user.put(&format!("/staff/advice/{}", Uuid::new_v4()), article).await
}

async fn list_visible_titles(fixture: &PharmacyFixture) -> Vec<String> {
    let path = format!("/pharmacies/{}/advice?limit=1", fixture.pharmacy.id);
    fixture.patient.list_field(&path, "title").await
}

#[tokio::test]
async fn list_pages_newest_first() {
    let (_app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;

    for title in ["First", "Second", "Third"] {
        create_advice(&fixture.pharmacist, build_article(title)).await.expect_json();
    }

    assert_eq!(list_visible_titles(&fixture).await, ["Third", "Second", "First"]);
}

#[tokio::test]
async fn patients_see_an_article_only_between_publication_and_expiry() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let step = TimeDelta::minutes(4);
    let article = build_dated_article("Flu", app.state.clock.now() + step, step);
    let id = get_id(&create_advice(&fixture.pharmacist, article).await.expect_json());

    for (status, is_visible) in [("scheduled", false), ("published", true), ("expired", false)] {
        let response = fixture.patient.get(&format!("/advice/{id}")).await;

        response.assert_status(if is_visible { StatusCode::OK } else { StatusCode::NOT_FOUND });
        assert_eq!(list_visible_titles(&fixture).await.len(), usize::from(is_visible));
        assert_eq!(fixture.pharmacist.list_field("/staff/advice", "status").await, [status]);
        app.clock.advance(step);
    }
}

#[tokio::test]
async fn edit_keeps_the_publication_date() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let mut expected = create_advice(&fixture.pharmacist, build_article("Flu")).await.expect_json();
    let path = format!("/staff/advice/{}", get_id(&expected));
    app.clock.advance(TimeDelta::minutes(5));

    fixture.pharmacist.put(&path, build_article("Colds")).await.expect_json();

    expected["title"] = json!("Colds");
    assert_eq!(fixture.pharmacist.get(&path).await.expect_json(), expected);
}

#[tokio::test]
async fn invalid_article_names_its_field() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let cases = [
        (build_article(" "), "title"),
        (json!({ "title": "Flu", "body": "a".repeat(10_001) }), "body"),
        (build_dated_article("Flu", app.state.clock.now(), TimeDelta::zero()), "expiresAt"),
        (build_dated_article("Flu", DateTime::UNIX_EPOCH, TimeDelta::days(1)), "publishedAt"),
    ];

    for (article, field) in cases {
        create_advice(&fixture.pharmacist, article).await.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn another_pharmacy_cannot_read_edit_or_delete_an_article() {
    let (app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let advice = create_advice(&fixture.pharmacist, build_article("Flu")).await.expect_json();
    let path = format!("/staff/advice/{}", get_id(&advice));
    let other_pharmacist = app.create_other_pharmacist().await;

    other_pharmacist.get(&path).await.assert_not_found();
    other_pharmacist.put(&path, build_article("Colds")).await.assert_not_found();
    other_pharmacist.delete(&path).await.assert_not_found();

    assert_eq!(list_visible_titles(&fixture).await, ["Flu"]);
}

#[tokio::test]
async fn saving_and_deleting_reach_the_directory_room() {
    let (_app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let pharmacy_id = &fixture.pharmacy.id;
    let mut socket = fixture.patient.open_socket().await;
    socket.join_room(&format!("directory:{pharmacy_id}")).await;

    let id = get_id(&create_advice(&fixture.pharmacist, build_article("Flu")).await.expect_json());
    fixture.pharmacist.delete(&format!("/staff/advice/{id}")).await;

    let expected = json!({ "type": "advice:updated", "pharmacyId": pharmacy_id, "adviceId": id });
    assert_eq!(socket.drain_events().await, vec![expected; 2]);
}

#[tokio::test]
async fn deleted_article_is_not_listed() {
    let (_app, fixture) = TestApp::spawn_with_pharmacy_fixture().await;
    let id = get_id(&create_advice(&fixture.pharmacist, build_article("Flu")).await.expect_json());

    fixture.pharmacist.delete(&format!("/staff/advice/{id}")).await;

    assert!(list_visible_titles(&fixture).await.is_empty());
}
