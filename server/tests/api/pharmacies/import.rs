use std::process::Command;

use rust_xlsxwriter::Workbook;
use tempfile::TempDir;

use crate::support::*;

const HEADER: &str =
    "external_id,name,street,postcode,city,phone,lat,lng,opening_hours,offers_app,loyalty_enabled";
const ROW: &str = "1,Élysée,1 rue Neuve,01000,Bourg,0465710000,46.2,5.2,Mo 09:00-12:00,false,true";

struct ImportFixture {
    app: TestApp,
    directory: TempDir,
}

impl ImportFixture {
    async fn spawn() -> Self {
        Self { app: TestApp::spawn().await, directory: TempDir::new().unwrap() }
    }

    async fn spawn_with_imported_row() -> Self {
        let fixture = Self::spawn().await;
        assert_success(&mut fixture.build_csv_command(&[HEADER, ROW]));
        fixture
    }

    fn build_command(&self, file_name: &str, content: impl AsRef<[u8]>) -> Command {
        let path = self.directory.path().join(file_name);
        std::fs::write(&path, content).unwrap();
        self.app.build_command(&["pharmacies", "import", path.to_str().unwrap()])
    }

    fn build_csv_command(&self, lines: &[&str]) -> Command {
        self.build_command("network.csv", lines.join("\r\n"))
    }

    async fn get_first_pharmacy(&self) -> Value {
        let patient = self.app.create_patient().await;
        let id = &patient.list_field("/pharmacies", "id").await[0];
        patient.get(&format!("/pharmacies/{id}")).await.expect_json()
    }
}

/// Asserts that `command` reads exactly the pharmacy that is already stored.
#[track_caller]
fn assert_unchanged(command: &mut Command) {
    let summary = assert_success(command);
    assert!(summary.starts_with("Rows: 1, created: 0, updated: 0, unchanged: 1"), "{summary}");
}

#[track_caller]
fn assert_fields(pharmacy: &Value, expected: Value) {
    for (field, value) in expected.as_object().unwrap() {
        assert_eq!(&pharmacy[field], value, "{field}");
    }
}

#[tokio::test]
async fn every_column_is_stored() {
    let fixture = ImportFixture::spawn_with_imported_row().await;

    let expected = json!({
        "name": "Élysée", "street": "1 rue Neuve", "postcode": "01000", "city": "Bourg",
        "phone": "04 65 71 00 00", "lat": 46.2, "lng": 5.2,
        "offersApp": false, "loyaltyEnabled": true,
        "openingHours": [{ "weekday": 1, "opens": "09:00", "closes": "12:00" }],
    });
    assert_fields(&fixture.get_first_pharmacy().await, expected);
}

#[tokio::test]
async fn new_row_gets_the_defaults() {
    let fixture = ImportFixture::spawn().await;

    assert_success(&mut fixture.build_csv_command(&[&build_pharmacy_csv("external_id", &["1"])]));

    let expected = json!({
        "phone": null, "openingHours": [], "timezone": "Europe/Paris",
        "offersApp": true, "loyaltyEnabled": false,
    });
    assert_fields(&fixture.get_first_pharmacy().await, expected);
}

#[tokio::test]
async fn absent_columns_stay_as_they_are() {
    let fixture = ImportFixture::spawn_with_imported_row().await;

    assert_unchanged(&mut fixture.build_csv_command(&["external_id,city", "1,Bourg"]));
}

#[tokio::test]
async fn empty_cells_clear_the_phone_and_hours() {
    let fixture = ImportFixture::spawn_with_imported_row().await;

    assert_success(&mut fixture.build_csv_command(&["external_id,phone,opening_hours", "1,,"]));

    assert_fields(
        &fixture.get_first_pharmacy().await,
        json!({ "phone": null, "openingHours": [] }),
    );
}

