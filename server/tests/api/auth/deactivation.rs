use super::OTHER_PASSWORD;
use super::codes::assert_invalid_code;
use crate::support::*;

const DEACTIVATE_STAFF: &str =
    "UPDATE users SET deactivated_at = created_at WHERE role = 'pharmacist'";

async fn spawn_with_deactivated_pharmacist() -> (TestApp, PrescriptionFixture) {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    app.execute_sql(DEACTIVATE_STAFF).await;
    (app, fixture)
}

async fn assert_credentials_refused(app: &TestApp, user: &TestUser) {
    user.get("/account").await.assert_error(StatusCode::UNAUTHORIZED, "session_revoked");
    user.refresh_session().await.assert_error(StatusCode::UNAUTHORIZED, "session_revoked");
    let response = app.sign_in(&user.email, PASSWORD).await;
    response.assert_error(StatusCode::UNAUTHORIZED, "invalid_credentials");
}

#[tokio::test]
async fn deactivation_disables_the_password_and_the_sessions() {
    let (app, fixture) = spawn_with_deactivated_pharmacist().await;

    assert_credentials_refused(&app, &fixture.pharmacist).await;
}

#[tokio::test]
async fn deactivated_account_gets_no_reset_code() {
    let (app, fixture) = spawn_with_deactivated_pharmacist().await;

    app.client.post("/auth/forgot", json!({ "email": fixture.pharmacist.email })).await;

    assert!(app.take_emails(&fixture.pharmacist.email).await.is_empty());
}

#[tokio::test]
async fn deactivation_invalidates_an_earlier_reset_code() {
    let app = TestApp::spawn().await;
    let email = app.create_other_pharmacist().await.email;
    let code = app.request_reset_code(&email).await;

    app.execute_sql(DEACTIVATE_STAFF).await;

    assert_invalid_code(&app.reset_password(&email, &code, OTHER_PASSWORD).await);
}

#[tokio::test]
async fn deactivated_pharmacist_is_not_notified() {
    let (app, fixture) = spawn_with_deactivated_pharmacist().await;

    fixture.create_prescription("sent").await;

    assert_eq!(app.count_rows("notifications WHERE kind = 'prescription_new'").await, 0);
}

#[tokio::test]
async fn invitation_reactivates_the_account_at_another_pharmacy() {
    let (app, fixture) = spawn_with_deactivated_pharmacist().await;
    let email = &fixture.pharmacist.email;
    let pharmacy = app.create_pharmacy("Pharmacie du Parc").await;

    app.invite_staff(email, &pharmacy).await.unwrap();
    app.set_password(email, OTHER_PASSWORD).await;

    let tokens = app.sign_in(email, OTHER_PASSWORD).await.expect_json();
    assert_eq!(tokens["user"]["pharmacyId"], pharmacy.id);
}

#[tokio::test]
async fn reactivation_restores_neither_the_password_nor_the_sessions() {
    let (app, fixture) = spawn_with_deactivated_pharmacist().await;

    app.invite_staff(&fixture.pharmacist.email, &fixture.pharmacy).await.unwrap();

    assert_credentials_refused(&app, &fixture.pharmacist).await;
}
