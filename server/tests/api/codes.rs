use crate::support::*;

#[tokio::test]
async fn typed_code_finds_its_kind_in_any_case_and_spacing() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let cases = [
        ("pickup", "pickupCode", shop.create_ready_reservation().await.1),
        ("member", "memberCode", shop.join_program().await),
        ("voucher", "code", shop.create_voucher().await),
    ];

    for (kind, field, record) in cases {
        let code = record[field].as_str().unwrap().to_lowercase();
        let response = shop.look_up_code(&json!(format!(" {} {}", &code[..4], &code[4..]))).await;

        assert_eq!(response.expect_json(), json!({ "kind": kind, "targetId": record["id"] }));
    }
}

#[tokio::test]
async fn unknown_code_is_refused() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;

    let response = shop.look_up_code(&json!("é💊%' OR 1")).await;

    response.assert_error(StatusCode::NOT_FOUND, "code_unknown");
}

#[tokio::test]
async fn code_of_another_pharmacy_is_refused() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    let (_, reservation) = shop.create_ready_reservation().await;
    shop.pharmacist = app.create_other_pharmacist().await;

    let response = shop.look_up_code(&reservation["pickupCode"]).await;

    response.assert_error(StatusCode::NOT_FOUND, "code_of_other_pharmacy");
}

#[tokio::test]
async fn each_closed_status_has_its_own_refusal() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    let (_, collected) = shop.create_ready_reservation().await;
    let (_, cancelled) = shop.create_ready_reservation().await;
    let (_, expired) = shop.create_ready_reservation().await;
    shop.set_status(&get_id(&collected), "collected").await;
    shop.cancel_reservation(&get_id(&cancelled)).await;
    shop.advance_clock(&app, TimeDelta::days(5)).await;

    for (reservation, status) in
        [(collected, "collected"), (cancelled, "cancelled"), (expired, "expired")]
    {
        let response = shop.look_up_code(&reservation["pickupCode"]).await;

        response.assert_error(StatusCode::CONFLICT, &format!("reservation_{status}"));
    }
}
