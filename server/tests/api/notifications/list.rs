use super::{count_unread, get_latest_path};
use crate::support::*;

#[tokio::test]
async fn list_pages_from_the_newest() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let first_id = fixture.create_prescription("sent").await;
    let second_id = fixture.create_prescription("sent").await;

    let target_ids = fixture.pharmacist.list_field("/notifications?limit=1", "targetId").await;

    assert_eq!(target_ids, [second_id, first_id]);
}

#[tokio::test]
async fn own_actions_are_not_unread() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    fixture.create_prescription("cancelled").await;

    assert_eq!(count_unread(&fixture.patient).await, 0);
}

#[tokio::test]
async fn reading_one_leaves_the_others_unread() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    fixture.create_prescription("ready").await;
    let path = get_latest_path(&fixture.patient).await;

    fixture.patient.post(&format!("{path}/read"), json!({})).await;

    assert_eq!(count_unread(&fixture.patient).await, 2);
}

#[tokio::test]
async fn reading_all_affects_only_the_caller() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    fixture.create_prescription("ready").await;

    fixture.patient.post("/notifications/read", json!({})).await;

    assert_eq!(count_unread(&fixture.patient).await, 0);
    assert_eq!(count_unread(&fixture.pharmacist).await, 1);
}

#[tokio::test]
async fn notification_of_another_user_is_not_found() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    fixture.create_prescription("received").await;
    let path = get_latest_path(&fixture.patient).await;

    for action in ["read", "acknowledge"] {
        fixture.pharmacist.post(&format!("{path}/{action}"), json!({})).await.assert_not_found();
    }
}
