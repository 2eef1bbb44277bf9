#!/bin/bash
# Run by the Podfile: checks out WireGuard's own sources, which the TunnelExtension target builds.
set -euo pipefail

repository_url=https://github.com/WireGuard/wireguard-apple.git
# Release 1.0.16-27.
revision=2fec12a6e1f6e3460b6ee483aa00ad29cddadab1

ios_directory="$(cd "$(dirname "$0")/.." && pwd)"
checkout_directory="$ios_directory/vendor/wireguard-apple"

git init --quiet "$checkout_directory"
cd "$checkout_directory"
git cat-file -e "$revision^{commit}" 2>/dev/null || git fetch --quiet --depth 1 "$repository_url" "$revision"
git checkout --quiet --force --detach "$revision"
git apply "$ios_directory/wireguard-apple.patch"
