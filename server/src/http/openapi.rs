//! The OpenAPI document, from which the app's endpoints and types are generated.

use heck::ToLowerCamelCase;
use utoipa::OpenApi;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};

use super::ErrorBody;
use crate::router::build_router;

// An operation needs the bearer token unless it declares `security(())`.
#[derive(OpenApi)]
#[openapi(info(title = "Arnica API"), components(schemas(ErrorBody)), security(("bearer" = [])))]
struct BaseDocument;

pub fn build_document() -> utoipa::openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(build_router().into_openapi());
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("bearer", bearer_scheme);

    for path in document.paths.paths.values_mut() {
        let operations =
            [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        operations.into_iter().flatten().for_each(complete_operation);
    }
    document
}

/// Applies what holds for every operation: a camelCase id, and `ErrorBody` for every failure.
fn complete_operation(operation: &mut Operation) {
    operation.operation_id = operation.operation_id.as_deref().map(str::to_lower_camel_case);
    let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let response = ResponseBuilder::new().description("Error").content("application/json", content);
    operation.responses.responses.insert("default".to_owned(), response.into());
}
