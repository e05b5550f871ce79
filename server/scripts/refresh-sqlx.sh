#!/usr/bin/env bash
# Rewrites `.sqlx/` by compiling the crate against a temporary, freshly migrated database on the
# server that DATABASE_URL names. Needs the `mysql` client. A failed build leaves `.sqlx/` as it is.
set -euo pipefail
cd "$(dirname "$0")/.."

database_url=${DATABASE_URL:-mysql://root@127.0.0.1:3306/arnica_dev}
url_pattern='^(mysql://([^:@/]+)(:([^@]*))?@([^:/]+)(:([0-9]+))?)/'
if [[ ! $database_url =~ $url_pattern ]]; then
  echo 'DATABASE_URL must have the form mysql://USER[:PASSWORD]@HOST[:PORT]/DATABASE' >&2
  exit 1
fi
server_url=${BASH_REMATCH[1]}
user=${BASH_REMATCH[2]}
password=$(printf '%b' "${BASH_REMATCH[4]//%/\\x}")
host=${BASH_REMATCH[5]}
port=${BASH_REMATCH[7]:-3306}

run_mysql() {
  MYSQL_PWD=$password mysql --protocol=tcp --host="$host" --port="$port" --user="$user" "$@"
}

database_name=arnica_sqlx_$$_$RANDOM
run_mysql --execute="CREATE DATABASE $database_name"
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"; run_mysql --execute="DROP DATABASE $database_name"' EXIT
cat migrations/*.sql | run_mysql "$database_name"

# The macros write their metadata only when the crate is recompiled.
touch src/lib.rs
SQLX_OFFLINE=false SQLX_OFFLINE_DIR=$output_directory \
  SQLX_REFRESH_DATABASE_URL=$server_url/$database_name cargo build --lib

rm -rf .sqlx
mkdir .sqlx
for file in "$output_directory"/*.json; do
  # Without the random database name, an unchanged query gives an unchanged file.
  sed "s/$database_name\.//" "$file" > ".sqlx/${file##*/}"
done
