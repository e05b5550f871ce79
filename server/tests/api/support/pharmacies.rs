use arnica_server::pharmacies::{find_pharmacy_by_external_id, import_pharmacies};

use super::TestApp;

pub const CSV_HEADER: &str =
    "external_id,name,street,postcode,city,phone,lat,lng,timezone,offers_app,loyalty_enabled";

pub struct TestPharmacy {
    pub id: String,
    /// Also its `external_id`.
    pub name: String,
}

impl TestApp {
    pub async fn create_pharmacy(&self, name: &str) -> TestPharmacy {
        self.import_pharmacy(name, true).await;
        let mut connection = self.state.database.acquire().await.unwrap();
        let pharmacy = find_pharmacy_by_external_id(&mut connection, name).await;
        TestPharmacy { id: pharmacy.unwrap().unwrap().id.to_string(), name: name.to_owned() }
    }

    pub async fn disable_offers_app(&self, pharmacy: &TestPharmacy) {
        self.import_pharmacy(&pharmacy.name, false).await;
    }

    async fn import_pharmacy(&self, name: &str, offers_app: bool) {
        let location = "12 rue Neuve,69002,Lyon,0465710000,45.76,4.83,Europe/Paris";
        let csv = format!("{CSV_HEADER}\n{name},{name},{location},{offers_app},false");
        import_pharmacies(&self.state.database, csv.as_bytes()).await.unwrap();
    }
}
