use crate::support::*;

async fn upload_to_new_prescription(image: Vec<u8>) -> TestResponse {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_empty_prescription().await;
    fixture.patient.upload_page_image(&id, 1, image).await
}

/// Sends `image` as a prescription and returns the pharmacist's download.
async fn download_as_staff(fixture: &PrescriptionFixture, image: Vec<u8>, query: &str) -> Vec<u8> {
    let id = fixture.create_empty_prescription().await;
    fixture.patient.upload_page_image(&id, 1, image).await;
    fixture.send_prescription(&id, 1).await.expect_json();
    let path = format!("/staff{}{query}", fixture.get_first_page_path(&id).await);
    let response = fixture.pharmacist.get(&path).await;
    response.assert_status(StatusCode::OK);
    response.bytes
}

#[tokio::test]
async fn jpeg_of_2_9_megabytes_is_stored() {
    let response = upload_to_new_prescription(images::build_padded_jpeg(2_900_000)).await;

    assert!(response.expect_json()["storagePath"].is_string());
}

#[tokio::test]
async fn jpeg_of_3_3_megabytes_is_refused() {
    let response = upload_to_new_prescription(images::build_padded_jpeg(3_300_000)).await;

    response.assert_error(StatusCode::PAYLOAD_TOO_LARGE, "image_too_large");
}

#[tokio::test]
async fn text_file_named_jpg_is_refused() {
    let response = upload_to_new_prescription(b"not an image".to_vec()).await;

    response.assert_error(StatusCode::UNSUPPORTED_MEDIA_TYPE, "image_not_jpeg");
}

#[tokio::test]
async fn truncated_jpeg_is_refused() {
    let mut image = images::build_jpeg(400, 400);
    image.truncate(image.len() * 3 / 4);

    let response = upload_to_new_prescription(image).await;

    response.assert_error(StatusCode::UNSUPPORTED_MEDIA_TYPE, "image_not_jpeg");
}

#[tokio::test]
async fn jpeg_over_2000_pixels_is_refused() {
    let response = upload_to_new_prescription(images::build_jpeg(16, 2001)).await;

    response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "image_dimensions_exceeded");
}

#[tokio::test]
async fn sixth_page_is_refused() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_empty_prescription().await;
    for order in 1..=5 {
        fixture.patient.upload_page(&id, order).await.expect_json();
    }

    let response = fixture.patient.upload_page(&id, 6).await;

    response.assert_error(StatusCode::UNPROCESSABLE_ENTITY, "too_many_pages");
}

#[tokio::test]
async fn order_starts_at_one() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_empty_prescription().await;

    let response = fixture.patient.upload_page(&id, 0).await;

    response.assert_invalid_field("order");
}

#[tokio::test]
async fn every_exif_orientation_is_upright_and_unmirrored_for_staff() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for orientation in 1..=8 {
        for query in ["?size=full", "?size=thumbnail"] {
            let upload = images::build_oriented_jpeg(orientation);
            let jpeg = download_as_staff(&fixture, upload, query).await;

            let actual = (images::read_dimensions(&jpeg), images::read_quadrants(&jpeg));
            let expected = ((32, 48), images::UPRIGHT_QUADRANTS);
            assert_eq!(actual, expected, "orientation {orientation}, {query}");
        }
    }
}

#[tokio::test]
async fn stored_page_has_no_metadata() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let upload = images::insert_comment(images::build_oriented_jpeg(1), b"45.76N 4.83E");

    let jpeg = download_as_staff(&fixture, upload, "").await;

    assert_excludes_text(&jpeg, "Exif");
    assert_excludes_text(&jpeg, "45.76N");
}

#[tokio::test]
async fn size_selects_the_thumbnail_and_defaults_to_the_full_page() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;

    for (query, expected) in [("", (100, 2000)), ("?size=thumbnail", (20, 400))] {
        let jpeg = download_as_staff(&fixture, images::build_jpeg(100, 2000), query).await;

        assert_eq!(images::read_dimensions(&jpeg), expected);
    }
}

#[tokio::test]
async fn page_response_is_a_jpeg_that_caches_may_not_store() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("stored").await;

    let response = fixture.patient.get(&fixture.get_first_page_path(&id).await).await;

    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert_eq!(response.headers["cache-control"], "no-store");
}

#[tokio::test]
async fn upload_restarted_after_page_two_gives_three_pages_in_order() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_empty_prescription().await;

    let mut page_ids = Vec::new();
    for order in [1, 2, 1, 2, 3] {
        let page = fixture.patient.upload_page(&id, order).await.expect_json();
        page_ids.push(get_id(&page));
    }

    let detail = fixture.get_detail(&id).await;
    assert_eq!(page_ids[..2], page_ids[2..4]);
    assert_eq!(collect_field(&detail["pages"], "id"), page_ids[2..]);
}

#[tokio::test]
async fn concurrent_uploads_of_one_order_store_one_page() {
    let (app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_empty_prescription().await;
    let upload_page = || fixture.patient.upload_page(&id, 1);

    let (first, second) = tokio::join!(upload_page(), upload_page());

    assert_eq!(first.expect_json(), second.expect_json());
    assert_eq!(app.count_rows("prescriptions WHERE page_count = 1").await, 1);
}

#[tokio::test]
async fn sent_prescription_accepts_a_replayed_page_but_no_new_one() {
    let (_app, fixture) = TestApp::spawn_with_prescription_fixture().await;
    let id = fixture.create_prescription("sent").await;

    let replayed_page = fixture.patient.upload_page(&id, 1).await;
    let new_page = fixture.patient.upload_page(&id, 2).await;

    replayed_page.assert_status(StatusCode::OK);
    new_page.assert_status_conflict("sent");
}
