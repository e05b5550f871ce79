fn main() {
    // The SQLx macros read these paths, and Cargo does not track a macro's input files.
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-changed=sqlx.toml");
}