#[tokio::test]
async fn french_spreadsheet_export_equals_the_clean_file() {
    let fixture = ImportFixture::spawn_with_imported_row().await;
    let header = HEADER.replace(',', ";").replace('_', " ").to_uppercase();
    let row = "1; Élysée ;1 rue Neuve;1000;Bourg;465710000;46,2;5,2;Mo 09:00-12:00;Non;OUI";

    assert_unchanged(&mut fixture.build_csv_command(&[
        "\u{feff}Réseau, 2027",
        "",
        &header,
        ";;",
        row,
    ]));
}

#[tokio::test]
async fn workbook_with_numeric_cells_equals_the_clean_file() {
    let fixture = ImportFixture::spawn_with_imported_row().await;
    let mut workbook = Workbook::new();
    workbook.add_worksheet().write(0, 0, "Notes").unwrap();
    let sheet = workbook.add_worksheet();
    sheet.write_row(2, 1, ["external_id", "postcode", "phone", "lat"]).unwrap();
    sheet.write_row(3, 1, [1.0, 1000.0, 465_710_000.0, 46.2]).unwrap();

    assert_unchanged(
        &mut fixture.build_command("network.xlsx", workbook.save_to_buffer().unwrap()),
    );
}

#[tokio::test]
async fn column_option_joins_the_headers_of_the_file() {
    let fixture = ImportFixture::spawn_with_imported_row().await;
    let mut command = fixture.build_csv_command(&["code,num,bis,voie", "1,1,,rue Neuve"]);

    assert_unchanged(command.args(["--column=external_id=code", "--column=street=num+bis+voie"]));
}

#[tokio::test]
async fn legacy_encoding_needs_the_encoding_option() {
    let fixture = ImportFixture::spawn_with_imported_row().await;
    let mut command = fixture.build_command("network.csv", b"external_id,name\n1,\xc9lys\xe9e");

    assert_failure(&mut command, "--encoding");
    assert_unchanged(command.arg("--encoding=windows-1252"));
}

#[tokio::test]
async fn invalid_row_is_located_and_nothing_is_written() {
    let fixture = ImportFixture::spawn().await;
    let cases = [
        ("46.2", "91", r#"lat, value "91""#),
        ("46.2", "NaN", r#"lat, value "NaN""#),
        ("46.2", "46,2", r#"external_id, value "2": the row has 12 cells"#),
        ("false", "maybe", r#"offers_app, value "maybe""#),
        ("Mo 09:00-12:00", "le lundi", r#"opening_hours, value "le lundi""#),
        ("Élysée", "", r#"name, value "": is required"#),
        ("2,Élysée", "1,Élysée", r#"external_id, value "1": is already on line 2"#),
        ("01000", "97400", "timezone"),
        // 1000 is Bourg-en-Bresse without its 0, but the position is that of Brussels.
        ("01000,Bourg,0465710000,46.2", "1000,Bruxelles,,50.8", "timezone"),
    ];

    for (valid_text, invalid_text, expected_message) in cases {
        let row = ROW.replacen('1', "2", 1).replace(valid_text, invalid_text);
        let mut command = fixture.build_csv_command(&[HEADER, ROW, "", &row]);

        assert_failure(&mut command, &format!("line 4, column {expected_message}"));
        assert_eq!(fixture.app.count_rows("pharmacies").await, 0);
    }
}

#[tokio::test]
async fn skip_invalid_writes_the_valid_rows() {
    let fixture = ImportFixture::spawn().await;

    let summary =
        assert_success(fixture.build_csv_command(&[HEADER, "2,Short", ROW]).arg("--skip-invalid"));

    assert!(summary.contains("skipped: 1"), "{summary}");
    assert_eq!(fixture.app.count_rows("pharmacies").await, 1);
}

#[tokio::test]
async fn dry_run_counts_and_writes_nothing() {
    let fixture = ImportFixture::spawn().await;
    let row = ROW.replace("12:00", "12:00; PH off");

    let summary = assert_success(fixture.build_csv_command(&[HEADER, &row]).arg("--dry-run"));

    assert!(summary.contains("created: 1, updated: 0, unchanged: 0, skipped: 0, warnings: 1"));
    assert_eq!(fixture.app.count_rows("pharmacies").await, 0);
}
