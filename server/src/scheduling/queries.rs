use serde_json::json;
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::models::{Service, ServiceCategory};
use super::staff_models::{SlotTemplate, StaffService, TemplateRule};
use crate::error::{ApiError, ApiResult};
use crate::infra::database::check_inserted;

pub async fn list_services(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> sqlx::Result<Vec<Service>> {
    sqlx::query_as!(
        Service,
        "SELECT id, pharmacy_id, name, category AS `category: ServiceCategory`, duration_min,
                preparation_notes, active
         FROM services WHERE pharmacy_id = ? ORDER BY active DESC, category, name, id",
        pharmacy_id,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_staff_services(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
) -> ApiResult<Vec<StaffService>> {
    let rows = sqlx::query!(
        "SELECT t.* FROM slot_templates t JOIN services s ON s.id = t.service_id
         WHERE s.pharmacy_id = ? ORDER BY t.start_date, t.weekdays, t.id",
        pharmacy_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    let mut services = Vec::new();
    for service in list_services(connection, pharmacy_id).await? {
        let mut templates = Vec::new();
        for row in rows.iter().filter(|row| row.service_id == service.id) {
            let rule = TemplateRule {
                weekdays: serde_json::from_str(&row.weekdays).map_err(anyhow::Error::from)?,
                intervals: serde_json::from_str(&row.intervals).map_err(anyhow::Error::from)?,
                capacity: row.capacity,
                start_date: row.start_date,
                end_date: row.end_date,
            };
            templates.push(SlotTemplate { id: row.id, rule });
        }
        services.push(StaffService { service, templates });
    }
    Ok(services)
}

pub async fn get_service_pharmacy_id(
    connection: &mut MySqlConnection,
    service_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!("SELECT pharmacy_id FROM services WHERE id = ?", service_id)
        .fetch_optional(connection)
        .await?
        .ok_or(ApiError::NotFound)
}

pub async fn list_pharmacy_ids_with_services(
    connection: &mut MySqlConnection,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT DISTINCT pharmacy_id FROM services WHERE active = TRUE")
        .fetch_all(connection)
        .await
}

/// Fails with 404 if the id belongs to another pharmacy.
pub async fn insert_service(connection: &mut MySqlConnection, service: &Service) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO services (id, pharmacy_id, name, category, duration_min, preparation_notes,
                               active)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        service.id,
        service.pharmacy_id,
        service.name,
        service.category,
        service.duration_min,
        service.preparation_notes,
        service.active,
    )
    .execute(connection)
    .await;
    check_inserted(result)?.then_some(()).ok_or(ApiError::NotFound)
}

pub async fn update_service(
    connection: &mut MySqlConnection,
    service: &Service,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE services
         SET name = ?, category = ?, duration_min = ?, preparation_notes = ?, active = ?
         WHERE id = ? AND pharmacy_id = ?",
        service.name,
        service.category,
        service.duration_min,
        service.preparation_notes,
        service.active,
        service.id,
        service.pharmacy_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails with 404 if the id belongs to another service.
pub async fn save_template(
    connection: &mut MySqlConnection,
    service_id: Uuid,
    SlotTemplate { id, rule }: &SlotTemplate,
) -> ApiResult<()> {
    delete_template(connection, service_id, *id).await?;
    let result = sqlx::query!(
        "INSERT INTO slot_templates (id, service_id, weekdays, intervals, capacity, start_date,
                                     end_date)
         VALUES (?, ?, ?, ?, ?, ?, ?)",
        id,
        service_id,
        json!(rule.weekdays).to_string(),
        json!(rule.intervals).to_string(),
        rule.capacity,
        rule.start_date,
        rule.end_date,
    )
    .execute(connection)
    .await;
    check_inserted(result)?.then_some(()).ok_or(ApiError::NotFound)
}

pub async fn delete_template(
    connection: &mut MySqlConnection,
    service_id: Uuid,
    template_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM slot_templates WHERE id = ? AND service_id = ?",
        template_id,
        service_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
