use crate::support::*;

async fn list_names(patient: &TestUser, query: &str) -> Vec<String> {
    patient.list_field(&format!("/pharmacies?limit=2&{query}"), "name").await
}

#[tokio::test]
async fn list_pages_alphabetically_without_case_or_accents() {
    let rows = ["1,Fécamp", "2,Épinal", "3,bellecour", "4,Ainay Sud", "5,Ainay", "6,Ainay Sud"];
    let (_app, patient) = TestApp::spawn_with_pharmacies("external_id,name", &rows).await;
    let expected = ["Ainay", "Ainay Sud", "Ainay Sud", "bellecour", "Épinal", "Fécamp"];

    assert_eq!(list_names(&patient, "").await, expected);
    assert_eq!(list_names(&patient, "search=lyon").await, expected);
}

#[tokio::test]
async fn search_ignores_case_accents_ligatures_punctuation_and_abbreviation() {
    let rows = ["1,L’Étoile du Cœur,42000,Saint-Étienne", "2,Bellecour,69002,Lyon"];
    let (_app, patient) =
        TestApp::spawn_with_pharmacies("external_id,name,postcode,city", &rows).await;

    for search in ["st etienne", "SAINT ETIENNE", "coeur", "l'etoile", "420", "42000 cœur"] {
        assert_eq!(list_names(&patient, &format!("search={search}")).await, ["L’Étoile du Cœur"]);
    }
}

#[tokio::test]
async fn start_of_any_length_finds_only_the_words_that_have_it() {
    let rows = ["1,Bec", "2,Bella", "3,Bellecour"];
    let (_app, patient) = TestApp::spawn_with_pharmacies("external_id,name", &rows).await;

    for (search, expected_count) in
        [("be", 3), ("bel", 2), ("bell", 2), ("belle", 1), ("belleco", 1)]
    {
        let names = list_names(&patient, &format!("search={search}")).await;
        assert_eq!(names.len(), expected_count, "{search}");
    }
}

#[tokio::test]
async fn search_needs_every_word_in_full() {
    let (_app, patient) =
        TestApp::spawn_with_pharmacies("external_id,name", &["1,Bellecour"]).await;

    for search in ["bellecombe", "bellecour paris"] {
        assert!(list_names(&patient, &format!("search={search}")).await.is_empty());
    }
}

#[tokio::test]
async fn search_matches_words_that_the_prefix_table_omits() {
    let rows = ["1,Pharmacie Ainay", "2,Bellecour"];
    let (_app, patient) = TestApp::spawn_with_pharmacies("external_id,name", &rows).await;

    for search in ["a", "ph", "pharmacie", "pharmacie a", "pharmacie ai"] {
        assert_eq!(list_names(&patient, &format!("search={search}")).await, ["Pharmacie Ainay"]);
    }
}

#[tokio::test]
async fn search_for_a_like_wildcard_finds_nothing() {
    let (_app, patient) =
        TestApp::spawn_with_pharmacies("external_id,name", &["1,Bellecour"]).await;

    for search in ["%25", "_", "b_llecour"] {
        assert!(list_names(&patient, &format!("search={search}")).await.is_empty());
    }
}

#[tokio::test]
async fn renamed_pharmacy_is_found_once_and_by_its_new_name() {
    let (app, patient) = TestApp::spawn_with_pharmacies("external_id,name", &["1,Bellecour"]).await;

    app.import_pharmacies("external_id,name", &["1,Terreaux"]).await;

    assert!(list_names(&patient, "search=belle").await.is_empty());
    assert_eq!(list_names(&patient, "search=terr").await, ["Terreaux"]);
    assert_eq!(list_names(&patient, "search=lyon").await, ["Terreaux"]);
}

#[tokio::test]
async fn list_pages_by_distance_at_every_range() {
    // "Corner" is inside the first bounding box but further away than "North", which is outside it.
    let rows = [
        "1,Overseas,-20.88,55.45,UTC",
        "2,Corner,45.773,4.849,UTC",
        "3,North,45.775,4.83,UTC",
        "4,Here B,45.76,4.83,UTC",
        "5,Here A,45.76,4.83,UTC",
        "6,Here C,45.76,4.83,UTC",
        "7,Capital,48.85,2.35,UTC",
    ];
    let (_app, patient) =
        TestApp::spawn_with_pharmacies("external_id,name,lat,lng,timezone", &rows).await;
    let expected = ["Here A", "Here B", "Here C", "North", "Corner", "Capital", "Overseas"];

    for search in ["", "ly", "lyon"] {
        assert_eq!(
            list_names(&patient, &format!("lat=45.76&lng=4.83&search={search}")).await,
            expected
        );
    }
}

#[tokio::test]
async fn distance_is_in_meters() {
    let (_app, patient) = TestApp::spawn_with_pharmacies("external_id,lat", &["1,45.77"]).await;

    let page = patient.get("/pharmacies?lat=45.76&lng=4.83").await.expect_json();

    assert_eq!(page["items"][0]["distanceMeters"], 1112);
}

#[tokio::test]
async fn invalid_position_names_its_field() {
    let (_app, patient) = TestApp::spawn_with_pharmacies("external_id", &["1"]).await;

    for (query, field) in [("lat=45", "lng"), ("lat=91&lng=4", "lat"), ("lat=4&lng=NaN", "lng")] {
        patient.get(&format!("/pharmacies?{query}")).await.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn loyalty_filter_keeps_the_participants() {
    let rows = ["1,Ainay,no", "2,Bellecour,yes"];
    let (_app, patient) =
        TestApp::spawn_with_pharmacies("external_id,name,loyalty_enabled", &rows).await;

    assert_eq!(list_names(&patient, "loyalty=true").await, ["Bellecour"]);
}

#[tokio::test]
async fn get_returns_404_for_an_unknown_id() {
    let (_app, patient) = TestApp::spawn_with_pharmacies("external_id", &["1"]).await;

    patient.get(&format!("/pharmacies/{}", Uuid::nil())).await.assert_not_found();
}
