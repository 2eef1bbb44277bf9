#!/bin/bash
# Xcode build phase: embeds the Hermes bytecode of index.js. Debug builds load from Metro instead.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

if [[ "$CONFIGURATION" = Debug ]]; then
  export SKIP_BUNDLING=1
fi
PROJECT_ROOT="$(cd "$PROJECT_DIR/.." && pwd)"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', {paths: [require.resolve('expo/package.json')]})")"
export PROJECT_ROOT CLI_PATH ENTRY_FILE="$PROJECT_ROOT/index.js" BUNDLE_COMMAND=export:embed

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
