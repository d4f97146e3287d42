# Sourced by `run` and `release`. It takes a bare Debian machine with Node and micromamba to one
# with the project's dependencies, browsers, office programs, SeaweedFS and PostgreSQL.
set -euo pipefail
cd "$(dirname "${BASH_SOURCE[0]}")/.."

BOOKS_DIR=$(realpath -e ../shared/books)
GRADEBOOKS_DIR=$(realpath -e ../shared/gradebooks)
TEXTBOOKS_DIR=$(realpath -e ../shared/textbooks)
IMPORTS_DIR=$(realpath -e ../shared/imports)
export BOOKS_DIR GRADEBOOKS_DIR TEXTBOOKS_DIR IMPORTS_DIR
export FORBID_SKIPS=1 TEST_RETRIES=1

scratch=$(mktemp -d)
chmod 755 "$scratch"
trap 'rm -rf "$scratch"' EXIT

step() { printf '\n== %s (at %d s)\n' "$1" "$SECONDS"; }

from_conda_forge() { micromamba create -q -y -p "$scratch/$1" -c conda-forge "$2" >/dev/null; }

install_system_packages() {
  local packages=(chromium chromium-headless-shell firefox-esr postgresql libreoffice-calc
    libreoffice-writer poppler-utils qpdf procps fonts-noto-core fonts-noto-cjk fonts-noto-color-emoji)
  # Hermes's compiler comes for x64 alone.
  [[ $(uname -m) == x86_64 ]] || packages+=(qemu-user)
  dpkg -s "${packages[@]}" >/dev/null 2>&1 && return
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${packages[@]}" >/dev/null
}

# A throwaway server, named by DATABASE_URL from here on. Its data need not outlive the machine.
start_postgres() {
  pg_bin=$(dirname "$(find /usr/lib/postgresql -name initdb | sort -V | tail -n 1)")
  local port
  port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => {
    console.log(String(s.address().port)); s.close() })')
  install -d -o postgres "$scratch/postgres"
  as_postgres initdb --auth=trust --encoding=UTF8 --locale=C.UTF-8 --no-sync >/dev/null
  trap 'as_postgres pg_ctl stop -m immediate >/dev/null; rm -rf "$scratch"' EXIT
  as_postgres pg_ctl start -w -l "$scratch/postgres/log" -o "-p $port -k $scratch/postgres \
    -c listen_addresses=127.0.0.1 -c max_connections=300 -c fsync=off"
  export DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres"
}

as_postgres() { (cd / && runuser -u postgres -- "$pg_bin/$1" -D "$scratch/postgres" "${@:2}"); }

# Runs the commands at once, beside an S3 store, and prints each one's output whole. For `nice`,
# see tools/test.ts.
side_by_side_with_s3() {
  nice -n 15 npx tsx tools/with-seaweedfs.ts npx concurrently --group --prefix none --timings "$@"
}

step 'System packages, SeaweedFS, npm install and the builds'
install_system_packages &
system_packages=$!
from_conda_forge seaweedfs seaweedfs &
seaweedfs=$!
node tools/install.js
npm run -s build
wait "$system_packages"
wait "$seaweedfs"
export TEST_SERVER_BUILD=$PWD/apps/server/dist/main.js
export WEED=$scratch/seaweedfs/bin/weed
