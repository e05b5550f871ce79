use reqwest::multipart::Form;

use crate::support::*;

#[tokio::test]
async fn list_pages_by_name_and_applies_each_filter() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let id = shop.create_product("Gel", 1).await;
    for name in ["Crème d’été", "Baume", "Baume"] {
        shop.create_product(name, 1).await;
    }
    let cases = [
        ("limit=1&category=skin_care".to_owned(), vec!["Baume", "Baume", "Crème d’été", "Gel"]),
        ("search=CREME d'ete".to_owned(), vec!["Crème d’été"]),
        ("category=baby".to_owned(), vec![]),
        (format!("ids={id},{}", Uuid::new_v4()), vec!["Gel"]),
    ];

    for (query, expected_names) in cases {
        let path = format!("{}?{query}", shop.get_products_path());

        assert_eq!(shop.patient.list_field(&path, "name").await, expected_names, "{query}");
    }
}

#[tokio::test]
async fn name_whose_transliteration_exceeds_the_column_is_saved_and_found() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let name = format!("Gel {}", "😛".repeat(196));
    shop.create_product(&name, 1).await;

    let path = format!("{}?search=gel", shop.get_products_path());

    assert_eq!(shop.patient.list_field(&path, "name").await, [name]);
}

#[tokio::test]
async fn categories_are_those_of_the_products_on_sale() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    for (category, is_archived) in
        [("baby", false), ("baby", false), ("vitamins", false), ("hygiene", true)]
    {
        let path = format!("/staff/products/{}", Uuid::new_v4());
        let mut body = ShopFixture::build_product("Cream", 690, 1);
        body["category"] = json!(category);
        shop.pharmacist.put(&path, body).await.expect_json();
        let body = json!({ "isArchived": is_archived });
        shop.pharmacist.put(&format!("{path}/archived"), body).await.expect_json();
    }

    let path = format!("/pharmacies/{}/product-categories", shop.pharmacy.id);

    assert_eq!(
        shop.patient.get(&path).await.expect_json()["categories"],
        json!(["vitamins", "baby"])
    );
}

#[tokio::test]
async fn archived_product_is_neither_listed_nor_reservable() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let id = shop.create_product("Cream", 5).await;

    let path = format!("/staff/products/{id}/archived");
    shop.pharmacist.put(&path, json!({ "isArchived": true })).await.expect_json();

    assert!(shop.patient.list_field(&shop.get_products_path(), "id").await.is_empty());
    let response = shop.reserve_products(&[(&id, 1)]).await;
    response.assert_error(StatusCode::CONFLICT, "insufficient_stock");
}

#[tokio::test]
async fn edit_keeps_the_stock() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let id = shop.create_product("Cream", 5).await;

    let body = ShopFixture::build_product("Balm", 100, 99);
    shop.pharmacist.put(&format!("/staff/products/{id}"), body).await.expect_json();

    assert_eq!(shop.get_stock(&id).await, 5);
}

#[tokio::test]
async fn adjustment_id_applies_once() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let (id, request_id) = (shop.create_product("Cream", 5).await, Uuid::new_v4());
    shop.adjust_stock(&id, request_id, 3).await;

    let replay = shop.adjust_stock(&id, request_id, 3).await;

    assert_eq!(replay.expect_json()["stock"], 8);
}

#[tokio::test]
async fn adjustment_id_with_another_delta_is_refused() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let (id, request_id) = (shop.create_product("Cream", 5).await, Uuid::new_v4());
    shop.adjust_stock(&id, request_id, 3).await;

    let response = shop.adjust_stock(&id, request_id, 4).await;

    response.assert_error(StatusCode::CONFLICT, "adjustment_conflict");
}

#[tokio::test]
async fn adjustment_below_zero_is_refused() {
    let (_app, shop) = TestApp::spawn_with_shop_fixture().await;
    let id = shop.create_product("Cream", 5).await;

    let response = shop.adjust_stock(&id, Uuid::new_v4(), -6).await;

    response.assert_error(StatusCode::CONFLICT, "stock_out_of_range");
}

#[tokio::test]
async fn other_pharmacy_cannot_change_a_product() {
    let (app, mut shop) = TestApp::spawn_with_shop_fixture().await;
    let id = shop.create_product("Cream", 5).await;

    shop.pharmacist = app.create_other_pharmacist().await;

    let body = ShopFixture::build_product("Balm", 100, 1);
    shop.pharmacist.put(&format!("/staff/products/{id}"), body).await.assert_not_found();
    shop.adjust_stock(&id, Uuid::new_v4(), 1).await.assert_not_found();
}

#[tokio::test]
async fn new_photo_replaces_the_previous_file() {
    let (app, shop) = TestApp::spawn_with_shop_fixture().await;
    let id = shop.create_product("Cream", 5).await;
    let path = format!("/staff/products/{id}/photo");
    let upload_photo =
        |side| shop.pharmacist.upload_image(&path, Form::new(), images::build_jpeg(side, side));
    upload_photo(40).await.expect_json();

    let product = upload_photo(60).await.expect_json();

    let photo_id = product["photoId"].as_str().unwrap();
    let photo_path = format!("{}/{id}/photos/{photo_id}", shop.get_products_path());
    assert_eq!(images::read_dimensions(&shop.patient.get(&photo_path).await.bytes), (60, 60));
    assert_eq!(app.count_rows("media_files").await, 1);
}
