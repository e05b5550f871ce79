use super::*;

/// A pharmacy with the loyalty program, one of its pharmacists, and a patient with a profile.
pub struct ShopFixture {
    pub pharmacy: TestPharmacy,
    pub pharmacist: TestUser,
    pub patient: TestUser,
}

impl TestApp {
    pub async fn spawn_with_shop_fixture() -> (Self, ShopFixture) {
        let (app, PharmacyFixture { pharmacy, pharmacist, patient }) =
            Self::spawn_with_pharmacy_fixture().await;
        patient.create_profile("Camille", "self").await;
        let fixture = ShopFixture { pharmacy, pharmacist, patient };
        fixture.set_loyalty_enabled(true).await;
        (app, fixture)
    }
}

impl ShopFixture {
    pub async fn advance_clock(&mut self, app: &TestApp, duration: TimeDelta) {
        app.clock.advance(duration);
        self.patient.renew_access_token().await;
        self.pharmacist.renew_access_token().await;
    }

    pub async fn set_loyalty_enabled(&self, is_enabled: bool) {
        let body = json!({ "loyaltyEnabled": is_enabled });
        self.pharmacist.patch("/staff/pharmacy", body).await.expect_json();
    }

    pub fn build_product(name: &str, price_cents: i64, stock: i64) -> Value {
        json!({
            "name": name,
            "category": "skin_care",
            "priceCents": price_cents,
            "loyaltyEligible": true,
            "initialStock": stock,
        })
    }

    /// Returns the id of a product that costs 690 cents.
    pub async fn create_product(&self, name: &str, stock: i64) -> String {
        let path = format!("/staff/products/{}", Uuid::new_v4());
        let body = Self::build_product(name, 690, stock);
        get_id(&self.pharmacist.put(&path, body).await.expect_json())
    }

    pub fn get_products_path(&self) -> String {
        format!("/pharmacies/{}/products", self.pharmacy.id)
    }

    pub async fn get_stock(&self, product_id: &str) -> i64 {
        let response = self.pharmacist.get(&format!("/staff/products/{product_id}")).await;
        response.expect_json()["stock"].as_i64().unwrap()
    }

    pub async fn adjust_stock(&self, product_id: &str, id: Uuid, delta: i64) -> TestResponse {
        let path = format!("/staff/products/{product_id}/stock-adjustments");
        self.pharmacist.post(&path, json!({ "id": id, "delta": delta })).await
    }

    pub fn build_reservation(&self, lines: &[(&str, i64)]) -> Value {
        let lines: Value =
            lines.iter().map(|(id, qty)| json!({ "productId": id, "qty": qty })).collect();
        json!({ "id": Uuid::new_v4(), "pharmacyId": self.pharmacy.id, "lines": lines })
    }

    pub async fn reserve_products(&self, lines: &[(&str, i64)]) -> TestResponse {
        self.patient.post("/reservations", self.build_reservation(lines)).await
    }

    /// Reserves 2 of a new product's 5 units. Returns the product's id and the reservation.
    pub async fn create_ready_reservation(&self) -> (String, Value) {
        let product_id = self.create_product("Cream", 5).await;
        let id = get_id(&self.reserve_products(&[(&product_id, 2)]).await.expect_json());
        self.set_status(&id, "preparing").await.expect_json();
        (product_id, self.set_status(&id, "ready").await.expect_json())
    }

    pub async fn set_status(&self, reservation_id: &str, status: &str) -> TestResponse {
        let path = format!("/staff/reservations/{reservation_id}/status");
        self.pharmacist.post(&path, json!({ "status": status })).await
    }

    pub async fn cancel_reservation(&self, id: &str) -> TestResponse {
        self.patient.post(&format!("/reservations/{id}/cancel"), json!({})).await
    }

    pub async fn look_up_code(&self, code: &Value) -> TestResponse {
        self.pharmacist.post("/staff/codes/lookup", json!({ "code": code })).await
    }

    pub fn get_card_path(&self) -> String {
        format!("/loyalty/{}", self.pharmacy.id)
    }

    pub async fn join_program(&self) -> Value {
        self.patient.post(&self.get_card_path(), json!({})).await.expect_json()
    }

    pub async fn get_balance(&self) -> i64 {
        self.patient.get(&self.get_card_path()).await.expect_json()["points"].as_i64().unwrap()
    }

    pub async fn list_events(&self) -> Vec<Value> {
        let path = format!("{}/events?limit=100", self.get_card_path());
        self.patient.get(&path).await.expect_json()["items"].as_array().unwrap().clone()
    }

    pub async fn record_purchase(&self, card: &Value, id: Uuid, amount_cents: i64) -> TestResponse {
        let path = format!("/staff/loyalty/{}/purchases", get_id(card));
        self.pharmacist.post(&path, json!({ "id": id, "amountCents": amount_cents })).await
    }

    pub async fn void_purchase(&self, card: &Value, id: Uuid) -> TestResponse {
        let path = format!("/staff/loyalty/{}/purchases/{id}/void", get_id(card));
        self.pharmacist.post(&path, json!({})).await
    }

    /// Returns the id of a reward that costs 100 points.
    pub async fn create_reward(&self) -> String {
        let path = format!("/staff/rewards/{}", Uuid::new_v4());
        let body = json!({ "title": "Lip balm", "costPoints": 100 });
        get_id(&self.pharmacist.put(&path, body).await.expect_json())
    }

    pub async fn redeem_reward(&self, id: Uuid, reward_id: &str) -> TestResponse {
        let path = format!("{}/redemptions", self.get_card_path());
        let body = json!({ "id": id, "rewardId": reward_id, "costPoints": 100 });
        self.patient.post(&path, body).await
    }

    pub async fn credit_points(&self, points: i64) {
        let card = self.join_program().await;
        self.record_purchase(&card, Uuid::new_v4(), points * 100).await.expect_json();
    }

    pub async fn create_voucher(&self) -> Value {
        self.credit_points(100).await;
        self.redeem_reward(Uuid::new_v4(), &self.create_reward().await).await.expect_json()
    }
}
