use std::process::Command;

use tempfile::NamedTempFile;

use crate::support::*;

const CATALOGUE: &str = "external_id;name;price;stock;category\nA1;Crème;6,90 €;5;Bébé\n";

fn build_import(app: &TestApp, pharmacy: &str, content: &str) -> (Command, NamedTempFile) {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, content).unwrap();
    let path = file.path().to_str().unwrap();
    (app.build_command(&["products", "import", path, "--pharmacy", pharmacy]), file)
}

async fn spawn_with_imported_product() -> (TestApp, ShopFixture, Value) {
    let (app, shop) = TestApp::spawn_with_shop_fixture().await;
    assert_success(&mut build_import(&app, &shop.pharmacy.name, CATALOGUE).0);
    let mut page = shop.patient.get(&shop.get_products_path()).await.expect_json();
    (app, shop, page["items"][0].take())
}

#[tokio::test]
async fn french_cells_are_parsed() {
    let (_app, _, product) = spawn_with_imported_product().await;

    let values = ["name", "priceCents", "stock", "category"].map(|field| &product[field]);

    assert_eq!(json!(values), json!(["Crème", 690, 5, "baby"]));
}

#[tokio::test]
async fn repeated_import_does_not_restock_reserved_units() {
    let (app, shop, product) = spawn_with_imported_product().await;
    shop.reserve_products(&[(&get_id(&product), 2)]).await.expect_json();

    let summary = assert_success(&mut build_import(&app, &shop.pharmacy.name, CATALOGUE).0);

    assert!(summary.contains("unchanged: 1"), "{summary}");
    assert_eq!(shop.get_stock(&get_id(&product)).await, 3);
}

#[tokio::test]
async fn partial_file_updates_only_its_columns() {
    let (app, shop, mut expected) = spawn_with_imported_product().await;
    expected["priceCents"] = json!(700);

    assert_success(&mut build_import(&app, &shop.pharmacy.name, "external_id,price\nA1,7\n").0);

    let page = shop.patient.get(&shop.get_products_path()).await.expect_json();
    assert_eq!(page["items"], json!([expected]));
}

#[tokio::test]
async fn invalid_price_prevents_every_write() {
    let (app, shop) = TestApp::spawn_with_shop_fixture().await;
    let content = format!("{CATALOGUE}A2;Gel;-5;1;Bébé\n");

    assert_failure(&mut build_import(&app, &shop.pharmacy.name, &content).0, "0.01 to 10000 euros");

    assert_eq!(app.count_rows("products").await, 0);
}

#[tokio::test]
async fn unknown_pharmacy_is_named() {
    let app = TestApp::spawn().await;

    assert_failure(&mut build_import(&app, "absent", CATALOGUE).0, "\"absent\"");
}
