#!/bin/bash
# Xcode build phase: puts the filter bundle into the tunnel extension's resources.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

cd "$PROJECT_DIR/.."
"$NODE_BINARY" --import tsx tools/build/buildFilter.ts "$SCRIPT_OUTPUT_FILE_0"
